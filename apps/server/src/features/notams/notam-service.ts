import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { Circle } from '@drone-pilot/domain/notams/notam';
import { NOTAM_MARGIN_NM, type NotamReport } from '@drone-pilot/domain/notams/notam-report';
import { selectNotams } from '@drone-pilot/domain/notams/notam-selection';
import { getAgeMs, MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { ServerDependencies } from '../../server-dependencies';
import { findMirrorState } from './mirror-state-repository';
import type { NotamLocator } from './notam-locator';
import { listOverlappingNotams, listUnlocatedNotams } from './notam-repository';

/** The provider refuses single pulls routinely. Three missed pulls in a row are an outage. */
const MAX_MIRROR_AGE_MS = 10 * MINUTE_MS;

export type NotamDependencies = Pick<ServerDependencies, 'database' | 'clock' | 'notamSource'>;

/** Reads the mirror. It never calls the provider. */
export async function searchNotams(
  { database, clock, notamSource }: NotamDependencies,
  locateNotams: NotamLocator,
  { center, radiusNm }: Circle,
): Promise<NotamReport> {
  if (!notamSource) {
    throw new ApiError(503, 'source_unavailable', 'NOTAM credentials are not configured');
  }
  const fetchedAt = (await findMirrorState(database, notamSource.id))?.completeAt;
  if (!fetchedAt) throw new ApiError(503, 'source_unavailable', 'the NOTAM mirror is not loaded');

  const searchArea = { center, radiusNm: radiusNm + NOTAM_MARGIN_NM };
  const candidates = await locateNotams([
    ...(await listOverlappingNotams(database, searchArea)),
    ...(await listUnlocatedNotams(database, center)),
  ]);
  const currentTime = clock.getCurrentTime();
  return {
    source: notamSource.dataSource,
    center,
    radiusNm,
    notams: selectNotams(candidates, searchArea, currentTime),
    fetchedAt,
    isFallback: getAgeMs(fetchedAt, currentTime) > MAX_MIRROR_AGE_MS,
  };
}
