import { z } from 'zod';
import { positionSchema } from '../values/position';
import { SECOND_MS } from '../values/time';

export const MAX_SEARCH_TEXT_LENGTH = 100;
export const MAX_SEARCH_RESULT_COUNT = 6;
export const ADDRESS_TIMEOUT_MS = 12 * SECOND_MS;

const landmarkTypeSchema = z.enum(['park', 'stadium']);
export type LandmarkType = z.infer<typeof landmarkTypeSchema>;

/** A search result. */
export const placeSchema = z.object({
  /** Installed apps reject a name search result of any kind but the first four. */
  kind: z.enum(['airport', 'city', 'zipCode', 'coordinates', 'address', 'mapCenter']),
  landmarkType: landmarkTypeSchema.optional(),
  /** Such as "St. Louis, MO" or "San Francisco Intl (KSFO)". */
  name: z.string(),
  detail: z.string(),
  position: positionSchema,
});
export type Place = z.infer<typeof placeSchema>;

/** The position of an area is only its center, which must never get a site status. */
export function isAreaPlace({ kind, landmarkType }: Place): boolean {
  return kind === 'city' || kind === 'zipCode' || landmarkType === 'park';
}

export function describeAreaPlace({ name }: Place): string {
  return `${name} is an area, and the airspace can differ across it.`;
}

export const placeSearchQuerySchema = z.object({ text: z.string().max(MAX_SEARCH_TEXT_LENGTH) });

export const addressSearchRequestSchema = z.object({
  address: z.string().trim().min(1).max(MAX_SEARCH_TEXT_LENGTH),
});

/** The best match is first. */
export const placeSearchResponseSchema = z.object({ places: z.array(placeSchema) });

export const nearestPlaceResponseSchema = z.object({ place: placeSchema.nullable() });
