import {
  buildNotamReport,
  SITE_POSITION,
} from '@drone-pilot/test/support/builders/briefing-builders';
import { TEST_TIMESTAMP } from '@drone-pilot/test/support/test-clock';
import { expect, it } from 'vitest';
import { findNotamActiveTime } from './notam-activity';

/** TEST_TIMESTAMP is a Tuesday, at 18:00 UTC. */
function findActiveTimestamp(fields, position = SITE_POSITION) {
  const [notam] = buildNotamReport([fields]).notams;
  return findNotamActiveTime(notam, new Date(TEST_TIMESTAMP), position)?.toISOString() ?? null;
}

it.each([
  ['DLY 1600-0500', '01-05T18:00'],
  ['DLY 1400-1800', '01-06T14:00'],
  ['MON 2000-1900', '01-05T18:00'],
  ['FRI-MON 1300-2200', '01-08T13:00'],
  ['MON THRU WEDNESDAY 1900-2200', '01-05T19:00'],
  ['SAT THU 1300-2200', '01-07T13:00'],
  ['DLY EXC TUE 1300-2200', '01-06T13:00'],
  ['DLY 1300-1500, 2000-2200', '01-05T20:00'],
  ['MON 1300-2200, WED 1500-1800', '01-06T15:00'],
  ['DLY SR-SS', '01-05T18:00'],
  ['DLY SS-SR', '01-06T01:0'],
])('next activates the schedule %s at %s', (schedule, expectedTime) => {
  expect(findActiveTimestamp({ schedule })).toContain(expectedTime);
});

it.each([
  { schedule: 'SAT SUN' },
  { schedule: 'JAN 05 0100-0200' },
  { schedule: 'MON-FRI 0800-1600', text: 'TFR. CALL MON-FRI 0800-1600 LOCAL' },
])('counts %j as continuous', (fields) => {
  expect(findActiveTimestamp(fields)).toBe(TEST_TIMESTAMP);
});

it('counts SS-SR as continuous during polar night', () => {
  expect(findActiveTimestamp({ schedule: 'DLY SS-SR' }, { lat: 71.3, lon: -156.8 })).toBe(
    TEST_TIMESTAMP,
  );
});

it('returns null if the notice ends before its next hours', () => {
  expect(
    findActiveTimestamp({ schedule: 'FRI 1300-2200', endsAt: '2027-01-07T00:00:00.000Z' }),
  ).toBeNull();
});
