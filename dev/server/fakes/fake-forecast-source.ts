import type { SiteForecastHour } from '@drone-pilot/domain/forecast/site-forecast';
import { HOUR_MS, type Clock } from '@drone-pilot/domain/values/time';
import type { ForecastSource } from '@drone-pilot/server/features/forecast/forecast-source';
import { range } from 'remeda';

const HOUR_COUNT = 7 * 24 + 6;
/** Like most real grids, the sample has no ceiling or visibility for its later days. */
const CLOUD_FORECAST_DAY_COUNT = 5;

/** Returns 1 at `peakHour`, falling to 0 at `halfWidthHours` before and after it. */
function computePeakFraction(hourOfDay: number, peakHour: number, halfWidthHours: number): number {
  return Math.max(0, 1 - Math.abs(hourOfDay - peakHour) / halfWidthHours);
}

/** Day 1 has a gusty afternoon, day 2 a foggy morning, and day 3 rain with thunder. */
function generateHour(dayIndex: number, hourOfDay: number): Omit<SiteForecastHour, 'startsAt'> {
  const afternoonFraction = computePeakFraction(hourOfDay, 15, 6);
  const gustKt = Math.round(6 + afternoonFraction * (dayIndex === 1 ? 24 : 7));
  const isFoggy = dayIndex === 2 && hourOfDay >= 3 && hourOfDay < 10;
  const stormFraction = dayIndex === 3 ? computePeakFraction(hourOfDay, 9, 9) : 0;
  const hasCloudForecast = dayIndex < CLOUD_FORECAST_DAY_COUNT;
  return {
    windKt: Math.round(gustKt * 0.6),
    gustKt,
    windDirection: 270,
    temperatureC: 9 + 9 * computePeakFraction(hourOfDay, 14, 10),
    precipitationPercent: Math.round(90 * stormFraction),
    thunderPercent: Math.round(35 * stormFraction ** 3),
    skyCoverPercent: 60,
    ceilingFt: hasCloudForecast ? 4500 : null,
    hasNoCeiling: false,
    visibilitySm: hasCloudForecast ? 10 : null,
    weatherTypes: [],
    ...(isFoggy && { ceilingFt: 200, visibilitySm: 0.5, weatherTypes: ['fog'] }),
  };
}

/** Serves the same week everywhere, in solar time. A cell's ID is its UTC offset in hours. */
export function createFakeForecastSource(clock: Clock): ForecastSource {
  return {
    dataSource: 'sample',
    findGridCell: ({ lon }) => Promise.resolve(String(Math.round(lon / 15))),
    fetchForecast(cellId) {
      const firstEpochHour = Math.floor(clock.getCurrentTime().getTime() / HOUR_MS);
      const firstHourOfDay = (firstEpochHour + Number(cellId)) % 24;
      const hours = range(0, HOUR_COUNT).map((hourIndex) => {
        const solarHour = firstHourOfDay + hourIndex;
        return {
          startsAt: new Date((firstEpochHour + hourIndex) * HOUR_MS).toISOString(),
          ...generateHour(Math.floor(solarHour / 24), solarHour % 24),
        };
      });
      return Promise.resolve({ issuedAt: new Date(firstEpochHour * HOUR_MS).toISOString(), hours });
    },
  };
}
