import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { users } from './users';

/** The transactional outbox. A row is deleted once the SMTP server has accepted it. */
export const queuedMails = pgTable(
  'queued_mails',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The user on whose behalf the mail is sent. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipient: text().notNull(),
    replyTo: text(),
    subject: text().notNull(),
    text: text().notNull(),
    failureCount: integer().notNull().default(0),
    /** How many of the failures were permanent rejections. */
    rejectionCount: integer().notNull().default(0),
    /** Null before the first attempt. */
    retryAt: isoTimestamp(),
  },
  (table) => [index('queued_mails_user').on(table.userId)],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    subject: text().notNull(),
    body: text().notNull(),
    sentAt: isoTimestamp().notNull(),
  },
  (table) => [index('support_messages_user').on(table.userId)],
);
