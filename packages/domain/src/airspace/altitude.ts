import { z } from 'zod';
import type { Position } from '../values/position';
import { getMaxElevationFt } from './highest-terrain';

/** 14 CFR 107.51(b). */
export const MAX_DRONE_ALTITUDE_FT = 400;

/** A flight level is stored as MSL: FL180 is 18,000 ft. */
const altitudeSchema = z.object({ valueFt: z.number(), reference: z.enum(['AGL', 'MSL']) });
export type Altitude = z.infer<typeof altitudeSchema>;

export const SURFACE: Altitude = { valueFt: 0, reference: 'AGL' };

export const verticalLimitsSchema = z.object({
  floor: altitudeSchema,
  /** Null if the area has no upper limit, or the source gives none. */
  ceiling: altitudeSchema.nullable(),
});
export type VerticalLimits = z.infer<typeof verticalLimitsSchema>;

/**
 * `low` is above the surface and at most 400 ft AGL, and `overhead` is higher. The height of an
 * `msl` floor above the ground is unknown, because the terrain of the region can reach it.
 */
export type FloorClass = 'surface' | 'low' | 'overhead' | 'msl';

export function classifyFloor({ valueFt, reference }: Altitude, position: Position): FloorClass {
  if (valueFt <= 0) return 'surface';
  if (reference === 'MSL') {
    return valueFt - getMaxElevationFt(position) >= MAX_DRONE_ALTITUDE_FT ? 'overhead' : 'msl';
  }
  return valueFt > MAX_DRONE_ALTITUDE_FT ? 'overhead' : 'low';
}

/** Formats `altitude` as "Surface" or "2,500 ft MSL". */
export function formatAltitude({ valueFt, reference }: Altitude): string {
  return valueFt <= 0 ? 'Surface' : `${valueFt.toLocaleString('en-US')} ft ${reference}`;
}

/** Formats the limits as "Surface to 400 ft AGL" or "Surface and up". */
export function formatVerticalLimits({ floor, ceiling }: VerticalLimits): string {
  return `${formatAltitude(floor)} ${ceiling ? `to ${formatAltitude(ceiling)}` : 'and up'}`;
}
