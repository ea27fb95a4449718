import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

const historyColumns = {
  ...recordColumns,
  droneId: text().notNull(),
  droneNickname: text().notNull(),
  droneModel: text().notNull(),
  registration: text().notNull(),
  date: text().notNull(),
  createdAt: text().notNull(),
};

export const maintenanceTasks = sqliteTable('maintenance_tasks', {
  ...recordColumns,
  droneId: text().notNull(),
  name: text().notNull(),
  intervalHours: integer(),
  intervalFlights: integer(),
  intervalMonths: integer(),
  startDate: text().notNull(),
  countsFromNew: integer({ mode: 'boolean' }).notNull(),
  checklistItemKey: text(),
  createdAt: text().notNull(),
});

export const defects = sqliteTable('defects', {
  ...historyColumns,
  description: text().notNull(),
  isGrounding: integer({ mode: 'boolean' }).notNull(),
  checklistRunId: text(),
  checklistItemKey: text(),
});

export const serviceEntries = sqliteTable('service_entries', {
  ...historyColumns,
  work: text().notNull(),
  parts: text().notNull(),
  performedBy: text().notNull(),
  taskIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  defectIds: text({ mode: 'json' }).$type<string[]>().notNull(),
});
