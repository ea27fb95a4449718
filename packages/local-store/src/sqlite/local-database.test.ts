import { openSqlJsConnection } from '@drone-pilot/test/support/sql-js-connection';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { openLocalDatabase } from './local-database';

const FIRST_MIGRATION = ['create table numbers (value integer)'];

it('keeps a write that was requested during a transaction that rolls back', async () => {
  const database = await openLocalDatabase(await openSqlJsConnection(), [FIRST_MIGRATION]);

  await Promise.allSettled([
    database.runTransaction(async (executor) => {
      await executor.run(sql`insert into numbers values (1)`);
      throw new Error('rollback');
    }),
    database.runQuery((executor) => executor.run(sql`insert into numbers values (2)`)),
  ]);

  expect(await database.runQuery((executor) => executor.all(sql`select * from numbers`))).toEqual([
    [2],
  ]);
});

it('applies only the migrations that the database lacks', async () => {
  const connection = await openSqlJsConnection();
  await openLocalDatabase(connection, [FIRST_MIGRATION]);

  await openLocalDatabase(connection, [FIRST_MIGRATION, ['insert into numbers values (1)']]);

  expect(await connection.executeStatement('select * from numbers', [])).toEqual([[1]]);
});

it('rolls back a failed migration', async () => {
  const connection = await openSqlJsConnection();

  await openLocalDatabase(connection, [[...FIRST_MIGRATION, 'invalid']]).catch(() => undefined);

  expect(await connection.executeStatement('select name from sqlite_schema', [])).toEqual([]);
});
