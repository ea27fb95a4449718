import { round } from 'remeda';
import { z } from 'zod';
import { dataSourceSchema } from '../api/data-source';
import { latitudeSchema, longitudeSchema, positionSchema, type Position } from '../values/position';
import { timestampSchema } from '../values/time';

/** Unlike `z.coerce.number()`, this rejects an empty parameter instead of reading it as 0. */
export const numericParameterSchema = z.string().trim().min(1).pipe(z.coerce.number());

export const positionQuerySchema = z.object({
  lat: numericParameterSchema.pipe(latitudeSchema),
  lon: numericParameterSchema.pipe(longitudeSchema),
});

/** The fields that the weather and NOTAM responses share. */
export const areaReportSchema = z.object({
  source: dataSourceSchema,
  /** The requested position. */
  center: positionSchema,
  /** When the server received the data from the provider. */
  fetchedAt: timestampSchema,
  /** The provider failed, and this is the server's last copy of the data. */
  isFallback: z.boolean(),
});
export type AreaReport = z.infer<typeof areaReportSchema>;

/** `roundPosition` moves no position farther than this. */
export const MAX_ROUNDING_ERROR_NM = 0.43;

/** Rounds to two decimals, about 1 km. A lookup never sends a more precise position. */
export function roundPosition({ lat, lon }: Position): Position {
  return { lat: round(lat, 2), lon: round(lon, 2) };
}
