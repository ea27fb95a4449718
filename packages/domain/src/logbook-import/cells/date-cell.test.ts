import { expect, it, vi } from 'vitest';
import { parseDateCell } from './date-cell';

it.each([
  '2026-03-07',
  '2026/3/7',
  '20260307',
  '3/7/26',
  '03-07-2026',
  'Mar 7, 2026',
  'MARCH 7TH 2026',
  'Mar. 7, 2026',
  'Saturday, March 7, 2026',
  '7 Mar 2026',
  '7-Mar-26',
  '07MAR2026',
  '46088',
  '3/7/2026 0:00',
  '2026-03-07T00:00:00.000Z',
])('parses %j as March 7, 2026 without a time', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toEqual({ date: '2026-03-07', minuteOfDay: null });
});

it.each([
  'Mar 7th, 2026 01:30PM',
  '3/7/26 13:30',
  '3/7/2026, 1:30:59\u202FPM',
  'March 7, 2026 at 1:30 p.m.',
  '2026-03-07T13:30:00-08:00',
  '46088.5625',
])('parses %j as March 7, 2026 at 13:30', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toEqual({ date: '2026-03-07', minuteOfDay: 810 });
});

it.each([
  '2/30/2026',
  '2026-13-01',
  'Foo 7, 2026',
  '3/7',
  'Mar 2026',
  'Mar 7 13:30',
  '3/7/26 25:00',
  '1899-12-31',
  '25',
])('rejects %j', (cell) => {
  expect(parseDateCell(cell, 'monthFirst')).toBeNull();
});

it("converts a UTC timestamp to the device's time zone", () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(parseDateCell('2026-03-08T02:00:00Z', 'monthFirst')).toEqual({
    date: '2026-03-07',
    minuteOfDay: 18 * 60,
  });
});
