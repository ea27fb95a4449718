import { randomUUID } from 'node:crypto';
import { createTestServer } from '@drone-pilot/test/support/test-server';
import { afterAll, expect, it, vi } from 'vitest';
import { runUnlessLocked, runWithLock } from './advisory-lock';

const { database, close } = await createTestServer();
afterAll(close);

it('skips the operation while another connection holds the lock', async () => {
  const lockName = randomUUID();
  const operation = vi.fn();

  await runWithLock(database, lockName, () => runUnlessLocked(database, lockName, operation));

  expect(operation).not.toHaveBeenCalled();
});

it('runs the operation while another connection holds a different lock', async () => {
  const operation = vi.fn();

  await runWithLock(database, 'first', () => runUnlessLocked(database, 'second', operation));

  expect(operation).toHaveBeenCalledOnce();
});

it('releases the lock if the operation rejects', async () => {
  await Promise.allSettled([
    runWithLock(database, randomUUID(), () => Promise.reject(new Error('operation failed'))),
  ]);

  const queryLocks = () =>
    database.$client.query(
      `select from pg_locks join pg_database on pg_database.oid = database
       where locktype = 'advisory' and datname = current_database()`,
    );
  await expect.poll(queryLocks).toMatchObject({ rowCount: 0 });
});
