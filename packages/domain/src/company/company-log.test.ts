import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import { expect, it } from 'vitest';
import { formatCsvRows } from '../logbook/csv-export';
import { COMPANY_LOG_CSV_COLUMNS } from './company-log';

it('exports a pilot name that looks like a formula as text', () => {
  const csvText = formatCsvRows(COMPANY_LOG_CSV_COLUMNS, [
    { pilotName: '=1+1', entry: buildLog() },
  ]);
  expect(csvText).toMatch(/^"'=1\+1",/);
});

it('says in the export that notes are withheld', () => {
  const row = { pilotName: 'Pilot', entry: buildLog({ notes: '' }), areNotesWithheld: true };
  expect(formatCsvRows(COMPANY_LOG_CSV_COLUMNS, [row])).toContain(
    "Withheld, because this entry synced after the pilot's membership ended.",
  );
});
