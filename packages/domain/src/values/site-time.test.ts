import { expect, it, vi } from 'vitest';
import { formatLabeledTimestamp, formatSiteTime, formatSiteTimestamp } from './site-time';

const TIMESTAMP = '2027-07-10T03:05:00.000Z';
const DENVER = { lat: 39.74, lon: -104.99 };
const PHOENIX = { lat: 33.45, lon: -112.07 };

it.each([
  ['Denver', DENVER, 'Jul 9, 2027, 9:05 PM MDT'],
  ['Phoenix', PHOENIX, 'Jul 9, 2027, 8:05 PM MST'],
  ['Honolulu', { lat: 21.31, lon: -157.86 }, 'Jul 9, 2027, 5:05 PM HST'],
  ['Guam', { lat: 13.48, lon: 144.8 }, 'Jul 10, 2027, 1:05 PM GMT+10'],
])('formats a timestamp in the zone of %s', (_siteName, position, expectedText) => {
  expect(formatSiteTimestamp(TIMESTAMP, position)).toBe(expectedText);
});

it.each([
  ['2027-07-09T06:00:00.000Z', '9:05 PM MDT'],
  ['2027-07-09T05:59:00.000Z', 'Jul 9, 2027, 9:05 PM MDT'],
])('with referenceTime %s formats a time as %s', (referenceTime, expectedText) => {
  expect(formatSiteTime(TIMESTAMP, DENVER, referenceTime)).toBe(expectedText);
});

it.each([
  ['America/Denver', '2027-03-14T09:30:00.000Z', 'Mar 14, 2027, 2:30 AM MST'],
  ['America/Havana', '2027-03-14T07:30:00.000Z', 'Mar 14, 2027, 12:30 AM MST'],
])('formats an hour that the device zone %s skips', (deviceZone, timestamp, expectedText) => {
  vi.stubEnv('TZ', deviceZone);

  expect(formatSiteTimestamp(timestamp, PHOENIX)).toBe(expectedText);
});

it('names the zone of the device for a timestamp without a position', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(formatLabeledTimestamp(TIMESTAMP, null)).toBe('Jul 9, 2027, 8:05 PM PDT');
});
