import { PILOT_CATEGORIES } from '@drone-pilot/domain/profile/profile';
import { WIND_UNITS } from '@drone-pilot/domain/values/wind-speed';
import { date, pgEnum, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { createSyncConstraints, recordColumns } from './sync-columns';

export const pilotCategoryEnum = pgEnum('pilot_category', PILOT_CATEGORIES);

export const profiles = pgTable(
  'profiles',
  {
    ...recordColumns,
    displayName: text().notNull(),
    certificateNumber: text(),
    pilotCategory: pilotCategoryEnum().notNull(),
    trainingDate: date(),
    windUnit: text({ enum: WIND_UNITS }),
  },
  (table) => [
    ...createSyncConstraints('profiles', table),
    unique('profiles_user').on(table.userId),
  ],
);
