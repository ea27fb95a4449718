import {
  buildAirspace,
  buildAreaMatch,
  buildBriefingInput,
  buildTfrMatch,
  buildWindow,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildForecastReport } from '@drone-pilot/test/support/builders/forecast-builders';
import { describe, expect, it } from 'vitest';
import { computeBriefing } from '../compute-briefing';
import { computeTimeline } from './timeline';

/** The timeline starts at 10 AM at the site, so this is noon of the next day. */
const NOON_INDEX = 26;

function buildInput(overrides = {}) {
  return buildBriefingInput({ siteForecast: buildForecastReport(), ...overrides });
}

function computeMatchTimeline(matches) {
  return computeTimeline(buildInput({ airspace: buildAirspace(matches) }));
}

function listRatings({ hours }, startIndex, endIndex) {
  return hours.slice(startIndex, endIndex).map(({ rating }) => rating);
}

function buildPeriod(startIndex, endIndex) {
  return {
    startsAt: getOffsetTimestamp(startIndex * 60),
    endsAt: getOffsetTimestamp(endIndex * 60),
  };
}

function buildScheduledTfr(schedule, distanceNm = 0) {
  const match = buildTfrMatch(0, distanceNm);
  return { ...match, area: { ...match.area, schedules: [{ dailyWindow: null, ...schedule }] } };
}

/** A second event, after the timeline, shows that the list covers the whole week. */
function buildVenueMatch(event) {
  const events = [event, buildPeriod(500, 505)].map((fields) => ({
    name: 'Game',
    isTimeAnnounced: true,
    ...fields,
  }));
  return { kind: 'venue', distanceNm: 0, area: { name: 'Ballpark', events } };
}

it('has 168 hours', () => {
  expect(computeTimeline(buildInput()).hours).toHaveLength(168);
});

it.each([
  [{}, { rating: 'good' }],
  [{ gustKt: 18 }, { rating: 'caution', cause: 'wind' }],
  [{ gustKt: 25 }, { rating: 'poor', cause: 'wind' }],
  [{ precipitationPercent: 80 }, { rating: 'poor', cause: 'precipitation' }],
  [{ visibilitySm: 1 }, { rating: 'poor', cause: 'visibility' }],
  [
    { thunderPercent: 40, temperatureC: null },
    { rating: 'poor', cause: 'thunder' },
  ],
  [{ gustKt: null }, { rating: 'unknown' }],
  [{ precipitationPercent: null }, { rating: 'unknown' }],
  [{ ceilingFt: null }, { rating: 'partlyUnknown' }],
  [{ visibilitySm: null }, { rating: 'partlyUnknown' }],
])('rates a daylight hour with %j as %j', (hour, expectedResult) => {
  const siteForecast = buildForecastReport({ [NOON_INDEX]: hour });
  expect(computeTimeline(buildInput({ siteForecast })).hours[NOON_INDEX]).toMatchObject(
    expectedResult,
  );
});

it.each([
  ['no forecast', 'unknown', { siteForecast: null }],
  [
    'a forecast over a day old',
    'unknown',
    { siteForecast: buildForecastReport({}, getOffsetTimestamp(-1441)) },
  ],
  ['no wind limit', 'unknown', { drone: null }],
  [
    'a failed refresh',
    'partlyUnknown',
    { siteForecast: { ...buildForecastReport(), isFallback: true } },
  ],
  ['stale TFRs', 'partlyUnknown', { airspace: buildAirspace([], 120) }],
  ['no airspace data', 'partlyUnknown', { airspace: null }],
  [
    'a stadium without an event list',
    'partlyUnknown',
    { airspace: buildAirspace([buildAreaMatch('stadium')]) },
  ],
  ['park land', 'restricted', { airspace: buildAirspace([buildAreaMatch('park')]) }],
  [
    'a security restriction',
    'restricted',
    { airspace: buildAirspace([buildAreaMatch('security')]) },
  ],
])('rates fair weather with %s as %s', (_description, expectedRating, overrides) => {
  expect(computeTimeline(buildInput(overrides)).hours[NOON_INDEX].rating).toBe(expectedRating);
});

