import { simplify } from '@turf/simplify';
import type { LineString, Polygon } from 'geojson';
import { round } from 'remeda';
import { z } from 'zod';

/** About 2 m. The FAA draws an arc with thousands of vertices. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00002;
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 100;
const MIN_RING_VERTEX_COUNT = 4;
/** About 1 m. */
const COORDINATE_DECIMAL_COUNT = 5;

/** The ranges reject an export in projected coordinates. */
const coordinateSchema = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.number(),
);
const ringsSchema = z.array(z.array(coordinateSchema).min(MIN_RING_VERTEX_COUNT)).min(1);

export const sourcePointSchema = z
  .object({ type: z.literal('Point'), coordinates: coordinateSchema })
  .transform(({ coordinates: [lon, lat] }) => ({ lat, lon }));

/** Accepts a Polygon or a MultiPolygon, and returns its polygons. */
export const sourcePolygonsSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
  ])
  .transform((geometry): Polygon[] =>
    geometry.type === 'Polygon'
      ? [geometry]
      : geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates })),
  );

function simplifyRing(ring: number[][]): number[][] {
  if (ring.length <= MAX_UNSIMPLIFIED_VERTEX_COUNT) return ring;
  const { coordinates } = simplify<LineString>(
    { type: 'LineString', coordinates: ring },
    { tolerance: SIMPLIFY_TOLERANCE_DEGREES, highQuality: true },
  );
  return coordinates.length >= MIN_RING_VERTEX_COUNT ? coordinates : ring;
}

function roundCoordinate(coordinate: number[]): number[] {
  return coordinate.slice(0, 2).map((degrees) => round(degrees, COORDINATE_DECIMAL_COUNT));
}

/** Removes vertices and digits that are finer than a GPS position. An edge moves by at most 3 m. */
export function compactPolygon({ coordinates }: Polygon): Polygon {
  return {
    type: 'Polygon',
    coordinates: coordinates.map((ring) => simplifyRing(ring).map(roundCoordinate)),
  };
}
