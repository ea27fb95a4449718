import { range } from 'remeda';
import { buildCenterPoint } from '../../geometry/geojson-features';
import { buildRectangle, splitAtAntimeridian, type Bounds } from '../../geometry/geometry';
import { computeRunBounds, getGridCellIndex, type GridRecord, type GridRun } from '../grid';
import {
  CEILING_LABEL_MIN_ZOOM,
  GRID_CELL_MIN_ZOOM,
  type Viewport,
  type ViewportFeature,
} from './viewport';

/** Removes the cells outside `bounds` from `runs`. */
function clipRuns(runs: GridRun[], bounds: Bounds): GridRun[] {
  const southWest = getGridCellIndex({ lat: bounds.south, lon: bounds.west });
  const northEast = getGridCellIndex({ lat: bounds.north, lon: bounds.east });
  return runs.flatMap(([row, column, cellCount, ceilingFt]): GridRun[] => {
    if (row < southWest.row || row > northEast.row) return [];
    const startColumn = Math.max(column, southWest.column);
    const endColumn = Math.min(column + cellCount, northEast.column + 1);
    return startColumn < endColumn ? [[row, startColumn, endColumn - startColumn, ceilingFt]] : [];
  });
}

function splitIntoCells([row, column, cellCount, ceilingFt]: GridRun): GridRun[] {
  return range(column, column + cellCount).map((cellColumn) => [row, cellColumn, 1, ceilingFt]);
}

/** Six decimals are about 0.1 m, and halve the length of a cell's coordinates as JSON. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

function computeRoundedBounds(run: GridRun): Bounds {
  const { west, south, east, north } = computeRunBounds([run]);
  return {
    west: roundDegrees(west),
    south: roundDegrees(south),
    east: roundDegrees(east),
    north: roundDegrees(north),
  };
}

export function* generateGridFeatures(
  { facility, runs }: GridRecord,
  { bounds, zoom }: Viewport,
): Generator<ViewportFeature> {
  const visibleRuns = splitAtAntimeridian(bounds).flatMap((box) => clipRuns(runs, box));
  const drawnRuns = zoom >= GRID_CELL_MIN_ZOOM ? visibleRuns.flatMap(splitIntoCells) : visibleRuns;
  for (const run of drawnRuns) {
    const [, , , ceiling] = run;
    const properties = { ceiling, apt: facility.airportId };
    const runBounds = computeRoundedBounds(run);
    yield { role: 'cell', geometry: buildRectangle(runBounds), properties };
    if (zoom >= CEILING_LABEL_MIN_ZOOM) {
      yield { role: 'cellLabel', geometry: buildCenterPoint(runBounds), properties };
    }
  }
}
