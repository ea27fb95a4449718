import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const incidents = sqliteTable('incidents', {
  ...recordColumns,
  date: text().notNull(),
  time: text(),
  locationName: text().notNull(),
  lat: real(),
  lon: real(),
  logId: text(),
  droneId: text(),
  droneModel: text().notNull(),
  registration: text().notNull(),
  description: text().notNull(),
  hasSeriousInjury: integer({ mode: 'boolean' }).notNull(),
  hasLossOfConsciousness: integer({ mode: 'boolean' }).notNull(),
  injuryDetails: text().notNull(),
  propertyDamageUsd: real(),
  damageDetails: text().notNull(),
  isOutsidePart107: integer({ mode: 'boolean' }).notNull(),
  reportFiledDate: text(),
  reportReference: text().notNull(),
  createdAt: text().notNull(),
});
