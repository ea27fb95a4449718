import type { JobFields } from '@drone-pilot/domain/jobs/job';
import { jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createSyncConstraints, recordColumns } from './sync-columns';

/** Pilots' planned flights. The job queue is in pg-boss's own schema. */
export const jobs = pgTable(
  'jobs',
  {
    ...recordColumns,
    name: text().notNull(),
    position: jsonb().$type<JobFields['position']>().notNull(),
    address: text().notNull(),
    window: jsonb().$type<JobFields['window']>(),
    droneId: uuid(),
    clientReference: text().notNull(),
    authorization: jsonb().$type<JobFields['authorization']>(),
    notes: text().notNull(),
  },
  (table) => createSyncConstraints('jobs', table),
);
