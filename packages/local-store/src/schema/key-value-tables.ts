import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

const keyValueColumns = {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
};

/** Unfinished user input, such as a half-typed entry. It never syncs and counts as unsynced work. */
export const drafts = sqliteTable('drafts', keyValueColumns);

/** Settings and caches of this device. They never sync and are safe to lose. */
export const preferences = sqliteTable('preferences', keyValueColumns);
