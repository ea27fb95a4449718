import { sql } from 'drizzle-orm';
import { boolean, check, date, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { droneTypeEnum } from './column-types';
import { createSyncConstraints, recordColumns } from './sync-columns';

export const drones = pgTable(
  'drones',
  {
    ...recordColumns,
    nickname: text().notNull(),
    model: text().notNull(),
    type: droneTypeEnum().notNull(),
    registration: text().notNull(),
    serial: text(),
    weightGrams: integer().notNull(),
    retired: boolean().notNull(),
    maxWindKt: integer(),
    maxWindMph: integer(),
    priorMinutes: integer().notNull().default(0),
    priorFlightCount: integer().notNull().default(0),
    registrationExpiryDate: date(),
  },
  (table) => [
    ...createSyncConstraints('drones', table),
    check('drones_weight_grams', sql`${table.weightGrams} >= 1`),
  ],
);
