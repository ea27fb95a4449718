import { completeRun, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import {
  buildAnsweredRun,
  buildDrone,
  buildLog,
  buildRun,
} from '@drone-pilot/test/support/builders/record-builders';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import {
  commitDraft,
  commitDraftUpdate,
  findDraft,
  saveDraft,
} from '../repositories/draft-repository';
import { deleteRecord, findRecord, updateRecord } from './record-repository';

let store;
beforeEach(async () => {
  store = await openTestStore();
});

it.each([
  [
    'log',
    buildLog({
      lat: 37.618912,
      lon: -122.375,
      notes: '"null" \\ 🚁',
      registration: '007',
      isNight: true,
    }),
  ],
  ['drone', buildDrone({ retired: true })],
  ['run', buildAnsweredRun()],
])('reads a saved %s unchanged', async (recordType, fields) => {
  const [id] = await addRecords(store, recordType, [fields]);
  expect(await findRecord(store, recordType, id)).toMatchObject(fields);
});

it('rejects invalid fields', async () => {
  await expect(addRecords(store, 'log', [buildLog({ totalMinutes: 0 })])).rejects.toThrow(
    'totalMinutes',
  );
});

it('returns null for a deleted record', async () => {
  const [id] = await addRecords(store, 'log', [buildLog()]);
  await deleteRecord(store, 'log', id);
  expect(await findRecord(store, 'log', id)).toBeNull();
});

it('writes nothing for a save without a change', async () => {
  const [id] = await addRecords(store, 'log', [buildLog()]);
  const expectedRecord = await findRecord(store, 'log', id);

  await updateRecord(store, 'log', id, (entry) => ({ ...entry, notes: ' ' }));

  expect(await findRecord(store, 'log', id)).toEqual(expectedRecord);
});

it('keeps both of two concurrent updates', async () => {
  const [id] = await addRecords(store, 'run', [buildRun()]);

  await Promise.all(
    ['airframe', 'payload'].map((itemKey) =>
      updateRecord(store, 'run', id, (run) => updateAnswer(run, itemKey, { result: 'pass' })),
    ),
  );

  expect(Object.keys((await findRecord(store, 'run', id)).answers)).toEqual([
    'airframe',
    'payload',
  ]);
});

it('rejects a write to a completed run', async () => {
  const [id] = await addRecords(store, 'run', [
    completeRun(buildAnsweredRun(), store.clock.getCurrentTime()),
  ]);
  await expect(deleteRecord(store, 'run', id)).rejects.toThrow('immutable');
});

it('keeps the draft when its commit fails', async () => {
  await saveDraft(store, 'entry', { notes: 'typed' });

  await commitDraft(store, 'entry', 'log', {
    id: store.generateId(),
    fields: buildLog({ totalMinutes: 0 }),
  }).catch(() => undefined);

  expect(await findDraft(store, 'entry')).toEqual({ notes: 'typed' });
});

it('rolls back an update when the deletion of its draft fails', async () => {
  const [id] = await addRecords(store, 'log', [buildLog({ notes: 'saved' })]);
  await store.database.runQuery((executor) => executor.run(sql`drop table drafts`));

  await commitDraftUpdate(store, 'entry', 'log', id, (entry) => ({
    ...entry,
    notes: 'typed',
  })).catch(() => undefined);

  expect(await findRecord(store, 'log', id)).toMatchObject({ notes: 'saved' });
});
