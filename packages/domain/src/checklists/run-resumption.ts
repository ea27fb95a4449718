import { computeDistanceNm } from '../values/position';
import { getAgeMs, HOUR_MS } from '../values/time';
import type { ChecklistRunFields } from './checklist-run';
import type { SectionKey } from './checklist-template';
import { listItems } from './run-progress';
import { updateAnswer, type SiteSnapshot } from './run-transitions';

export const MAX_ANSWER_AGE_MS = 2 * HOUR_MS;

/** The sections whose answers hold only for MAX_ANSWER_AGE_MS and at one site. */
export const AGING_SECTION_KEYS: SectionKey[] = ['battery', 'environment', 'risk', 'imsafe'];

/** Allows for a walk across a site, and for the rounding of both positions. */
const MAX_SITE_DISTANCE_NM = 1.5;

type SiteWeather = Pick<SiteSnapshot, 'areaPosition' | 'metarSnapshot'>;

function listItemKeys(run: ChecklistRunFields, sectionKeys: SectionKey[]): string[] {
  return listItems({ sections: run.sections.filter(({ key }) => sectionKeys.includes(key)) }).map(
    (item) => item.key,
  );
}

/** Texts that were typed before the pilot checked any site are meant for the destination. */
function leaveSite(run: ChecklistRunFields): ChecklistRunFields {
  const wasSiteChecked =
    run.previousRunId !== null ||
    listItemKeys(run, ['environment']).some((itemKey) => run.answers[itemKey]?.answeredAt);
  return wasSiteChecked ? { ...run, siteName: '', authorizationReference: '' } : run;
}

/**
 * Returns the in-progress `run` as it continues at `site` and `currentTime`. After a long pause or
 * a move, the aging answers lose their result, and the run its risk rating and METAR. Those answers
 * keep their note and time.
 */
export function resumeRun(
  run: ChecklistRunFields,
  site: SiteWeather,
  currentTime: Date,
): ChecklistRunFields {
  const distanceNm =
    run.areaPosition && site.areaPosition && computeDistanceNm(run.areaPosition, site.areaPosition);
  const hasMoved = distanceNm !== null && distanceNm > MAX_SITE_DISTANCE_NM;
  const hasExpired = (timestamp: string | null): boolean =>
    hasMoved || !timestamp || getAgeMs(timestamp, currentTime) > MAX_ANSWER_AGE_MS;

  const expiredKeys = listItemKeys(run, AGING_SECTION_KEYS).filter((itemKey) => {
    const answer = run.answers[itemKey];
    return answer?.result && hasExpired(answer.answeredAt);
  });
  const answerTimestamps = Object.values(run.answers).map(({ answeredAt }) => answeredAt);
  const wasInterrupted = [run.resumedAt ?? run.startedAt, ...answerTimestamps].every(hasExpired);
  if (!wasInterrupted && expiredKeys.length === 0) {
    // Without both positions, the stored METAR could be that of another site.
    const earlierMetar = distanceNm === null ? null : run.metarSnapshot;
    return {
      ...run,
      areaPosition: run.areaPosition ?? site.areaPosition,
      metarSnapshot: site.metarSnapshot ?? earlierMetar,
    };
  }

  const reopenedRun = expiredKeys.reduce(
    (updatedRun, itemKey) => updateAnswer(updatedRun, itemKey, { result: null }),
    hasMoved ? leaveSite(run) : run,
  );
  return {
    ...reopenedRun,
    riskSeverity: null,
    riskLikelihood: null,
    riskScore: null,
    areaPosition: site.areaPosition ?? run.areaPosition,
    metarSnapshot: site.metarSnapshot,
    resumedAt: currentTime.toISOString(),
  };
}
