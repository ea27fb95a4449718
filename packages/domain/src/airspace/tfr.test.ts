import { buildTfrRecord, TEST_SITE } from '@drone-pilot/test/support/builders/airspace-builders';
import { expect, it } from 'vitest';
import { sortTfrsByDistance } from './tfr';
import { findActiveEndTime } from './tfr-schedule';

function buildPlacedTfr(id, lonOffset) {
  const position = { ...TEST_SITE, lon: TEST_SITE.lon + lonOffset };
  return buildTfrRecord({ id, areas: [], places: [{ name: id, position, radiusNm: 10 }] }).tfr;
}

it('sorts a nationwide notice between the near and the far ones', () => {
  const nationwideTfr = buildTfrRecord({ id: 'nationwide', areas: [] }).tfr;
  const tfrs = [buildPlacedTfr('far', 20), nationwideTfr, buildPlacedTfr('near', 1)];
  expect(sortTfrsByDistance(tfrs, TEST_SITE).map(({ id }) => id)).toEqual([
    'near',
    'nationwide',
    'far',
  ]);
});

it('ends a daily window that crosses midnight on the next day', () => {
  const dailyWindow = {
    startMinute: 720,
    endMinute: 360,
    dayNames: [],
    utcWeekdays: [0, 1, 2, 3, 4, 5, 6],
  };
  const schedules = [{ startsAt: null, endsAt: null, dailyWindow }];
  expect(findActiveEndTime(schedules, new Date('2027-01-05T20:00Z'))).toEqual(
    new Date('2027-01-06T06:00Z'),
  );
});
