import { difference, isTruthy, unique } from 'remeda';
import { getWindUnit } from '../profile/profile';
import { formatWindSpeed } from '../values/wind-speed';
import { FLIGHT_CATEGORIES, type Conditions } from '../weather/conditions';
import { findLowestBaseFt } from '../weather/flight-category';
import { isMetarStale, type Metar } from '../weather/metar';
import { findTafPeriods, isTafStale, type Taf, type TafPeriod } from '../weather/taf';
import type { Finding } from './briefing';
import {
  getFlightWindow,
  isMetarApplicable,
  LOOKAHEAD_MS,
  type Assessment,
  type BriefingInput,
} from './briefing-input';
import { applyDataGap } from './data-gap';
import {
  GENERAL_WEATHER,
  getPeakWindKt,
  listWeatherHazards,
  LOW_CLOUD_THRESHOLD_FT,
  MIN_VISIBILITY_SM,
} from './weather-hazards';

const LOOKAHEAD_TEXTS = {
  changePrefix: 'Within 2 hours',
  emptyDetail: 'No worsening forecast in the next 2 hours.',
  gapDetail: "The forecast doesn't cover the next 2 hours.",
};

const WINDOW_TEXTS = {
  changePrefix: 'During this flight',
  emptyDetail: 'No worsening forecast during this flight.',
  gapDetail: "The airport's forecast doesn't cover all of this flight.",
};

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
function findBaselineMetar(input: BriefingInput): Metar | undefined {
  const metar = input.weather?.observation?.metar;
  const isBaseline = metar && isMetarApplicable(input) && !isMetarStale(metar, input.currentTime);
  return isBaseline ? metar : undefined;
}

/** Without a window, the flight is taken to last LOOKAHEAD_MS. */
function findFlightPeriods(taf: Taf, input: BriefingInput): TafPeriod[] {
  const { startTime, endTime } = getFlightWindow(input);
  const durationMs = input.window ? endTime.getTime() - startTime.getTime() : LOOKAHEAD_MS;
  return findTafPeriods(taf, startTime, durationMs);
}

function assessForecast(periods: TafPeriod[], input: BriefingInput): Assessment {
  const { drone, window } = input;
  const texts = window ? WINDOW_TEXTS : LOOKAHEAD_TEXTS;
  const metar = findBaselineMetar(input);
  const maxWindKt = drone?.maxWindKt ?? Infinity;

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
    return { level: 'caution', detail: `${texts.changePrefix}: ${changes.join(', ')}.` };

  const currentWindKt = (metar && getPeakWindKt(metar)) ?? 0;
  const forecastWindKt = Math.max(...periods.map((period) => getPeakWindKt(period) ?? 0));
  if (!drone?.maxWindKt && forecastWindKt > currentWindKt) {
    const speed = formatWindSpeed(forecastWindKt, getWindUnit(input.pilot));
    return {
      level: 'unknown',
      detail: `Wind rises to ${speed}, and your drone's limit isn't known.`,
    };
  }

  const isCovered =
    periods.some(({ endsAt }) => new Date(endsAt) >= getFlightWindow(input).endTime) &&
    periods.every((period) => period.category !== null);
  return isCovered
    ? { level: 'nothingFound', detail: texts.emptyDetail }
    : { level: 'unknown', detail: texts.gapDetail };
}

/** Rates the nearest airport's TAF. For a later flight, it only supplements the site forecast. */
export function checkForecast(input: BriefingInput): Finding[] {
  const taf = input.weather?.forecast?.taf;
  const periods = taf ? findFlightPeriods(taf, input) : [];
  if (periods.length === 0 && !isMetarApplicable(input)) return [];

  const title = input.window ? 'Airport forecast' : 'Forecast';
  const labels = { ...GENERAL_WEATHER, title };
  if (!taf) return [{ ...labels, level: 'unknown', detail: 'No forecast.', dataTimestamp: null }];

  const isStale = input.weather?.isFallback === true || isTafStale(taf, input.currentTime);
  const header = { ...labels, dataTimestamp: taf.issuedAt };
  return applyDataGap(
    [{ ...header, ...assessForecast(periods, input) }],
    isStale ? { ...header, detail: 'Stale. There may be a newer forecast.' } : null,
  );
}
