import { expect, it } from 'vitest';
import { computeRemainingDayCount } from './deletion-retention';

it.each([
  ['2026-12-30T00:00:00.000Z', 30],
  ['2027-01-01T23:59:59.999Z', 30],
  ['2027-01-02T00:00:00.000Z', 29],
  ['2027-01-30T23:59:59.999Z', 1],
])('at %s, an entry deleted on 2027-01-01 has %i days left', (timestamp, expectedCount) => {
  expect(computeRemainingDayCount('2027-01-01T00:00:00.000Z', new Date(timestamp))).toBe(
    expectedCount,
  );
});
