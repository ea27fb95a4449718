import { z } from 'zod';
import { getAgeMs, HOUR_MS, timestampSchema } from '../values/time';
import { conditionsSchema } from './conditions';

// A civil TAF is issued every 6 hours, and a military one every 8. Each may be an hour late.
const MAX_CIVIL_TAF_AGE_MS = 7 * HOUR_MS;
const MAX_MILITARY_TAF_AGE_MS = 9 * HOUR_MS;

/** In the US, only a military TAF has a visibility in meters after its wind, or a QNH group. */
const MILITARY_TAF_PATTERN = /KT\s+\d{4}\s|\bQNH\d{4}INS\b/;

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

export function isTafStale({ raw, issuedAt }: Taf, currentTime: Date): boolean {
  const maxAgeMs = MILITARY_TAF_PATTERN.test(raw) ? MAX_MILITARY_TAF_AGE_MS : MAX_CIVIL_TAF_AGE_MS;
  return getAgeMs(issuedAt, currentTime) > maxAgeMs;
}

/** Returns the periods that overlap the `durationMs` from `startTime`. */
export function findTafPeriods(taf: Taf, startTime: Date, durationMs: number): TafPeriod[] {
  const startMs = startTime.getTime();
  return taf.periods.filter(
    ({ startsAt, endsAt }) =>
      Date.parse(startsAt) < startMs + durationMs && Date.parse(endsAt) > startMs,
  );
}
