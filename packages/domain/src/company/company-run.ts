import { pick } from 'remeda';
import { z } from 'zod';
import { checklistRunFieldsSchema, type ChecklistRun } from '../checklists/checklist-run';
import { formatRunTimestamp } from '../checklists/run-details';
import { listItems } from '../checklists/run-progress';
import { idSchema } from '../values/id';
import { joinDetails } from '../values/text';
import { timestampSchema } from '../values/time';

export const COMPANY_RUN_PAGE_SIZE = 50;

/** Lacks the refinements of a stored run, since the outcome can depend on a removed answer. */
export const sharedRunSchema = z.object({
  ...checklistRunFieldsSchema.shape,
  id: idSchema,
  updatedAt: timestampSchema,
  changeId: idSchema,
});

/** The allowlist of what an owner receives unchanged. A field that is not listed gets its default. */
const SHARED_FIELD_NAMES = [
  'id',
  'updatedAt',
  'changeId',
  'companyId',
  'templateId',
  'pilotName',
  'certificateNumber',
  'droneId',
  'droneNickname',
  'droneModel',
  'droneType',
  'registration',
  'aircraftAlerts',
  'startedAt',
  'resumedAt',
  'completedAt',
  'riskSeverity',
  'riskLikelihood',
  'riskScore',
  'metarSnapshot',
  'outcome',
  'siteName',
  'lat',
  'lon',
  'areaPosition',
  'authorization',
  'authorizationReference',
  'previousRunId',
] as const;

/** Returns what the owner reads of a company run: nothing of IMSAFE or of the pilot's documents. */
export function createSharedRun(run: ChecklistRun): ChecklistRun {
  const sections = run.sections.filter(({ key }) => key !== 'imsafe');
  return sharedRunSchema.parse({
    ...pick(run, SHARED_FIELD_NAMES),
    sections,
    answers: pick(
      run.answers,
      listItems({ sections }).map((item) => item.key),
    ),
    briefing: run.briefing && {
      ...run.briefing,
      // These findings state the training expiry, which needs the pilot's separate consent.
      findings: run.briefing.findings.filter(({ topic }) => topic !== 'documents'),
    },
  });
}

export const companyRunSummarySchema = sharedRunSchema
  .pick({
    id: true,
    pilotName: true,
    droneNickname: true,
    droneModel: true,
    siteName: true,
    outcome: true,
    startedAt: true,
    areaPosition: true,
  })
  .extend({ pilotId: idSchema });
export type CompanyRunSummary = z.infer<typeof companyRunSummarySchema>;

export function describeRunVisibility(companyName: string): string {
  return `The owner of ${companyName} will see this checklist, with its site, notes, your own items and the drone's warnings, but never your IMSAFE answers or notes.`;
}

export const PRIVATE_SECTIONS_TEXT =
  "The IMSAFE self-check and the check of the pilot's documents are private, and are left out of every company record.";

export function describeRunSummary(run: CompanyRunSummary): string {
  const startText = formatRunTimestamp({ ...run, briefing: null }, run.startedAt);
  return joinDetails([run.droneNickname || run.droneModel, run.siteName, startText]);
}
