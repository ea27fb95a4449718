import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { expect, it } from 'vitest';

const UNKNOWN_HEADER_LINES = ['Sortie,Flown on,Airborne', 'Tower,2026-03-07,25'];

it.each([
  ['Remote PIC', 'Test pilot 4000001', { remotePicMinutes: 0 }],
  ['Remote PIC', 'Yes', { remotePicMinutes: 25 }],
  ['Drone Type', 'Mavic 3', { droneModel: 'Mavic 3', droneType: 'multirotor' }],
  ['Drone Type', 'fixed wing', { droneModel: '', droneType: 'fixedWing' }],
  ['Operation', 'hobby', { operationType: 'recreational' }],
  ['Crew', 'Test observer', { crewSize: 1 }],
  ['Sim (Y/N)', 'y', { isSimulator: true }],
  ['Flight Type', 'Simulator', { isSimulator: true }],
  ['Flight Type', 'Night', { isSimulator: false }],
  ['Sim Time (min)', '25', { isSimulator: true }],
  ['Night Hours', '0.4', { isNight: true }],
  ['Day/Night', 'Night', { isNight: true }],
  ['Location', ' "Pier"', { locationName: 'Pier' }],
  ['Flights', 'n/a', { flightCount: 1 }],
  ['GPS Coordinates', '"37.7749, -122.4194"', { lat: 37.7749, lon: -122.4194 }],
  ['Aircraft', 'DJI Flight Simulator', { isSimulator: true }],
  ['Sim', '1', { isSimulator: true, totalMinutes: 25 }],
  ['Longitude', '122.375° W', { lon: -122.375 }],
])('reads the column %j with the cell %j as %j', async (header, cell, expectedFields) => {
  const { entries } = await parseCsvLines([`Date,Minutes,${header}`, `2026-03-07,25,${cell}`]);

  expect(entries).toMatchObject([expectedFields]);
});

it("reads each Yes in a PIC column as its own row's flight time", async () => {
  const { entries } = await parseCsvLines(['Date,Minutes,PIC', '3/7/26,25,Yes', '3/8/26,40,Yes']);

  expect(entries.map((entry) => entry.picMinutes)).toEqual([25, 40]);
});

it('detects a running total of typed durations', async () => {
  const { errors } = await parseCsvLines([
    'Date,Total Time',
    ...['45 min', '1h30', '2h 10m', '3h'].map((cell) => `3/7/26,${cell}`),
  ]);

  expect(errors).toMatchObject([{ message: expect.stringContaining('running total') }]);
});

it('prefers a flight time column to Total Hours', async () => {
  const { entries } = await parseCsvLines([
    'Date,Total Hours,Flight Time',
    '3/7/26,0.5,30',
    '3/8/26,0.9,24',
  ]);

  expect(entries.map((entry) => entry.totalMinutes)).toEqual([30, 24]);
});

it.each([[[0.5, 0.9, 1.4, 1.6]], [[1.6, 1.4, 0.9, 0.5]], [[10.5, 11]]])(
  'does not read the Total Hours %j as flight times',
  async (runningTotals) => {
    const result = await parseCsvLines([
      'Date,Total Hours',
      ...runningTotals.map((hours) => `3/7/26,${hours}`),
    ]);

    expect(result).toMatchObject({
      entries: [],
      errors: [{ message: expect.stringContaining('running total') }],
    });
  },
);

it.each([
  ['of three flights', 'Total Hours', ['0.4,0.4', '0.75,1.15', '1.5,2.65']],
  ['that restarts', 'Total Hours', ['0.4,0.4', '0.5,0.9', '0.3,1.2', '0.2,0.2', '0.6,0.8']],
  ['in minutes', 'Total Minutes', ['24,24', '45,69', '20,89']],
  ['with the newest flight first', 'Total Minutes', ['20,89', '45,69', '24,24']],
])('detects a running total %s from the column that it sums', async (_kind, header, rows) => {
  const { errors } = await parseCsvLines([
    `Date,Airborne,${header}`,
    ...rows.map((cells) => `3/7/26,${cells}`),
  ]);

  expect(errors).toMatchObject([{ message: expect.stringContaining('running total') }]);
});

it('reads Total Hours that alternate by the value of another column as flight times', async () => {
  const { entries } = await parseCsvLines([
    'Date,Total Hours,Batteries',
    '3/7/26,0.5,1',
    '3/8/26,1.5,1',
    '3/9/26,0.5,1',
  ]);

  expect(entries.map((entry) => entry.totalMinutes)).toEqual([30, 90, 30]);
});

it('reads Total Hours that rise and fall as flight times', async () => {
  const { entries } = await parseCsvLines([
    'Date,Total Hours',
    '3/7/26,0.5',
    '3/8/26,0.9',
    '3/9/26,0.2',
    '3/10/26,1',
  ]);

  expect(entries.map((entry) => entry.totalMinutes)).toEqual([30, 54, 12, 60]);
});

