import type { GridFacility, GridRecord, GridRun } from '@drone-pilot/domain/airspace/grid';
import { parseGridFeature } from './grid-feature';
import type { RecordCollector } from './record-collector';

/** More than the 43,200 columns around the globe, so that each cell has its own key. */
const KEYS_PER_ROW = 50_000;

interface CollectedCell {
  row: number;
  column: number;
  ceilingFt: number;
  /** One object for all cells of a facility. */
  facility: GridFacility;
}

/** Extends the last of `runs` if the cell continues it, and otherwise starts a run. */
function appendCell(runs: GridRun[], { row, column, ceilingFt }: CollectedCell): void {
  const [runRow, runColumn = NaN, cellCount = 0, runCeilingFt] = runs.at(-1) ?? [];
  if (runRow === row && runColumn + cellCount === column && runCeilingFt === ceilingFt) {
    runs[runs.length - 1] = [row, runColumn, cellCount + 1, ceilingFt];
  } else {
    runs.push([row, column, 1, ceilingFt]);
  }
}

function encodeRuns(cells: CollectedCell[]): GridRecord[] {
  const runsByFacility = new Map<GridFacility, GridRun[]>();
  for (const cell of cells.sort((a, b) => a.row - b.row || a.column - b.column)) {
    const runs = runsByFacility.get(cell.facility) ?? [];
    runsByFacility.set(cell.facility, runs);
    appendCell(runs, cell);
  }
  return [...runsByFacility].map(([facility, runs]) => ({ kind: 'grid', facility, runs }));
}

/** Groups the cells by facility. A cell that the source lists twice keeps the lower ceiling. */
export function createGridCollector(): RecordCollector {
  const facilitiesByJson = new Map<string, GridFacility>();
  const cellsByKey = new Map<number, CollectedCell>();
  return {
    addFeature(feature) {
      const { row, column, ceilingFt, ...parsedFacility } = parseGridFeature(feature);
      const key = row * KEYS_PER_ROW + column;
      if (ceilingFt >= (cellsByKey.get(key)?.ceilingFt ?? Infinity)) return;

      const facilityJson = JSON.stringify(parsedFacility);
      const facility = facilitiesByJson.get(facilityJson) ?? parsedFacility;
      facilitiesByJson.set(facilityJson, facility);
      cellsByKey.set(key, { row, column, ceilingFt, facility });
    },
    buildRecords: () => ({
      records: encodeRuns([...cellsByKey.values()]),
      featureCount: cellsByKey.size,
    }),
  };
}
