import { processInBatches, type YieldControl } from '../../scheduling/batches';
import type { ImportProblem } from '../import-problem';
import type { SourceRow } from '../source-table';
import { getAircraftLabel } from './row-aircraft';

export const NO_DRONE_SELECTED_PROBLEM: ImportProblem = {
  rowNumber: null,
  columnName: null,
  message:
    "This logbook is for crewed aircraft, whose flights don't count as drone hours. Choose which of its aircraft are drones.",
};

/** Separates the rows of the aircraft in `droneLabels` from the crewed flights. */
export async function partitionCrewedRows(
  rows: SourceRow[],
  droneLabels: string[],
  yieldControl?: YieldControl,
): Promise<{ droneRows: SourceRow[]; crewedRows: ImportProblem[]; aircraftLabels: string[] }> {
  const droneRows: SourceRow[] = [];
  const crewedRows: ImportProblem[] = [];
  const aircraftLabels = new Set<string>();

  function addRow(row: SourceRow): void {
    const label = getAircraftLabel(row.cells);
    aircraftLabels.add(label);
    if (droneLabels.includes(label)) {
      droneRows.push(row);
    } else {
      const message = `${label} isn't marked as a drone`;
      crewedRows.push({ rowNumber: row.rowNumber, columnName: null, message });
    }
  }

  await processInBatches(rows, (batch) => batch.forEach(addRow), { yieldControl });
  return { droneRows, crewedRows, aircraftLabels: [...aircraftLabels] };
}