it.each([
  ['11:50 AM,12:15 PM', 25],
  ['23:50,00:20', 30],
  ['2026-03-07 09:00:00,2026-03-07 09:25:00', 25],
])('computes the flight time of the start and end times %j', async (cells, expectedMinutes) => {
  const { entries } = await parseCsvLines(['Date,Start,End', `2026-03-07,${cells}`]);

  expect(entries[0].totalMinutes).toBe(expectedMinutes);
});

it.each([
  ['1,15', 75],
  ['1,', 60],
  ['1.25,75', 75],
  ['1,60', 60],
  ['1:15,75', 75],
])('reads %j under Hours and Minutes as %i minutes', async (cells, expectedMinutes) => {
  const { entries } = await parseCsvLines(['Date,Hours,Minutes', `2026-03-07,${cells}`]);

  expect(entries[0].totalMinutes).toBe(expectedMinutes);
});

it.each(['Flight Hours,Minutes', 'Duration (hrs),Min', 'Duration (h),Duration (min)'])(
  'adds the two columns %j',
  async (headers) => {
    const { entries } = await parseCsvLines([`Date,${headers}`, '3/7/26,1,15']);

    expect(entries[0].totalMinutes).toBe(75);
  },
);

it('ignores the Hours beside Minutes if the pilot answers so', async () => {
  const { entries } = await parseCsvLines(['Date,Hours,Minutes', '3/7/26,2,25'], {
    answers: { wholeHours: 'ignored' },
  });

  expect(entries[0].totalMinutes).toBe(25);
});

it.each([
  ['Flight Time (min),Hours,Rate', '25,2,150'],
  ['Hours,Flight Time (min)', '2,25'],
  ['Total Time (min),Hours', '25,2'],
])('does not add the billed hours of %j', async (headers, cells) => {
  const { entries } = await parseCsvLines([`Date,${headers}`, `3/7/26,${cells}`]);

  expect(entries[0].totalMinutes).toBe(25);
});

it.each([
  ['Flight Type', 'Real Estate', { operationType: 'part107' }],
  ['Aircraft Type', 'FPV', { droneType: 'multirotor' }],
  ['Crew', 'Solo', { crewSize: 1 }],
  ['Flights', '0', { flightCount: 1 }],
  ['Night', 'Partly', { isNight: false }],
  ['Latitude', '377749', { lat: null }],
  ['Location', 'x'.repeat(201), { locationName: '' }],
  ['Registration', 'x'.repeat(201), { registration: '' }],
])('keeps the unreadable %s %j in the notes', async (header, cell, expectedFields) => {
  const result = await parseCsvLines([
    `Date,Aircraft,Minutes,Notes,${header}`,
    `3/7/26,Avata,25,Gusty,${cell}`,
  ]);

  expect(result).toMatchObject({
    entries: [{ ...expectedFields, notes: `Gusty\n${header}: ${cell}` }],
    unreadableCells: [{ rowNumber: 2, columnName: header }],
  });
});

it('spells a model as its first row does', async () => {
  const { entries } = await parseCsvLines([
    'Date,Aircraft,Minutes',
    '3/7/26,Mavic 3,25',
    '3/8/26,mavic 3,25',
  ]);

  expect(entries[1].droneModel).toBe('Mavic 3');
});

it('reports an end time that lacks its PM', async () => {
  const { errors } = await parseCsvLines(['Date,Start,End', '2026-03-07,11:30,1:15']);

  expect(errors).toMatchObject([{ rowNumber: 2, columnName: 'End' }]);
});

it('reports a start time that lacks its PM', async () => {
  const { errors } = await parseCsvLines(['Date,Start,End', '2026-03-07,1:00,2:30 PM']);

  expect(errors).toMatchObject([{ rowNumber: 2, columnName: 'Start' }]);
});

it('applies the defaults to the values that the file lacks', async () => {
  const defaults = { droneType: 'vtol', operationType: 'training', picField: 'remotePicMinutes' };

  const { entries } = await parseCsvLines(['Date,Minutes', '2026-03-07,25'], { defaults });

  expect(entries).toMatchObject([
    { droneType: 'vtol', operationType: 'training', picMinutes: 0, remotePicMinutes: 25 },
  ]);
});

it('returns the columns of a file with unknown headers for mapping', async () => {
  expect(await parseCsvLines(UNKNOWN_HEADER_LINES)).toMatchObject({
    errors: [{ message: expect.stringContaining('date column') }],
    table: {
      layout: { columns: [{ name: 'Sortie' }, { name: 'Flown on' }, { name: 'Airborne' }] },
    },
  });
});

it.each([
  ['unknown headers', UNKNOWN_HEADER_LINES],
  ['no header row', UNKNOWN_HEADER_LINES.slice(1)],
])('applies columnMapping to a file with %s', async (_kind, lines) => {
  const { entries } = await parseCsvLines(lines, {
    columnMapping: { notes: 0, date: 1, totalMinutes: 2 },
  });

  expect(entries).toMatchObject([{ notes: 'Tower', date: '2026-03-07', totalMinutes: 25 }]);
});
