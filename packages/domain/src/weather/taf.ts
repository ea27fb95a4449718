import { z } from 'zod';
import { timestampSchema } from '../values/time';
import { conditionsSchema } from './conditions';

/** Each period is complete: a change group has inherited the values that it does not state. */
const tafPeriodSchema = conditionsSchema.extend({
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  /** A TEMPO or PROB group, which overlaps the prevailing period. */
  isTemporary: z.boolean(),
});
export type TafPeriod = z.infer<typeof tafPeriodSchema>;

export const tafSchema = z.object({
  stationId: z.string(),
  raw: z.string(),
  issuedAt: timestampSchema,
  periods: z.array(tafPeriodSchema),
});
export type Taf = z.infer<typeof tafSchema>;

/** Returns the periods that overlap the `durationMs` from `startTime`. */
export function findTafPeriods(taf: Taf, startTime: Date, durationMs: number): TafPeriod[] {
  const startMs = startTime.getTime();
  return taf.periods.filter(
    ({ startsAt, endsAt }) =>
      Date.parse(startsAt) < startMs + durationMs && Date.parse(endsAt) > startMs,
  );
}
