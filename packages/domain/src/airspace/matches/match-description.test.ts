import {
  buildArea,
  buildGridRecord,
  buildTfrArea,
  buildTfrRecord,
  TEST_SITE,
} from '@drone-pilot/test/support/builders/airspace-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { findMatches } from './airspace-match';
import type { AirspaceRecord } from '../airspace-record';
import { describeMatch } from './match-description';
import { rankMatches } from './match-level';

const CURRENT_TIME = new Date(TEST_TIMESTAMP);
const PAST = '2027-01-01T00:00:00.000Z';
const FUTURE = '2027-02-01T00:00:00.000Z';

function describeSite(records: AirspaceRecord[]) {
  return rankMatches(findMatches(records, TEST_SITE, 0), CURRENT_TIME).map((match) =>
    describeMatch(match, CURRENT_TIME),
  );
}

it('orders the results most restrictive first', () => {
  const descriptions = describeSite([
    buildArea({ kind: 'fria' }),
    buildArea({ kind: 'restricted', floor: { valueFt: 1500, reference: 'AGL' } }),
    buildArea({ kind: 'stadium' }),
    buildGridRecord(),
    buildArea({ kind: 'classB' }),
    buildArea({ kind: 'prohibited' }),
    buildTfrRecord(),
  ]);
  expect(descriptions.map(({ title }) => title)).toEqual([
    'Active TFR 7/0001',
    'Prohibited area',
    'Class B',
    'Grid ceiling 200 ft',
    'Stadium',
    'Restricted area',
    'FRIA',
  ]);
});

it.each([
  [0, 'AGL', 'restricted'],
  [0, 'MSL', 'restricted'],
  [400, 'AGL', 'restricted'],
  [401, 'AGL', 'overhead'],
  [300, 'MSL', 'caution'],
  [18_000, 'MSL', 'caution'],
] as const)(
  'gives a restricted area with a floor of %i ft %s the level %s',
  (valueFt, reference, level) => {
    expect(
      describeSite([buildArea({ kind: 'restricted', floor: { valueFt, reference } })]),
    ).toMatchObject([{ level }]);
  },
);

it('states an MSL floor in the meaning', () => {
  const [description] = describeSite([buildArea({ floor: { valueFt: 2500, reference: 'MSL' } })]);
  expect(description.meaning).toContain('2,500 ft MSL');
});

it.each([
  ['an expired FRIA', buildArea({ kind: 'fria', endsAt: PAST })],
  ['a FRIA before its term', buildArea({ kind: 'fria', startsAt: FUTURE })],
  ['an expired TFR', buildTfrRecord({ areas: [buildTfrArea({ endsAt: PAST })] })],
])('drops %s', (_, record) => {
  expect(describeSite([record])).toEqual([]);
});

it('shows a future TFR as a caution', () => {
  const record = buildTfrRecord({ areas: [buildTfrArea({ startsAt: FUTURE })] });
  expect(describeSite([record])).toMatchObject([
    { level: 'caution', title: 'Upcoming TFR 7/0001' },
  ]);
});

it.each([
  [FUTURE, 'restricted'],
  [null, 'restricted'],
  [PAST, 'caution'],
])('gives a part-time restriction with endsAt %s the level %s', (endsAt, level) => {
  expect(describeSite([buildArea({ kind: 'partTimeSecurity', endsAt })])).toMatchObject([
    { level },
  ]);
});

it('says when a cell needs a manual request', () => {
  const record = buildGridRecord();
  record.facility.hasLaanc = false;
  expect(describeSite([record])[0].details).toContain(
    'No LAANC here: send the FAA a manual request',
  );
});

it('shows the daily window of a TFR', () => {
  const dailyWindow = {
    startMinute: 720,
    endMinute: 360,
    dayNames: [],
    utcWeekdays: [0, 1, 2, 3, 4, 5, 6],
  };
  const [description] = describeSite([buildTfrRecord({ areas: [buildTfrArea({ dailyWindow })] })]);
  expect(description.details).toContain('Daily 12:00 to 06:00 UTC. In force, permanent');
});
