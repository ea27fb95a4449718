import { z } from 'zod';
import { authorizationSchema } from '../briefing/authorization';
import { briefingSchema } from '../briefing/briefing';
import { aircraftAlertSchema } from '../fleet/aircraft-alert';
import { droneTypeSchema } from '../fleet/drone';
import { jobSnapshotSchema } from '../jobs/job';
import type { SyncedRecord } from '../records/record-stamp';
import { idSchema } from '../values/id';
import { latitudeSchema, longitudeSchema, positionSchema } from '../values/position';
import { createTextSchema, shortTextSchema } from '../values/text';
import { timestampSchema } from '../values/time';
import { checklistTemplateSchema, itemKeySchema } from './checklist-template';
import { isOutcomeConsistent, isRiskScoreConsistent } from './run-progress';

export const MAX_ANSWER_NOTE_LENGTH = 2000;

const ANSWER_RESULTS = ['pass', 'fail', 'na'] as const;
export type AnswerResult = (typeof ANSWER_RESULTS)[number];

export const ANSWER_RESULT_LABELS: Record<AnswerResult, string> = {
  pass: 'Pass',
  fail: 'Fail',
  na: 'N/A',
};

export const RUN_OUTCOMES = ['inProgress', 'go', 'noGo'] as const;
export type RunOutcome = (typeof RUN_OUTCOMES)[number];

export const RUN_OUTCOME_LABELS: Record<RunOutcome, string> = {
  inProgress: 'In progress',
  go: 'Go',
  noGo: 'No-go',
};

const checklistAnswerSchema = z.object({
  /** Null while the item has a note but no result. */
  result: z.enum(ANSWER_RESULTS).nullable(),
  note: createTextSchema(MAX_ANSWER_NOTE_LENGTH),
  answeredAt: timestampSchema.nullable(),
});
export type ChecklistAnswer = z.infer<typeof checklistAnswerSchema>;

const areaPositionSchema = positionSchema.extend({
  /** True for a fix without precise location access, and for the center of a town. */
  isApproximate: z.boolean().optional(),
});
export type AreaPosition = z.infer<typeof areaPositionSchema>;

const riskRatingSchema = z.int().min(1).max(5).nullable();

/** A run copies the pilot, the aircraft and the item wording, so later edits cannot change it. */
const runShapeSchema = z.object({
  templateId: shortTextSchema,
  pilotName: shortTextSchema,
  certificateNumber: shortTextSchema,
  droneId: idSchema.nullable(),
  droneNickname: shortTextSchema,
  droneModel: shortTextSchema,
  droneType: droneTypeSchema,
  registration: shortTextSchema,
  /** The aircraft's open defects and due tasks at completion. */
  aircraftAlerts: z.array(aircraftAlertSchema).default([]),
  startedAt: timestampSchema,
  completedAt: timestampSchema.nullable(),
  sections: checklistTemplateSchema.shape.sections,
  answers: z.record(itemKeySchema, checklistAnswerSchema),
  riskSeverity: riskRatingSchema,
  riskLikelihood: riskRatingSchema,
  riskScore: z.int().min(1).max(25).nullable(),
  metarSnapshot: createTextSchema(1000).nullable(),
  outcome: z.enum(RUN_OUTCOMES),
  siteName: shortTextSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  /** The LAANC or waiver reference. */
  authorizationReference: shortTextSchema,
  /** The briefing on screen at completion. Null if the site was unknown. */
  briefing: briefingSchema.nullable(),
  /** The No-go run that this run rechecks. */
  previousRunId: idSchema.nullable(),
  /** The rounded position at which the answers and the METAR were recorded. */
  areaPosition: areaPositionSchema.nullable().default(null),
  /** When the run was last continued after a long pause or at another site. */
  resumedAt: timestampSchema.nullable().default(null),
  /** The job from which the run was started, and its details at that time. */
  jobId: idSchema.nullable().default(null),
  job: jobSnapshotSchema.nullable().default(null),
  /** It can be for another site or time. The briefing says whether it applied. */
  authorization: authorizationSchema.nullable().default(null),
  /** The company for which the run is flown. Its owner can read the completed run. */
  companyId: idSchema.nullable().default(null),
});

export type ChecklistRunFields = z.infer<typeof runShapeSchema>;
export type ChecklistRun = SyncedRecord<ChecklistRunFields>;

export const checklistRunFieldsSchema = runShapeSchema
  .refine(isOutcomeConsistent, {
    path: ['outcome'],
    error: "The result doesn't match the answers.",
  })
  .refine(isRiskScoreConsistent, {
    path: ['riskScore'],
    error: "The risk score doesn't match its ratings.",
  });
