import { APPROXIMATE_ERROR_NM, computeDistanceNm } from '../values/position';
import { getAgeMs, HOUR_MS } from '../values/time';
import type { AreaPosition, ChecklistRunFields } from './checklist-run';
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

/** An approximate position can be miles off, so only a longer distance from it proves a move. */
function isDifferentSite(from: AreaPosition | null, to: AreaPosition | null): boolean {
  if (!from || !to) return false;
  const isApproximate = from.isApproximate || to.isApproximate;
  return (
    computeDistanceNm(from, to) > (isApproximate ? APPROXIMATE_ERROR_NM : MAX_SITE_DISTANCE_NM)
  );
}

/** At one site, a run keeps its first position, until a precise one replaces an approximate one. */
function selectAreaPosition(
  stored: AreaPosition | null,
  current: AreaPosition | null,
): AreaPosition | null {
  if (!stored || !current) return stored ?? current;
  return stored.isApproximate && !current.isApproximate ? current : stored;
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
  const hasMoved = isDifferentSite(run.areaPosition, site.areaPosition);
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
    const earlierMetar = run.areaPosition && site.areaPosition ? run.metarSnapshot : null;
    return {
      ...run,
      areaPosition: selectAreaPosition(run.areaPosition, site.areaPosition),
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
