import { bboxClip } from '@turf/bbox-clip';
import type { Polygon } from 'geojson';
import polylabel from 'polylabel';
import type { Position } from '../values/position';
import type { Bounds } from './geometry';
import { computeMeanWidthDegrees } from './ring-width';

/** Returns a point well inside `polygon`, whatever its shape, or null if it has no area. */
export function findInteriorPoint({ coordinates }: Polygon): Position | null {
  const precisionDegrees = computeMeanWidthDegrees(coordinates[0] ?? []) / 4;
  if (!(precisionDegrees > 0)) return null;
  const [lon, lat] = polylabel(coordinates as [number, number][][], precisionDegrees);
  return { lat, lon };
}

/** As `findInteriorPoint`, for the part of `polygon` within `bounds`. */
export function findInteriorPointWithin(
  polygon: Polygon,
  { west, south, east, north }: Bounds,
): Position | null {
  return findInteriorPoint(bboxClip(polygon, [west, south, east, north]).geometry as Polygon);
}
