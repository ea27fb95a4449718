import { processInBatches, type YieldControl } from '../../scheduling/batches';
import type { CellsByField, ImportField } from '../import-fields';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';
import type { SampleCell } from './import-question';

const MAX_SAMPLE_COUNT = 1000;

/** The rows that the questions are about. */
export interface QuestionSource {
  table: SourceTable;
  rows: SourceRow[];
  yieldControl?: YieldControl;
}

/** Collects the first non-null results of `parseCell` in the column of `field`, and the first cell. */
export async function sampleColumn<Value>(
  { table, rows, yieldControl }: QuestionSource,
  field: ImportField,
  parseCell: (cell: string, cells: CellsByField) => Value | null,
): Promise<{ values: Value[]; sample?: SampleCell }> {
  const columnName = getColumnName(table, field);
  const values: Value[] = [];
  if (columnName === null) return { values };
  let sample: SampleCell | undefined;

  function addRow({ rowNumber, cells }: SourceRow): void {
    const cell = cells[field];
    if (cell === undefined || values.length >= MAX_SAMPLE_COUNT) return;
    const value = parseCell(cell, cells);
    if (value === null) return;
    values.push(value);
    sample ??= { rowNumber, columnName, cell };
  }

  await processInBatches(rows, (batch) => batch.forEach(addRow), { yieldControl });
  return { values, sample };
}
