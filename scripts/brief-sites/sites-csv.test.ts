import { expect, it } from 'vitest';
import { parseSitesCsv } from './sites-csv';

const TIME = new Date('2026-11-02T18:00:00Z');
const CURRENT_TIME = new Date('2027-01-05T18:00:00Z');

it.each([
  'lat,lon,time\n39.14,-77.2,2026-11-02T18:00:00Z',
  '\uFEFFLat;LON;Time\r\n\r\n39,14;-77,2;2026-11-02 18:00 UTC\r\n',
  'My sites\nname,time,lon,lat\nFarm,2026-11-02T13:00-05:00,-77.2,39.14',
  'lat,lon,time\n39.14,-77.2,2026-11-02 18:00',
  'Latitude, Longitude, Time\n39.14, −77.2, 2026-11-02 18:00',
  'lat,lng,Time (UTC)\n39.14,-77.2,2026-11-02 18:00',
])('reads %j', (csvText) => {
  expect(parseSitesCsv(csvText, CURRENT_TIME)).toEqual([
    { position: { lat: 39.14, lon: -77.2 }, time: TIME },
  ]);
});

it('reads a blank time as the current time', () => {
  expect(parseSitesCsv('lat,lon,time\n39.14,-77.2,', CURRENT_TIME)[0].time).toEqual(CURRENT_TIME);
});

it.each([
  ['lat,lon,local time\n39.14,-77.2,2026-11-02 13:00', 'the header must have the columns'],
  ['39.14,-77.2,', 'the header must have the columns lat,lon,time'],
  ['lat,lon,time\n,-77.2,', 'site 1: lat and lon must be decimal degrees'],
  ['lat,lon,time\n39.14,-77.2,11/02/26', 'site 1: time must be ISO 8601'],
])('rejects %j', (csvText, expectedMessage) => {
  expect(() => parseSitesCsv(csvText, TIME)).toThrow(expectedMessage);
});
