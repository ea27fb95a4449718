import { distance } from '@turf/distance';
import { z } from 'zod';

export const NM_PER_LATITUDE_DEGREE = 60;

/** The largest error of the position that a phone reports without precise location access. */
export const APPROXIMATE_ERROR_NM = 10;

const LATITUDE_MESSAGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between -180 and 180.';

export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

/** WGS 84 coordinates in decimal degrees. */
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;

/** Returns the great-circle distance in nautical miles. */
export function computeDistanceNm(from: Position, to: Position): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], { units: 'nauticalmiles' });
}

/** Formats `position` as "37.6189, -122.3750". */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(4)}, ${lon.toFixed(4)}`;
}
