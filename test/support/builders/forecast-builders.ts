import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { range } from 'remeda';
import { TEST_TIMESTAMP } from '../test-clock';
import { SITE_POSITION } from './briefing-builders';

const FAIR_HOUR = {
  windKt: 5,
  gustKt: 8,
  windDirection: 270,
  temperatureC: 15,
  precipitationPercent: 0,
  thunderPercent: 0,
  skyCoverPercent: 60,
  ceilingFt: 5000,
  hasNoCeiling: false,
  visibilitySm: 10,
  weatherTypes: [],
};

/** Returns 7 fair days from TEST_TIMESTAMP. The keys of `hourOverrides` are hour indexes. */
export function buildSiteForecast(hourOverrides = {}, issuedAt = TEST_TIMESTAMP) {
  const hours = range(0, 168).map((hourIndex) => ({
    ...FAIR_HOUR,
    startsAt: new Date(Date.parse(TEST_TIMESTAMP) + hourIndex * HOUR_MS).toISOString(),
    ...hourOverrides[hourIndex],
  }));
  return { issuedAt, hours };
}

export function buildForecastReport(hourOverrides = {}, issuedAt = TEST_TIMESTAMP) {
  return {
    source: 'live',
    center: SITE_POSITION,
    fetchedAt: TEST_TIMESTAMP,
    isFallback: false,
    forecast: buildSiteForecast(hourOverrides, issuedAt),
  };
}
