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

/** Returns a grid element that has `value` for `duration` from TEST_TIMESTAMP. */
export function buildNwsElement(unit, value, duration = 'PT1H') {
  const values = [{ validTime: `2027-01-05T18:00:00+00:00/${duration}`, value }];
  return { uom: unit && `wmoUnit:${unit}`, values };
}

/** Returns the National Weather Service's grid data. */
export function buildNwsGridpoint(properties = {}) {
  return {
    type: 'Feature',
    properties: {
      updateTime: '2027-01-05T16:29:19+00:00',
      windSpeed: buildNwsElement('km_h-1', 18.52),
      ceilingHeight: { values: [] },
      visibility: { values: [] },
      ...properties,
    },
  };
}
