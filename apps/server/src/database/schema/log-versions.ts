import type { RecordFields } from '@drone-pilot/domain/sync/sync-protocol';
import { bigint, index, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { users } from './users';

/** Every valid edit of a log entry that a later edit or a tombstone superseded. */
export const logVersions = pgTable(
  'log_versions',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    entryId: uuid().notNull(),
    changeId: uuid().notNull(),
    updatedAt: isoTimestamp().notNull(),
    /** The server's time at which the row arrived in this table. */
    supersededAt: isoTimestamp().notNull(),
    /** The pull cursor, from the same counter as the `version` of the synced tables. */
    version: bigint({ mode: 'number' }).notNull(),
    fields: jsonb().$type<RecordFields>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.entryId, table.changeId] }),
    index('log_versions_version').on(table.userId, table.version),
  ],
);
