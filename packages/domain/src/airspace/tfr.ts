import { sortBy } from 'remeda';
import { z } from 'zod';
import { computeDistanceNm, positionSchema, type Position } from '../values/position';
import { formatCount } from '../values/text';
import { timestampSchema } from '../values/time';
import { verticalLimitsSchema } from './altitude';
import { computeCenter, polygonSchema } from '../geometry/geometry';
import {
  getScheduleStatus,
  tfrScheduleSchema,
  type TfrSchedule,
  type TfrStatus,
} from './tfr-schedule';

const tfrAreaSchema = verticalLimitsSchema.extend({
  schedules: z.array(tfrScheduleSchema).min(1),
  geometry: polygonSchema,
});
export type TfrArea = z.infer<typeof tfrAreaSchema>;

/** A place that a notice names without an outline. The notice may apply within `radiusNm` of it. */
const tfrPlaceSchema = z.object({
  name: z.string(),
  position: positionSchema,
  radiusNm: z.number(),
});
export type TfrPlace = z.infer<typeof tfrPlaceSchema>;

export const tfrSchema = z.object({
  /** The NOTAM number, such as "6/4313". */
  id: z.string(),
  title: z.string(),
  /** The rule that it is issued under, such as "14 CFR 91.141". */
  regulation: z.string().nullable(),
  text: z.string(),
  /** Null if already in force. */
  startsAt: timestampSchema.nullable(),
  /** Null if permanent. */
  endsAt: timestampSchema.nullable(),
  /** The areas that have an outline. */
  areas: z.array(tfrAreaSchema),
  /** Absent if `areas` is complete, or if the notice is nationwide. */
  places: z.array(tfrPlaceSchema).optional(),
  /** False if the current detail could not be read in full: `areas` and the times may be incomplete. */
  isParsed: z.boolean(),
});
export type Tfr = z.infer<typeof tfrSchema>;

function getTfrSchedules({ areas, startsAt, endsAt }: Tfr): TfrSchedule[] {
  if (areas.length === 0) return [{ startsAt, endsAt, dailyWindow: null }];
  return areas.flatMap((area) => area.schedules);
}

function getTfrStatus(tfr: Tfr, timestamp: Date): TfrStatus {
  return getScheduleStatus(getTfrSchedules(tfr), timestamp);
}

/** Returns whether any area of `tfr` is in force at `timestamp`. */
export function isTfrActive(tfr: Tfr, timestamp: Date): boolean {
  return getTfrStatus(tfr, timestamp) === 'active';
}

/** Returns the areas of `tfr`, or none if they only outline a speed limit for crewed aircraft. */
export function listRestrictedAreas({ areas, text }: Tfr): TfrArea[] {
  const isSpeedLimit =
    /SPEED\s+RESTRICTION|AIRSPEED\s+OF/.test(text) &&
    !/PROHIBITED|(FLIGHT|FLT)\s+RESTRICTION|UNMANNED|\bUAS\b/.test(text);
  return isSpeedLimit ? [] : areas;
}

/** Returns whether `tfr` states the standing rules of the areas in `WASHINGTON_AREAS`. */
export function isWashingtonProcedure({ text, endsAt }: Pick<Tfr, 'text' | 'endsAt'>): boolean {
  return endsAt === null && text.includes('93.335');
}

/** Returns whether `tfr` may still apply somewhere that the map cannot draw. */
export function isTextOnlyTfr(tfr: Tfr, currentTime: Date): boolean {
  if (!tfr.isParsed) return true;
  const isOutlined = listRestrictedAreas(tfr).length > 0 && !tfr.places;
  return !isOutlined && getTfrStatus(tfr, currentTime) !== 'expired';
}

/** Returns null if every one of `tfrs` was read in full. */
export function describeUnreadableTfrs(tfrs: Tfr[]): string | null {
  const unreadableCount = tfrs.filter((tfr) => !tfr.isParsed).length;
  if (unreadableCount === 0) return null;
  return `${formatCount(unreadableCount, 'TFR')} couldn't be read and may apply here. Verify at tfr.faa.gov.`;
}

/** A nationwide notice ranks after the notices of the region, and before those of other regions. */
const NATIONWIDE_RANK_DISTANCE_NM = 100;

/** Returns the centers of the places and areas of a TFR. A nationwide notice has none. */
export function listTfrCenters({ places = [], areas }: Tfr): Position[] {
  return [
    ...places.map((place) => place.position),
    ...areas.map((area) => computeCenter(area.geometry)),
  ];
}

function computeTfrDistanceNm(tfr: Tfr, position: Position): number {
  const centers = listTfrCenters(tfr);
  if (centers.length === 0) return NATIONWIDE_RANK_DISTANCE_NM;
  return Math.min(...centers.map((center) => computeDistanceNm(position, center)));
}

/** Returns the unreadable TFRs, and then the others nearest first. */
export function sortTfrsByDistance(tfrs: Tfr[], position: Position): Tfr[] {
  return sortBy(
    tfrs,
    (tfr) => tfr.isParsed,
    (tfr) => computeTfrDistanceNm(tfr, position),
  );
}
