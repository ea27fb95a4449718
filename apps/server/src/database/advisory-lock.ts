import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type pg from 'pg';
import type { Database } from './database';

const LOCK_POLL_INTERVAL_MS = 100;

/** Destroys the connection afterward, which releases its advisory locks, as a crash does. */
async function runWithLockConnection<Result>(
  database: Database,
  operation: (connection: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await database.$client.connect();
  try {
    return await operation(connection);
  } finally {
    // Destroying does not wait, so the caller's next attempt could still find the lock held.
    await connection.query('select pg_advisory_unlock_all()').catch(() => undefined);
    connection.release(true);
  }
}

async function tryAcquireLock(connection: pg.PoolClient, lockName: string): Promise<boolean> {
  const { rowCount } = await connection.query('select where pg_try_advisory_lock(hashtext($1))', [
    lockName,
  ]);
  return rowCount === 1;
}

/** Waits until no other process holds `lockName`, then runs `operation` while holding it. */
export function runWithLock<Result>(
  database: Database,
  lockName: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  return runWithLockConnection(database, async (connection) => {
    // A blocking request for the lock would exceed the query timeout during a long migration.
    while (!(await tryAcquireLock(connection, lockName)))
      await waitForTimeout(LOCK_POLL_INTERVAL_MS);
    return operation();
  });
}

/** Runs `operation` while holding `lockName`, or skips it if another process holds the lock. */
export function runUnlessLocked(
  database: Database,
  lockName: string,
  operation: () => Promise<void>,
): Promise<void> {
  return runWithLockConnection(database, async (connection) => {
    if (await tryAcquireLock(connection, lockName)) await operation();
  });
}
