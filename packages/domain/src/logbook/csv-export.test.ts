import { buildLog } from '@drone-pilot/test/support/builders/record-builders';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { formatCsvHeader, formatCsvRows, LOGBOOK_CSV_COLUMNS } from './csv-export';

function exportCells(overrides) {
  const csvText =
    formatCsvHeader(LOGBOOK_CSV_COLUMNS) +
    formatCsvRows(LOGBOOK_CSV_COLUMNS, [buildLog(overrides)]);
  return Papa.parse(csvText, { header: true }).data[0];
}

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+2', "'=1"])(
  'escapes the note %j with an apostrophe',
  (notes) => {
    expect(exportCells({ notes }).Notes).toBe(`'${notes}`);
  },
);

it('writes a negative longitude as a number', () => {
  expect(exportCells({ lon: -122.375 }).Longitude).toBe('-122.375');
});

it('quotes a note that contains CSV delimiters', () => {
  expect(exportCells({ notes: 'a, "b"\nc' }).Notes).toBe('a, "b"\nc');
});
