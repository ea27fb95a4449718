import { convertWindSpeed, MPH_PER_KNOT, type WindUnit } from '../values/wind-speed';
import type { DroneFields } from './drone';

export type WindLimitFields = Pick<DroneFields, 'maxWindKt' | 'maxWindMph'>;

/** Returns the greatest whole number of knots that is displayed as `limitMph` or less. */
export function convertLimitToKnots(limitMph: number): number {
  return Math.floor((limitMph + 0.5) / MPH_PER_KNOT);
}

/** Returns `maxWindMph`, or null if an app without that field has since changed `maxWindKt`. */
export function getTypedLimitMph({ maxWindKt, maxWindMph }: WindLimitFields): number | null {
  return maxWindMph !== null && convertLimitToKnots(maxWindMph) === maxWindKt ? maxWindMph : null;
}

/** Returns the drone's limit as a whole number of `unit`, or null if it has none. */
export function getWindLimit(drone: WindLimitFields, unit: WindUnit): number | null {
  if (drone.maxWindKt === null || unit === 'kt') return drone.maxWindKt;
  return getTypedLimitMph(drone) ?? convertWindSpeed(drone.maxWindKt, unit);
}

/** Formats the drone's limit as "23 kt" or "27 mph". Returns null if it has none. */
export function formatWindLimit(drone: WindLimitFields, unit: WindUnit): string | null {
  const limit = getWindLimit(drone, unit);
  return limit === null ? null : `${limit} ${unit}`;
}
