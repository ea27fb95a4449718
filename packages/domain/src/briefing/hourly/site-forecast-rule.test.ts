import {
  buildBriefingInput,
  buildWindow,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildForecastReport } from '@drone-pilot/test/support/builders/forecast-builders';
import { expect, it } from 'vitest';
import { checkSiteForecast } from './site-forecast-rule';

/** Checks the hours with the indexes 24 and 25. The drone's limit is 20 kt. */
function checkTomorrow(siteForecast, overrides = {}) {
  const window = buildWindow(24 * 60, 26 * 60);
  return checkSiteForecast(buildBriefingInput({ window, siteForecast, ...overrides }));
}

function findByTitle(findings, title) {
  return findings.find((finding) => finding.title === `Forecast ${title}`);
}

it.each([
  ['wind', { gustKt: 15 }, 'nothingFound'],
  ['wind', { gustKt: 16 }, 'caution'],
  ['wind', { gustKt: 20 }, 'caution'],
  ['wind', { gustKt: 21 }, 'actionNeeded'],
  ['wind', { gustKt: null }, 'unknown'],
  ['wind', { windKt: 21, gustKt: null }, 'actionNeeded'],
  ['rain or snow', { precipitationPercent: 24 }, 'nothingFound'],
  ['rain or snow', { precipitationPercent: 25 }, 'caution'],
  ['rain or snow', { precipitationPercent: 50 }, 'actionNeeded'],
  ['rain or snow', { precipitationPercent: null }, 'unknown'],
  ['thunder', { thunderPercent: 9 }, 'nothingFound'],
  ['thunder', { thunderPercent: 10 }, 'caution'],
  ['thunder', { thunderPercent: 25 }, 'actionNeeded'],
  ['thunder', { thunderPercent: null }, 'nothingFound'],
  ['thunder', { thunderPercent: null, weatherTypes: ['thunderstorms'] }, 'caution'],
  ['thunder', { thunderPercent: null, weatherTypes: null }, 'unknown'],
  ['temperature', { temperatureC: 0 }, 'caution'],
  ['temperature', { temperatureC: null }, 'unknown'],
  ['visibility', { visibilitySm: 3 }, 'nothingFound'],
  ['visibility', { visibilitySm: 2.9 }, 'restricted'],
  ['visibility', { visibilitySm: null }, 'unknown'],
  ['visibility', { visibilitySm: null, weatherTypes: ['fog'] }, 'caution'],
  ['ceiling', { ceilingFt: 900 }, 'nothingFound'],
  ['ceiling', { ceilingFt: 800 }, 'caution'],
  ['ceiling', { ceilingFt: 500 }, 'restricted'],
  ['ceiling', { ceilingFt: null }, 'unknown'],
  ['ceiling', { ceilingFt: null, hasNoCeiling: true }, 'nothingFound'],
])('rates %s with one hour of %j as %s', (title, hour, expectedLevel) => {
  const findings = checkTomorrow(buildForecastReport({ 25: hour }));
  expect(findByTitle(findings, title).level).toBe(expectedLevel);
});

it('names the strongest gust of the window', () => {
  const findings = checkTomorrow(buildForecastReport({ 24: { gustKt: 22 }, 25: { gustKt: 30 } }));
  expect(findByTitle(findings, 'wind').detail).toContain('Gusts to 30 kt');
});

it("gives the wind and the limit in the pilot's unit", () => {
  const pilot = { pilotCategory: 'part107', windUnit: 'mph' };
  const findings = checkTomorrow(buildForecastReport(), { pilot });
  expect(findByTitle(findings, 'wind').detail).toMatch(/9 mph .* 23 mph limit/);
});

it('ignores the hours next to the window', () => {
  const findings = checkTomorrow(buildForecastReport({ 23: { gustKt: 30 }, 26: { gustKt: 30 } }));
  expect(findByTitle(findings, 'wind').level).toBe('nothingFound');
});

it('rates wind as unknown without a wind limit', () => {
  const findings = checkTomorrow(buildForecastReport(), { drone: null });
  expect(findByTitle(findings, 'wind').level).toBe('unknown');
});

it.each([
  ['is missing', null],
  ['has no grid', { ...buildForecastReport(), forecast: null }],
  ['could not be refreshed', { ...buildForecastReport(), isFallback: true }],
  ['is more than a day old', buildForecastReport({}, getOffsetTimestamp(-1441))],
])('gives only unknown findings if the forecast %s', (_description, report) => {
  expect(new Set(checkTomorrow(report).map(({ level }) => level))).toEqual(new Set(['unknown']));
});

it('adds an unknown finding if the window outlasts the forecast', () => {
  const window = buildWindow(167 * 60, 168 * 60 + 30);
  expect(checkTomorrow(buildForecastReport(), { window })).toContainEqual(
    expect.objectContaining({ title: 'Site forecast', level: 'unknown' }),
  );
});
