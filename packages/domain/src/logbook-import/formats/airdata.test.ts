import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { expect, it } from 'vitest';

const HEADER =
  '\uFEFFFlight Date/Time,Flight Title,Pilot-in-Command,License Number,Takeoff Lat/Long,Takeoff Address,Air Seconds,Air+Ground Seconds,Add Additional Notes,Day/Night Flight,Drone Name,Drone Type,Drone Serial Number,Drone Registration Number\r';

function buildRow({
  time = '01:43PM',
  title = '',
  position = '39.7684,-86.1581',
  airSeconds = 754,
  notes = 'Gusty',
} = {}) {
  return `"Apr 10th, 2026 ${time}","${title}",Test pilot,4000001,"${position}","1 Test St, Springfield",${airSeconds},9000,${notes},Night,Work quad,Mavic 3,SN001,FA3TEST001\r`;
}

it('parses a row of the flight list', async () => {
  const { entries } = await parseCsvLines([HEADER, buildRow()]);

  expect(entries).toMatchObject([
    {
      date: '2026-04-10',
      startTime: '13:43',
      locationName: '1 Test St, Springfield',
      lat: 39.7684,
      lon: -86.1581,
      totalMinutes: 13,
      picMinutes: 0,
      droneModel: 'Mavic 3',
      registration: 'FA3TEST001',
      certificateNumber: '4000001',
      isNight: true,
      notes: 'Gusty',
    },
  ]);
});

it.each([
  [20, 1],
  [89, 1],
  [90, 2],
  [1199.6, 20],
])('rounds %d Air Seconds to %i minutes', async (airSeconds, expectedMinutes) => {
  const { entries } = await parseCsvLines([HEADER, buildRow({ airSeconds })]);

  expect(entries[0].totalMinutes).toBe(expectedMinutes);
});

it('reports a row of zero Air Seconds', async () => {
  const { errors } = await parseCsvLines([HEADER, buildRow({ airSeconds: 0 })]);

  expect(errors).toEqual([
    { rowNumber: 2, columnName: 'Air Seconds', message: 'The flight time is zero.' },
  ]);
});

it('reads the position 0,0 as no position', async () => {
  const { entries } = await parseCsvLines([HEADER, buildRow({ position: '0,0' })]);

  expect(entries).toMatchObject([{ lat: null, lon: null }]);
});

it.each([
  ['Tower survey', 'Tower survey\nGusty'],
  ['Apr 10th, 2026 01:43PM', 'Gusty'],
])('converts the title %j to the notes %j', async (title, expectedNotes) => {
  const { entries } = await parseCsvLines([HEADER, buildRow({ title })]);

  expect(entries[0].notes).toBe(expectedNotes);
});

it('distinguishes flights in separate files that differ only in their start time', async () => {
  const firstResult = await parseCsvLines([HEADER, buildRow()]);

  const secondResult = await parseCsvLines([HEADER, buildRow({ time: '02:10PM' })]);

  expect(secondResult.entries[0].id).not.toBe(firstResult.entries[0].id);
});

it('keeps the ID of a flight in a later export with more rows and edited notes', async () => {
  const firstResult = await parseCsvLines([HEADER, buildRow()]);

  const secondResult = await parseCsvLines([
    HEADER,
    buildRow({ time: '02:10PM' }),
    buildRow({ notes: 'Calm' }),
  ]);

  expect(secondResult.entries[1].id).toBe(firstResult.entries[0].id);
});

it('refuses telemetry and names the flight list', async () => {
  const result = await parseCsvLines([
    'time(millisecond),datetime(utc),latitude,longitude',
    '100,2026-04-10 17:43:00,39.7684,-86.1581',
  ]);

  expect(result).toMatchObject({
    entries: [],
    errors: [{ message: expect.stringMatching(/telemetry.*flight list/) }],
  });
});
