import { expect, it } from 'vitest';
import { parseDurationCell } from './duration-cell';

it.each([
  ['25', 'minutes', 25],
  ['12,5', 'minutes', 13],
  ['1.5', 'hours', 90],
  ['0,4', 'hours', 24],
  ['1,250', 'hours', 75],
  ['1,250', 'seconds', 21],
  ['1 250', 'seconds', 21],
  ['1.250,5', 'seconds', 21],
  ['12.567', 'minutes', 13],
  ['0:12:34.567', 'minutes', 13],
  ['89', 'seconds', 1],
  ['90', 'seconds', 2],
  ['1', 'seconds', 1],
  ['0', 'seconds', 0],
  ['1:30', 'minutes', 90],
  ['0:12:34', 'hours', 13],
  ['12m 34s', 'hours', 13],
  ['1 hr, 5 min.', 'seconds', 65],
  ['1,5 H', 'minutes', 90],
])('parses %j in a column of %s as %i minutes', (cell, numberUnit, expectedMinutes) => {
  expect(parseDurationCell(cell, { numberUnit, clockUnit: 'hours' })).toBe(expectedMinutes);
});

it.each([
  '-5',
  'about 20',
  '#VALUE!',
  '1:75',
  '1h75',
  '1.5h30',
  '1.2.3 h',
  '1e999',
  '1,200',
  '1.200',
  '1,200 min',
])('rejects %j', (cell) => {
  expect(parseDurationCell(cell, { numberUnit: 'minutes', clockUnit: 'hours' })).toBeNull();
});
