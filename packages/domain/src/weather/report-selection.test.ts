import {
  buildWeather,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { findSilentStation, selectNearestStations, selectSavedReport } from './report-selection';

const POSITION = { lat: 37, lon: -122 };

function buildStation(distanceNm: number) {
  const position = { ...POSITION, lat: POSITION.lat + distanceNm / 60 };
  return { id: 'KTST', name: 'Test station', position };
}

function buildReport({ distanceNm = 0, ageMinutes = 0 }) {
  const report = buildWeather();
  return {
    ...report,
    fetchedAt: getOffsetTimestamp(-ageMinutes),
    observation: { ...report.observation, station: buildStation(distanceNm) },
  };
}

function selectReport(reports) {
  return selectSavedReport(reports, POSITION, new Date(getOffsetTimestamp(0)));
}

it.each([
  ['a nearer station to a newer report', { ageMinutes: 300 }, { distanceNm: 18 }],
  ['the newer report of one station', { ageMinutes: 5 }, { ageMinutes: 60 }],
  ["today's report to yesterday's of a nearer station", { distanceNm: 8 }, { ageMinutes: 1440 }],
])('prefers %s', (_description, expectedFields, otherFields) => {
  const expectedReport = buildReport(expectedFields);
  expect(selectReport([buildReport(otherFields), expectedReport])).toMatchObject(expectedReport);
});

it('selects no report of a station beyond 100 NM', () => {
  expect(selectReport([buildReport({ distanceNm: 101 })])).toBeNull();
});

it('selects no report without an observation', () => {
  expect(selectReport([{ ...buildReport({}), observation: null }])).toBeNull();
});

it('selects the observation that is nearest to the exact position', () => {
  const { observation } = buildReport({ distanceNm: 0 });
  const report = { ...buildReport({ distanceNm: 0.3 }), otherObservations: [observation] };
  expect(selectNearestStations(report, POSITION).observation).toBe(observation);
});

it.each([
  [0, buildStation(0)],
  [0.6, null],
])('with a report from 0.3 NM, a silent station at %f NM gives %j', (distanceNm, expected) => {
  const report = {
    ...buildReport({ distanceNm: 0.3 }),
    silentStations: [buildStation(distanceNm)],
  };
  expect(findSilentStation(report, POSITION)).toEqual(expected);
});
