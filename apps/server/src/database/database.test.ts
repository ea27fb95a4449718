import { dropDatabase } from '@drone-pilot/dev-server/database-administration';
import { startDatabaseProxy } from '@drone-pilot/test/support/database/database-proxy';
import { createMigratedDatabase } from '@drone-pilot/test/support/database/test-database';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { connectDatabase } from './database';

const databaseUrl = await createMigratedDatabase();
afterAll(() => dropDatabase(databaseUrl));

let proxy, database;
beforeEach(async () => {
  proxy = await startDatabaseProxy(databaseUrl);
  database = connectDatabase(proxy.databaseUrl, { queryTimeoutMs: 1000 });
  await database.execute('select 1');
  return () => database.$client.end().finally(proxy.stopProxy);
});

function stallBeforeQuery(executor) {
  proxy.stallConnections();
  return executor.execute('select 1');
}

function stallBeforeTransaction() {
  proxy.stallConnections();
  return database.transaction(async () => {});
}

describe.each([
  ['before a query', () => stallBeforeQuery(database)],
  ['before a transaction', stallBeforeTransaction],
  ['inside a transaction', () => database.transaction(stallBeforeQuery)],
])('a connection that stalls %s', (_title, runOperation) => {
  it('rejects the operation', async () => {
    await expect(runOperation()).rejects.toThrow('Failed query');
  });

  it('leaves the pool', async () => {
    await Promise.allSettled([runOperation()]);

    expect(database.$client.totalCount).toBe(0);
  });
});
