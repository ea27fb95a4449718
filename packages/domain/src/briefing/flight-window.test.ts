import {
  buildAirspace,
  buildBriefingInput,
  buildTfrMatch,
  buildWeather,
  buildWindow,
  getOffsetTimestamp,
  SITE_POSITION,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildForecastReport } from '@drone-pilot/test/support/builders/forecast-builders';
import { expect, it } from 'vitest';
import { briefingSchema } from './briefing';
import { computeBriefing } from './compute-briefing';
import { formatSiteWindow, serializeWindow } from './flight-window';

const LATER_WINDOW = buildWindow(48 * 60, 49 * 60);

function computeWindowBriefing(window, overrides = {}) {
  const siteForecast = buildForecastReport();
  return computeBriefing(buildBriefingInput({ window, siteForecast, ...overrides }));
}

function findByTitle({ findings }, title) {
  return findings.find((finding) => finding.title === title);
}

it.each([
  [-30, 30, ['Wind']],
  [-30, 180, ['Wind', 'Forecast wind']],
  [60, 120, ['Wind', 'Forecast wind']],
  [61, 120, ['Forecast wind']],
  [1440, 1500, ['Forecast wind']],
  [-180, -120, []],
])(
  'rates the wind from minute %i to minute %i with %j',
  (startMinute, endMinute, expectedTitles) => {
    const { findings } = computeWindowBriefing(buildWindow(startMinute, endMinute));
    const titles = findings.map(({ title }) => title).filter((title) => /wind/i.test(title));
    expect(titles).toEqual(expectedTitles);
  },
);

it("does not limit a later day by today's fog", () => {
  const briefing = computeWindowBriefing(LATER_WINDOW, { weather: buildWeather({ visib: 1 }) });
  expect(briefing.altitudeLimit).toMatchObject({ limitFt: 400, isUncertain: false });
});

it('leaves the limit of a later day uncertain with only a METAR', () => {
  const briefing = computeWindowBriefing(LATER_WINDOW, { siteForecast: null });
  expect(briefing.altitudeLimit.isUncertain).toBe(true);
});

it('judges the age of data against the current time', () => {
  const { findings } = computeWindowBriefing(LATER_WINDOW);
  expect(findings.filter(({ level }) => level === 'unknown')).toEqual([]);
});

it('reports a TAF hazard in the window even if the current METAR has it too', () => {
  const weather = buildWeather({ wxString: 'TSRA' }, [{ weatherCodes: 'TSRA' }]);
  const briefing = computeWindowBriefing(buildWindow(300, 360), { weather });
  expect(findByTitle(briefing, 'Airport forecast').detail).toContain('thunderstorm');
});

it('says that new restrictions can still be issued', () => {
  const briefing = computeWindowBriefing(LATER_WINDOW);
  expect(findByTitle(briefing, 'Briefed in advance').detail).toContain('can still be issued');
});

it('rates a window that has ended as unknown', () => {
  expect(computeWindowBriefing(buildWindow(-120, -60)).siteStatus.airspaceStatus).toBe('unknown');
});

it('ignores a TFR that ended earlier in a window in progress', () => {
  const match = buildTfrMatch(-120);
  match.area.schedules[0].endsAt = getOffsetTimestamp(-60);
  const briefing = computeWindowBriefing(buildWindow(-120, 60), {
    airspace: buildAirspace([match]),
  });
  expect(briefing.siteStatus.airspaceStatus).toBe('nothingFound');
});

it.each([
  ['2027-02-01T00:00-08:00', 'caution'],
  ['2027-02-01T00:30-08:00', 'actionNeeded'],
])('rates training that lapses after January 31 for a flight until %s as %s', (endsAt, level) => {
  const window = { startTime: new Date('2027-01-31T23:00-08:00'), endTime: new Date(endsAt) };
  const pilot = { pilotCategory: 'part107', trainingDate: '2025-01-10' };
  expect(findByTitle(computeWindowBriefing(window, { pilot }), 'Training').level).toBe(level);
});

it('stores the window with the briefing', () => {
  const storedBriefing = briefingSchema.parse(computeWindowBriefing(LATER_WINDOW));
  expect(storedBriefing.window).toEqual(serializeWindow(LATER_WINDOW));
});

it.each([
  ['2027-01-09T21:00Z', 'Sat, Jan 9, 12:00 PM to 1:00 PM PST'],
  ['2027-01-10T09:00Z', 'Sat, Jan 9, 12:00 PM to Sun, Jan 10, 1:00 AM PST'],
])("formats a window until %s in the site's time zone", (endsAt, expectedText) => {
  const window = { startsAt: '2027-01-09T20:00Z', endsAt };
  expect(formatSiteWindow(window, SITE_POSITION)).toBe(expectedText);
});

it('names both zones of a window across a daylight saving change', () => {
  const window = { startsAt: '2027-11-07T08:00Z', endsAt: '2027-11-07T09:00Z' };
  expect(formatSiteWindow(window, SITE_POSITION)).toBe('Sun, Nov 7, 1:00 AM PDT to 1:00 AM PST');
});

it.each([
  [0, undefined],
  [14, 'actionNeeded'],
])('rates a forecast gust now, %i hours after the METAR, as %s', (hourIndex, expectedLevel) => {
  const briefing = computeWindowBriefing(undefined, {
    currentTime: new Date(getOffsetTimestamp(hourIndex * 60)),
    siteForecast: buildForecastReport({ [hourIndex]: { gustKt: 30 } }),
  });
  expect(findByTitle(briefing, 'Forecast wind')?.level).toBe(expectedLevel);
});
