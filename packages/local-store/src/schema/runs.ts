import {
  RUN_OUTCOMES,
  type ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import { DRONE_TYPES } from '@drone-pilot/domain/fleet/drone';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { createUnsyncedIndex, recordColumns } from './sync-columns';

export const runs = sqliteTable(
  'runs',
  {
    ...recordColumns,
    templateId: text().notNull(),
    pilotName: text().notNull(),
    certificateNumber: text().notNull(),
    droneId: text(),
    droneNickname: text().notNull(),
    droneModel: text().notNull(),
    droneType: text({ enum: DRONE_TYPES }).notNull(),
    registration: text().notNull(),
    aircraftAlerts: text({ mode: 'json' })
      .$type<ChecklistRunFields['aircraftAlerts']>()
      .notNull()
      .default([]),
    startedAt: text().notNull(),
    completedAt: text(),
    riskSeverity: integer(),
    riskLikelihood: integer(),
    riskScore: integer(),
    metarSnapshot: text(),
    outcome: text({ enum: RUN_OUTCOMES }).notNull(),
    siteName: text().notNull().default(''),
    lat: real(),
    lon: real(),
    authorizationReference: text().notNull().default(''),
    previousRunId: text(),
    briefing: text({ mode: 'json' }).$type<ChecklistRunFields['briefing']>(),
    sections: text({ mode: 'json' }).$type<ChecklistRunFields['sections']>().notNull(),
    answers: text({ mode: 'json' }).$type<ChecklistRunFields['answers']>().notNull(),
    areaPosition: text({ mode: 'json' }).$type<ChecklistRunFields['areaPosition']>(),
    resumedAt: text(),
    jobId: text(),
    job: text({ mode: 'json' }).$type<ChecklistRunFields['job']>(),
    authorization: text({ mode: 'json' }).$type<ChecklistRunFields['authorization']>(),
    companyId: text(),
  },
  (table) => [
    createUnsyncedIndex('runs', table.syncStatus),
    index('runs_page').on(table.completedAt, table.id),
    index('runs_previous').on(table.previousRunId),
    index('runs_job').on(table.jobId),
    index('runs_drone').on(table.droneId, table.outcome),
  ],
);
