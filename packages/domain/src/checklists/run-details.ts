import { describeAuthorization, isAuthorizationApplied } from '../briefing/authorization';
import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { describeDistanceFromJob } from '../jobs/job';
import { formatPosition } from '../values/position';
import { formatSiteTimestamp } from '../values/site-time';
import { joinDetails } from '../values/text';
import { formatZonedTimestamp } from '../values/time';
import type { ChecklistRunFields } from './checklist-run';
import { describeRiskRating } from './risk';

/** Formats `timestamp` in the labeled zone of the run's site, or of the device if it has no site. */
export function formatRunTimestamp(
  run: Pick<ChecklistRunFields, 'briefing' | 'areaPosition'>,
  timestamp: string,
): string {
  const position = run.briefing?.position ?? run.areaPosition;
  return position ? formatSiteTimestamp(timestamp, position) : formatZonedTimestamp(timestamp);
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
