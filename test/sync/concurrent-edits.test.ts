import { completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import {
  findRecord,
  runEditTransaction,
  saveRecord,
} from '@drone-pilot/local-store/records/record-repository';
import { describe, expect } from 'vitest';
import { buildAnsweredRun, buildRun } from '../support/builders/record-builders';
import { TEST_TIMESTAMP } from '../support/test-clock';
import {
  createSyncFixture,
  findEntry,
  interruptSync,
  listEarlierNotes,
  RECORD_ID,
  saveEntry,
  syncDevices,
} from './sync-fixture';

const { it } = await createSyncFixture();

describe('two edits of a log entry', () => {
  async function editConcurrently(earlierDevice, laterDevice) {
    await saveEntry(earlierDevice, { notes: 'earlier' });
    laterDevice.clock.advanceTime(MINUTE_MS);
    await saveEntry(laterDevice, { notes: 'later' });
  }

  it('resolve to the later one', async ({ phone, tablet }) => {
    await editConcurrently(phone, tablet);
    await syncDevices(tablet, phone);
    expect(await findEntry(phone)).toMatchObject({ notes: 'later' });
  });

  it('keep the earlier one when it arrives first', async ({ phone, tablet }) => {
    await editConcurrently(phone, tablet);
    await syncDevices(phone, tablet);
    expect(await listEarlierNotes(tablet)).toEqual(['earlier']);
  });

  it('keep the earlier one when it arrives last', async ({ phone, tablet }) => {
    await editConcurrently(phone, tablet);
    await syncDevices(tablet, phone, tablet);
    expect(await listEarlierNotes(tablet)).toEqual(['earlier']);
  });

  it('keep the earlier one when a pull replaces it before its push', async ({ phone, tablet }) => {
    tablet.clock.advanceTime(MINUTE_MS);
    await saveEntry(tablet, { notes: 'later' });
    await tablet.runSync();
    await interruptSync(phone, 'pullChanges', () => saveEntry(phone, { notes: 'earlier' }));

    await syncDevices(phone, tablet);

    expect(await listEarlierNotes(tablet)).toEqual(['earlier']);
  });
});

it('syncs every version that was saved offline', async ({ phone, tablet }) => {
  for (const notes of ['first', 'second', 'third']) await saveEntry(phone, { notes });
  await syncDevices(phone, tablet);
  expect(await listEarlierNotes(tablet)).toEqual(['second', 'first']);
});

describe('a completed run', () => {
  const completionTime = new Date(TEST_TIMESTAMP);
  const completedRun = completeRun(buildAnsweredRun(), completionTime);

  it('supersedes a later in-progress run', async ({ phone, tablet }) => {
    await saveRecord(phone.store, 'run', RECORD_ID, completedRun);
    tablet.clock.advanceTime(MINUTE_MS);
    await saveRecord(tablet.store, 'run', RECORD_ID, buildRun());

    await syncDevices(tablet, phone, tablet);

    expect(await findRecord(tablet.store, 'run', RECORD_ID)).toMatchObject({ outcome: 'go' });
  });

  it.for([
    ['edit', buildRun()],
    ['completion', completeRun(buildAnsweredRun({ airframe: { result: 'fail' } }), completionTime)],
    ['deletion', null],
  ])('is unchanged by a later %s', async ([, fields], { phone, tablet }) => {
    await saveRecord(phone.store, 'run', RECORD_ID, completedRun);
    tablet.clock.advanceTime(MINUTE_MS);
    await runEditTransaction(tablet.store, 'run', ({ writeEdits }) =>
      writeEdits([{ id: RECORD_ID, fields }]),
    );

    await syncDevices(phone, tablet);

    expect(await findRecord(tablet.store, 'run', RECORD_ID)).toMatchObject({ outcome: 'go' });
  });
});
