import type { JobFields } from '@drone-pilot/domain/jobs/job';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { recordColumns } from './sync-columns';

export const jobs = sqliteTable('jobs', {
  ...recordColumns,
  name: text().notNull(),
  position: text({ mode: 'json' }).$type<JobFields['position']>().notNull(),
  address: text().notNull(),
  window: text({ mode: 'json' }).$type<JobFields['window']>(),
  droneId: text(),
  clientReference: text().notNull(),
  authorization: text({ mode: 'json' }).$type<JobFields['authorization']>(),
  notes: text().notNull(),
});
