import { bbox } from '@turf/bbox';
import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { circle } from '@turf/circle';
import { destination } from '@turf/destination';
import type { Polygon } from 'geojson';
import { isDeepEqual, range } from 'remeda';
import { z } from 'zod';
import { NM_PER_LATITUDE_DEGREE, type Position } from '../values/position';
import { computeLineDistanceNm } from './line-distance';

/** A bounding box in decimal degrees. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const polygonSchema = z.object({
  type: z.literal('Polygon'),
  coordinates: z.array(z.array(z.array(z.number()).min(2)).min(4)).min(1),
});

const CIRCLE_VERTEX_COUNT = 64;
const ARC_STEP_DEGREES = 2;

export function computeBounds(polygons: Polygon[]): Bounds {
  const [west, south, east, north] = bbox({ type: 'GeometryCollection', geometries: polygons });
  return { west, south, east, north };
}

/** Returns the center of the bounding box of `polygon`. */
export function computeCenter(polygon: Polygon): Position {
  const { west, south, east, north } = computeBounds([polygon]);
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

/** Returns the true bearing, from 0 up to 360. */
export function computeBearingDegrees(from: Position, to: Position): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

/** Returns a box that contains every point within `radiusNm` of the position. */
export function computeBoundsAround({ lat, lon }: Position, radiusNm: number): Bounds {
  const latDelta = radiusNm / NM_PER_LATITUDE_DEGREE;
  const lonDelta = latDelta / Math.cos((lat * Math.PI) / 180);
  return {
    west: lon - lonDelta,
    south: lat - latDelta,
    east: lon + lonDelta,
    north: lat + latDelta,
  };
}

/**
 * Returns one or two boxes with longitudes from -180 to 180. A map reports a viewport across the
 * antimeridian either with `west` greater than `east`, or with a longitude outside that range.
 */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const offset = 360 * Math.floor((bounds.west + 180) / 360);
  const west = bounds.west - offset;
  const east = bounds.east - offset + (bounds.east < bounds.west ? 360 : 0);
  if (east <= 180) return [{ ...bounds, west, east }];
  return [
    { ...bounds, west, east: 180 },
    { ...bounds, west: -180, east: Math.min(east - 360, west) },
  ];
}

export function buildRectangle({ west, south, east, north }: Bounds): Polygon {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns a polygon whose edges touch the circle from outside, so that it covers all of it. */
export function buildCircle({ lat, lon }: Position, radiusNm: number): Polygon {
  const vertexRadiusNm = radiusNm / Math.cos(Math.PI / CIRCLE_VERTEX_COUNT);
  const options = { steps: CIRCLE_VERTEX_COUNT, units: 'nauticalmiles' } as const;
  return circle([lon, lat], vertexRadiusNm, options).geometry;
}

/** Closes the ring of `vertices` unless it is already closed. */
export function buildPolygon(vertices: Position[]): Polygon {
  const ring = vertices.map(({ lat, lon }) => [lon, lat]);
  const isClosed = isDeepEqual(ring[0], ring.at(-1));
  return { type: 'Polygon', coordinates: [isClosed ? ring : [...ring, ...ring.slice(0, 1)]] };
}

/** Returns the vertices of the clockwise arc around `center`, `start` and `end` included. */
export function listArcPositions(
  center: Position,
  radiusNm: number,
  start: Position,
  end: Position,
): Position[] {
  const startDegrees = computeBearingDegrees(center, start);
  const spanDegrees = (computeBearingDegrees(center, end) - startDegrees + 360) % 360;
  const innerPositions = range(1, Math.ceil(spanDegrees / ARC_STEP_DEGREES)).map((stepIndex) => {
    const degrees = startDegrees + stepIndex * ARC_STEP_DEGREES;
    const point = destination([center.lon, center.lat], radiusNm, degrees, {
      units: 'nauticalmiles',
    });
    const [lon = NaN, lat = NaN] = point.geometry.coordinates;
    return { lat, lon };
  });
  return [start, ...innerPositions, end];
}

/** Returns 0 inside `polygon`, the distance to its edge within `radiusNm`, and null beyond. */
export function findDistanceWithinNm(
  { lat, lon }: Position,
  polygon: Polygon,
  radiusNm: number,
): number | null {
  if (booleanPointInPolygon([lon, lat], polygon)) return 0;
  if (radiusNm === 0) return null;
  const distanceNm = Math.min(
    ...polygon.coordinates.map((ring) => computeLineDistanceNm({ lat, lon }, ring)),
  );
  return distanceNm <= radiusNm ? distanceNm : null;
}
