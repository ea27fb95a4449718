import { describeAuthorization, isAuthorizationApplied } from '../briefing/authorization';
import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { describeDistanceFromJob } from '../jobs/job';
import { formatPosition, type Position } from '../values/position';
import { formatLabeledTimestamp, getSiteDate } from '../values/site-time';
import { joinDetails } from '../values/text';
import { getLocalDate } from '../values/time';
import type { ChecklistRunFields } from './checklist-run';
import { describeRiskRating } from './risk';

type RunLocation = Pick<ChecklistRunFields, 'briefing' | 'areaPosition'>;

function getRunPosition({ briefing, areaPosition }: RunLocation): Position | null {
  return briefing?.position ?? areaPosition;
}

/** Returns the date of `timestamp` at the run's site, or on the device if it has no site. */
export function getRunDate(run: RunLocation, timestamp: string): string {
  const position = getRunPosition(run);
  return position ? getSiteDate(timestamp, position) : getLocalDate(new Date(timestamp));
}

/** Formats `timestamp` in the labeled zone of the run's site, or of the device if it has no site. */
export function formatRunTimestamp(run: RunLocation, timestamp: string): string {
  return formatLabeledTimestamp(timestamp, getRunPosition(run));
}

function describePlannedSite({ job, briefing, siteName }: ChecklistRunFields): string {
  if (!job) return '';
  const distanceText = briefing && describeDistanceFromJob(job, briefing.position);
  const names = distanceText ? [`Checked ${distanceText}`] : [job.name, job.address];
  return joinDetails(names.filter((name) => name !== siteName));
}

function describeRunAuthorization(run: ChecklistRunFields): string {
  const { authorizationReference: reference } = run;
  if (!run.authorization) return reference && `${reference}. Entered by the pilot.`;
  const text = describeAuthorization(run.authorization);
  return isAuthorizationApplied(run.briefing) ? text : `Not applied to this site and time: ${text}`;
}

/** Lists the header fields of a completed run, for its screen and its shared document alike. */
export function listRunDetails(run: ChecklistRunFields): { label: string; value: string }[] {
  const { riskSeverity: severity, riskLikelihood: likelihood, lat, lon } = run;
  const coordinates = lat !== null && lon !== null && formatPosition({ lat, lon });
  const details = [
    { label: 'Pilot', value: run.pilotName },
    { label: 'Certificate', value: run.certificateNumber },
    {
      label: 'Aircraft',
      value: joinDetails([run.droneModel, DRONE_TYPE_LABELS[run.droneType], run.registration]),
    },
    { label: 'Site', value: joinDetails([run.siteName, coordinates]) || 'Not recorded' },
    { label: 'Planned site', value: describePlannedSite(run) },
    { label: 'Client reference', value: run.job?.clientReference ?? '' },
    { label: 'Authorization', value: describeRunAuthorization(run) },
    { label: 'Started', value: formatRunTimestamp(run, run.startedAt) },
    { label: 'Completed', value: run.completedAt ? formatRunTimestamp(run, run.completedAt) : '' },
    {
      label: 'Risk',
      value: severity && likelihood ? describeRiskRating({ severity, likelihood }) : '',
    },
    { label: 'METAR', value: run.metarSnapshot ?? 'None was available' },
  ];
  return details.filter(({ value }) => value !== '');
}
