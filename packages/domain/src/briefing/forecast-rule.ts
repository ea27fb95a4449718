import { difference, isTruthy, unique } from 'remeda';
import { FLIGHT_CATEGORIES, type Conditions } from '../weather/conditions';
import { findLowestBaseFt } from '../weather/flight-category';
import { isMetarStale, type Metar } from '../weather/metar';
import { findTafPeriods, isTafStale, type Taf } from '../weather/taf';
import type { Finding } from './briefing';
import { LOOKAHEAD_MS, type Assessment, type BriefingInput } from './briefing-input';
import { applyDataGap } from './data-gap';
import {
  getPeakWindKt,
  listWeatherHazards,
  LOW_CLOUD_THRESHOLD_FT,
  MIN_VISIBILITY_SM,
} from './weather-hazards';

/** Describes the conditions that matter to a flight, in words that are equal for equal conditions. */
function listConcerns(conditions: Conditions, maxWindKt: number): string[] {
  return [
    ...listWeatherHazards(conditions),
    (conditions.visibilitySm ?? Infinity) < MIN_VISIBILITY_SM && 'visibility under 3 SM',
    (getPeakWindKt(conditions) ?? 0) > maxWindKt && "wind above your drone's limit",
  ].filter(isTruthy);
}

function getCategoryIndex(conditions: Conditions | undefined): number {
  return FLIGHT_CATEGORIES.indexOf(conditions?.category ?? 'VFR');
}

/** A layer of any cover can lower the altitude limit without changing the flight category. */
function describeLowerCloud(periods: Conditions[], metar: Metar | undefined): string | null {
  const currentBaseFt = findLowestBaseFt(metar?.cloudLayers ?? []) ?? Infinity;
  const forecastBaseFt =
    findLowestBaseFt(periods.flatMap((period) => period.cloudLayers ?? [])) ?? Infinity;
  return forecastBaseFt < Math.min(currentBaseFt, LOW_CLOUD_THRESHOLD_FT)
    ? `cloud down to ${forecastBaseFt} ft`
    : null;
}

/** A stale METAR is no baseline: its conditions would hide the same ones in the forecast. */
function findBaselineMetar({ weather, currentTime }: BriefingInput): Metar | undefined {
  const metar = weather?.observation?.metar;
  return metar && !isMetarStale(metar, currentTime) ? metar : undefined;
}

function assessForecast(taf: Taf, input: BriefingInput): Assessment {
  const { drone, currentTime } = input;
  const metar = findBaselineMetar(input);
  const maxWindKt = drone?.maxWindKt ?? Infinity;
  const periods = findTafPeriods(taf, currentTime, LOOKAHEAD_MS);

  const worseCategories = periods
    .filter((period) => getCategoryIndex(period) > getCategoryIndex(metar))
    .map((period) => period.category);
  const newConcerns = difference(
    unique(periods.flatMap((period) => listConcerns(period, maxWindKt))),
    metar ? listConcerns(metar, maxWindKt) : [],
  );
  const changes = [
    ...unique(worseCategories),
    describeLowerCloud(periods, metar),
    ...newConcerns,
  ].filter(isTruthy);
  if (changes.length > 0)
    return { level: 'caution', detail: `Within 2 hours: ${changes.join(', ')}.` };

  const currentWindKt = (metar && getPeakWindKt(metar)) ?? 0;
  const forecastWindKt = Math.max(...periods.map((period) => getPeakWindKt(period) ?? 0));
  if (!drone?.maxWindKt && forecastWindKt > currentWindKt) {
    return {
      level: 'unknown',
      detail: `Wind rises to ${forecastWindKt} kt, and your drone's limit isn't known.`,
    };
  }

  const isCovered = periods.length > 0 && periods.every((period) => period.category !== null);
  return isCovered
    ? { level: 'nothingFound', detail: 'No worsening forecast in the next 2 hours.' }
    : { level: 'unknown', detail: "The forecast doesn't cover the next 2 hours." };
}

export function checkForecast(input: BriefingInput): Finding[] {
  const labels = { topic: 'weather', title: 'Forecast', regulation: '14 CFR 107.49(a)' } as const;
  if (!input.weather?.forecast)
    return [{ ...labels, level: 'unknown', detail: 'No forecast.', dataTimestamp: null }];

  const { taf } = input.weather.forecast;
  const isStale = input.weather.isFallback || isTafStale(taf, input.currentTime);
  const header = { ...labels, dataTimestamp: taf.issuedAt };
  return applyDataGap(
    [{ ...header, ...assessForecast(taf, input) }],
    isStale ? { ...header, detail: 'Stale. There may be a newer forecast.' } : null,
  );
}
