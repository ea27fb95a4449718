import { z } from 'zod';
import { DAY_MS, getAgeMs, SECOND_MS, timestampSchema } from '../values/time';
import { areaReportSchema } from '../weather/area-report';

/** The app's timeout. The server may need two provider requests. */
export const FORECAST_TIMEOUT_MS = 15 * SECOND_MS;

/** A forecast office issues its grids at least twice a day. */
const MAX_FORECAST_AGE_MS = DAY_MS;

/** Null means that the forecast has no value for the hour. */
const siteForecastHourSchema = z.object({
  startsAt: timestampSchema,
  /** Sustained wind at the surface. */
  windKt: z.number().nullable(),
  gustKt: z.number().nullable(),
  /** Degrees true. */
  windDirection: z.number().nullable(),
  temperatureC: z.number().nullable(),
  precipitationPercent: z.number().nullable(),
  thunderPercent: z.number().nullable(),
  skyCoverPercent: z.number().nullable(),
  /** Also null if `hasNoCeiling` is set. */
  ceilingFt: z.number().nullable(),
  /** The forecast states that no cloud layer forms a ceiling. */
  hasNoCeiling: z.boolean(),
  visibilitySm: z.number().nullable(),
  /** The provider's names, such as "fog" or "rain_showers". Empty if it expects none. */
  weatherTypes: z.array(z.string()).nullable(),
});
export type SiteForecastHour = z.infer<typeof siteForecastHourSchema>;

const siteForecastSchema = z.object({
  issuedAt: timestampSchema,
  /** Consecutive, and in chronological order. */
  hours: z.array(siteForecastHourSchema),
});
export type SiteForecast = z.infer<typeof siteForecastSchema>;

export const forecastReportSchema = areaReportSchema.extend({
  /** Null where the provider has no grid. */
  forecast: siteForecastSchema.nullable(),
});
export type ForecastReport = z.infer<typeof forecastReportSchema>;

export function isForecastStale({ issuedAt }: SiteForecast, currentTime: Date): boolean {
  return getAgeMs(issuedAt, currentTime) > MAX_FORECAST_AGE_MS;
}
