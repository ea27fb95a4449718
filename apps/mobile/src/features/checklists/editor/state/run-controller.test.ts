import { updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import { createAuthorizationForm } from '@drone-pilot/domain/jobs/authorization-form';
import { PROFILE_ID } from '@drone-pilot/domain/profile/profile';
import {
  findRecord,
  saveRecord,
  updateRecord,
} from '@drone-pilot/local-store/records/record-repository';
import {
  buildAnsweredRun,
  buildProfile,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { afterEach, expect, it, vi } from 'vitest';
import { createRunController } from './run-controller';

afterEach(() => void vi.useRealTimers());

async function openRun(run = buildRun()) {
  const store = await openTestStore();
  await saveRecord(store, 'profile', PROFILE_ID, buildProfile());
  const [runId] = await addRecords(store, 'run', [run]);
  const readRun = () => findRecord(store, 'run', runId);
  return { store, readRun, controller: createRunController(store, await readRun(), vi.fn()) };
}

it('continues after the answered item, not at a skipped one', async () => {
  const { controller } = await openRun();
  controller.selectStep('payload');
  controller.answerItem('payload', 'pass');
  expect(controller.getState().currentStepKey).toBe('documents');
});

it('returns to a skipped item after the last one', async () => {
  const { controller } = await openRun(buildAnsweredRun({ payload: { result: null } }));
  controller.selectStep('eating');
  controller.answerItem('eating', 'pass');
  expect(controller.getState().currentStepKey).toBe('payload');
});

it('marks only the crew-only items N/A for a solo flight', async () => {
  const { controller } = await openRun();
  controller.markSoloFlight();
  expect(controller.getState().run.answers).toEqual({
    roles: expect.objectContaining({ result: 'na' }),
    conditions: expect.objectContaining({ result: 'na' }),
  });
});

it('writes a note once, at the pause after typing', async () => {
  const { controller, store } = await openRun();
  const transactionSpy = vi.spyOn(store.database, 'runTransaction');
  vi.useFakeTimers();

  for (const note of ['B', 'Be', 'Ben', 'Bent']) controller.setNote('airframe', note);
  await vi.runAllTimersAsync();

  expect(transactionSpy).toHaveBeenCalledOnce();
});

it('keeps a note through a failed write', async () => {
  const { controller, store, readRun } = await openRun();
  vi.spyOn(store.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
  controller.setNote('airframe', 'Bent');
  await controller.flushUpdates();

  await controller.flushUpdates();

  expect((await readRun()).answers.airframe.note).toBe('Bent');
});

it('completes with a note that was not written yet', async () => {
  const { controller, readRun } = await openRun(buildAnsweredRun());
  controller.setNote('airframe', 'Bent');
  await controller.completeRun();
  expect(await readRun()).toMatchObject({ outcome: 'go', answers: { airframe: { note: 'Bent' } } });
});

it("merges another device's answer with a note that is being typed", async () => {
  const { controller, store } = await openRun();
  controller.setNote('airframe', 'Bent');
  await updateRecord(store, 'run', controller.runId, (run) =>
    updateAnswer(run, 'sensors', { result: 'pass' }),
  );

  await controller.reloadRun();

  expect(controller.getState().run.answers).toMatchObject({
    airframe: { note: 'Bent' },
    sensors: { result: 'pass' },
  });
});

it('keeps a half-typed authorization when the pilot returns to the items', async () => {
  const { controller, store } = await openRun();
  const values = createAuthorizationForm(
    'A-1',
    { lat: 37.6, lon: -122.4 },
    store.clock.getCurrentTime(),
  );
  controller.setAuthorization({ ...values, heightFt: '150' });

  controller.setMode('answering');

  expect(controller.getState().incompleteAuthorization).toMatchObject({ heightFt: '150' });
});
