import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { describe, expect, it, vi } from 'vitest';
import { MAX_ROW_COUNT } from './source-table';

const HEADER = 'Date,Location,Aircraft,Duration (min),PIC,Notes';
const ROW = '2026-03-07,Quarry,Mavic 3,25,20,"Roof, north side"';

describe('the form of a file', () => {
  it('parses an ordinary file with no option but currentDate', async () => {
    const { entries } = await parseCsvLines([HEADER, ROW]);

    expect(entries).toMatchObject([
      {
        date: '2026-03-07',
        locationName: 'Quarry',
        droneModel: 'Mavic 3',
        totalMinutes: 25,
        picMinutes: 20,
        notes: 'Roof, north side',
      },
    ]);
  });

  it.each([
    ['a BOM and CRLF', [`\uFEFF${HEADER}\r`, `${ROW}\r`, '']],
    ['CR line endings', [`${HEADER}\r${ROW}\r`]],
    ['mixed line endings', [`${HEADER}\r`, ROW]],
    ['empty rows', ['', HEADER, ',,,,,', ROW, '  ', '']],
    ['title rows', ['Flight log; 2026', 'Date:,3/9/26', '', HEADER, ROW]],
    ['a totals row', [HEADER, ROW, 'Total,,,25,20,']],
    ['numbered rows without a flight', [`No.,${HEADER}`, `1,${ROW}`, '2,,,,,,']],
    ['a row of units', [HEADER, ',,,min,min,', ROW]],
    ['a repeated header', [HEADER, ROW, HEADER]],
    ['uppercase headers', [HEADER.toUpperCase(), ROW]],
    [
      'semicolons and decimal commas',
      ['sep=;', HEADER.replaceAll(',', ';'), '3/7/26;Quarry;Mavic 3;25,0;20,0;Roof, north side'],
    ],
    [
      'tabs and another column order',
      [
        'notes\tpic\tflight_time_min\tmodel\tsite\tdate',
        'Roof, north side\t20\t25\tMavic 3\tQuarry\tMar 7, 2026',
      ],
    ],
  ])('gives the same entries and IDs with %s', async (_variant, lines) => {
    const { entries } = await parseCsvLines([HEADER, ROW]);

    expect(await parseCsvLines(lines)).toMatchObject({ entries, errors: [] });
  });

  it('lists a title row and a totals row as skipped', async () => {
    const { skippedRows } = await parseCsvLines(['My flights', '', HEADER, ROW, ',,Total,25,,']);

    expect(skippedRows).toMatchObject([
      { rowNumber: 1, message: 'Above the header row' },
      { rowNumber: 5, message: 'A totals row' },
    ]);
  });
});

describe('a typed duration', () => {
  it.each([
    ['1h30', 90],
    ['1 H 30', 90],
    ['1h05', 65],
    ['1h 30m', 90],
    ['1h:30m', 90],
    ['1 hr 30', 90],
    ['1 hr 30 min', 90],
    ['1 hr. & 30 min.', 90],
    ['1 hour and 30 minutes', 90],
    ['1:30 hrs', 90],
    ['45 min', 45],
    ['12m30', 13],
  ])('%j gives the same entry and ID as %i minutes', async (cell, minutes) => {
    const { entries } = await parseCsvLines([HEADER, `2026-03-07,,,${minutes},${minutes},`]);

    expect((await parseCsvLines([HEADER, `2026-03-07,,,${cell},${cell},`])).entries).toEqual(
      entries,
    );
  });
});

describe('a derived ID', () => {
  // These IDs are in pilots' logbooks. A different ID would import the row a second time.
  it.each([
    ['a row without a start time', [HEADER, ROW], '7c010d32-627e-8dc2-81ad-f9debfb328f8'],
    [
      'the second of two identical rows',
      [HEADER, ROW, ROW],
      '697fe414-1990-89b3-843f-ece27ccc2b87',
    ],
    [
      'a row with a start time',
      [HEADER, '3/7/26 1:45 PM,Café,Mavic 3 🚁,25,,'],
      '49187452-e891-83be-89a2-a6f292bb11fa',
    ],
  ])('of %s is the same in every release', async (_row, lines, expectedId) => {
    expect((await parseCsvLines(lines)).entries.at(-1).id).toBe(expectedId);
  });
});

