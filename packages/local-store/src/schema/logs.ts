import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPES } from '@drone-pilot/domain/logbook/flight-log';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, syncColumns } from './sync-columns';

/** A query must contain this literal expression for SQLite to read its value from logs_page. */
export const SEARCHED_TEXT = sql`(location_name || ' ' || drone_model || ' ' || registration || ' ' || job_reference || ' ' || authorization_reference || ' ' || notes)`;

export const logs = sqliteTable(
  'logs',
  {
    ...syncColumns,
    date: text().notNull(),
    locationName: text().notNull(),
    lat: real(),
    lon: real(),
    droneId: text(),
    droneModel: text().notNull(),
    droneType: text({ enum: DRONE_TYPES }).notNull(),
    totalMinutes: integer().notNull(),
    picMinutes: integer().notNull(),
    remotePicMinutes: integer().notNull(),
    flightCount: integer().notNull(),
    operationType: text({ enum: OPERATION_TYPES }).notNull(),
    registration: text().notNull(),
    certificateNumber: text().notNull(),
    crewSize: integer().notNull(),
    isSimulator: integer({ mode: 'boolean' }).notNull(),
    companyId: text(),
    checklistRunId: text(),
    createdAt: text().notNull(),
    startTime: text(),
    isNight: integer({ mode: 'boolean' }).notNull(),
    jobReference: text().notNull(),
    authorizationReference: text().notNull(),
    notes: text().notNull(),
  },
  (table) => [
    createUnsyncedIndex('logs', table.syncStatus),
    // The sort key, then what filters, searches and totals read, so that they need no table row.
    index('logs_page').on(
      table.isSimulator,
      table.date,
      table.createdAt,
      table.id,
      table.droneModel,
      table.droneType,
      table.operationType,
      table.totalMinutes,
      table.picMinutes,
      table.remotePicMinutes,
      SEARCHED_TEXT,
    ),
    index('logs_drone').on(table.droneId, table.isSimulator, table.date),
  ],
);

/** The `period` of the summaries that cover the whole logbook. It sorts before every month. */
export const ALL_TIME_PERIOD = '';

/**
 * Sums of `logs`, so that totals take the same time for any number of entries. The triggers of the
 * log_summary_triggers migration maintain them in the transaction of each write.
 */
export const logSummaries = sqliteTable(
  'log_summaries',
  {
    /** YYYY-MM or ALL_TIME_PERIOD. Each entry is counted once under each. */
    period: text().notNull(),
    isSimulator: integer({ mode: 'boolean' }).notNull(),
    droneModel: text().notNull(),
    droneType: text({ enum: DRONE_TYPES }).notNull(),
    operationType: text({ enum: OPERATION_TYPES }).notNull(),
    /** Empty for entries without a fleet drone, since NULL values never conflict in a key. */
    droneId: text().notNull(),
    flightCount: integer().notNull(),
    totalMinutes: integer().notNull(),
    picMinutes: integer().notNull(),
    remotePicMinutes: integer().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [
        table.period,
        table.isSimulator,
        table.droneModel,
        table.droneType,
        table.operationType,
        table.droneId,
      ],
    }),
  ],
);
