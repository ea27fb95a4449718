import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { QueryExecutor } from './local-database';

// A batch is bound as one JSON parameter. SQLite then unpacks it off the JavaScript thread, and
// the statement's size does not depend on the row count.

/** Inserts `rows`, replacing any row with the same primary key. An absent property is NULL. */
export async function replaceRows(
  executor: QueryExecutor,
  table: SQLiteTable,
  rows: Record<string, unknown>[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const values = rows.map((row) => columns.map(([propertyName]) => row[propertyName]));
  const columnNames = columns.map(([propertyName]) => `"${toSnakeCase(propertyName)}"`);
  const selections = columns.map((_, index) => `value ->> ${index}`);
  await executor.run(sql`
    insert or replace into ${table} (${sql.raw(columnNames.join())})
    select ${sql.raw(selections.join())} from json_each(${JSON.stringify(values)})`);
}

/** Builds the condition `column IN values`. */
export function buildInCondition(column: SQLiteColumn, values: string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
