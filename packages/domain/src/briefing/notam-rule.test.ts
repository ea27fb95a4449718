import {
  buildAirspace,
  buildBriefingInput,
  buildNotamReport,
  getOffsetTimestamp,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { renderBriefing } from './briefing-html';
import { computeBriefing } from './compute-briefing';
import { checkNotams, listSiteNotamFindings } from './notam-rule';
import { listSiteNotamTitles } from './site-status';

const UNAVAILABLE_MESSAGE = 'NOTAMs unavailable – verify through official channels before flight';

function listFindings(notams, overrides = {}) {
  const input = buildBriefingInput({ notams: buildNotamReport(notams), ...overrides });
  return [...listSiteNotamFindings(input), ...checkNotams(input)];
}

it.each([
  [{ category: 'obstacle' }, 'caution'],
  [{ category: 'other' }, 'nothingFound'],
  [{ startsAt: getOffsetTimestamp(120) }, 'caution'],
  [{ startsAt: getOffsetTimestamp(121) }, 'nothingFound'],
  [{ endsAt: getOffsetTimestamp(0) }, 'nothingFound'],
  [{ category: 'other', isUnreadable: true }, 'caution'],
  [{ schedule: 'DLY 1600-0500' }, 'caution'],
  [{ schedule: 'DLY 0200-0500' }, 'nothingFound'],
  [{ area: { center: { lat: 37.87, lon: -122.42 }, radiusNm: 0 } }, 'nothingFound'],
])('rates the NOTAM %j as %s', (notam, level) => {
  expect(listFindings([notam])).toMatchObject([{ level }]);
});

it.each([
  ['SFC-15000FT', 'caution'],
  ['100FT AGL UP TO BUT NOT INCLUDING FL180', 'caution'],
  ['', 'caution'],
  ['500FT AGL-8000FT', 'nothingFound'],
  ['12000FT-15000FT', 'nothingFound'],
  ['FL180-FL600', 'nothingFound'],
])('gives a site in an MOA that is active at %j the status %s', (altitudes, expectedStatus) => {
  const text = `AIRSPACE DOME MOA ACT ${altitudes}`;
  const notams = buildNotamReport([{ category: 'airspace', text }]);
  const { siteStatus } = computeBriefing(buildBriefingInput({ notams }));
  expect(siteStatus.airspaceStatus).toBe(expectedStatus);
});

it.each([
  ['500FT AGL-8000FT', 'nothingFound'],
  ['12000FT-15000FT', 'caution'],
  ['FL180-FL600', 'nothingFound'],
])('rates the activation of an MOA at %s in California as %s', (altitudes, level) => {
  const text = `AIRSPACE DOME MOA ACT ${altitudes}`;
  expect(listFindings([{ category: 'airspace', text }])).toMatchObject([{ level }]);
});

it('names a notice, says what to do and links to it', () => {
  expect(listFindings([{ schedule: 'DLY 1900-2300' }])).toMatchObject([
    {
      title: 'Drone activity: NOTAM TST 01/001',
      detail: 'At this site from 11:00 AM PST. Watch for other drones.',
      notam: { id: 'NMS_ID_1' },
    },
  ]);
});

it.each([
  ['TUE 1600-2300', 'nothingFound'],
  ['WED 1600-2300', 'caution'],
])('rates the schedule %s as %s for a flight on Wednesday', (schedule, level) => {
  const window = {
    startTime: new Date('2027-01-06T18:00Z'),
    endTime: new Date('2027-01-06T19:00Z'),
  };
  expect(listFindings([{ schedule }], { window })).toMatchObject([{ level }]);
});

it('folds the notices after the third into one finding', () => {
  const notams = [1, 2, 3, 4, 5].map((index) => ({
    number: `01/00${index}`,
    text: `UAS ${index}`,
  }));
  expect(listFindings(notams).slice(3)).toMatchObject([
    { title: '2 more NOTAMs within 5 NM', detail: 'Also read TST 01/004, TST 01/005.' },
  ]);
});

it('counts a notice without a location separately', () => {
  expect(listFindings([{ area: null }])).toMatchObject([
    { level: 'nothingFound', title: 'NOTAMs' },
    { isInformational: true, title: '1 NOTAM without a location' },
  ]);
});

it('leaves a listed TFR to the TFR rule', () => {
  const airspace = { ...buildAirspace(), textOnlyTfrs: [{ id: '7/0001', isParsed: true }] };
  expect(listFindings([{ category: 'tfr', number: '7/0001' }], { airspace })).toMatchObject([
    { level: 'nothingFound' },
  ]);
});

it.each([
  ['missing', null],
  ['failed and empty', { ...buildNotamReport(), isFallback: true }],
  ['failed with a notice', { ...buildNotamReport([{}]), isFallback: true }],
  ['stale with a notice', { ...buildNotamReport([{}]), fetchedAt: getOffsetTimestamp(-61) }],
])('adds the unknown finding if the report is %s', (_description, notams) => {
  expect(checkNotams(buildBriefingInput({ notams })).at(-1)).toMatchObject({
    level: 'unknown',
    detail: expect.stringContaining(UNAVAILABLE_MESSAGE),
  });
});

it('prints an outage beside a saved notice', () => {
  const notams = { ...buildNotamReport([{}]), isFallback: true };
  const briefing = computeBriefing(buildBriefingInput({ notams }));
  expect(renderBriefing(briefing).markup).toContain(UNAVAILABLE_MESSAGE);
});

it.each([
  [{ category: 'uas' }, 'Check first: drone activity NOTAM at this site'],
  [{ category: 'airspace' }, 'Check first: airspace activity NOTAM at this site'],
  [{ category: 'obstacle' }, 'No restriction found up to 400 ft'],
  [{ startsAt: getOffsetTimestamp(60) }, 'No restriction found up to 400 ft'],
])('gives a site with the NOTAM %j the headline "%s"', (notam, expectedHeadline) => {
  const briefing = computeBriefing(buildBriefingInput({ notams: buildNotamReport([notam]) }));

  expect(briefing.siteStatus.headline).toBe(expectedHeadline);
});

it('names a NOTAM in force at the site under another headline', () => {
  const input = buildBriefingInput({ notams: buildNotamReport([{}]), airspace: null });

  expect(listSiteNotamTitles(computeBriefing(input))).toEqual(['Drone activity: NOTAM TST 01/001']);
});
