/** Why a cell, a row or a whole file is not imported. `message` is shown to the pilot. */
export interface ImportProblem {
  /** The row number that a spreadsheet shows, from 1. Null if the problem concerns the whole file. */
  rowNumber: number | null;
  columnName: string | null;
  message: string;
}

/** Stops the import of a whole file. */
export class ImportFileError extends Error {
  readonly problem: ImportProblem;

  constructor(message: string, rowNumber: number | null = null) {
    super(message);
    this.problem = { rowNumber, columnName: null, message };
  }
}

const MAX_QUOTED_LENGTH = 40;

export function quoteCell(cell: string): string {
  return `“${cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell}”`;
}
