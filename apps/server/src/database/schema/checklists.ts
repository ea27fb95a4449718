import {
  RUN_OUTCOMES,
  type ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import {
  SECTION_KEYS,
  type ChecklistSection,
} from '@drone-pilot/domain/checklists/checklist-template';
import { sql } from 'drizzle-orm';
import {
  check,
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

export const runOutcomeEnum = pgEnum('run_outcome', RUN_OUTCOMES);
export const sectionKeyEnum = pgEnum('section_key', SECTION_KEYS);

export const templates = pgTable('templates', {
  id: text().primaryKey(),
  aircraftType: droneTypeEnum().notNull(),
  version: integer().notNull(),
  sections: jsonb().$type<ChecklistSection[]>().notNull(),
});

export const runs = pgTable(
  'runs',
  {
    ...recordColumns,
    templateId: text().notNull(),
    pilotName: text().notNull(),
    certificateNumber: text().notNull(),
    droneId: uuid(),
    droneNickname: text().notNull(),
    droneModel: text().notNull(),
    droneType: droneTypeEnum().notNull(),
    registration: text().notNull(),
    aircraftAlerts: jsonb().$type<ChecklistRunFields['aircraftAlerts']>().notNull().default([]),
    startedAt: isoTimestamp().notNull(),
    completedAt: isoTimestamp(),
    sections: jsonb().$type<ChecklistSection[]>().notNull(),
    answers: jsonb().$type<ChecklistRunFields['answers']>().notNull(),
    riskSeverity: integer(),
    riskLikelihood: integer(),
    riskScore: integer(),
    metarSnapshot: text(),
    outcome: runOutcomeEnum().notNull(),
    siteName: text().notNull().default(''),
    lat: doublePrecision(),
    lon: doublePrecision(),
    authorizationReference: text().notNull().default(''),
    briefing: jsonb().$type<ChecklistRunFields['briefing']>(),
    previousRunId: uuid(),
    areaPosition: jsonb().$type<ChecklistRunFields['areaPosition']>(),
    resumedAt: isoTimestamp(),
    jobId: uuid(),
    job: jsonb().$type<ChecklistRunFields['job']>(),
    authorization: jsonb().$type<ChecklistRunFields['authorization']>(),
    /** Not a foreign key: the record keeps it after the company is deleted. */
    companyId: uuid(),
  },
  (table) => [
    ...createSyncConstraints('runs', table),
    index('runs_company')
      .on(table.companyId, table.startedAt)
      .where(sql`${table.companyId} is not null`),
    check('runs_risk_score', sql`${table.riskScore} between 1 and 25`),
    check('runs_outcome', sql`(${table.outcome} = 'inProgress') = (${table.completedAt} is null)`),
  ],
);

export const customItems = pgTable(
  'custom_items',
  {
    ...recordColumns,
    aircraftType: droneTypeEnum().notNull(),
    sectionKey: sectionKeyEnum().notNull(),
    text: text().notNull(),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => createSyncConstraints('custom_items', table),
);
