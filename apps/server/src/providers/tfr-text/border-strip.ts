import { listBoundaryRings } from '@drone-pilot/domain/airspace/coverage/us-boundary';
import { buildPolygon } from '@drone-pilot/domain/geometry/geometry';
import { computeLineDistanceNm } from '@drone-pilot/domain/geometry/line-distance';
import { NM_PER_LATITUDE_DEGREE, type Position } from '@drone-pilot/domain/values/position';
import { lineSlice } from '@turf/line-slice';
import {
  EndType,
  FillRule,
  inflatePaths,
  intersect,
  isPositive,
  JoinType,
  type Point64,
} from 'clipper2-ts';
import type { LineString, Polygon } from 'geojson';
import { firstBy, range } from 'remeda';

/** A notice's end points are rounded, and a border river moves. */
const MAX_END_POINT_OFFSET_NM = 3;
/** Clipper computes with integers. A unit is about 1 m. */
const UNITS_PER_NM = 2000;
const UNITS_PER_LATITUDE_DEGREE = UNITS_PER_NM * NM_PER_LATITUDE_DEGREE;

/** Cuts `ring` at the vertex farthest from the position, so that a slice near it is continuous. */
function cutRingOpposite(ring: number[][], { lat, lon }: Position): LineString {
  const distances = ring.map(([x = NaN, y = NaN]) => Math.hypot(x - lon, y - lat));
  const cutIndex = firstBy(range(0, ring.length), [(index) => distances[index] ?? 0, 'desc']);
  return { type: 'LineString', coordinates: [...ring.slice(cutIndex), ...ring.slice(1, cutIndex)] };
}

/**
 * Returns the US side of the strip within `widthNm` of the border from `start` to `end`. Returns no
 * polygon unless both points are on the border.
 */
export function buildBorderStrip(start: Position, end: Position, widthNm: number): Polygon[] {
  const ring = listBoundaryRings().find((vertices) =>
    [start, end].every(
      (point) => computeLineDistanceNm(point, vertices) <= MAX_END_POINT_OFFSET_NM,
    ),
  );
  if (!ring) return [];

  const border = lineSlice(
    [start.lon, start.lat],
    [end.lon, end.lat],
    cutRingOpposite(ring, start),
  );

  // Over a few degrees of latitude, this projection distorts the width by about 2%.
  const unitsPerLongitudeDegree =
    UNITS_PER_LATITUDE_DEGREE * Math.cos((((start.lat + end.lat) / 2) * Math.PI) / 180);
  const projectVertex = ([lon = NaN, lat = NaN]: number[]): Point64 => ({
    x: Math.round(lon * unitsPerLongitudeDegree),
    y: Math.round(lat * UNITS_PER_LATITUDE_DEGREE),
  });
  const unprojectPoint = ({ x, y }: Point64): Position => ({
    lat: y / UNITS_PER_LATITUDE_DEGREE,
    lon: x / unitsPerLongitudeDegree,
  });

  const borderPath = border.geometry.coordinates.map(projectVertex);
  const bothSides = inflatePaths(
    [borderPath],
    widthNm * UNITS_PER_NM,
    JoinType.Round,
    EndType.Round,
  );
  const usSide = intersect(bothSides, [ring.map(projectVertex)], FillRule.NonZero);
  // A negative path is a small hole inside a river bend, which counts as part of the strip.
  return usSide.filter(isPositive).map((path) => buildPolygon(path.map(unprojectPoint)));
}
