import { buildLog } from '@drone-pilot/test/support/record-builders';
import { expect, it } from 'vitest';
import { formatCsvRows } from '../logbook/csv-export';
import { COMPANY_LOG_CSV_COLUMNS, omitInvalidDates } from './company-log';

it.each(['0002-01-01', '20277-01-01'])(
  'omits the endDate %s and keeps the startDate',
  (endDate) => {
    expect(omitInvalidDates({ startDate: '2026-01-01', endDate })).toEqual({
      startDate: '2026-01-01',
    });
  },
);

it('exports a pilot name that looks like a formula as text', () => {
  const csvText = formatCsvRows(COMPANY_LOG_CSV_COLUMNS, [
    { pilotName: '=1+1', entry: buildLog() },
  ]);
  expect(csvText).toMatch(/^"'=1\+1",/);
});
