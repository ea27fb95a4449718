import { computeDistanceNm } from '@drone-pilot/domain/values/position';
import { getAgeMs, MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { AppServices, LocationFix } from '../../app-services';

export const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_FIX_AGE_MS = 5 * MINUTE_MS;

/** A facility map cell is about 900 m long, so a less accurate fix cannot identify the airspace. */
const MAX_PRECISE_ERROR_METERS = 500;
/** A less accurate fix cannot identify the weather either. */
const MAX_APPROXIMATE_ERROR_METERS = 50_000;
/** A smaller change is measurement noise, which must not repeat the airspace lookup. */
const MIN_MOVEMENT_METERS = 10;
const METERS_PER_NM = 1852;

export type LocationDependencies = Pick<AppServices, 'location' | 'clock'>;

interface TimedFix extends LocationFix {
  receivedAt: string;
}

export type LocationReading =
  /** 'lastKnown' is a precise fix that is still recent, after a failed refresh. */
  | { status: 'located' | 'lastKnown' | 'approximate'; fix: TimedFix }
  /** 'undetermined' allows a system prompt. 'unavailable' is disabled or timed out. */
  | { status: 'undetermined' | 'denied' | 'unavailable'; fix: null };

export function hasFixExpired({ receivedAt }: TimedFix, currentTime: Date): boolean {
  return getAgeMs(receivedAt, currentTime) > MAX_FIX_AGE_MS;
}

function isFixPrecise({ accuracyMeters }: LocationFix): boolean {
  return accuracyMeters <= MAX_PRECISE_ERROR_METERS;
}

function computeDistanceMeters(from: LocationFix, to: LocationFix): number {
  return computeDistanceNm(from.position, to.position) * METERS_PER_NM;
}

/** Returns the first precise fix, or the latest approximate one after the timeout or an error. */
async function waitForFix(
  { location, clock }: LocationDependencies,
  signal?: AbortSignal,
): Promise<TimedFix | null> {
  let latestFix: TimedFix | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopWatch: (() => void) | undefined;
  await new Promise<unknown>((resolve) => {
    if (signal?.aborted) return resolve(null);
    signal?.addEventListener('abort', resolve);
    timer = setTimeout(resolve, LOCATION_TIMEOUT_MS);
    stopWatch = location.watchPosition((fix) => {
      if (fix.accuracyMeters > MAX_APPROXIMATE_ERROR_METERS) return;
      latestFix = { ...fix, receivedAt: clock.getCurrentTime().toISOString() };
      if (isFixPrecise(fix)) resolve(null);
    }, resolve);
  });
  clearTimeout(timer);
  stopWatch?.();
  return latestFix;
}

function classifyFix(
  fix: TimedFix | null,
  previousFix: TimedFix | null,
  currentTime: Date,
): LocationReading {
  if (fix && isFixPrecise(fix)) {
    const isStationary =
      previousFix && computeDistanceMeters(previousFix, fix) < MIN_MOVEMENT_METERS;
    const position = isStationary ? previousFix.position : fix.position;
    return { status: 'located', fix: { ...fix, position } };
  }
  if (previousFix && isFixPrecise(previousFix) && !hasFixExpired(previousFix, currentTime)) {
    const hasMoved =
      fix &&
      computeDistanceMeters(previousFix, fix) > fix.accuracyMeters + previousFix.accuracyMeters;
    if (!hasMoved) return { status: 'lastKnown', fix: previousFix };
  }
  return fix ? { status: 'approximate', fix } : { status: 'unavailable', fix };
}

/** Never prompts. `previousFix` stands in for a missing or approximate fix while it is recent. */
export async function readLocation(
  dependencies: LocationDependencies,
  previousFix: TimedFix | null,
  signal?: AbortSignal,
): Promise<LocationReading> {
  const { location, clock } = dependencies;
  const permission = await location.getPermission().catch(() => 'unavailable' as const);
  if (permission !== 'granted') return { status: permission, fix: null };

  const fix = await waitForFix(dependencies, signal);
  return classifyFix(fix, previousFix, clock.getCurrentTime());
}
