import { toSnakeCase } from 'drizzle-orm/casing';

/** Returns the quoted SQL name of the column that the schema declares as `propertyName`. */
export function quoteColumnName(propertyName: string): string {
  return `"${toSnakeCase(propertyName)}"`;
}
