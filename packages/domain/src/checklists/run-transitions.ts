import { isAuthorizationApplied } from '../briefing/authorization';
import type { Briefing } from '../briefing/briefing';
import type { Drone } from '../fleet/drone';
import type { ProfileFields } from '../profile/profile';
import type { AreaPosition, ChecklistAnswer, ChecklistRunFields } from './checklist-run';
import type { ChecklistTemplate } from './checklist-template';
import { computeRiskScore, type RiskRating } from './risk';
import { computeRunOutcome, findCompletionBlocker } from './run-progress';

interface NewRunOptions {
  template: ChecklistTemplate;
  profile: ProfileFields;
  drone: Drone | null;
  currentTime: Date;
}

/** The site data on screen when a run is completed. */
export interface SiteSnapshot {
  briefing: Briefing | null;
  /** The rounded position of the weather, which can be known without a briefing. */
  areaPosition: AreaPosition | null;
  metarSnapshot: string | null;
  /** Recorded as the site name unless the pilot types one. */
  defaultSiteName: string;
}

/** The fields that a run fills in between its start and its completion. */
export const INITIAL_RUN_STATE = {
  answers: {},
  aircraftAlerts: [],
  riskSeverity: null,
  riskLikelihood: null,
  riskScore: null,
  metarSnapshot: null,
  lat: null,
  lon: null,
  briefing: null,
  resumedAt: null,
  completedAt: null,
  outcome: 'inProgress',
} satisfies Partial<ChecklistRunFields>;

export const EARLIER_METAR_LABEL = 'Attached earlier and may be stale';

const EMPTY_ANSWER: ChecklistAnswer = { result: null, note: '', answeredAt: null };

/** Returns the fields that a run copies from `profile` and, if there is one, from `drone`. */
export function getPilotAndAircraftFields(
  profile: ProfileFields,
  drone: Drone | null,
): Pick<ChecklistRunFields, 'pilotName' | 'certificateNumber'> & Partial<ChecklistRunFields> {
  return {
    pilotName: profile.displayName,
    certificateNumber: profile.certificateNumber ?? '',
    ...(drone && {
      droneId: drone.id,
      droneNickname: drone.nickname,
      droneModel: drone.model,
      registration: drone.registration,
    }),
  };
}

export function createRun({
  template,
  profile,
  drone,
  currentTime,
}: NewRunOptions): ChecklistRunFields {
  return {
    templateId: template.id,
    droneId: null,
    droneNickname: '',
    droneModel: '',
    droneType: template.aircraftType,
    registration: '',
    ...getPilotAndAircraftFields(profile, drone),
    startedAt: currentTime.toISOString(),
    sections: template.sections,
    siteName: '',
    authorizationReference: '',
    authorization: null,
    jobId: null,
    job: null,
    companyId: null,
    previousRunId: null,
    areaPosition: null,
    ...INITIAL_RUN_STATE,
  };
}

export function updateAnswer(
  run: ChecklistRunFields,
  itemKey: string,
  update: Partial<ChecklistAnswer>,
): ChecklistRunFields {
  const answer = { ...EMPTY_ANSWER, ...run.answers[itemKey], ...update };
  return { ...run, answers: { ...run.answers, [itemKey]: answer } };
}

export function setRiskRating(run: ChecklistRunFields, rating: RiskRating): ChecklistRunFields {
  return {
    ...run,
    riskSeverity: rating.severity,
    riskLikelihood: rating.likelihood,
    riskScore: computeRiskScore(rating),
  };
}

/** The reference of an authorization for another site or time must not reach the log entry. */
function selectAuthorizationReference(run: ChecklistRunFields, briefing: Briefing | null): string {
  if (!run.authorization) return run.authorizationReference;
  return isAuthorizationApplied(briefing) ? run.authorization.reference : '';
}

/** Keeps a typed site name, and the earlier METAR, with a label, if `site` has none. */
export function attachSite(run: ChecklistRunFields, site: SiteSnapshot): ChecklistRunFields {
  const { briefing } = site;
  // A manually chosen station can be miles from the takeoff point.
  const position = briefing?.manualSiteName ? null : briefing?.position;
  const earlierMetar = run.metarSnapshot && `${run.metarSnapshot}\n${EARLIER_METAR_LABEL}`;
  return {
    ...run,
    ...position,
    briefing,
    metarSnapshot: site.metarSnapshot ?? earlierMetar,
    siteName: run.siteName || site.defaultSiteName,
    authorizationReference: selectAuthorizationReference(run, briefing),
  };
}

export function completeRun(run: ChecklistRunFields, currentTime: Date): ChecklistRunFields {
  const blocker = findCompletionBlocker(run);
  if (blocker) throw new Error(`run cannot be completed: ${blocker.reason}`);
  return { ...run, completedAt: currentTime.toISOString(), outcome: computeRunOutcome(run) };
}
