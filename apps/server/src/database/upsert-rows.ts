import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from './database';

function quoteColumnName(propertyName: string): string {
  return `"${toSnakeCase(propertyName)}"`;
}

/**
 * Inserts `rows`, replacing any row with the same `keyProperties`. The rows are bound as one JSON
 * parameter, because Drizzle spends longer building a multi-row VALUES list than PostgreSQL
 * spends executing it. An absent property is NULL, and a property without a column is ignored.
 */
export async function upsertRows(
  executor: QueryExecutor,
  table: PgTable,
  keyProperties: string[],
  rows: object[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([propertyName]) => quoteColumnName(propertyName));
  const definitions = columns.map(
    ([propertyName, column]) => `"${propertyName}" ${column.getSQLType()}`,
  );
  const assignments = columnNames.map((columnName) => `${columnName} = excluded.${columnName}`);
  await executor.execute(sql`
    insert into ${table} (${sql.raw(columnNames.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}) as input (${sql.raw(definitions.join())})
    on conflict (${sql.raw(keyProperties.map(quoteColumnName).join())})
    do update set ${sql.raw(assignments.join())}`);
}
