import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** The format of `Date.toISOString`. Each connection's time zone is UTC. */
const ISO_TIMESTAMP_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

/** Selects `columns` as one JSON object, which parses much faster than a cell for each column. */
export function buildJsonObject(columns: Record<string, PgColumn>): SQL<Record<string, unknown>> {
  const selections = Object.entries(columns).map(([propertyName, column]) => {
    const columnName = `"${toSnakeCase(propertyName)}"`;
    const isTimestamp = column.getSQLType().startsWith('timestamp');
    const value = isTimestamp ? `to_char(${columnName}, ${ISO_TIMESTAMP_FORMAT})` : columnName;
    return `${value} as "${propertyName}"`;
  });
  return sql`(select row_to_json(properties) from (select ${sql.raw(selections.join())}) properties)`;
}
