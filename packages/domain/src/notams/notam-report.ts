import { z } from 'zod';
import { getAgeMs, HOUR_MS } from '../values/time';
import {
  areaReportSchema,
  numericParameterSchema,
  positionQuerySchema,
} from '../weather/area-report';
import { notamSchema } from './notam';

export const MIN_NOTAM_RADIUS_NM = 5;
export const MAX_NOTAM_RADIUS_NM = 30;

/** A report extends this far beyond its radius, so it stays complete after a small move. */
export const NOTAM_MARGIN_NM = 2;

export const NOTAMS_UNAVAILABLE_MESSAGE =
  'NOTAMs unavailable – verify through official channels before flight';

const radiusSchema = z
  .number({
    error: ({ input }) =>
      `radiusNm must be between ${MIN_NOTAM_RADIUS_NM} and ${MAX_NOTAM_RADIUS_NM}, received ${String(input)}`,
  })
  .min(MIN_NOTAM_RADIUS_NM)
  .max(MAX_NOTAM_RADIUS_NM);

export const notamQuerySchema = positionQuerySchema.extend({
  radiusNm: numericParameterSchema.pipe(radiusSchema),
});

export const notamReportSchema = areaReportSchema.extend({
  radiusNm: z.number(),
  /** Current and future notices, the most relevant first, including those without a location. */
  notams: z.array(notamSchema),
});
export type NotamReport = z.infer<typeof notamReportSchema>;

export function isNotamReportStale({ fetchedAt }: NotamReport, currentTime: Date): boolean {
  return getAgeMs(fetchedAt, currentTime) > HOUR_MS;
}
