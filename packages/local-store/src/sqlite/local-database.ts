import { sql } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { difference } from 'remeda';
import type { SqliteConnection, SqliteValue } from './sqlite-connection';

/** Drizzle, and the driver's `executeStatement` for the batch statements. */
export type QueryExecutor = SqliteRemoteDatabase & Pick<SqliteConnection, 'executeStatement'>;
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

const CONNECTION_PRAGMAS = [
  // In KiB. With the default of 2 MB, a batch of inserts evicts the index pages that it needs.
  sql`pragma cache_size = -32000`,
  // Keeps the statement journal of a batch insert out of a temporary file.
  sql`pragma temp_store = memory`,
];

/** Runs in the transaction of an upgrade, with the name of each new column as "table.column". */
type UpgradeHandler = (executor: QueryExecutor, addedColumnNames: string[]) => Promise<void>;

async function listColumnNames(executor: QueryExecutor): Promise<string[]> {
  const rows = await executor.values<[string]>(sql`
    select tables.name || '.' || columns.name
    from sqlite_schema as tables, pragma_table_info(tables.name) as columns`);
  return rows.flat();
}

/** `migrations[n]` holds the statements that raise `PRAGMA user_version` from n to n + 1. */
async function applyMigrations(
  executor: QueryExecutor,
  migrations: string[][],
  onUpgrade?: UpgradeHandler,
): Promise<void> {
  const [schemaVersion] = await executor.get<[number]>(sql`pragma user_version`);
  if (schemaVersion >= migrations.length) return;
  const previousColumnNames = await listColumnNames(executor);
  for (const statement of migrations.slice(schemaVersion).flat()) {
    await executor.run(sql.raw(statement));
  }
  if (schemaVersion > 0) {
    await onUpgrade?.(executor, difference(await listColumnNames(executor), previousColumnNames));
  }
  await executor.run(sql.raw(`pragma user_version = ${migrations.length}`));
}

export async function openLocalDatabase(
  connection: SqliteConnection,
  migrations: string[][],
  onUpgrade?: UpgradeHandler,
): Promise<LocalDatabase> {
  const drizzleDatabase = drizzle(
    async (statement, parameters: SqliteValue[], method) => {
      const rows = await connection.executeStatement(statement, parameters);
      // For `get`, Drizzle expects the first row, or undefined if there is none.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    // The driver ignores `casing` unless the configuration is its third argument.
    undefined,
    { casing: 'snake_case' },
  );

  const executor = Object.assign(drizzleDatabase, {
    executeStatement: connection.executeStatement,
  });

  const enqueueTask = pLimit(1);
  for (const pragma of CONNECTION_PRAGMAS) await executor.run(pragma);
  await executor.transaction(() => applyMigrations(executor, migrations, onUpgrade));
  return {
    runQuery: (operation) => enqueueTask(() => operation(executor)),
    runTransaction: (operation) =>
      enqueueTask(() => executor.transaction(() => operation(executor))),
    close: () => enqueueTask(connection.close),
  };
}
