import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import type { RecordFields } from '@drone-pilot/domain/sync/sync-protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
  /** True once `cursor` has reached the server's current version, by a pull or a push. */
  isFirstDownloadComplete: integer({ mode: 'boolean' }).notNull().default(false),
});

/** The superseded versions of log entries: those replaced on this device and those pulled. */
export const logVersions = sqliteTable(
  'log_versions',
  {
    changeId: text().primaryKey(),
    entryId: text().notNull(),
    updatedAt: text().notNull(),
    supersededAt: text().notNull(),
    /** True if the version was replaced before the server acknowledged it. */
    isPending: integer({ mode: 'boolean' }).notNull(),
    fields: text({ mode: 'json' }).$type<RecordFields>().notNull(),
  },
  (table) => [
    index('log_versions_entry').on(table.entryId, table.supersededAt),
    index('log_versions_pending').on(table.isPending, table.entryId),
  ],
);
