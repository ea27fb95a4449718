import { randomUUID } from 'node:crypto';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { sqlite } from '@drone-pilot/mobile/src/platform/storage/sqlite';
import {
  eraseAccountDatabase,
  isDatabaseMissing,
  openAccountStore,
} from '@drone-pilot/mobile/src/session/account-databases';
import { buildLog } from '../../support/builders/record-builders';
import { addRecords } from '../../support/test-store';
import { createTestDevice } from '../test-device';

jest.mock('../../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  ...jest.requireActual('./native-sqlite-mock'),
}));
// In development, expo-sqlite opens a WebSocket to the dev server for its inspector.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

const services = { ...createTestDevice().services, sqlite };
let databaseName;
beforeEach(() => {
  databaseName = `${randomUUID()}.db`;
});

async function createDatabaseWithEntry() {
  const store = await openAccountStore(services, databaseName, jest.fn());
  const [id] = await addRecords(store, 'log', [buildLog()]);
  await store.database.close();
  return id;
}

it('returns all rows in column order, also for equal column names', async () => {
  const connection = await sqlite.openConnection(databaseName);
  const rows = await connection.executeStatement('select ? as id, ? as id union all select ?, ?', [
    1,
    'a',
    null,
    2.5,
  ]);
  expect(rows).toEqual([
    [1, 'a'],
    [null, 2.5],
  ]);
});

it('executes a cached statement with new parameters', async () => {
  const connection = await sqlite.openConnection(databaseName);
  await connection.executeStatement('select ?', [1]);
  expect(await connection.executeStatement('select ?', [2])).toEqual([[2]]);
});

it('reads a saved record after reopening', async () => {
  const id = await createDatabaseWithEntry();
  const store = await openAccountStore(services, databaseName, jest.fn());
  expect(await findRecord(store, 'log', id)).toMatchObject({ locationName: 'Test field' });
});

it('erases a closed database', async () => {
  await createDatabaseWithEntry();
  await eraseAccountDatabase(services, databaseName);
  expect(await isDatabaseMissing(services, databaseName)).toBe(true);
});

it('erases a database whose file is missing', async () => {
  await expect(eraseAccountDatabase(services, databaseName)).resolves.toBeUndefined();
});
