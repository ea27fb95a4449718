import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { chunk } from 'remeda';
import type { QueryExecutor } from './local-database';
import type { SqliteValue } from './sqlite-connection';

type Row = Record<string, unknown>;

/** SQLite allows 32,766, but expo-sqlite blocks the JavaScript thread while it converts them. */
const MAX_PARAMETER_COUNT = 7500;

/**
 * An absent property is NULL. It builds its own SQL, because Drizzle spends longer on a multi-row
 * VALUES list than SQLite does.
 */
async function writeRows(
  executor: QueryExecutor,
  table: SQLiteTable,
  rows: Row[],
  conflictResolution: 'fail' | 'replace',
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const columnNames = columns.map(([propertyName]) => `"${toSnakeCase(propertyName)}"`);
  const insertClause = `insert or ${conflictResolution} into "${getTableName(table)}" (${columnNames.join()})`;
  const rowPlaceholders = `(${columns.map(() => '?').join()})`;

  for (const statementRows of chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columns.length))) {
    const parameters: SqliteValue[] = [];
    for (const row of statementRows) {
      for (const [propertyName, column] of columns) {
        const value = row[propertyName] ?? null;
        parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqliteValue));
      }
    }
    const valuesList = statementRows.map(() => rowPlaceholders).join();
    await executor.executeStatement(`${insertClause} values ${valuesList}`, parameters);
  }
}

/** Inserts `rows`, replacing any row with the same primary key. */
export function replaceRows(
  executor: QueryExecutor,
  table: SQLiteTable,
  rows: Row[],
): Promise<void> {
  return writeRows(executor, table, rows, 'replace');
}

/**
 * Inserts `rows` with new primary keys. SQLite then keeps no statement journal, so `transaction`
 * must roll back after an error.
 */
export function insertRows(
  transaction: QueryExecutor,
  table: SQLiteTable,
  rows: Row[],
): Promise<void> {
  return writeRows(transaction, table, rows, 'fail');
}
