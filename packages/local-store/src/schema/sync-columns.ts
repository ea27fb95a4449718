import type { RecordFields } from '@drone-pilot/domain/sync/record-types';
import type { InheritedFields } from '@drone-pilot/domain/sync/sync-protocol';
import { sql } from 'drizzle-orm';
import { index, text, type IndexBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

const SYNC_STATUSES = ['synced', 'pending', 'rejected'] as const;
export type SyncStatus = (typeof SYNC_STATUSES)[number];

export const syncColumns = {
  id: text().notNull(),
  updatedAt: text().notNull(),
  changeId: text().notNull(),
  syncStatus: text({ enum: SYNC_STATUSES }).notNull(),
  rejectionReason: text(),
};

/** The columns of every record table. The table adds one for each field. */
export const recordColumns = {
  ...syncColumns,
  id: text().primaryKey(),
  inheritedFields: text({ mode: 'json' }).$type<InheritedFields>(),
  /** The values that a newer app wrote, for the fields whose columns hold only their known part. */
  originalValues: text({ mode: 'json' }).$type<RecordFields>(),
};

/** A query must contain this literal condition for SQLite to use the partial index. */
export const IS_UNSYNCED = sql`sync_status <> 'synced'`;

export function createUnsyncedIndex(tableName: string, syncStatus: SQLiteColumn): IndexBuilder {
  return index(`${tableName}_unsynced`).on(syncStatus).where(IS_UNSYNCED);
}
