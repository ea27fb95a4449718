import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const batteries = sqliteTable('batteries', {
  ...recordColumns,
  name: text().notNull(),
  droneIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  serial: text(),
  startingCycleCount: integer().notNull(),
  usageLimit: integer(),
  retired: integer({ mode: 'boolean' }).notNull(),
});
