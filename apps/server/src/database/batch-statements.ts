import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { getTableConfig, type PgColumn, type PgTable } from 'drizzle-orm/pg-core';
import { quoteColumnName } from './column-name';
import type { QueryExecutor } from './database';

/** The rows of one call have the same properties. A property without a column is ignored. */
type Row = Record<string, unknown>;

function listWrittenColumns(table: PgTable, [firstRow = {}]: Row[]): [string, PgColumn][] {
  return Object.entries(getTableColumns(table)).filter(
    ([propertyName]) => propertyName in firstRow,
  );
}

/**
 * Binds each column as one JSON array, because Drizzle spends longer building a multi-row VALUES
 * list than PostgreSQL spends executing it.
 */
function buildInsertStatement(table: PgTable, rows: Row[]): SQL {
  const columns = listWrittenColumns(table, rows);
  const columnNames = columns.map(([, column]) => quoteColumnName(column));
  const selections = columns.map(([propertyName, column]) => {
    const values = JSON.stringify(rows.map((row) => row[propertyName]));
    return sql`json_array_elements_text(${values})::${sql.raw(column.getSQLType())}`;
  });
  return sql`insert into ${table} (${sql.raw(columnNames.join())}) select ${sql.join(selections, sql`, `)}`;
}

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

/**
 * Like `insertRows`, and updates each row whose composite primary key is already stored. A column
 * without a property keeps its value, also one that a newer server version added.
 */
export async function upsertRows(
  executor: QueryExecutor,
  table: PgTable,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) return;
  const keyNames = getTableConfig(table).primaryKeys.flatMap(({ columns }) =>
    columns.map(quoteColumnName),
  );
  const assignments = listWrittenColumns(table, rows)
    .map(([, column]) => quoteColumnName(column))
    .map((columnName) => `${columnName} = excluded.${columnName}`);
  await executor.execute(sql`
    ${buildInsertStatement(table, rows)}
    on conflict (${sql.raw(keyNames.join())}) do update set ${sql.raw(assignments.join())}`);
}
