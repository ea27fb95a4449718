import type { Position } from '../values/position';
import { computeBearingDegrees } from './geometry';

const FEET_PER_NM = 6076;
const FEET_STEP = 50;
const DIRECTIONS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Formats `distanceNm` as "0.4 NM", or as "250 ft" below 0.1 NM. */
export function formatShortDistance(distanceNm: number): string {
  if (distanceNm >= 0.1) return `${distanceNm.toFixed(1)} NM`;
  return `${Math.max(1, Math.round((distanceNm * FEET_PER_NM) / FEET_STEP)) * FEET_STEP} ft`;
}

/** Returns the nearest of the eight compass points, such as "northeast". */
export function getCompassDirection(from: Position, to: Position): string {
  return DIRECTIONS[Math.round(computeBearingDegrees(from, to) / 45)] ?? 'north';
}
