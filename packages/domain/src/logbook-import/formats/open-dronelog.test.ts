import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { expect, it, vi } from 'vitest';

const HEADER =
  'Aircraft Name,Aircraft SN,Battery SN,Date,Takeoff Time,Duration,Landing Time,Max Altitude (m),Takeoff Lat,Takeoff Lon,Notes';
const SAN_FRANCISCO = '37.6189,-122.375';
const INDIANAPOLIS = '39.7684,-86.1581';
const GUAM = '13.48,144.8';

async function parseFlight(utcDate, localTime, position) {
  const row = `Mini 4 Pro,SN001,B01,${utcDate},${localTime},12m 34s,,80.5,${position},Sunset`;
  return (await parseCsvLines([HEADER, row])).entries[0];
}

it('parses a row of the summary', async () => {
  expect(await parseFlight('2026-01-10', '10:05', SAN_FRANCISCO)).toMatchObject({
    date: '2026-01-10',
    startTime: '10:05',
    totalMinutes: 13,
    droneModel: 'Mini 4 Pro',
    lat: 37.6189,
    lon: -122.375,
    notes: 'Sunset',
  });
});

it.each([
  ['America/Los_Angeles', '2026-01-10', '15:59', SAN_FRANCISCO, '2026-01-10'],
  ['America/Los_Angeles', '2026-01-10', '4:00 PM', SAN_FRANCISCO, '2026-01-09'],
  ['America/Los_Angeles', '2026-01-10', '18:30', ',', '2026-01-09'],
  ['America/New_York', '2026-07-10', '19:59', INDIANAPOLIS, '2026-07-10'],
  ['UTC', '2026-07-10', '16:59', SAN_FRANCISCO, '2026-07-10'],
  ['UTC', '2026-07-10', '17:00', SAN_FRANCISCO, '2026-07-09'],
  ['UTC', '2026-01-10', '07:00', GUAM, '2026-01-11'],
])(
  'in %s, dates %s %s at %s as %s',
  async (timeZone, utcDate, localTime, position, expectedDate) => {
    vi.stubEnv('TZ', timeZone);

    expect((await parseFlight(utcDate, localTime, position)).date).toBe(expectedDate);
  },
);

it("accepts this evening's flight, whose UTC date is after currentDate", async () => {
  expect((await parseFlight('2027-01-06', '20:30', SAN_FRANCISCO)).date).toBe('2027-01-05');
});

it("derives an ID that does not depend on the device's time zone", async () => {
  vi.stubEnv('TZ', 'UTC');
  const { id } = await parseFlight('2026-01-10', '18:30', ',');

  vi.stubEnv('TZ', 'America/Los_Angeles');

  expect(await parseFlight('2026-01-10', '18:30', ',')).toMatchObject({ id });
});
