import { entries, isEmpty } from 'remeda';
import type { BatchOptions } from '../scheduling/batches';
import { isDateCell } from './cells/date-cell';
import { hasContent, parseCsvChunk } from './csv-chunks';
import type { ImportFormat } from './formats/import-format';
import type { CellsByField, ColumnMapping, ImportField } from './import-fields';
import { ImportFileError, type ImportProblem } from './import-problem';
import type { TableColumn, TableLayout } from './table-layout';

export const MAX_ROW_COUNT = 100_000;

/** Includes empty rows. It exceeds the 1,048,576 rows of a spreadsheet. */
const MAX_LINE_COUNT = 1_100_000;

const ROWS_PER_CHUNK = 100;

const TOO_MANY_ROWS_MESSAGE =
  'This file has more than 100,000 rows. Split it and import each part.';
const INVALID_QUOTES_MESSAGE =
  'A quotation mark (") in this row is not closed properly, or the row is too long. Fix the row and choose the file again.';

const TOTALS_LABEL_PATTERN =
  /^(grand |sub-?)?totals?\b|\btotals?:?$|^(sum|average|ytd):?$|\b(carried|brought) (forward|over)\b/i;
/** Papa Parse keeps the quotes of a cell that has a space after the delimiter: `25, "Pier"`. */
const INDENTED_QUOTES_PATTERN = /^ +"([^"]*)"\s*$/;
const NON_ASCII_PATTERN = /[^ -~]/;

export interface SourceTable {
  layout: TableLayout;
  format: ImportFormat;
  columnMapping: ColumnMapping;
}

export interface SourceRow {
  rowNumber: number;
  cells: CellsByField;
  /** True if the row has content beyond the last cell of the header row. */
  hasExtraCells: boolean;
  /** True if one of `cells` comes from the row above. */
  isFilledDown?: boolean;
}

export function findColumn(table: SourceTable, field: ImportField): TableColumn | undefined {
  const columnIndex = table.columnMapping[field];
  return table.layout.columns.find((column) => column.index === columnIndex);
}

export function getColumnName(table: SourceTable, field: ImportField): string | null {
  return findColumn(table, field)?.name ?? null;
}

function trimCell(cell: string): string {
  return (cell.startsWith(' ') ? cell.replace(INDENTED_QUOTES_PATTERN, '$1') : cell).trim();
}

function normalizeCell(cell: string): string {
  return NON_ASCII_PATTERN.test(cell) ? cell.normalize() : cell;
}

/** Returns why a row is not a flight, or null if it should be one. */
function getSkipReason(table: SourceTable, row: SourceRow, allCells: string[]): string | null {
  if (row.rowNumber < table.layout.headerRowNumber) return 'Above the header row';
  const dateCell = row.cells.date ?? '';
  if (dateCell === getColumnName(table, 'date')) return 'Repeats the header row';
  const followsHeader = row.rowNumber === table.layout.headerRowNumber + 1;
  if (followsHeader && dateCell === '' && !/\d/.test(allCells.join())) return 'A second header row';
  const firstCell = allCells.find((cell) => cell.trim() !== '')?.trim() ?? '';
  if (TOTALS_LABEL_PATTERN.test(firstCell) && !isDateCell(dateCell)) return 'A totals row';
  return isEmpty(row.cells) && !row.hasExtraCells ? 'Nothing in the imported columns' : null;
}

/** Reads the mapped cells of each non-empty row. The other cells are not kept in memory. */
export async function readSourceRows(
  csvText: string,
  table: SourceTable,
  { onProgress, yieldControl }: BatchOptions,
): Promise<{ rows: SourceRow[]; skippedRows: ImportProblem[] }> {
  const { dialect, headerRowNumber, cellCount } = table.layout;
  const { decodeCell = normalizeCell } = table.format;
  const mappedColumns = entries(table.columnMapping).map(([field, index]) => ({ field, index }));
  const rows: SourceRow[] = [];
  const skippedRows: ImportProblem[] = [];

  function addRow(rowNumber: number, allCells: string[]): void {
    const cells: CellsByField = {};
    for (const { field, index } of mappedColumns) {
      const cell = trimCell(allCells[index] ?? '');
      if (cell) cells[field] = decodeCell(cell);
    }
    const row = { rowNumber, cells, hasExtraCells: hasContent(allCells.slice(cellCount)) };
    const message = getSkipReason(table, row, allCells);
    if (message === null) rows.push(row);
    else skippedRows.push({ rowNumber, columnName: null, message });
  }

  let rowNumber = 0;
  let offset = 0;
  while (offset < csvText.length) {
    await yieldControl?.();
    const csvRows = parseCsvChunk(csvText, offset, dialect, ROWS_PER_CHUNK);
    if (csvRows.length === 0) throw new ImportFileError(INVALID_QUOTES_MESSAGE, rowNumber + 1);
    for (const { cells, hasInvalidQuotes, endOffset } of csvRows) {
      rowNumber += 1;
      offset = endOffset;
      // An unclosed quote merges the following rows into one cell, so the rest cannot be trusted.
      if (hasInvalidQuotes) throw new ImportFileError(INVALID_QUOTES_MESSAGE, rowNumber);
      if (rowNumber !== headerRowNumber && hasContent(cells)) addRow(rowNumber, cells);
    }
    if (Math.max(rows.length, skippedRows.length) > MAX_ROW_COUNT || rowNumber > MAX_LINE_COUNT) {
      throw new ImportFileError(TOO_MANY_ROWS_MESSAGE);
    }
    onProgress?.(Math.min(1, offset / csvText.length));
  }
  return { rows, skippedRows };
}
