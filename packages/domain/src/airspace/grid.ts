import { z } from 'zod';
import type { Position } from '../values/position';
import { calendarDateSchema } from '../values/time';
import type { Bounds } from '../geometry/geometry';

/** The facility map's cells are 30 arc-seconds on each side. */
const CELLS_PER_DEGREE = 120;

export const GRID_CEILINGS_FT = [0, 50, 100, 150, 200, 250, 300, 350, 400] as const;

interface GridCellIndex {
  row: number;
  column: number;
}

const gridFacilitySchema = z.object({
  /** For cells that several airports share, each ID and name is joined with " / ". */
  airportId: z.string(),
  airportName: z.string(),
  /** False if any of the airports needs a manual request. */
  hasLaanc: z.boolean(),
  effectiveDate: calendarDateSchema.nullable(),
});
export type GridFacility = z.infer<typeof gridFacilitySchema>;

export interface GridCell extends GridCellIndex, GridFacility {
  ceilingFt: number;
}

/** Adjacent cells of one row that have the same ceiling, from `column` eastward. */
export type GridRun = [row: number, column: number, cellCount: number, ceilingFt: number];

export const gridRecordSchema = z.object({
  kind: z.literal('grid'),
  facility: gridFacilitySchema,
  runs: z.array(z.tuple([z.int(), z.int(), z.int(), z.number()])).min(1),
});
export type GridRecord = z.infer<typeof gridRecordSchema>;

export function getGridCellIndex({ lat, lon }: Position): GridCellIndex {
  return { row: Math.floor(lat * CELLS_PER_DEGREE), column: Math.floor(lon * CELLS_PER_DEGREE) };
}

export function computeRunBounds(runs: GridRun[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const [row, column, cellCount] of runs) {
    bounds.west = Math.min(bounds.west, column / CELLS_PER_DEGREE);
    bounds.south = Math.min(bounds.south, row / CELLS_PER_DEGREE);
    bounds.east = Math.max(bounds.east, (column + cellCount) / CELLS_PER_DEGREE);
    bounds.north = Math.max(bounds.north, (row + 1) / CELLS_PER_DEGREE);
  }
  return bounds;
}

export function findGridCell({ facility, runs }: GridRecord, position: Position): GridCell | null {
  const index = getGridCellIndex(position);
  const matchingRun = runs.find(
    ([row, column, cellCount]) =>
      row === index.row && index.column >= column && index.column < column + cellCount,
  );
  if (!matchingRun) return null;
  const [, , , ceilingFt] = matchingRun;
  return { ...facility, ...index, ceilingFt };
}
