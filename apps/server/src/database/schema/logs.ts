import type { BatteryUse } from '@drone-pilot/domain/batteries/battery-use';
import { OPERATION_TYPES } from '@drone-pilot/domain/logbook/flight-log';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { droneTypeEnum, isoTimestamp } from './column-types';
import { createSyncConstraints, recordColumns } from './sync-columns';

export const operationTypeEnum = pgEnum('operation_type', OPERATION_TYPES);

export const logs = pgTable(
  'logs',
  {
    ...recordColumns,
    date: date().notNull(),
    locationName: text().notNull(),
    lat: doublePrecision(),
    lon: doublePrecision(),
    droneId: uuid(),
    droneModel: text().notNull(),
    droneType: droneTypeEnum().notNull(),
    totalMinutes: integer().notNull(),
    picMinutes: integer().notNull(),
    remotePicMinutes: integer().notNull(),
    flightCount: integer().notNull(),
    operationType: operationTypeEnum().notNull(),
    registration: text().notNull(),
    certificateNumber: text().notNull(),
    crewSize: integer().notNull(),
    notes: text().notNull(),
    isSimulator: boolean().notNull(),
    /** Not a foreign key: the tag stays on the entry after the company is deleted. */
    companyId: uuid(),
    checklistRunId: uuid(),
    createdAt: isoTimestamp().notNull(),
    startTime: text(),
    isNight: boolean().notNull(),
    jobReference: text().notNull(),
    authorizationReference: text().notNull(),
    batteryUses: jsonb().$type<BatteryUse[]>().notNull().default([]),
  },
  (table) => [
    ...createSyncConstraints('logs', table),
    // The order of the company log. It is partial, so an untagged entry costs no index write.
    index('logs_company')
      .on(table.companyId, table.isSimulator, table.date, table.createdAt, table.userId, table.id)
      .where(sql`${table.companyId} is not null`),
    // These two hold every column that a company's sums read, so a sum visits no table row.
    index('logs_company_pilot')
      .on(table.companyId, table.userId, table.date, table.totalMinutes, table.flightCount)
      .where(sql`${table.companyId} is not null and not ${table.isSimulator}`),
    index('logs_company_drone')
      .on(
        table.companyId,
        table.droneId,
        table.date,
        table.createdAt,
        table.userId,
        table.totalMinutes,
        table.flightCount,
      )
      .where(sql`${table.companyId} is not null and not ${table.isSimulator}`),
    check('logs_total_minutes', sql`${table.totalMinutes} between 1 and 1440`),
    check('logs_pic_minutes', sql`${table.picMinutes} between 0 and ${table.totalMinutes}`),
    check(
      'logs_remote_pic_minutes',
      sql`${table.remotePicMinutes} between 0 and ${table.totalMinutes}`,
    ),
    check('logs_flight_count', sql`${table.flightCount} >= 1`),
    check('logs_crew_size', sql`${table.crewSize} >= 1`),
  ],
);
