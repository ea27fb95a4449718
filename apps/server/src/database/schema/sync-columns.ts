import {
  bigint,
  foreignKey,
  index,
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
};

/**
 * The primary key includes `userId`, so a record ID never addresses another user's row. Synced
 * tables have no foreign keys to each other, so one rejected record blocks no other.
 */
export function createSyncConstraints(
  tableName: string,
  table: Record<keyof typeof syncColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    foreignKey({ columns: [table.userId], foreignColumns: [users.id] }).onDelete('cascade'),
    index(`${tableName}_version`).on(table.userId, table.version),
  ];
}
