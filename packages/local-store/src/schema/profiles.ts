import { PILOT_CATEGORIES } from '@drone-pilot/domain/profile/profile';
import { WIND_UNITS } from '@drone-pilot/domain/values/wind-speed';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const profiles = sqliteTable('profiles', {
  ...recordColumns,
  displayName: text().notNull(),
  certificateNumber: text(),
  pilotCategory: text({ enum: PILOT_CATEGORIES }).notNull(),
  trainingDate: text(),
  windUnit: text({ enum: WIND_UNITS }),
});
