import type { Position } from 'geojson';

/** Returns twice the area of the closed `ring` over its perimeter, which is the width of a strip. */
export function computeMeanWidthDegrees(ring: Position[]): number {
  let doubleArea = 0;
  let perimeter = 0;
  let [previousLon = NaN, previousLat = NaN] = ring[0] ?? [];
  for (const vertex of ring) {
    const lon = vertex[0] ?? NaN;
    const lat = vertex[1] ?? NaN;
    doubleArea += (lon - previousLon) * (lat + previousLat);
    perimeter += Math.hypot(lon - previousLon, lat - previousLat);
    previousLon = lon;
    previousLat = lat;
  }
  return Math.abs(doubleArea) / perimeter;
}
