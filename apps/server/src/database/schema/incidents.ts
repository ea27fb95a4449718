import { boolean, date, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { createSyncConstraints, recordColumns } from './sync-columns';

export const incidents = pgTable(
  'incidents',
  {
    ...recordColumns,
    date: date().notNull(),
    time: text(),
    locationName: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    logId: uuid(),
    droneId: uuid(),
    droneModel: text().notNull(),
    registration: text().notNull(),
    description: text().notNull(),
    hasSeriousInjury: boolean().notNull(),
    hasLossOfConsciousness: boolean().notNull(),
    injuryDetails: text().notNull(),
    propertyDamageUsd: doublePrecision(),
    damageDetails: text().notNull(),
    isOutsidePart107: boolean().notNull(),
    reportFiledDate: date(),
    reportReference: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createSyncConstraints('incidents', table),
);
