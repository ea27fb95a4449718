import { z } from 'zod';
import { getAgeMs, MINUTE_MS, timestampSchema } from '../values/time';
import { conditionsSchema } from './conditions';

const MAX_METAR_AGE_MS = 90 * MINUTE_MS;

export const metarSchema = conditionsSchema.extend({
  stationId: z.string(),
  raw: z.string(),
  observedAt: timestampSchema.nullable(),
  temperatureC: z.number().nullable(),
  dewpointC: z.number().nullable(),
});
export type Metar = z.infer<typeof metarSchema>;

/** A report without an observation time counts as stale. */
export function isMetarStale({ observedAt }: Metar, currentTime: Date): boolean {
  return observedAt === null || getAgeMs(observedAt, currentTime) > MAX_METAR_AGE_MS;
}
