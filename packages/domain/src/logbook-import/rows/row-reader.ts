import type { CellsByField, ImportField } from '../import-fields';
import { quoteCell, type ImportProblem } from '../import-problem';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';

const PLACEHOLDER_PATTERN = /^([-–—]+|n\/?a|none|null)$/i;

/** No date, number or choice is longer. The limit bounds the running time of their patterns. */
const MAX_VALUE_LENGTH = 64;

/** Reads the cells of one row and collects its problems. */
export interface RowReader {
  cells: CellsByField;
  problems: ImportProblem[];
  /** Records at most one problem for each column. */
  reportProblem: (field: ImportField, message: string) => void;
  /**
   * Returns null for an empty cell or a placeholder such as "n/a". If `parseCell` returns null,
   * it also reports that the cell is not `expectedValue`.
   */
  readValue: <Value>(
    field: ImportField,
    parseCell: (cell: string) => Value | null,
    expectedValue: string,
  ) => Value | null;
}

export function createRowReader(table: SourceTable, { rowNumber, cells }: SourceRow): RowReader {
  const problems: ImportProblem[] = [];

  function reportProblem(field: ImportField, message: string): void {
    const columnName = getColumnName(table, field);
    if (problems.some((problem) => problem.columnName === columnName)) return;
    problems.push({ rowNumber, columnName, message });
  }

  return {
    cells,
    problems,
    reportProblem,
    readValue(field, parseCell, expectedValue) {
      const cell = cells[field];
      if (cell === undefined || PLACEHOLDER_PATTERN.test(cell)) return null;
      const value = cell.length <= MAX_VALUE_LENGTH ? parseCell(cell) : null;
      if (value === null) reportProblem(field, `${quoteCell(cell)} isn't ${expectedValue}.`);
      return value;
    },
  };
}
