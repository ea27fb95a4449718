import {
  buildBriefingInput,
  buildWeather,
  getOffsetTimestamp,
  SITE_POSITION,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import {
  checkCloudClearance,
  checkFreezing,
  checkStationDistance,
  checkVisibility,
  checkWeatherHazards,
  checkWind,
} from './metar-rules';

function buildInput(metarFields, overrides = {}) {
  return buildBriefingInput({ weather: buildWeather(metarFields), ...overrides });
}

it.each([
  [3, 'nothingFound'],
  [2.75, 'restricted'],
  [null, 'unknown'],
])('rates a visibility of %s SM as %s', (visib, level) => {
  expect(checkVisibility(buildInput({ visib }))).toMatchObject([{ level }]);
});

it('rates low visibility as a caution for a recreational pilot', () => {
  expect(
    checkVisibility(buildInput({ visib: 1 }, { pilot: { pilotCategory: 'recreational' } })),
  ).toMatchObject([{ level: 'caution' }]);
});

it.each([
  [90, 10, 'nothingFound'],
  [91, 10, 'unknown'],
  [91, 1, 'restricted'],
])('rates a METAR %i minutes old with %i SM as %s', (ageMinutes, visib, level) => {
  const currentTime = new Date(getOffsetTimestamp(ageMinutes));
  expect(checkVisibility(buildInput({ visib }, { currentTime }))[0].level).toBe(level);
});

it.each([
  ['BKN', 900, { level: 'nothingFound' }],
  ['BKN', 800, { level: 'caution', altitudeLimitFt: 300 }],
  ['SCT', 600, { level: 'caution', altitudeLimitFt: 100 }],
  ['OVC', 500, { level: 'restricted', altitudeLimitFt: 0 }],
])('rates 10 SM and a %s layer at %i ft as %j', (cover, base, expectedFinding) => {
  expect(checkCloudClearance(buildInput({ clouds: [{ cover, base }] }))).toMatchObject([
    expectedFinding,
  ]);
});

it('rates a missing sky report as unknown', () => {
  expect(checkCloudClearance(buildInput({ clouds: [] }))).toMatchObject([{ level: 'unknown' }]);
});

it.each([
  [{ wspd: 20 }, 'nothingFound'],
  [{ wspd: 21 }, 'actionNeeded'],
  [{ wspd: 10, wgst: 21 }, 'actionNeeded'],
  [{ wspd: null, wdir: null }, 'unknown'],
])('rates the wind %j against a limit of 20 kt as %s', (windFields, level) => {
  expect(checkWind(buildInput(windFields))).toMatchObject([{ level }]);
});

it('rates the wind as unknown without a drone', () => {
  expect(checkWind(buildInput({}, { drone: null }))).toMatchObject([{ level: 'unknown' }]);
});

it.each([
  ['VCTS', 'actionNeeded'],
  ['+TSRA', 'actionNeeded'],
  ['+FC', 'actionNeeded'],
  ['SQ', 'actionNeeded'],
  ['-SN', 'caution'],
  ['FZFG', 'caution'],
  ['BR HZ', 'nothingFound'],
])('rates the weather %s as %s', (wxString, level) => {
  expect(checkWeatherHazards(buildInput({ wxString }))).toMatchObject([{ level }]);
});

it.each([
  [0.1, 'nothingFound'],
  [0, 'caution'],
  [null, 'unknown'],
])('rates %s °C as %s', (temp, level) => {
  expect(checkFreezing(buildInput({ temp }))).toMatchObject([{ level }]);
});

it.each([
  [9.9, 'nothingFound'],
  [10.1, 'caution'],
])('rates a station %s NM away as %s', (distanceNm, level) => {
  const position = { ...SITE_POSITION, lat: SITE_POSITION.lat + distanceNm / 60 };
  expect(checkStationDistance(buildInput({}, { position }))).toMatchObject([{ level }]);
});
