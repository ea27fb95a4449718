import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  googleUid: text().notNull().unique('users_google_uid_unique'),
  email: text().notNull(),
  /** The highest `version` assigned to any synced row of this user. */
  syncVersion: bigint({ mode: 'number' }).notNull().default(0),
  /** An upper bound on the size of this user's synced rows. Each push adds what it writes. */
  syncByteCount: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: isoTimestamp().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    /** SHA-256 of the session token, hex encoded. */
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    signedInAt: isoTimestamp().notNull(),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** The token hashes of deleted accounts. Nothing in a row identifies its former user. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
});

/**
 * The SHA-256 of each deleted account's random user ID. At sign-in it distinguishes a deleted user
 * from one that a restored backup lacks, also for a device that no longer has a token.
 */
export const deletedAccountIds = pgTable('deleted_account_ids', {
  idHash: text().primaryKey(),
});
