import { expect, it } from 'vitest';
import { formatTimeOfDay } from './time';

it.each([
  ['00:05', '12:05 AM'],
  ['11:59', '11:59 AM'],
  ['12:00', '12:00 PM'],
  ['14:20', '2:20 PM'],
])('formats the time of day %s as %s', (timeOfDay, expectedText) => {
  expect(formatTimeOfDay(timeOfDay)).toBe(expectedText);
});
