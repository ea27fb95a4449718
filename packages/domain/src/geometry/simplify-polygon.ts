import type { Polygon, Position } from 'geojson';

/** A ring that would keep fewer vertices is unchanged, so that a narrow one cannot collapse. */
const MIN_SIMPLIFIED_VERTEX_COUNT = 12;

function simplifyRing(ring: Position[], toleranceDegrees: number): Position[] {
  let keptLon = Infinity;
  let keptLat = Infinity;
  const keptVertices = ring.filter((vertex, index) => {
    // In an interpreter, destructuring would allocate an iterator for each vertex.
    const lon = vertex[0] ?? NaN;
    const lat = vertex[1] ?? NaN;
    const isNear = (lon - keptLon) ** 2 + (lat - keptLat) ** 2 < toleranceDegrees ** 2;
    if (isNear && index < ring.length - 1) return false;
    keptLon = lon;
    keptLat = lat;
    return true;
  });
  return keptVertices.length >= MIN_SIMPLIFIED_VERTEX_COUNT ? keptVertices : ring;
}

/**
 * Removes each vertex within `toleranceDegrees` of the last one kept. This is the radial distance
 * algorithm, which takes one pass, unlike the Douglas-Peucker algorithm of @turf/simplify.
 */
export function simplifyPolygon({ coordinates }: Polygon, toleranceDegrees: number): Polygon {
  return {
    type: 'Polygon',
    coordinates: coordinates.map((ring) => simplifyRing(ring, toleranceDegrees)),
  };
}
