import { z } from 'zod';
import { timestampSchema } from '../values/time';
import { verticalLimitsSchema } from './altitude';
import { polygonSchema } from '../geometry/geometry';

export const CONTROLLED_KINDS = ['classB', 'classC', 'classD', 'classE2'] as const;

/** Most restrictive first. */
export const AREA_KINDS = [
  'prohibited',
  'security',
  'restricted',
  'partTimeSecurity',
  ...CONTROLLED_KINDS,
  'stadium',
  'fria',
] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

/** One polygon of any layer but the grid and TFRs. Each part of a MultiPolygon is its own area. */
export const airspaceAreaSchema = verticalLimitsSchema.extend({
  kind: z.enum(AREA_KINDS),
  name: z.string(),
  /** The published times of use, as free text. */
  timesOfUse: z.string().nullable(),
  agency: z.string().nullable(),
  /** The term of a FRIA, or the latest announced activation of a part-time restriction. */
  startsAt: timestampSchema.nullable(),
  endsAt: timestampSchema.nullable(),
  geometry: polygonSchema,
});
export type AirspaceArea = z.infer<typeof airspaceAreaSchema>;

export type Period = Pick<AirspaceArea, 'startsAt' | 'endsAt'>;

/** Both ends are inclusive, and a null end is unbounded. */
export function isWithinPeriod({ startsAt, endsAt }: Period, time: Date): boolean {
  const timeMs = time.getTime();
  return (!startsAt || Date.parse(startsAt) <= timeMs) && (!endsAt || timeMs <= Date.parse(endsAt));
}
