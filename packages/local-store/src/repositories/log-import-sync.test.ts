import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { createSyncDevice } from '@drone-pilot/test/support/sync-device';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { signInTestUser } from '@drone-pilot/test/support/test-user';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { listDeletedEntries } from '../records/earlier-version-repository';
import { deleteRecord } from '../records/record-repository';
import { importLogs } from './log-import';
import { listLogImports, undoLogImport } from './log-import-history';
import { listRecentLogs } from './log-repository';

const testServer = await createTestServer();
afterAll(testServer.close);

let phone;
let tablet;
beforeEach(async () => {
  const user = await signInTestUser(testServer);
  phone = await createSyncDevice(user);
  tablet = await createSyncDevice(user);
  await importFile(phone);
});

async function importFile(device) {
  const { entries } = await parseCsvLines(['Date,Minutes', '2026-03-07,20', '2026-03-07,20']);
  return importLogs(device.store, { fileName: 'flights.csv', entries });
}

async function undoImport({ store }) {
  await undoLogImport(store, (await listLogImports(store))[0].id);
}

async function syncDevices() {
  await phone.runSync();
  await tablet.runSync();
}

it('adds nothing on a second device that has synced the import', async () => {
  await syncDevices();

  expect(await importFile(tablet)).toBe(0);
});

it('keeps one copy of a file that two offline devices imported', async () => {
  await importFile(tablet);

  await syncDevices();

  expect(await listRecentLogs(tablet.store, 10)).toHaveLength(2);
});

it('deletes the entries of an undone import on a second device', async () => {
  await syncDevices();

  await undoImport(phone);
  await syncDevices();

  expect(await listRecentLogs(tablet.store, 10)).toEqual([]);
});

it.each([
  ['deleted by the pilot', false, 0],
  ['deleted by the undo', true, 1],
])(
  'a second device lists only the entry %s with isUndoneImport %s',
  async (_cause, isUndoneImport, expectedIndex) => {
    const entries = await listRecentLogs(phone.store, 10);
    await deleteRecord(phone.store, 'log', entries[0].id);
    await undoImport(phone);

    await syncDevices();

    expect(
      await listDeletedEntries(tablet.store, 'log', { limit: 10, isUndoneImport }),
    ).toMatchObject([{ id: entries[expectedIndex].id }]);
  },
);

it('syncs an import that follows a synced undo', async () => {
  await undoImport(phone);
  await syncDevices();

  await importFile(phone);
  await syncDevices();

  expect(await listRecentLogs(tablet.store, 10)).toHaveLength(2);
});
