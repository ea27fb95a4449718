import { z } from 'zod';
import { timestampSchema } from '../values/time';
import { SURFACE, verticalLimitsSchema } from './altitude';
import { polygonSchema } from '../geometry/geometry';

export const CONTROLLED_KINDS = ['classB', 'classC', 'classD', 'classE2'] as const;

/** Most restrictive first. */
export const AREA_KINDS = [
  'flightRestrictedZone',
  'prohibited',
  'security',
  'restricted',
  'partTimeSecurity',
  'park',
  ...CONTROLLED_KINDS,
  'specialFlightRules',
  'stadium',
  'fria',
] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

/** One polygon of a charted layer. Each part of a MultiPolygon is its own area. */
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

/** From the surface up, at all times. */
export const AREA_DEFAULTS = {
  floor: SURFACE,
  ceiling: null,
  timesOfUse: null,
  agency: null,
  startsAt: null,
  endsAt: null,
};

const VESSEL_STANDOFF_NAME_PATTERNS = [
  // NOTAM FDC 5/6379. The bases themselves are other areas, such as "NB Kitsap-Bangor".
  /^NB Kitsap · ZSE [12]$/,
  /^NB King.s Bay · ZJX$/,
  // NOTAM FDC 5/3402.
  /\bUS Territorial Waters Boundaries-\d+$/,
];

/**
 * The FAA's security layer includes waters in which only the 3,000 ft around certain government
 * vessels are closed. No field marks them, so one that is renamed or added reads as a ban.
 */
export function isVesselStandoffArea({ name }: Pick<AirspaceArea, 'name'>): boolean {
  return VESSEL_STANDOFF_NAME_PATTERNS.some((pattern) => pattern.test(name));
}

export interface TimeWindow {
  startTime: Date;
  endTime: Date;
}

export type Period = Pick<AirspaceArea, 'startsAt' | 'endsAt'>;

/** Both ends are inclusive, and a null end is unbounded. */
export function overlapsWindow(
  { startsAt, endsAt }: Period,
  { startTime, endTime }: TimeWindow,
): boolean {
  return (!startsAt || new Date(startsAt) <= endTime) && (!endsAt || startTime <= new Date(endsAt));
}

export function isWithinPeriod(period: Period, time: Date): boolean {
  return overlapsWindow(period, { startTime: time, endTime: time });
}
