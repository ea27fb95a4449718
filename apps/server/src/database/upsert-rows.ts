import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from './database';

type Row = Record<string, unknown>;

function quoteColumnName(propertyName: string): string {
  return `"${toSnakeCase(propertyName)}"`;
}

/**
 * Inserts `rows`, replacing any row with the same `keyProperties`. Each column is bound as one JSON
 * array, because Drizzle spends longer building a multi-row VALUES list than PostgreSQL spends
 * executing it. An absent property is NULL, and a property without a column is ignored.
 */
export async function upsertRows(
  executor: QueryExecutor,
  table: PgTable,
  keyProperties: string[],
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([propertyName]) => quoteColumnName(propertyName));
  const arrays = columns.map(([propertyName]) => {
    const values = rows.map((row) => row[propertyName]);
    return sql`json_array_elements_text(${JSON.stringify(values)})`;
  });
  const casts = columns.map(
    ([propertyName, column]) => `${quoteColumnName(propertyName)}::${column.getSQLType()}`,
  );
  const assignments = columnNames.map((columnName) => `${columnName} = excluded.${columnName}`);
  await executor.execute(sql`
    insert into ${table} (${sql.raw(columnNames.join())})
    select ${sql.raw(casts.join())}
    from rows from (${sql.join(arrays, sql`, `)}) as input (${sql.raw(columnNames.join())})
    on conflict (${sql.raw(keyProperties.map(quoteColumnName).join())})
    do update set ${sql.raw(assignments.join())}`);
}
