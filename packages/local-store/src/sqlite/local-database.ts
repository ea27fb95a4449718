import { sql } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import { drizzle, type SqliteRemoteResult } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqliteValue } from './sqlite-connection';

export type QueryExecutor = BaseSQLiteDatabase<'async', SqliteRemoteResult>;
type Operation<Result> = (executor: QueryExecutor) => Promise<Result>;

/**
 * Runs operations one at a time. They share one connection, so without the queue a rollback would
 * also discard a concurrent write. An operation that awaits another operation deadlocks.
 */
export interface LocalDatabase {
  runQuery: <Result>(operation: Operation<Result>) => Promise<Result>;
  runTransaction: <Result>(operation: Operation<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

/** `migrations[n]` holds the statements that raise `PRAGMA user_version` from n to n + 1. */
async function applyMigrations(executor: QueryExecutor, migrations: string[][]): Promise<void> {
  const [schemaVersion] = await executor.get<[number]>(sql`pragma user_version`);
  if (schemaVersion >= migrations.length) return;
  for (const statement of migrations.slice(schemaVersion).flat()) {
    await executor.run(sql.raw(statement));
  }
  await executor.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations: string[][],
): Promise<LocalDatabase> {
  const executor = drizzle(
    async (statement, parameters: SqliteValue[], method) => {
      const rows = await connection.executeStatement(statement, parameters);
      // For `get`, Drizzle expects the first row, or undefined if there is none.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    // The driver ignores `casing` unless the configuration is its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  let queueTail: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  await executor.transaction((transaction) => applyMigrations(transaction, migrations));
  return {
    runQuery: (operation) => enqueueTask(() => operation(executor)),
    runTransaction: (operation) => enqueueTask(() => executor.transaction(operation)),
    close: () => enqueueTask(connection.close),
  };
}
