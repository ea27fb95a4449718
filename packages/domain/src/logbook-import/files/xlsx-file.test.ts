import { buildXlsxBytes } from '@drone-pilot/test/support/builders/xlsx-builder';
import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { zipSync } from 'fflate';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MAX_FILE_BYTES } from './file-limits';
import { readXlsxSheets } from './xlsx-file';

const MINUTES_PER_DAY = 1440;
const DATE_CELL = { format: 'date', days: 46088 };

async function parseSheet(rows, options) {
  const [{ csvText }] = await readXlsxSheets(buildXlsxBytes({ Log: rows }, options));
  return parseCsvLines([csvText]);
}

it('gives the same entries and IDs as the CSV file of the sheet', async () => {
  const { entries } = await parseCsvLines([
    'Date,Start,Site,Duration',
    '3/7/26,1:45 PM,"Café, pier",0:24:10',
  ]);

  const result = await parseSheet([
    ['Date', 'Start', 'Site', 'Duration'],
    [
      DATE_CELL,
      { format: 'time', days: 825 / MINUTES_PER_DAY },
      'Café, pier',
      { format: 'duration', days: 1450 / 86_400 },
    ],
  ]);

  expect(result).toMatchObject({ entries, errors: [] });
});

it('reads the date and the duration of a workbook with the 1904 date system', async () => {
  const rows = [
    ['Date', 'Duration'],
    [
      { format: 'date', days: 44626 },
      { format: 'duration', days: 75 / MINUTES_PER_DAY },
    ],
  ];

  const { entries } = await parseSheet(rows, { uses1904Epoch: true });

  expect(entries).toMatchObject([{ date: '2026-03-07', totalMinutes: 75 }]);
});

it('reads a number with three decimals as a decimal', async () => {
  const { entries } = await parseSheet([
    ['Date', 'Minutes'],
    [DATE_CELL, 1.125],
  ]);

  expect(entries).toMatchObject([{ totalMinutes: 1 }]);
});

it("reports a problem with the sheet's row number", async () => {
  const { errors } = await parseSheet([[], ['Date', 'Minutes'], [], [DATE_CELL, 0]]);

  expect(errors).toMatchObject([{ rowNumber: 4 }]);
});

it('omits an empty sheet', async () => {
  const sheets = await readXlsxSheets(buildXlsxBytes({ Empty: [], Log: [['Date']] }));

  expect(sheets).toMatchObject([{ sheetName: 'Log' }]);
});

it('starts no Worker for a sheet of more than 512 KB', async () => {
  const onWorker = vi.fn();
  process.on('worker', onWorker);
  onTestFinished(() => void process.off('worker', onWorker));

  await readXlsxSheets(buildXlsxBytes({ Log: Array(10_000).fill([DATE_CELL, 25]) }));

  expect(onWorker).not.toHaveBeenCalled();
});

it.each([
  ['no cells', () => buildXlsxBytes({ Log: [] }), 'empty'],
  [
    'a cell in column 1,000',
    () => buildXlsxBytes({ Log: [[...Array(999).fill(null), 1]] }),
    '500 columns',
  ],
  [
    'more than MAX_FILE_BYTES unpacked',
    () => zipSync({ 'sheet.xml': new Uint8Array(MAX_FILE_BYTES + 1) }),
    '50 MB',
  ],
])('rejects a workbook with %s', async (_content, buildBytes, expectedMessage) => {
  await expect(readXlsxSheets(buildBytes())).rejects.toThrow(expectedMessage);
});
