import { boolean, date, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { isoTimestamp } from './column-types';
import { createSyncConstraints, recordColumns } from './sync-columns';

const historyColumns = {
  ...recordColumns,
  droneId: uuid().notNull(),
  droneNickname: text().notNull(),
  droneModel: text().notNull(),
  registration: text().notNull(),
  date: date().notNull(),
  createdAt: isoTimestamp().notNull(),
};

export const maintenanceTasks = pgTable(
  'maintenance_tasks',
  {
    ...recordColumns,
    droneId: uuid().notNull(),
    name: text().notNull(),
    intervalHours: integer(),
    intervalFlights: integer(),
    intervalMonths: integer(),
    startDate: date().notNull(),
    countsFromNew: boolean().notNull(),
    checklistItemKey: text(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createSyncConstraints('maintenance_tasks', table),
);

export const defects = pgTable(
  'defects',
  {
    ...historyColumns,
    description: text().notNull(),
    isGrounding: boolean().notNull(),
    checklistRunId: uuid(),
    checklistItemKey: text(),
  },
  (table) => createSyncConstraints('defects', table),
);

export const serviceEntries = pgTable(
  'service_entries',
  {
    ...historyColumns,
    work: text().notNull(),
    parts: text().notNull(),
    performedBy: text().notNull(),
    taskIds: jsonb().$type<string[]>().notNull(),
    defectIds: jsonb().$type<string[]>().notNull(),
  },
  (table) => createSyncConstraints('service_entries', table),
);
