import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn } from 'drizzle-orm/pg-core';

export function quoteColumnName(column: PgColumn): string {
  return `"${toSnakeCase(column.name)}"`;
}
