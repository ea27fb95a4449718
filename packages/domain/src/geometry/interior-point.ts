import { bboxClip } from '@turf/bbox-clip';
import type { Polygon } from 'geojson';
import polylabel from 'polylabel';
import type { Position } from '../values/position';
import type { Bounds } from './geometry';
import { computeMeanWidthDegrees } from './ring-width';

/** Returns a point well inside the part of `polygon` within `bounds`, or null if it has no area. */
export function findInteriorPointWithin(
  polygon: Polygon,
  { west, south, east, north }: Bounds,
): Position | null {
  const { geometry } = bboxClip(polygon, [west, south, east, north]);
  const rings = geometry.coordinates as [number, number][][];
  const precisionDegrees = computeMeanWidthDegrees(rings[0] ?? []) / 4;
  if (!precisionDegrees) return null;

  const [lon, lat] = polylabel(rings, precisionDegrees);
  return { lat, lon };
}
