import { expect, it } from 'vitest';
import { formatHourOfDay, listSiteHours } from './site-hours';

const POSITIONS = {
  'San Francisco': { lat: 37.77, lon: -122.42 },
  Phoenix: { lat: 33.45, lon: -112.07 },
  Guam: { lat: 13.48, lon: 144.8 },
};

it.each([
  ['San Francisco', '2027-01-05T18:59Z', [10, 11, 12, 13]],
  ['San Francisco', '2027-03-14T08:00Z', [0, 1, 3, 4]],
  ['San Francisco', '2027-11-07T07:00Z', [0, 1, 1, 2]],
  ['Phoenix', '2027-03-14T08:00Z', [1, 2, 3, 4]],
])('numbers the hours at %s from %s as %j', (siteName, timestamp, expectedHours) => {
  const hours = listSiteHours(new Date(timestamp), 4, POSITIONS[siteName]);
  expect(hours.map(({ hourOfDay }) => hourOfDay)).toEqual(expectedHours);
});

it("changes the date at the site's midnight", () => {
  const hours = listSiteHours(new Date('2027-01-05T13:00Z'), 2, POSITIONS.Guam);
  expect(hours.map(({ date }) => date)).toEqual(['2027-01-05', '2027-01-06']);
});

it.each([
  [0, '12 AM'],
  [12, '12 PM'],
  [13, '1 PM'],
  [24, '12 AM'],
])('formats hour %i as %s', (hourOfDay, expectedText) => {
  expect(formatHourOfDay(hourOfDay)).toBe(expectedText);
});
