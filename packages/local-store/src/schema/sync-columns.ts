import { sql } from 'drizzle-orm';
import { index, text, type IndexBuilder, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

const SYNC_STATUSES = ['synced', 'pending', 'rejected'] as const;
export type SyncStatus = (typeof SYNC_STATUSES)[number];

export const syncColumns = {
  id: text().primaryKey(),
  updatedAt: text().notNull(),
  changeId: text().notNull(),
  syncStatus: text({ enum: SYNC_STATUSES }).notNull(),
  rejectionReason: text(),
};

/** A query must contain this literal condition for SQLite to use the partial index. */
export const IS_UNSYNCED = sql`sync_status <> 'synced'`;

export function createUnsyncedIndex(tableName: string, syncStatus: SQLiteColumn): IndexBuilder {
  return index(`${tableName}_unsynced`).on(syncStatus).where(IS_UNSYNCED);
}
