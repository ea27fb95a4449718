import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { chunk } from 'remeda';
import { quoteColumnName } from './column-name';
import type { QueryExecutor } from './database';

/** A property without a column is ignored. One that only other rows of the call have is NULL. */
type Row = Record<string, unknown>;

const STATEMENT_ROW_COUNT = 250;

function listWrittenColumns(table: PgTable, rows: Row[]): [string, PgColumn][] {
  return Object.entries(getTableColumns(table)).filter(([propertyName]) =>
    rows.some((row) => propertyName in row),
  );
}

/**
 * Binds each column as one array, because Drizzle spends longer building a multi-row VALUES list
 * than PostgreSQL spends executing it.
 */
function buildInsertStatement(table: PgTable, columns: [string, PgColumn][], rows: Row[]): SQL {
  const columnNames = columns.map(([, column]) => quoteColumnName(column));
  const selections = columns.map(([propertyName, column]) => {
    const values = rows.map((row) => {
      const value = row[propertyName] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
    return sql`unnest(${sql.param(values)}::${sql.raw(column.getSQLType())}[])`;
  });
  return sql`insert into ${table} (${sql.raw(columnNames.join())}) select ${sql.join(selections, sql`, `)}`;
}

/**
 * PostgreSQL executes each statement while the next one is built: the second `execute` sends it,
 * which Drizzle would otherwise do only when it is awaited.
 */
export async function insertRows(
  transaction: QueryExecutor,
  table: PgTable,
  rows: Row[],
  conflictClause: SQL = sql.empty(),
): Promise<void> {
  const columns = listWrittenColumns(table, rows);
  await Promise.all(
    chunk(rows, STATEMENT_ROW_COUNT).map((statementRows) =>
      transaction
        .execute(sql`${buildInsertStatement(table, columns, statementRows)} ${conflictClause}`)
        .execute(),
    ),
  );
}

/** Inserts each of `rows` whose primary key is not stored yet. */
export function insertMissingRows(
  transaction: QueryExecutor,
  table: PgTable,
  rows: Row[],
): Promise<void> {
  return insertRows(transaction, table, rows, sql`on conflict do nothing`);
}

/**
 * Inserts `rows`, and updates each row whose composite primary key is already stored. A column
 * without a property keeps its value, also one that a newer server version added.
 */
export function upsertRows(transaction: QueryExecutor, table: PgTable, rows: Row[]): Promise<void> {
  const keyNames = getTableConfig(table).primaryKeys.flatMap(({ columns }) =>
    columns.map(quoteColumnName),
  );
  const assignments = listWrittenColumns(table, rows)
    .map(([, column]) => quoteColumnName(column))
    .map((columnName) => `${columnName} = excluded.${columnName}`);
  const conflictClause = `on conflict (${keyNames.join()}) do update set ${assignments.join()}`;
  return insertRows(transaction, table, rows, sql.raw(conflictClause));
}
