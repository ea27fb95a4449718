import type { CellsByField, ImportField } from '../import-fields';
import { quoteCell, type ImportProblem } from '../import-problem';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';

const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a|none|null)$/i;

/** No date, number or choice is longer. The limit bounds the running time of their patterns. */
const MAX_VALUE_LENGTH = 64;

/** For each field. It exceeds the number of dates in ten years. */
const MAX_CACHED_VALUE_COUNT = 5000;

/** The parsed value of each cell text of each field. Dates, durations and choices repeat often. */
export type ValueCache = Partial<Record<ImportField, Map<string, unknown>>>;

/** Reads the cells of one row and collects its problems. */
export interface RowReader {
  cells: CellsByField;
  problems: ImportProblem[];
  /** Records at most one problem for each column. */
  reportProblem: (field: ImportField, message: string) => void;
  /**
   * Returns null for an empty cell or a placeholder such as "n/a". If `parseCell` returns null,
   * it also reports that the cell is not `expectedValue`. Values are cached across rows, so the
   * result of `parseCell` must not depend on the row.
   */
  readValue: <Value>(
    field: ImportField,
    parseCell: (cell: string) => Value | null,
    expectedValue: string,
  ) => Value | null;
}

export function createRowReader(
  table: SourceTable,
  { rowNumber, cells }: SourceRow,
  valueCache: ValueCache,
): RowReader {
  const problems: ImportProblem[] = [];

  function reportProblem(field: ImportField, message: string): void {
    const columnName = getColumnName(table, field);
    if (problems.some((problem) => problem.columnName === columnName)) return;
    problems.push({ rowNumber, columnName, message });
  }

  function readValue<Value>(
    field: ImportField,
    parseCell: (cell: string) => Value | null,
    expectedValue: string,
  ): Value | null {
    const cell = cells[field];
    if (cell === undefined) return null;
    const cachedValues = (valueCache[field] ??= new Map());
    if (cachedValues.has(cell)) return cachedValues.get(cell) as Value;
    if (PLACEHOLDER_PATTERN.test(cell)) return null;

    const value = cell.length <= MAX_VALUE_LENGTH ? parseCell(cell) : null;
    if (value === null) reportProblem(field, `${quoteCell(cell)} isn't ${expectedValue}.`);
    else if (cachedValues.size < MAX_CACHED_VALUE_COUNT) cachedValues.set(cell, value);
    return value;
  }

  return { cells, problems, reportProblem, readValue };
}
