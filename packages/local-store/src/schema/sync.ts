import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, syncColumns } from './sync-columns';

/** A record is either in its own table or here, never in both. */
export const tombstones = sqliteTable(
  'tombstones',
  { ...syncColumns, recordType: text({ enum: RECORD_TYPES }).notNull() },
  (table) => [createUnsyncedIndex('tombstones', table.syncStatus)],
);

/** At most one row. It is absent before the first response and after an epoch mismatch. */
export const syncCheckpoints = sqliteTable('sync_checkpoints', {
  id: integer().primaryKey(),
  epoch: text().notNull(),
  cursor: integer().notNull(),
});
