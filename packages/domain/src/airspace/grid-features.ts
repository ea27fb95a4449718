import { range } from 'remeda';
import { buildCenterPoint, buildCollection, buildFeature } from './geojson-features';
import { buildRectangle, splitAtAntimeridian, type Bounds } from './geometry';
import { computeRunBounds, getGridCellIndex, type GridRecord, type GridRun } from './grid';
import { GRID_CELL_MIN_ZOOM, type Viewport, type ViewportFeatures } from './viewport';

/** Splits `runs` into runs of one cell, without the cells outside `bounds`. */
function listVisibleCells(runs: GridRun[], bounds: Bounds): GridRun[] {
  const southWest = getGridCellIndex({ lat: bounds.south, lon: bounds.west });
  const northEast = getGridCellIndex({ lat: bounds.north, lon: bounds.east });
  return runs.flatMap(([row, column, cellCount, ceilingFt]) => {
    if (row < southWest.row || row > northEast.row) return [];
    const startColumn = Math.max(column, southWest.column);
    const endColumn = Math.min(column + cellCount, northEast.column + 1);
    return range(startColumn, endColumn).map((cellColumn): GridRun => [
      row,
      cellColumn,
      1,
      ceilingFt,
    ]);
  });
}

export function buildGridFeatures(
  records: GridRecord[],
  viewport: Viewport,
): Pick<ViewportFeatures, 'cells' | 'cellLabels'> {
  const hasSingleCells = viewport.zoom >= GRID_CELL_MIN_ZOOM;
  const visibleBoxes = splitAtAntimeridian(viewport.bounds);
  const rectangles = records.flatMap(({ facility, runs }) => {
    const visibleRuns = hasSingleCells
      ? visibleBoxes.flatMap((box) => listVisibleCells(runs, box))
      : runs;
    return visibleRuns.map((run) => {
      const [, , , ceiling] = run;
      return { bounds: computeRunBounds([run]), properties: { ceiling, apt: facility.airportId } };
    });
  });
  const labeledCells = hasSingleCells ? rectangles : [];
  return {
    cells: buildCollection(
      rectangles.map(({ bounds, properties }) => buildFeature(buildRectangle(bounds), properties)),
    ),
    cellLabels: buildCollection(
      labeledCells.map(({ bounds, properties }) =>
        buildFeature(buildCenterPoint(bounds), properties),
      ),
    ),
  };
}
