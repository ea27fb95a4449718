import {
  buildAirspace,
  buildBriefingInput,
  buildSiteInput,
  buildTfrMatch,
  buildWindow,
  getOffsetTimestamp,
  SITE_POSITION,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { buildTfrRecord } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { formatSiteTime } from '../../values/site-time';
import { runSiteCheck } from './site-check';
import { TFR_CHECK } from './tfr-check';

function checkTfrs(matches, overrides = {}) {
  return runSiteCheck(TFR_CHECK, buildSiteInput(matches, overrides));
}

function checkTextOnlyTfr(fields) {
  const airspace = {
    ...buildAirspace(),
    textOnlyTfrs: [buildTfrRecord({ areas: [], ...fields }).tfr],
  };
  return runSiteCheck(TFR_CHECK, buildBriefingInput({ airspace }));
}

function buildEndingTfrMatch(endOffsetMinutes) {
  const match = buildTfrMatch(0);
  match.area.schedules[0].endsAt = getOffsetTimestamp(endOffsetMinutes);
  return match;
}

it.each([
  [0, 0, 'restricted'],
  [0, 1, 'caution'],
  [120, 0, 'caution'],
  [121, 0, 'nothingFound'],
])(
  'rates a TFR that starts in %i minutes, %i NM away, as %s',
  (startOffsetMinutes, distanceNm, level) => {
    expect(checkTfrs([buildTfrMatch(startOffsetMinutes, distanceNm)])).toMatchObject([{ level }]);
  },
);

it('names a TFR that starts days after the flight', () => {
  expect(checkTfrs([buildTfrMatch(3000)])).toMatchObject([
    { title: 'Upcoming TFR 7/0001', isInformational: true },
  ]);
});

it('rates a TFR that starts during a planned flight as restricted', () => {
  expect(checkTfrs([buildTfrMatch(1500)], { window: buildWindow(1440, 1560) })).toMatchObject([
    { level: 'restricted' },
  ]);
});

it('ignores a TFR that ends before a planned flight', () => {
  expect(checkTfrs([buildEndingTfrMatch(60)], { window: buildWindow(1440, 1560) })).toMatchObject([
    { level: 'nothingFound' },
  ]);
});

it('does not tell the pilot not to fly beside a TFR', () => {
  expect(JSON.stringify(checkTfrs([buildTfrMatch(0, 0.5)]))).not.toContain("Don't fly");
});

it("gives the end in the site's time zone", () => {
  const endText = formatSiteTime(getOffsetTimestamp(60), SITE_POSITION);
  expect(checkTfrs([buildEndingTfrMatch(60)])[0].headline).toBe(
    `Don't fly here: TFR until ${endText}`,
  );
});

it('gives no end if another TFR follows without a gap', () => {
  expect(checkTfrs([buildEndingTfrMatch(60), buildTfrMatch(60)])[0].headline).toBe(
    "Don't fly here: TFR in force",
  );
});

it('reports the most restrictive area of a TFR only', () => {
  expect(checkTfrs([buildTfrMatch(0, 0.5), buildTfrMatch(0)])).toMatchObject([
    { level: 'restricted', tfrId: '7/0001' },
  ]);
});

it.each([
  [60, 'nothingFound'],
  [61, 'unknown'],
])('rates no TFR in data %i minutes old as %s', (ageMinutes, level) => {
  expect(checkTfrs([], { airspace: buildAirspace([], ageMinutes) })).toMatchObject([{ level }]);
});

it('keeps a known TFR restricted in stale data', () => {
  expect(checkTfrs([], { airspace: buildAirspace([buildTfrMatch(0)], 100_000) })).toMatchObject([
    { level: 'restricted' },
    { level: 'unknown' },
  ]);
});

it('rates an unparsed TFR as unknown', () => {
  expect(checkTextOnlyTfr({ isParsed: false })).toMatchObject([{ level: 'unknown' }]);
});

it.each([
  [0.1, { level: 'caution', title: 'TFR 7/0001 near Testville' }],
  [0.2, { level: 'nothingFound' }],
])('rates a notice for a place %f degrees away as %o', (latOffset, expectedFinding) => {
  const position = { ...SITE_POSITION, lat: SITE_POSITION.lat + latOffset };
  expect(
    checkTextOnlyTfr({ places: [{ name: 'Testville', position, radiusNm: 10 }] }),
  ).toMatchObject([expectedFinding]);
});

it('links to the list instead of warning of a nationwide notice', () => {
  expect(checkTextOnlyTfr({})).toMatchObject([{ level: 'nothingFound', link: 'tfrList' }]);
});
