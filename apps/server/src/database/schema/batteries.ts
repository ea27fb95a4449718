import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { createSyncConstraints, recordColumns } from './sync-columns';

export const batteries = pgTable(
  'batteries',
  {
    ...recordColumns,
    name: text().notNull(),
    droneIds: jsonb().$type<string[]>().notNull(),
    serial: text(),
    startingCycleCount: integer().notNull(),
    usageLimit: integer(),
    retired: boolean().notNull(),
  },
  (table) => createSyncConstraints('batteries', table),
);
