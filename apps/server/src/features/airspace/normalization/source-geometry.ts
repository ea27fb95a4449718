import { computeBounds } from '@drone-pilot/domain/geometry/geometry';
import { simplify } from '@turf/simplify';
import type { LineString, Polygon } from 'geojson';
import { round } from 'remeda';
import { z } from 'zod';

interface Precision {
  toleranceDegrees: number;
  decimalCount: number;
}

/** About 2 m and 1 m. The FAA draws an arc with thousands of vertices. */
const AIRSPACE_PRECISION = { toleranceDegrees: 0.00002, decimalCount: 5 };
/** About 11 m each. */
const PARK_PRECISION = { toleranceDegrees: 0.0001, decimalCount: 4 };
/** About 44 m and 11 m. */
const LARGE_PARK_PRECISION = { toleranceDegrees: 0.0004, decimalCount: 4 };
/** About 1 km and 20 km. */
const PARK_SPAN_DEGREES = { small: 0.01, large: 0.2 };
const MAX_UNSIMPLIFIED_VERTEX_COUNT = 100;
const MIN_RING_VERTEX_COUNT = 4;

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

function simplifyRing(ring: number[][], toleranceDegrees: number): number[][] {
  if (ring.length <= MAX_UNSIMPLIFIED_VERTEX_COUNT) return ring;
  const { coordinates } = simplify<LineString>(
    { type: 'LineString', coordinates: ring },
    { tolerance: toleranceDegrees, highQuality: true },
  );
  return coordinates.length >= MIN_RING_VERTEX_COUNT ? coordinates : ring;
}

function reducePrecision(
  { coordinates }: Polygon,
  { toleranceDegrees, decimalCount }: Precision,
): Polygon {
  const roundCoordinate = (coordinate: number[]): number[] =>
    coordinate.slice(0, 2).map((degrees) => round(degrees, decimalCount));
  return {
    type: 'Polygon',
    coordinates: coordinates.map((ring) =>
      simplifyRing(ring, toleranceDegrees).map(roundCoordinate),
    ),
  };
}

/** Removes vertices and digits that are finer than a GPS position. An edge moves by at most 3 m. */
export function compactPolygon(polygon: Polygon): Polygon {
  return reducePrecision(polygon, AIRSPACE_PRECISION);
}

/** A park's boundary follows shores and ridges. An edge moves by at most 3, 19 or 52 m, by its size. */
export function compactParkPolygon(polygon: Polygon): Polygon {
  const { west, south, east, north } = computeBounds([polygon]);
  const spanDegrees = Math.max(east - west, north - south);
  if (spanDegrees < PARK_SPAN_DEGREES.small) return compactPolygon(polygon);
  return reducePrecision(
    polygon,
    spanDegrees < PARK_SPAN_DEGREES.large ? PARK_PRECISION : LARGE_PARK_PRECISION,
  );
}
