import { MAX_SHORT_TEXT_LENGTH } from '../../values/text';
import { isPlaceholderCell } from '../cells/placeholder-cell';
import type { CellsByField, ImportField } from '../import-fields';
import { quoteCell, type ImportProblem } from '../import-problem';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';

/** No date, number or choice is longer. The limit bounds the running time of their patterns. */
const MAX_VALUE_LENGTH = 64;

/** For each field. It exceeds the number of dates in ten years. */
const MAX_CACHED_VALUE_COUNT = 5000;

/** The parsed value of each cell text of each field. Dates, durations and choices repeat often. */
export type ValueCache = Partial<Record<ImportField, Map<string, unknown>>>;

type CellParser<Value> = (cell: string) => Value | null;

/** Reads the cells of one row and collects its problems. */
export interface RowReader {
  cells: CellsByField;
  problems: ImportProblem[];
  /** The optional cells that could not be read. */
  unreadableCells: CellsByField;
  /** Records at most one problem for each column. */
  reportProblem: (field: ImportField, message: string) => void;
  /**
   * Returns null for an empty cell or a placeholder such as "n/a". If `parseCell` returns null,
   * it also reports that the cell is not `expectedValue`. Values are cached across rows, so the
   * result of `parseCell` must not depend on the row.
   */
  readValue: <Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
    expectedValue: string,
  ) => Value | null;
  /** Like `readValue`, but an unreadable cell is added to `unreadableCells` and is no problem. */
  readOptionalValue: <Value>(field: ImportField, parseCell: CellParser<Value>) => Value | null;
  /** Like `readOptionalValue`, for a name or a reference. It is unreadable if it is too long. */
  readShortText: (field: ImportField) => string | null;
}

export function createRowReader(
  table: SourceTable,
  { rowNumber, cells }: SourceRow,
  valueCache: ValueCache,
): RowReader {
  const problems: ImportProblem[] = [];
  const unreadableCells: CellsByField = {};

  function reportProblem(field: ImportField, message: string): void {
    const columnName = getColumnName(table, field);
    if (problems.some((problem) => problem.columnName === columnName)) return;
    problems.push({ rowNumber, columnName, message });
  }

  function parseField<Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
    onUnreadable: (cell: string) => void,
  ): Value | null {
    const cell = cells[field];
    if (cell === undefined) return null;
    const cachedValues = (valueCache[field] ??= new Map());
    if (cachedValues.has(cell)) return cachedValues.get(cell) as Value;
    if (isPlaceholderCell(cell)) return null;

    const value = cell.length <= MAX_VALUE_LENGTH ? parseCell(cell) : null;
    if (value === null) onUnreadable(cell);
    else if (cachedValues.size < MAX_CACHED_VALUE_COUNT) cachedValues.set(cell, value);
    return value;
  }

  function readShortText(field: ImportField): string | null {
    const cell = cells[field] ?? null;
    if (cell === null || cell.length <= MAX_SHORT_TEXT_LENGTH) return cell;
    unreadableCells[field] = cell;
    return null;
  }

  return {
    cells,
    problems,
    unreadableCells,
    reportProblem,
    readShortText,
    readValue: (field, parseCell, expectedValue) =>
      parseField(field, parseCell, (cell) =>
        reportProblem(field, `${quoteCell(cell)} isn't ${expectedValue}.`),
      ),
    readOptionalValue: (field, parseCell) =>
      parseField(field, parseCell, (cell) => (unreadableCells[field] = cell)),
  };
}
