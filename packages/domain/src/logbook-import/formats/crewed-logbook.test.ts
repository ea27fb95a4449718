import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { describe, expect, it } from 'vitest';

const FOREFLIGHT_LINES = [
  'ForeFlight Logbook Import',
  'Aircraft Table',
  'AircraftID,TypeCode,Year,Make,Model',
  'N0TEST,C172,1999,Cessna,172S',
  '',
  'Flights Table',
  'Date,AircraftID,From,To,Route,TotalTime,PIC,SIC,Night,PilotComments',
  '2026-03-07,N0TEST,KPAO,KSQL,,2.0,2.0,0.0,0.0,Pattern work',
  '2026-03-08,FA3TEST001,Quarry,,,1.5,1.0,0.0,0.5,Survey',
];
const MYFLIGHTBOOK_LINES = [
  'Date,Model,Tail Number,Category/Class,Night,PIC,Total Flight Time,Total Flight Time (HH:MM),Route,Comments',
  '2026-03-07,C-172,N0TEST,ASEL,,2.00,2.00,2:00,KPAO KSQL,Pattern work',
  '2026-03-08,Mavic 3,FA3TEST001,UAS,0.50,1.00,1.50,1:30,Quarry,Survey',
];
const SPREADSHEET_LINES = [
  'Date,Aircraft,Hours,PIC,Night,Dual Received',
  '2026-03-07,N0TEST,2,2,,',
  '2026-03-08,Mavic 3,1.5,1,0.5,',
];

describe.each([
  ['ForeFlight', FOREFLIGHT_LINES, 'FA3TEST001'],
  ['MyFlightbook', MYFLIGHTBOOK_LINES, 'FA3TEST001 · Mavic 3'],
  ['a spreadsheet with a Dual Received column', SPREADSHEET_LINES, 'Mavic 3'],
])('%s', (_source, lines, droneLabel) => {
  it('imports nothing until an aircraft is marked as a drone', async () => {
    expect(await parseCsvLines(lines)).toMatchObject({
      entries: [],
      errors: [{ message: expect.stringContaining('crewed aircraft') }],
      aircraftLabels: [expect.stringContaining('N0TEST'), droneLabel],
    });
  });

  it('converts the decimal hours of the marked aircraft', async () => {
    const { entries } = await parseCsvLines(lines, { droneLabels: [droneLabel] });

    expect(entries).toMatchObject([
      { date: '2026-03-08', totalMinutes: 90, picMinutes: 60, isNight: true },
    ]);
  });

  it('lists the crewed flight as skipped', async () => {
    const { skippedRows } = await parseCsvLines(lines, { droneLabels: [droneLabel] });

    expect(skippedRows.at(-1).message).toMatch(/^N0TEST.* isn't marked as a drone/);
  });
});
