import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { buildIncident } from '@drone-pilot/test/support/builders/incident-builders';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { addRecords, openTestStore } from '@drone-pilot/test/support/test-store';
import { times } from 'remeda';
import { expect, it } from 'vitest';
import { deleteRecord } from '../records/record-repository';
import { exportAllData } from './data-export';

async function readExport(store) {
  return JSON.parse(await exportAllData(store));
}

it('has a list for every record type', async () => {
  const { records } = await readExport(await openTestStore());

  expect(Object.keys(records)).toEqual(RECORD_TYPES);
});

it('exports the fields of a record without its sync state', async () => {
  const store = await openTestStore();
  const [id] = await addRecords(store, 'incident', [buildIncident()]);

  expect((await readExport(store)).records.incident).toEqual([
    { id, updatedAt: TEST_TIMESTAMP, ...buildIncident() },
  ]);
});

it('exports each record of several pages once', async () => {
  const store = await openTestStore();
  const ids = await addRecords(
    store,
    'log',
    times(501, () => buildLog()),
  );

  expect((await readExport(store)).records.log.map(({ id }) => id)).toEqual(ids.sort());
});

it('exports a deleted record as an earlier version', async () => {
  const store = await openTestStore();
  const [recordId] = await addRecords(store, 'incident', [buildIncident()]);
  await deleteRecord(store, 'incident', recordId);

  expect((await readExport(store)).earlierVersions).toMatchObject([
    { recordId, fields: buildIncident() },
  ]);
});
