import { sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { quoteColumnName } from './column-name';

/** Returns SQL that formats a timestamp as `Date.toISOString` does. Connections are in UTC. */
export function formatIsoTimestamp(columnName: string): string {
  return `to_char(${columnName}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Selects `columns` as one JSON object, which parses much faster than a cell for each column. */
export function buildJsonObject(columns: Record<string, PgColumn>): SQL {
  const selections = Object.entries(columns).map(([propertyName, column]) => {
    const columnName = quoteColumnName(column);
    const isTimestamp = column.getSQLType().startsWith('timestamp');
    const value = isTimestamp ? formatIsoTimestamp(columnName) : columnName;
    return `${value} as "${propertyName}"`;
  });
  return sql`(select row_to_json(properties) from (select ${sql.raw(selections.join())}) properties)`;
}
