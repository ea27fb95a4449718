import { z } from 'zod';
import { polygonSchema } from '../geometry/geometry';
import { positionSchema } from '../values/position';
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
  /** Encloses the subject of the notice. Null if neither `text` nor a map layer locates it. */
  area: circleSchema.nullable(),
  /** The exact shape inside `area`, where it is known. */
  outlines: z.array(polygonSchema).optional(),
  /** The filing airport or `referenceAirportId`, with a margin for the subject. */
  filedArea: circleSchema.nullable(),
  /** For a notice under an en route center, the airport that `text` measures from. */
  referenceAirportId: z.string().optional(),
  /** The record lacks a valid text or period: `fullText` is raw, and the times are not its own. */
  isUnreadable: z.boolean().optional(),
});
export type Notam = z.infer<typeof notamSchema>;

/** A notice with an estimated end stays in force until it is canceled or replaced. */
export function hasNotamExpired({ endsAt, isEndEstimated }: Notam, currentTime: Date): boolean {
  return endsAt !== null && !isEndEstimated && endsAt <= currentTime.toISOString();
}

export function hasNotamStarted({ startsAt }: Notam, currentTime: Date): boolean {
  return startsAt <= currentTime.toISOString();
}

/** Formats the name by which pilots cite `notam`, such as "SFO 01/004". */
export function formatNotamName({ locationId, number }: Notam): string {
  return `${locationId} ${number}`.trim() || 'without a number';
}
