import { keys } from 'remeda';
import { processInBatches, type YieldControl } from '../../scheduling/batches';
import { isDittoCell } from '../cells/placeholder-cell';
import type { CellsByField, ImportField } from '../import-fields';
import { parseAmount } from '../running-total';
import type { SourceRow } from '../source-table';

/** A spreadsheet sums the exact values of cells that it shows rounded. */
const SUM_TOLERANCE_RATIO = 0.02;

/** The sum of the flight times of consecutive rows, in the column's own unit. */
interface RunningSum {
  amount: number;
  rowCount: number;
}

function getFlightAmount({ totalMinutes = '0' }: CellsByField): number {
  return parseAmount(totalMinutes) || 0;
}

function listRepeatedFields(cells: CellsByField): ImportField[] {
  // The text of an exported entry, which has an ID, is literal.
  if (cells.id !== undefined) return [];
  const dittoFields = keys(cells).filter((field) => isDittoCell(cells[field] ?? ''));
  return cells.date === undefined ? ['date', ...dittoFields] : dittoFields;
}

function getAircraftText({ droneModel, droneName }: CellsByField): string {
  return (droneModel ?? droneName ?? '').toLowerCase();
}

/**
 * With a date, a totals row would count the flights above it a second time. Its aircraft cell can
 * hold a label such as "March", so only one of `flownAircraft` identifies a flight.
 */
function mayBeTotalsRow(
  cells: CellsByField,
  sums: RunningSum[],
  flownAircraft: Set<string>,
): boolean {
  if (cells.startTime || flownAircraft.has(getAircraftText(cells))) return false;
  const amount = getFlightAmount(cells);
  return sums.some(
    (sum) => sum.rowCount > 1 && Math.abs(amount - sum.amount) < sum.amount * SUM_TOLERANCE_RATIO,
  );
}

/** Replaces each ditto mark and missing date in `rows` with the cell of the row above, in place. */
export async function fillDownRows(rows: SourceRow[], yieldControl?: YieldControl): Promise<void> {
  let previousCells: CellsByField = {};
  const flownAircraft = new Set<string>();
  const fileSum = { amount: 0, rowCount: 0 };
  let sectionSum = { amount: 0, rowCount: 0 };

  function fillRow(row: SourceRow): void {
    const { cells } = row;
    if (cells.date === undefined && mayBeTotalsRow(cells, [fileSum, sectionSum], flownAircraft)) {
      sectionSum = { amount: 0, rowCount: 0 };
      previousCells = {};
      return;
    }
    for (const field of listRepeatedFields(cells)) {
      cells[field] = previousCells[field];
      row.isFilledDown ||= cells[field] !== undefined;
    }
    previousCells = cells;
    if (getAircraftText(cells)) flownAircraft.add(getAircraftText(cells));
    const amount = getFlightAmount(cells);
    for (const sum of [fileSum, sectionSum]) {
      sum.amount += amount;
      sum.rowCount += 1;
    }
  }

  await processInBatches(rows, (batch) => batch.forEach(fillRow), { yieldControl });
}
