import { z } from 'zod';
import { positionSchema } from '../values/position';

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** A search result. */
export const placeSchema = z.object({
  kind: z.enum(['airport', 'city', 'zipCode', 'coordinates']),
  /** Such as "St. Louis, MO" or "San Francisco Intl (KSFO)". */
  name: z.string(),
  detail: z.string(),
  position: positionSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** The position of an area is only its center, which must never get a site status. */
export function isAreaPlace({ kind }: Place): boolean {
  return kind === 'city' || kind === 'zipCode';
}

export function describeAreaPlace({ name }: Place): string {
  return `${name} is an area, and the airspace can differ across it. Pick your exact takeoff point.`;
}

export const placeSearchQuerySchema = z.object({ text: z.string().max(MAX_SEARCH_TEXT_LENGTH) });

/** The best match is first. */
export const placeSearchResponseSchema = z.object({ places: z.array(placeSchema) });

export const nearestPlaceResponseSchema = z.object({ place: placeSchema.nullable() });
