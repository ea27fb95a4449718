import { processInBatches, type YieldControl } from '../../scheduling/batches';
import { createSpellingUnifier } from '../cells/spelling';
import type { CellsByField } from '../import-fields';
import type { ImportProblem } from '../import-problem';
import type { ParseOptions, ParseResult } from '../parse-options';
import type { SourceRow, SourceTable } from '../source-table';
import { getAircraftLabel } from './row-aircraft';

const UNNAMED_PILOT_LABEL = 'No pilot named';

/** A property by which the pilot selects the rows to import. */
interface RowCriterion {
  getLabel: (cells: CellsByField) => string;
  describeSkippedRow: (label: string) => string;
  noSelectionMessage: string;
}

const AIRCRAFT_CRITERION: RowCriterion = {
  getLabel: getAircraftLabel,
  describeSkippedRow: (label) => `${label} isn't marked as a drone`,
  noSelectionMessage:
    "This logbook is for crewed aircraft, whose flights don't count as drone hours. Choose which of its aircraft are drones.",
};

const PILOT_CRITERION: RowCriterion = {
  getLabel: (cells) => cells.pilotName ?? UNNAMED_PILOT_LABEL,
  describeSkippedRow: (label) => `Not marked as yours: ${label}`,
  noSelectionMessage: 'This file has the flights of several pilots. Choose whose rows to import.',
};

interface RowPartition {
  /** The labels that the pilot can select. */
  labels: string[];
  rows: SourceRow[];
  skippedRows: ImportProblem[];
  /** Asks for a selection if no row is selected. */
  problem: ImportProblem | null;
}

type RowSelection = Omit<RowPartition, 'labels'> &
  Pick<ParseResult, 'aircraftLabels' | 'pilotNames'>;

function keepAllRows(rows: SourceRow[]): RowPartition {
  return { labels: [], rows, skippedRows: [], problem: null };
}

async function partitionRows(
  allRows: SourceRow[],
  { getLabel, describeSkippedRow, noSelectionMessage }: RowCriterion,
  selectedLabels: string[] = [],
  yieldControl?: YieldControl,
): Promise<RowPartition> {
  const unifySpelling = createSpellingUnifier();
  const labels = new Set<string>();
  const rows: SourceRow[] = [];
  const skippedRows: ImportProblem[] = [];

  function addRow(row: SourceRow): void {
    const { rowNumber, cells } = row;
    const label = unifySpelling(getLabel(cells));
    labels.add(label);
    if (selectedLabels.includes(label)) rows.push(row);
    else skippedRows.push({ rowNumber, columnName: null, message: describeSkippedRow(label) });
  }

  await processInBatches(allRows, (batch) => batch.forEach(addRow), { yieldControl });
  const problem = { rowNumber: null, columnName: null, message: noSelectionMessage };
  return { labels: [...labels], rows, skippedRows, problem: rows.length === 0 ? problem : null };
}

async function partitionByPilot(rows: SourceRow[], options: ParseOptions): Promise<RowPartition> {
  const { selectedPilotNames, yieldControl } = options;
  const partition = await partitionRows(rows, PILOT_CRITERION, selectedPilotNames, yieldControl);
  const names = partition.labels.filter((label) => label !== UNNAMED_PILOT_LABEL);
  return names.length > 1 ? partition : keepAllRows(rows);
}

/** Leaves out the crewed flights of a crewed logbook, and then the flights of other pilots. */
export async function selectRows(
  { format, columnMapping }: SourceTable,
  rows: SourceRow[],
  options: ParseOptions,
): Promise<RowSelection> {
  const byAircraft = format.hasCrewedFlights
    ? await partitionRows(rows, AIRCRAFT_CRITERION, options.droneLabels, options.yieldControl)
    : keepAllRows(rows);
  const byPilot =
    columnMapping.pilotName === undefined
      ? keepAllRows(byAircraft.rows)
      : await partitionByPilot(byAircraft.rows, options);
  return {
    aircraftLabels: byAircraft.labels,
    pilotNames: byPilot.labels,
    rows: byPilot.rows,
    skippedRows: byAircraft.skippedRows.concat(byPilot.skippedRows),
    problem: byAircraft.problem ?? byPilot.problem,
  };
}
