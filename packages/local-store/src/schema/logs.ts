import type { BatteryUse } from '@drone-pilot/domain/batteries/battery-use';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { OPERATION_TYPES } from '@drone-pilot/domain/logbook/flight-log';
import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, recordColumns } from './sync-columns';

export const logs = sqliteTable(
  'logs',
  {
    ...recordColumns,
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
    batteryUses: text({ mode: 'json' }).$type<BatteryUse[]>().notNull().default([]),
  },
  (table) => [
    createUnsyncedIndex('logs', table.syncStatus),
    index('logs_page').on(
      table.isSimulator,
      table.date,
      table.startTime,
      table.createdAt,
      table.id,
    ),
    // It covers the sums of a drone and of its tasks, so that they read no table row.
    index('logs_drone').on(
      table.droneId,
      table.isSimulator,
      table.date,
      table.createdAt,
      table.totalMinutes,
      table.flightCount,
    ),
    index('logs_run')
      .on(table.checklistRunId)
      .where(sql`checklist_run_id is not null`),
  ],
);
