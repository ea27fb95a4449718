import { z } from 'zod';
import { computeDistanceNm, positionSchema, type Position } from '../values/position';
import { timestampSchema } from '../values/time';

/** In order of relevance to a drone flight. */
export const NOTAM_CATEGORIES = ['tfr', 'uas', 'airspace', 'obstacle', 'other'] as const;
export type NotamCategory = (typeof NOTAM_CATEGORIES)[number];

const circleSchema = z.object({ center: positionSchema, radiusNm: z.number() });
export type Circle = z.infer<typeof circleSchema>;

export const notamSchema = z.object({
  id: z.string(),
  number: z.string(),
  /** The airport or en route center under which the notice is filed. */
  locationId: z.string(),
  category: z.enum(NOTAM_CATEGORIES),
  text: z.string(),
  /** The notice as published, with its header and times. */
  fullText: z.string(),
  startsAt: timestampSchema,
  /** Null for a permanent notice. */
  endsAt: timestampSchema.nullable(),
  isEndEstimated: z.boolean(),
  /** The days and UTC hours of activity, such as "DLY 1400-0300". Null if continuous. */
  schedule: z.string().nullable(),
  /** Encloses the coordinates and radii in `text`. Null if `text` has no coordinates. */
  area: circleSchema.nullable(),
  /** Encloses the provider's geometry, which is often the airport rather than the subject. */
  filedArea: circleSchema.nullable(),
});
export type Notam = z.infer<typeof notamSchema>;

/** A notice with an estimated end stays in force until it is canceled or replaced. */
export function hasNotamExpired({ endsAt, isEndEstimated }: Notam, currentTime: Date): boolean {
  return endsAt !== null && !isEndEstimated && endsAt <= currentTime.toISOString();
}

export function hasNotamStarted({ startsAt }: Notam, currentTime: Date): boolean {
  return startsAt <= currentTime.toISOString();
}

/** Returns 0 for a `position` inside `circle`. */
export function computeDistanceToCircleNm(position: Position, circle: Circle): number {
  return Math.max(0, computeDistanceNm(position, circle.center) - circle.radiusNm);
}