describe('an invalid row', () => {
  it.each([
    ['2/30/26,,,25,,', 'Date', /“2\/30\/26” isn't a date/],
    [',Quarry,,25,,', 'Date', /missing/],
    ['2027-01-06,,,25,,', 'Date', /future/],
    ['2026-03-07,,,,,', 'Duration (min)', /missing/],
    ['2026-03-07,,,0,,', 'Duration (min)', /zero/],
    ['2026-03-07,,,1.200,,', 'Duration (min)', /decimals or thousands/],
    ['2026-03-07,,,0:45 min,,', 'Duration (min)', /hours and minutes, or minutes and seconds/],
    ['2026-03-07,,,1441,,', 'Duration (min)', /24 hours/],
    ['2026-03-07,,,25,26,', 'PIC', /more than the total/],
    ['2026-03-07,Reno,NV,Mavic 3,25,20,Roof', null, /more cells than the header/],
  ])('is reported with its row and column: %#', async (invalidRow, columnName, messagePattern) => {
    const result = await parseCsvLines([HEADER, '', invalidRow, ROW]);

    expect(result).toMatchObject({
      entries: [{ locationName: 'Quarry' }],
      errors: [{ rowNumber: 3, columnName, message: expect.stringMatching(messagePattern) }],
    });
  });

  it('is reported each time that it repeats', async () => {
    const { errors } = await parseCsvLines([HEADER, '2/30/26,,,25,,', '2/30/26,,,25,,']);

    expect(errors).toEqual([errors[0], { ...errors[0], rowNumber: 3 }]);
  });
});

describe('a refused file', () => {
  it.each([
    ['an empty file', ['\uFEFF', ''], /empty/],
    ['a header without rows', [HEADER], /no flights/],
    ['plain text', ['Dear pilot', 'Welcome'], /CSV UTF-8/],
    ['UTF-16 without a BOM', [Buffer.from(`${HEADER}\n${ROW}`, 'utf16le').toString()], /CSV UTF-8/],
    [
      'an unclosed quote',
      [HEADER, '2026-03-07,"Quarry,,25,,', '2026-03-08,Pier,,25,,'],
      /quotation mark/,
    ],
    ['a row longer than a chunk', [HEADER, 'x'.repeat(70_000)], /too long/],
    ['more than 500 columns', [HEADER + ',x'.repeat(500), ROW], /500 columns/],
    [
      'more than MAX_ROW_COUNT rows',
      ['Date,Minutes', '3/7/26,5\n'.repeat(MAX_ROW_COUNT + 1)],
      /100,000 rows/,
    ],
  ])('names the cause for %s', async (_kind, lines, messagePattern) => {
    expect(await parseCsvLines(lines)).toMatchObject({
      entries: [],
      errors: [{ message: expect.stringMatching(messagePattern) }],
    });
  });
});

describe('a file of several chunks', () => {
  const notes = Array.from({ length: 3000 }, (_, index) => `Battery ${index},\r\nthen landing`);
  const lines = [
    `\uFEFF${HEADER}`,
    ...notes.map((note) => `2026-03-07,Quarry,Mavic 3,25,20,"${note}"`),
  ];

  it('keeps each multi-line row intact', async () => {
    const { entries } = await parseCsvLines(lines);

    expect(entries.map((entry) => entry.notes)).toEqual(notes);
  });

  it('calls yieldControl at least once for each 100 rows', async () => {
    const yieldControl = vi.fn();

    await parseCsvLines(lines, { yieldControl });

    expect(yieldControl.mock.calls.length).toBeGreaterThan(notes.length / 100);
  });

  it('reports increasing progress up to 1', async () => {
    const fractions = [];

    await parseCsvLines(lines, { onProgress: (fraction) => fractions.push(fraction) });

    expect(fractions).toEqual([
      ...fractions.slice(0, -1).sort((first, second) => first - second),
      1,
    ]);
  });

  it('rejects if yieldControl rejects', async () => {
    const yieldControl = () => Promise.reject(new Error('aborted'));

    await expect(parseCsvLines(lines, { yieldControl })).rejects.toThrow('aborted');
  });
});