it('does not close waters that are restricted only near naval vessels', () => {
  const match = buildAreaMatch('security');
  match.area.name = 'NB Kitsap · ZSE 2';
  expect(computeMatchTimeline([match]).hours[NOON_INDEX].rating).toBe('good');
});

it('rates only the hours between sunrise at 7:25 and sunset at 17:05 as good', () => {
  const goodHours = computeTimeline(buildInput()).hours.filter(
    ({ date, rating }) => date === '2027-01-06' && rating === 'good',
  );
  expect(goodHours.map(({ hourOfDay }) => hourOfDay)).toEqual([8, 9, 10, 11, 12, 13, 14, 15, 16]);
});

it('marks a TFR, with cautions from 2 hours before it', () => {
  const timeline = computeMatchTimeline([buildScheduledTfr(buildPeriod(26.5, 27.5))]);
  expect(listRatings(timeline, 23, 29).join()).toBe(
    'good,caution,caution,restricted,restricted,good',
  );
});

it('lists each daily window of a recurring TFR', () => {
  const dailyWindow = {
    startMinute: 20 * 60,
    endMinute: 22 * 60,
    dayNames: [],
    utcWeekdays: [3, 5],
  };
  const timeline = computeMatchTimeline([
    buildScheduledTfr({ ...buildPeriod(0, 900), dailyWindow }),
  ]);
  expect(timeline.restrictionPeriods).toMatchObject([
    { startsAt: '2027-01-06T20:00:00.000Z', endsAt: '2027-01-06T22:00:00.000Z' },
    { startsAt: '2027-01-08T20:00:00.000Z', endsAt: '2027-01-08T22:00:00.000Z' },
  ]);
});

it('lists a permanent TFR with two rings once', () => {
  expect(
    computeMatchTimeline([buildTfrMatch(60), buildTfrMatch(60)]).restrictionPeriods,
  ).toMatchObject([{ name: 'TFR 7/0001', endsAt: null }]);
});

it('rates a TFR beside the site as a caution', () => {
  const timeline = computeMatchTimeline([buildTfrMatch(0, 0.5)]);
  expect(timeline.hours[NOON_INDEX]).toMatchObject({ rating: 'caution', cause: 'tfr' });
});

it('marks a stadium event, with cautions for 3 hours after it', () => {
  const timeline = computeMatchTimeline([buildVenueMatch(buildPeriod(22, 25.5))]);
  expect(listRatings(timeline, 25, 30).join()).toBe('restricted,caution,caution,caution,good');
});

it('rates a game day without an announced time as a caution', () => {
  const timeline = computeMatchTimeline([
    buildVenueMatch({ ...buildPeriod(14, 38), isTimeAnnounced: false }),
  ]);
  expect(timeline.hours[NOON_INDEX]).toMatchObject({ rating: 'caution', cause: 'event' });
});

describe('the briefing of an hour', () => {
  const input = buildInput({
    siteForecast: buildForecastReport({ 2: { gustKt: 30 }, 3: { ceilingFt: null } }),
    airspace: buildAirspace([
      buildScheduledTfr(buildPeriod(26, 28)),
      buildVenueMatch(buildPeriod(49, 51)),
    ]),
  });

  function listWorstLevels(rating) {
    const levels = computeTimeline(input).hours.flatMap((hour, index) => {
      if (hour.rating !== rating) return [];
      const window = buildWindow(index * 60, (index + 1) * 60);
      const { findings } = computeBriefing({ ...input, window });
      // The briefing also warns of a sunset that follows the hour.
      return findings.find(({ topic }) => topic !== 'daylight').level;
    });
    return [...new Set(levels)];
  }

  it('finds nothing if the hour is good', () => {
    expect(listWorstLevels('good')).toEqual(['nothingFound']);
  });

  it('has a restriction if the hour is restricted', () => {
    expect(listWorstLevels('restricted')).toEqual(['restricted']);
  });
});
