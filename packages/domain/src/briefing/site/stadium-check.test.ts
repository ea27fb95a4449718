import {
  buildAirspace,
  buildAreaMatch,
  buildBriefingInput,
  buildSiteInput,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { runSiteCheck } from './site-check';
import { STADIUM_CHECK } from './stadium-check';

function buildEvent(startOffsetMinutes, overrides = {}) {
  return {
    name: 'Away @ Home',
    startsAt: getOffsetTimestamp(startOffsetMinutes),
    endsAt: getOffsetTimestamp(startOffsetMinutes + 300),
    isTimeAnnounced: true,
    ...overrides,
  };
}

const NEXT_WEEK_EVENT = buildEvent(10_000, { name: 'Rival @ Home' });

function checkVenue(events, ageMinutes = 0) {
  const { area } = buildAreaMatch('stadium');
  const match = { kind: 'venue', distanceNm: 0, area: { ...area, events } };
  const [finding] = runSiteCheck(
    STADIUM_CHECK,
    buildBriefingInput({ airspace: buildAirspace([match], ageMinutes) }),
  );
  return finding;
}

it.each([
  [121, 'nothingFound'],
  [120, 'caution'],
  [0, 'restricted'],
  [-300, 'restricted'],
  [-301, 'caution'],
  [-481, 'nothingFound'],
])('rates an event that starts in %i minutes as %s', (startOffsetMinutes, expectedLevel) => {
  expect(checkVenue([buildEvent(startOffsetMinutes), NEXT_WEEK_EVENT]).level).toBe(expectedLevel);
});

it('limits the altitude to 0 ft during an event', () => {
  expect(checkVenue([buildEvent(0)]).altitudeLimitFt).toBe(0);
});

it('rates the day of a game without a time as a caution', () => {
  expect(checkVenue([buildEvent(0, { isTimeAnnounced: false })])).toMatchObject({
    level: 'caution',
    detail: expect.stringContaining('today, time not announced'),
  });
});

it('names the next event', () => {
  expect(checkVenue([NEXT_WEEK_EVENT]).detail).toContain('Next listed event: Rival @ Home');
});

it.each([
  [1440, 'nothingFound'],
  [1441, 'caution'],
])('rates a venue between events in a feed %i minutes old as %s', (ageMinutes, expectedLevel) => {
  expect(checkVenue([NEXT_WEEK_EVENT], ageMinutes).level).toBe(expectedLevel);
});

it('keeps an event restricted in a stale feed', () => {
  expect(checkVenue([buildEvent(0)], 5000).level).toBe('restricted');
});

it('rates a venue after its last listed event as a caution', () => {
  expect(checkVenue([buildEvent(-10_000)]).level).toBe('caution');
});

it.each([
  [0, 'caution'],
  [0.1, 'nothingFound'],
])('rates a site %s NM outside the ring of an unlisted stadium as %s', (distanceNm, level) => {
  const input = buildSiteInput([{ ...buildAreaMatch('stadium'), distanceNm }]);
  expect(runSiteCheck(STADIUM_CHECK, input)).toMatchObject([{ level }]);
});
