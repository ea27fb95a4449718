import { NM_PER_LATITUDE_DEGREE, type Position } from '../values/position';

/**
 * Returns the distance from the position to the line through `vertices`, each a [lon, lat] pair.
 * It projects them onto a plane around the position, which is accurate for distances of a few NM.
 * Turf's geodesic distance takes a phone's interpreter many frames for a long outline.
 */
export function computeLineDistanceNm({ lat, lon }: Position, vertices: number[][]): number {
  const nmPerLongitudeDegree = NM_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
  const points = vertices.map((vertex) => ({
    x: ((vertex[0] ?? NaN) - lon) * nmPerLongitudeDegree,
    y: ((vertex[1] ?? NaN) - lat) * NM_PER_LATITUDE_DEGREE,
  }));
  return points.reduce((minDistanceNm, start, index) => {
    const end = points[index + 1] ?? start;
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const projection =
      squaredLength > 0 ? -(start.x * deltaX + start.y * deltaY) / squaredLength : 0;
    const fraction = Math.min(Math.max(projection, 0), 1);
    const distanceNm = Math.hypot(start.x + fraction * deltaX, start.y + fraction * deltaY);
    return Math.min(minDistanceNm, distanceNm);
  }, Infinity);
}
