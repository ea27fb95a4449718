import pg from 'pg';
import { waitUntil } from '../wait-until';

/** Runs `statement` in a transaction that keeps its locks until `releaseLock`. */
export async function holdLock(databaseUrl: string, statement: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  // The failover test restarts PostgreSQL while this connection is open.
  client.on('error', () => {});
  await client.connect();
  await client.query('begin');
  await client.query(statement, values);

  async function countBlockedQueries() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount!;
  }

  return {
    waitForBlockedQueries: (queryCount: number) =>
      waitUntil(
        `${queryCount} queries are blocked`,
        async () => (await countBlockedQueries()) >= queryCount,
      ),
    releaseLock: () => client.end(),
  };
}
