import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { quoteColumnName } from './column-name';
import type { QueryExecutor } from './database';

type Row = Record<string, unknown>;

/**
 * A JSON array without escape sequences differs from an array literal only in its brackets, and
 * `JSON.stringify` is five times as fast as the driver's encoder, which handles all other arrays.
 */
function encodeArray(values: unknown[]): string | unknown[] {
  const json = JSON.stringify(values);
  return json.includes('\\') ? values : `{${json.slice(1, -1)}}`;
}

/**
 * Binds each column as one array, because Drizzle spends longer building a multi-row VALUES list
 * than PostgreSQL spends executing it.
 */
function buildInsertStatement(table: PgTable, rows: Row[]): SQL {
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([propertyName]) => quoteColumnName(propertyName));
  const selections = columns.map(([propertyName, column]) => {
    const values = rows.map((row) => {
      const value = row[propertyName] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
    return sql`unnest(${sql.param(encodeArray(values))}::${sql.raw(column.getSQLType())}[])`;
  });
  return sql`insert into ${table} (${sql.raw(columnNames.join())}) select ${sql.join(selections, sql`, `)}`;
}

/** An absent property is NULL, and a property without a column is ignored. */
export async function insertRows(
  executor: QueryExecutor,
  table: PgTable,
  rows: Row[],
): Promise<void> {
  if (rows.length > 0) await executor.execute(buildInsertStatement(table, rows));
}

/** Like `insertRows`, and skips each row whose primary key is already stored. */
export async function insertMissingRows(
  executor: QueryExecutor,
  table: PgTable,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  await executor.execute(sql`${buildInsertStatement(table, rows)} on conflict do nothing`);
}
