import { z } from 'zod';

const LATITUDE_MESSAGE = 'Latitude must be between -90 and 90.';
const LONGITUDE_MESSAGE = 'Longitude must be between -180 and 180.';

export const latitudeSchema = z.number(LATITUDE_MESSAGE).min(-90).max(90);
export const longitudeSchema = z.number(LONGITUDE_MESSAGE).min(-180).max(180);

/** WGS 84 coordinates in decimal degrees. */
export const positionSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type Position = z.infer<typeof positionSchema>;
