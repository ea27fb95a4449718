import type { Feature, Geometry, Point } from 'geojson';
import type { Bounds } from './geometry';

export function buildFeature<Shape extends Geometry, Properties>(
  geometry: Shape,
  properties: Properties,
): Feature<Shape, Properties> {
  return { type: 'Feature', geometry, properties };
}

export function buildCenterPoint({ west, south, east, north }: Bounds): Point {
  return { type: 'Point', coordinates: [(west + east) / 2, (south + north) / 2] };
}
