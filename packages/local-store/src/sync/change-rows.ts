import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { RecordFields, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/** The raw values of a stored record. */
export type ChangeRow = [
  id: string,
  updatedAt: string,
  changeId: string,
  ...fieldValues: unknown[],
];

/**
 * Converts rows whose field values are in the order of `fieldColumns`. It is faster than
 * Drizzle's own mapping, which inspects the column's class again for every cell.
 */
export function decodeChangeRows(
  recordType: RecordType,
  fieldColumns: Record<string, SQLiteColumn>,
  rows: ChangeRow[],
): SyncChange[] {
  const columnEntries = Object.entries(fieldColumns);
  const nullFields = Object.fromEntries(columnEntries.map(([fieldName]) => [fieldName, null]));
  return rows.map(([id, updatedAt, changeId, ...values]) => {
    const fields: RecordFields = { ...nullFields };
    columnEntries.forEach(([fieldName, column], index) => {
      if (values[index] !== null) fields[fieldName] = column.mapFromDriverValue(values[index]);
    });
    return { recordType, id, updatedAt, changeId, fields };
  });
}
