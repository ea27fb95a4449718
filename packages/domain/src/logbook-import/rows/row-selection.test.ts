import { parseCsvLines } from '@drone-pilot/test/support/csv-parsing';
import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { COMPANY_LOG_CSV_COLUMNS } from '../../company/company-log';
import { formatCsvHeader, formatCsvRows } from '../../logbook/csv-export';

function parsePilotRows(header, pilotNames, options) {
  const lines = pilotNames.map((name, index) => `2026-03-07,${10 + index},${name}`);
  return parseCsvLines([`Date,Minutes,${header}`, ...lines], options);
}

it("asks whose rows to import from the company's CSV", async () => {
  const rows = ['Pilot A', 'Pilot B'].map((pilotName) => ({ pilotName, entry: buildLog() }));
  const csvText =
    formatCsvHeader(COMPANY_LOG_CSV_COLUMNS) + formatCsvRows(COMPANY_LOG_CSV_COLUMNS, rows);

  expect(await parseCsvLines([csvText])).toMatchObject({
    entries: [],
    pilotNames: ['Pilot A', 'Pilot B'],
    errors: [{ message: expect.stringContaining('whose rows') }],
  });
});

it.each(['Pilot', 'Remote PIC', 'Pilot-in-Command'])('finds the names under %j', async (header) => {
  const { pilotNames } = await parsePilotRows(header, ['Pilot A', 'Pilot B']);

  expect(pilotNames).toEqual(['Pilot A', 'Pilot B']);
});

it("imports only the selected pilot's rows, in any letter case", async () => {
  const { entries } = await parsePilotRows('Pilot', ['Pilot A', 'Pilot B', 'PILOT A', ''], {
    selectedPilotNames: ['Pilot A'],
  });

  expect(entries.map((entry) => entry.totalMinutes)).toEqual([10, 12]);
});

it('asks nothing about a file with one pilot', async () => {
  const result = await parsePilotRows('Pilot', ['Pilot A', 'pilot a', '']);

  expect(result).toMatchObject({ entries: { length: 3 }, pilotNames: [] });
});
