import { firstBy, times } from 'remeda';
import { HOUR_MS } from '../values/time';
import type { FlightCategory, Wind } from './conditions';
import { findWorstCategory } from './flight-category';
import { findTafPeriods, type Taf } from './taf';

export const FORECAST_HOUR_COUNT = 12;

/** The worst category and the strongest wind of any period in one clock hour. */
export interface ForecastHour {
  startsAt: string;
  category: FlightCategory | null;
  /** Null outside the TAF's validity. */
  wind: Wind | null;
  /** A TEMPO or PROB group covers the hour. */
  hasTemporaryPeriod: boolean;
}

/** Returns FORECAST_HOUR_COUNT hours, starting with the one that contains `currentTime`. */
export function computeForecastHours(taf: Taf, currentTime: Date): ForecastHour[] {
  const currentHourIndex = Math.floor(currentTime.getTime() / HOUR_MS);
  return times(FORECAST_HOUR_COUNT, (offset) => {
    const startTime = new Date((currentHourIndex + offset) * HOUR_MS);
    const periods = findTafPeriods(taf, startTime, HOUR_MS);
    return {
      startsAt: startTime.toISOString(),
      category: findWorstCategory(periods.map((period) => period.category)),
      wind: firstBy(periods, [({ gustKt, windKt }) => gustKt ?? windKt ?? -1, 'desc']) ?? null,
      hasTemporaryPeriod: periods.some((period) => period.isTemporary),
    };
  });
}
