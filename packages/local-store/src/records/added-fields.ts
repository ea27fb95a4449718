import { DEFAULT_SORT_KEY } from '@drone-pilot/domain/sync/inherited-fields';
import { listFieldNames, RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { QueryExecutor } from '../sqlite/local-database';
import { RECORD_TABLES } from './record-tables';

/**
 * Marks the fields of `addedColumnNames` as inherited in every stored record. Another device may
 * have set such a field already, and a push of the column's default would overwrite that value.
 */
export async function markAddedFieldsInherited(
  executor: QueryExecutor,
  addedColumnNames: string[],
): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    const table = RECORD_TABLES[recordType];
    for (const fieldName of listFieldNames(recordType)) {
      if (!addedColumnNames.includes(`${getTableName(table)}.${toSnakeCase(fieldName)}`)) continue;
      const inheritedFields = sql`json_patch(
        coalesce(${table.inheritedFields}, '{}'), json_object(${fieldName}, ${DEFAULT_SORT_KEY}))`;
      await executor.update(table).set({ inheritedFields });
    }
  }
}
