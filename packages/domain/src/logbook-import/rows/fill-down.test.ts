import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { expect, it } from 'vitest';

const FIRST_LINES = ['Date,Location,Aircraft,Minutes', '2026-03-07,Quarry,Mavic 3,10'];

it.each([',Quarry,Mavic 3,20', '"""","""","""",20', "'',〃,ditto,20"])(
  'reads %j as the full row',
  async (line) => {
    const { entries } = await parseCsvLines([...FIRST_LINES, '2026-03-07,Quarry,Mavic 3,20']);

    expect(await parseCsvLines([...FIRST_LINES, line])).toMatchObject({
      entries,
      filledRowCount: 1,
    });
  },
);

it('gives each row the nearest date above it', async () => {
  const { entries } = await parseCsvLines([
    ...FIRST_LINES,
    ',,,20',
    '2026-03-08,,,5',
    ',,,6',
    ',,,7',
  ]);

  expect(entries.map((entry) => entry.date.slice(-2))).toEqual(['07', '07', '08', '08', '08']);
});

it.each([
  ['a total', [',,,20', ',,,30'], [10, 20]],
  [
    'two subtotals and a total',
    [',,,20', ',,,30', '2026-04-01,,,5', ',,,6', ',,,11', ',,,41'],
    [10, 20, 5, 6],
  ],
  ['a subtotal labeled in the aircraft column', [',,,20', ',,March,30'], [10, 20]],
  ['hours carried forward', [',Carried forward,,600'], [10]],
])('does not import %s as flights', async (_kind, lines, expectedMinutes) => {
  const { entries } = await parseCsvLines([...FIRST_LINES, ...lines]);

  expect(entries.map((entry) => entry.totalMinutes)).toEqual(expectedMinutes);
});

it('fills a row with an aircraft whose time equals the sum of the rows above', async () => {
  const { entries } = await parseCsvLines([...FIRST_LINES, ',,Mavic 3,20', ',,Mavic 3,30']);

  expect(entries).toHaveLength(3);
});
