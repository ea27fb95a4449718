import { clamp } from 'remeda';
import { MAX_DRONE_ALTITUDE_FT } from '../airspace/altitude';
import { findLowestBaseFt } from './flight-category';
import type { Metar } from './metar';

/** 14 CFR 107.51(d). */
export const CLOUD_CLEARANCE_FT = 500;

/** Returns the altitude 500 ft below `baseFt`, within 0 to 400 ft. */
export function computeLimitBelowCloudFt(baseFt: number): number {
  return clamp(baseFt - CLOUD_CLEARANCE_FT, { min: 0, max: MAX_DRONE_ALTITUDE_FT });
}

/**
 * Returns the altitude 500 ft below the lowest layer of any cover, within 0 to 400 ft. Returns null
 * without a sky report, or if only a layer with an unmeasured base could lower the limit.
 */
export function computeCloudClearanceLimitFt({ cloudLayers }: Metar): number | null {
  if (cloudLayers === null) return null;
  const limitFt = computeLimitBelowCloudFt(findLowestBaseFt(cloudLayers) ?? Infinity);
  const hasUnmeasuredBase = cloudLayers.some((layer) => layer.baseFt === null);
  return hasUnmeasuredBase && limitFt === MAX_DRONE_ALTITUDE_FT ? null : limitFt;
}
