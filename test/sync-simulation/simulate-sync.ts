import type { SqliteConnection } from '@drone-pilot/local-store/sqlite/sqlite-connection';
import fc from 'fast-check';
import { times } from 'remeda';
import { openSqlJsConnection } from '../support/sql-js-connection';
import { createTestClock } from '../support/test-clock';
import { createTestServer } from '../support/test-server';
import { runSchedule } from './run-schedule';
import { DEVICE_COUNT, scheduleArbitrary } from './schedule';

async function deleteAllRows({ executeStatement }: SqliteConnection) {
  const rows = await executeStatement(`select name from sqlite_schema where type = 'table'`, []);
  for (const [tableName] of rows) await executeStatement(`delete from "${tableName}"`, []);
}

interface SimulationOptions {
  seed: number;
  runCount: number;
  onSchedulePassed?: () => void;
}

/** Runs `runCount` schedules. On a failure, it rejects with the seed and a shrunk schedule. */
export async function simulateSync({ seed, runCount, onSchedulePassed }: SimulationOptions) {
  const testServer = await createTestServer({ clock: createTestClock() });
  // The schedules share the SQLite databases, which saves migrating three for each.
  const connections = await Promise.all(times(DEVICE_COUNT, openSqlJsConnection));
  const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
    await Promise.all(connections.map(deleteAllRows));
    await runSchedule(testServer, connections, schedule);
    onSchedulePassed?.();
  });
  try {
    await fc.assert(property, { seed, numRuns: runCount });
  } finally {
    await testServer.close();
  }
}
