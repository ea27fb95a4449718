import { setTimeout as waitForTimeout } from 'node:timers/promises';
import type { Circle, Notam } from '@drone-pilot/domain/notams/notam';
import {
  MAX_NOTAM_RADIUS_NM,
  NOTAM_MARGIN_NM,
  type NotamReport,
} from '@drone-pilot/domain/notams/notam-report';
import { selectNotams } from '@drone-pilot/domain/notams/notam-selection';
import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { ServerDependencies } from '../../server-dependencies';
import { reserveRequestSlot } from '../../upstream/request-slot';
import type { UpstreamCache } from '../../upstream/upstream-cache';

const MAX_AGE_MS = 10 * MINUTE_MS;
const MAX_SLOT_WAIT_MS = 8 * SECOND_MS;

const CELL_SIZE_DEGREES = 0.25;
/** Half of a cell's diagonal at the equator, where it is longest, rounded up. */
const CELL_RADIUS_NM = 11;

export type NotamDependencies = Pick<
  ServerDependencies,
  'settings' | 'database' | 'clock' | 'notamSource'
>;

/** Returns the circle that contains every permitted search from the grid cell of `position`. */
function getSharedArea({ lat, lon }: Position): Circle {
  const snapToGrid = (degrees: number): number =>
    Math.round(degrees / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES;
  return {
    center: { lat: snapToGrid(lat), lon: snapToGrid(lon) },
    radiusNm: CELL_RADIUS_NM + MAX_NOTAM_RADIUS_NM + NOTAM_MARGIN_NM,
  };
}

export async function searchNotams(
  { settings, database, clock, notamSource }: NotamDependencies,
  cache: UpstreamCache,
  { center, radiusNm }: Circle,
): Promise<NotamReport> {
  if (!notamSource) {
    throw new ApiError(503, 'source_unavailable', 'NOTAM credentials are not configured');
  }

  const sharedArea = getSharedArea(center);
  const { value, ...freshness } = await cache.loadValue({
    key: `notams:${notamSource.dataSource}:${sharedArea.center.lat},${sharedArea.center.lon}`,
    maxAgeMs: MAX_AGE_MS,
    async fetchValue(): Promise<Notam[]> {
      const slotRequest = {
        provider: 'notams',
        intervalMs: settings.notamRequestIntervalMs,
        maxWaitMs: MAX_SLOT_WAIT_MS,
      };
      await waitForTimeout(await reserveRequestSlot(database, slotRequest, clock.getCurrentTime()));
      return notamSource.fetchNotams(sharedArea);
    },
  });

  const searchArea = { center, radiusNm: radiusNm + NOTAM_MARGIN_NM };
  const notams = selectNotams(value, searchArea, clock.getCurrentTime());
  return { source: notamSource.dataSource, center, radiusNm, notams, ...freshness };
}
