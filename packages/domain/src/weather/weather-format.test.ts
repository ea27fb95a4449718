import { buildAwcMetar } from '@drone-pilot/test/support/builders/provider-report-builders';
import { expect, it } from 'vitest';
import { parseAwcMetar } from './awc-metar';
import { formatCeiling, formatGusts, formatWind } from './weather-format';

it.each([
  [{ wdir: undefined, wspd: undefined }, 'Not reported'],
  [{ wdir: 'VRB', wspd: 3 }, 'Variable 3 kt'],
  [{ wdir: 0, wspd: 0 }, 'Calm'],
  [{ wdir: undefined, wspd: 12 }, '12 kt'],
  [{ wdir: 40, wspd: 12 }, '040° 12 kt'],
])('formats the wind %j as %s', (overrides, expectedText) => {
  expect(formatWind(parseAwcMetar(buildAwcMetar(overrides)), 'kt')).toBe(expectedText);
});

it.each([
  [{ wspd: null }, 'Not reported'],
  [{ wspd: 12 }, 'None'],
  [{ wgst: 25 }, '25 kt'],
])('formats the gusts of %j as %s', (overrides, expectedText) => {
  expect(formatGusts(parseAwcMetar(buildAwcMetar(overrides)), 'kt')).toBe(expectedText);
});

it.each([
  [[], 'Not reported'],
  [[{ cover: 'SCT', base: 1200 }], 'None'],
  [[{ cover: 'BKN', base: 1200 }], '1,200 ft'],
])('formats the ceiling of %j as %s', (clouds, expectedText) => {
  expect(formatCeiling(parseAwcMetar(buildAwcMetar({ clouds })))).toBe(expectedText);
});

it('formats the wind in mph', () => {
  expect(formatWind({ windDirection: 40, windKt: 12, gustKt: null }, 'mph')).toBe('040° 14 mph');
});
