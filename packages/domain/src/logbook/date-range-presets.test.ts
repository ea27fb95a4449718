import { expect, it } from 'vitest';
import { listDateRangePresets } from './date-range-presets';

it.each([
  ['Last 30 days', '2026-12-07', undefined],
  ['Last 90 days', '2026-10-08', undefined],
  ['This year', '2027-01-01', undefined],
  ['Last year', '2026-01-01', '2026-12-31'],
])('on 2027-01-05, %s is %s to %s', (label, startDate, endDate) => {
  expect(listDateRangePresets('2027-01-05')).toContainEqual({
    label,
    startDate,
    endDate,
  });
});
