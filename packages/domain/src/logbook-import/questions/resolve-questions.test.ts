import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { describe, expect, it } from 'vitest';

function parseDates(dateCells, answers) {
  return parseCsvLines(['Date,Minutes', ...dateCells.map((cell) => `${cell},10`)], { answers });
}

function parseDuration(header, cell, answers) {
  return parseCsvLines([`Date,${header}`, `2026-03-07,${cell}`], { answers });
}

describe('date order', () => {
  it.each([
    [['3/7/26'], '2026-03-07'],
    [['3/7/26', '14/7/26'], '2026-07-03'],
    [['03.07.2026', '14.07.2026'], '2026-07-03'],
    [['3/7/26', '45/7/26'], '2026-03-07'],
  ])('reads the first of %j as %s', async (dateCells, expectedDate) => {
    expect((await parseDates(dateCells)).entries[0].date).toBe(expectedDate);
  });

  it.each([[['03.07.2026']], [['3/7/26', '14/7/26', '7/14/26']]])(
    'requires an answer for %j',
    async (dateCells) => {
      expect(await parseDates(dateCells)).toMatchObject({
        entries: [],
        errors: [
          { rowNumber: 2, columnName: 'Date', message: expect.stringContaining('date order') },
        ],
      });
    },
  );

  it('follows the order that the header states', async () => {
    const { entries } = await parseCsvLines(['Date (DD/MM/YY),Minutes', '3/7/26,10']);

    expect(entries[0].date).toBe('2026-07-03');
  });

  it("prefers the pilot's answer to the suggested one", async () => {
    const { entries } = await parseDates(['3/7/26'], { dateOrder: 'dayFirst' });

    expect(entries[0].date).toBe('2026-07-03');
  });
});

describe('a clock that ends in :00', () => {
  function parseClocks(header, cells) {
    return parseCsvLines([`Date,${header}`, ...cells.map((cell) => `2026-03-07,${cell}`)]);
  }

  it.each([
    ['Duration (mm:ss)', ['24:10:00', '2:30:00', '0:45:00'], [24, 3, 1]],
    ['Duration (mm:ss)', ['12:34', '2:30:00'], [13, 3]],
    ['Duration (mm:ss)', ['0:24:10', '0:45:00'], [24, 45]],
    ['Duration', ['27:10:00', '25:40:00', '2:30:00'], [27, 26, 3]],
    ['Duration', ['45:10', '1:05:00'], [45, 65]],
    ['Duration', ['0:25:00', '1:05:00'], [25, 65]],
  ])('under %j among %j gives the minutes %j', async (header, cells, expectedMinutes) => {
    const { entries } = await parseClocks(header, cells);

    expect(entries.map((entry) => entry.totalMinutes)).toEqual(expectedMinutes);
  });

  it('requires an answer if mm:ss would make most flights shorter than a minute', async () => {
    const { errors } = await parseClocks('Duration (mm:ss)', ['0:25:00', '0:30:00']);

    expect(errors).toMatchObject([{ message: expect.stringContaining('Choose the unit') }]);
  });
});

describe('duration unit', () => {
  it.each([
    ['Duration', '25', 25],
    ['Duration', '0.4', 24],
    ['Duration', '900', 15],
    ['Duration', '1:30', 90],
    ['Duration', '27:40', 28],
    ['Duration', '27:40:00', 28],
    ['Duration', '1:30:00', 90],
    ['Duration (mm:ss)', '23:50:00', 24],
    ['Duration (h:mm:ss)', '4:10:00', 250],
    ['Duration (hrs)', '2', 120],
    ['totalMinutes', '2', 2],
    ['Flight time (s)', '120', 2],
    ['Air time (mm:ss)', '2:10', 2],
    ['Duration (h:mm)', '4:10', 250],
  ])('reads %j with the cell %j as %i minutes', async (header, cell, expectedMinutes) => {
    expect((await parseDuration(header, cell)).entries[0].totalMinutes).toBe(expectedMinutes);
  });

  it.each(['2', '1.5', '300', '2:30', '12:34', '18:12:00'])(
    'requires an answer for %j',
    async (cell) => {
      expect(await parseDuration('Duration', cell)).toMatchObject({
        entries: [],
        errors: [{ rowNumber: 2, columnName: 'Duration', message: expect.stringContaining(cell) }],
      });
    },
  );

  it.each([
    ['2', { numberUnit: 'hours' }, 120],
    ['12:34', { clockUnit: 'minutes' }, 13],
  ])('reads %j with the answer %j', async (cell, answers, expectedMinutes) => {
    const { entries } = await parseDuration('Duration', cell, answers);

    expect(entries[0].totalMinutes).toBe(expectedMinutes);
  });

  it.each([
    ['Duration (min),PIC', '30,5', 5],
    ['Duration (min),PIC', '30,0.5', 30],
    ['Hours,PIC', '2,2', 120],
  ])('reads the PIC time of %j and %j as %i minutes', async (headers, cells, expectedMinutes) => {
    expect((await parseDuration(headers, cells)).entries[0].picMinutes).toBe(expectedMinutes);
  });
});

it('reads 18:42 under a header in minutes as minutes and seconds', async () => {
  expect((await parseDuration('Duration (min)', '18:42')).entries[0].totalMinutes).toBe(19);
});
