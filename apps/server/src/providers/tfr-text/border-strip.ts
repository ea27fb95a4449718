import { listBoundaryRings } from '@drone-pilot/domain/airspace/coverage/us-boundary';
import { computeLineDistanceNm } from '@drone-pilot/domain/geometry/line-distance';
import type { Position } from '@drone-pilot/domain/values/position';
import { buffer } from '@turf/buffer';
import { lineSlice } from '@turf/line-slice';
import type { LineString, Polygon } from 'geojson';
import polygonClipping, { type Ring } from 'polygon-clipping';
import { firstBy, range } from 'remeda';
import { sourcePolygonsSchema } from '../../features/airspace/normalization/source-geometry';

/** A notice's end points are rounded, and a border river moves. */
const MAX_END_POINT_OFFSET_NM = 3;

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
  const bothSides = buffer(border, widthNm, { units: 'nauticalmiles' });
  const polygons = sourcePolygonsSchema
    .parse(bothSides?.geometry)
    .map(({ coordinates }) => coordinates as Ring[]);
  return polygonClipping
    .intersection(polygons, [ring])
    .map((coordinates) => ({ type: 'Polygon', coordinates }));
}
