import { expect, it, vi } from 'vitest';
import { createSqliteConnection, MAX_CACHED_SQL_LENGTH } from './sqlite-connection';

function createMockedConnection() {
  const statement = { execute: vi.fn(async () => []), finalize: vi.fn(async () => undefined) };
  const prepareStatement = vi.fn(async () => statement);
  const connection = createSqliteConnection({ prepareStatement, close: async () => undefined });
  return { connection, statement, prepareStatement };
}

it('prepares a repeated statement once', async () => {
  const { connection, prepareStatement } = createMockedConnection();
  await connection.executeStatement('select ?', [1]);

  await connection.executeStatement('select ?', [2]);

  expect(prepareStatement).toHaveBeenCalledOnce();
});

it('prepares a statement again after its execution failed', async () => {
  const { connection, statement, prepareStatement } = createMockedConnection();
  statement.execute.mockRejectedValueOnce(new Error('disk is full'));
  await connection.executeStatement('select 1', []).catch(() => undefined);

  await connection.executeStatement('select 1', []);

  expect(prepareStatement).toHaveBeenCalledTimes(2);
});

it('finalizes the cached statements when their SQL exceeds MAX_CACHED_SQL_LENGTH', async () => {
  const { connection, statement } = createMockedConnection();
  await connection.executeStatement('select 1'.padEnd(MAX_CACHED_SQL_LENGTH), []);

  await connection.executeStatement('select 2', []);

  expect(statement.finalize).toHaveBeenCalledOnce();
});

it('finalizes the cached statements on close', async () => {
  const { connection, statement } = createMockedConnection();
  await connection.executeStatement('select 1', []);

  await connection.close();

  expect(statement.finalize).toHaveBeenCalledOnce();
});
