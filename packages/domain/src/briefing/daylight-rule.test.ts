import { buildBriefingInput } from '@drone-pilot/test/support/builders/briefing-builders';
import { expect, it } from 'vitest';
import { checkDaylight } from './daylight-rule';

const POSITIONS = {
  // On 2027-01-05 the sun rises at 07:25 and sets at 17:05.
  'San Francisco': { lat: 37.77, lon: -122.42 },
  Guam: { lat: 13.48, lon: 144.8 },
  Fairbanks: { lat: 64.84, lon: -147.72 },
  Kotzebue: { lat: 66.9, lon: -162.6 },
  Utqiagvik: { lat: 71.29, lon: -156.79 },
};

it.each([
  ['San Francisco', '2027-01-05T06:53-08:00', 'actionNeeded', 'Night'],
  ['San Francisco', '2027-01-05T06:57-08:00', 'actionNeeded', 'Civil twilight'],
  ['San Francisco', '2027-01-05T07:27-08:00', 'nothingFound', 'Sunset is at'],
  ['San Francisco', '2027-01-05T15:03-08:00', 'nothingFound', 'Sunset is at'],
  ['San Francisco', '2027-01-05T15:07-08:00', 'caution', 'lighting'],
  ['San Francisco', '2027-01-05T17:07-08:00', 'actionNeeded', 'Civil twilight'],
  ['San Francisco', '2027-01-05T17:37-08:00', 'actionNeeded', 'Night'],
  ['Guam', '2027-01-05T08:00+10:00', 'nothingFound', 'Sunset is at'],
  ['Fairbanks', '2027-01-05T16:00-09:00', 'actionNeeded', 'Civil twilight'],
  ['Fairbanks', '2027-06-21T01:50-08:00', 'actionNeeded', 'Civil twilight'],
  ['Kotzebue', '2027-07-10T09:11Z', 'caution', 'Sunset is at'],
  ['Utqiagvik', '2027-06-21T02:00-08:00', 'nothingFound', "doesn't set"],
  ['Utqiagvik', '2027-01-05T13:30-09:00', 'actionNeeded', 'Civil twilight'],
  ['Utqiagvik', '2027-01-05T20:00-09:00', 'actionNeeded', 'Night'],
])('rates %s at %s as %s (%s)', (siteName, timestamp, level, expectedText) => {
  const input = buildBriefingInput({
    position: POSITIONS[siteName],
    currentTime: new Date(timestamp),
  });
  expect(checkDaylight(input)).toMatchObject([
    { level, detail: expect.stringContaining(expectedText) },
  ]);
});

it.each([
  ['2027-01-06T13:00-08:00', 'nothingFound'],
  ['2027-01-06T18:00-08:00', 'actionNeeded'],
])('at night, rates a flight from noon tomorrow to %s as %s', (endTimestamp, level) => {
  const input = buildBriefingInput({
    currentTime: new Date('2027-01-05T22:00-08:00'),
    window: { startTime: new Date('2027-01-06T12:00-08:00'), endTime: new Date(endTimestamp) },
  });
  expect(checkDaylight(input)).toMatchObject([{ level }]);
});

it.each([
  ['part107', '14 CFR 107.29', '3 SM'],
  ['recreational', '49 USC 44809', 'community organization'],
])('at night, refers a %s pilot to %s', (pilotCategory, regulation, expectedText) => {
  const input = buildBriefingInput({ currentTime: new Date('2027-01-05T22:00-08:00') });
  expect(checkDaylight({ ...input, pilot: { pilotCategory } })).toMatchObject([
    { regulation, detail: expect.stringContaining(expectedText) },
  ]);
});
