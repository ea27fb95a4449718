import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const drones = sqliteTable('drones', {
  ...recordColumns,
  nickname: text().notNull(),
  model: text().notNull(),
  type: text({ enum: DRONE_TYPES }).notNull(),
  registration: text().notNull(),
  serial: text(),
  weightGrams: integer().notNull(),
  retired: integer({ mode: 'boolean' }).notNull(),
  maxWindKt: integer(),
  maxWindMph: integer(),
  priorMinutes: integer().notNull().default(0),
  priorFlightCount: integer().notNull().default(0),
  registrationExpiryDate: text(),
});
