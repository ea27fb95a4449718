import type { InheritedFields } from '@drone-pilot/domain/sync/sync-protocol';
import {
  bigint,
  foreignKey,
  index,
  integer,
  jsonb,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { users } from './users';

export const syncColumns = {
  userId: uuid().notNull(),
  id: uuid().notNull(),
  updatedAt: isoTimestamp().notNull(),
  changeId: uuid().notNull(),
  /** The pull cursor: unique among all synced rows of the user, in commit order. */
  version: bigint({ mode: 'number' }).notNull(),
  /** The size of the row as JSON. */
  byteCount: integer().notNull().default(0),
};

/** The columns of every record table. The table adds one for each field. */
export const recordColumns = {
  ...syncColumns,
  inheritedFields: jsonb().$type<InheritedFields>(),
};

/**
 * The primary key includes `userId`, so a record ID never addresses another user's row. Synced
 * tables have no foreign keys to each other, so one rejected record blocks no other.
 */
export function createSyncConstraints(
  tableName: string,
  table: Record<keyof typeof syncColumns, ExtraConfigColumn>,
  ...otherKeyColumns: ExtraConfigColumn[]
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id, ...otherKeyColumns] }),
    foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete('cascade'),
    index(`${tableName}_version`).on(table.userId, table.version),
  ];
}
