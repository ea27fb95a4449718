import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { buildAnsweredRun } from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { expect, it } from 'vitest';
import { saveDraft } from './draft-repository';
import { findFlightTimer, findLinkableRun, TIMER_DRAFT_KEY } from './flight-timer-repository';

async function addCompletedRun(store, answers = {}) {
  store.clock.advanceTime(MINUTE_MS);
  const run = completeRun(buildAnsweredRun(answers), store.clock.getCurrentTime());
  const [runId] = await addRecords(store, 'run', [run]);
  return runId;
}

it('links the last run of the day', async () => {
  const store = await openTestStore();
  await addCompletedRun(store);
  const lastRunId = await addCompletedRun(store);

  expect(await findLinkableRun(store)).toMatchObject({ id: lastRunId });
});

it('links the run that runId names', async () => {
  const store = await openTestStore();
  const firstRunId = await addCompletedRun(store);
  await addCompletedRun(store);

  expect(await findLinkableRun(store, firstRunId)).toMatchObject({ id: firstRunId });
});

it('does not link a Go run that a No-go followed', async () => {
  const store = await openTestStore();
  await addCompletedRun(store);
  await addCompletedRun(store, { weather: { result: 'fail' } });

  expect(await findLinkableRun(store)).toBeNull();
});

it('reads a timer that an app version without batteries stored', async () => {
  const store = await openTestStore();
  await saveDraft(store, TIMER_DRAFT_KEY, { entry: { flightCount: '1' } });

  expect(await findFlightTimer(store)).toEqual({
    batteries: [],
    entry: { flightCount: '1', batteryUses: [] },
  });
});
