import { pointToLineDistance } from '@turf/point-to-line-distance';
import type { LineString } from 'geojson';
import type { Position } from '../values/position';
import { computeBoundsAround, type Bounds } from './geometry';
import boundary from './us-boundary-sections.json';

type Edge = [start: Position, end: Position];

/** scripts/generate-us-boundary.ts defines the format of `offsets`. */
function decodeEdges(offsets: string): Edge[] {
  const values = offsets.split(',');
  const edges: Edge[] = [];
  let lonUnits = 0;
  let latUnits = 0;
  let start: Position | null = null;
  for (let index = 0; index < values.length; index += 2) {
    lonUnits += Number(values[index]);
    latUnits += Number(values[index + 1]);
    const end = {
      lat: latUnits / boundary.unitsPerDegree,
      lon: lonUnits / boundary.unitsPerDegree,
    };
    if (start) edges.push([start, end]);
    start = end;
  }
  return edges;
}

/** Decodes only the sections of the boundary that reach the latitudes of `bounds`. */
function listEdges({ south, north }: Bounds): Edge[] {
  return boundary.sections
    .filter((section) => section.south <= north && section.north >= south)
    .flatMap((section) => decodeEdges(section.offsets));
}

function crossesEastwardRay([start, end]: Edge, { lat, lon }: Position): boolean {
  const startsNorth = start.lat > lat;
  const endsNorth = end.lat > lat;
  if (startsNorth === endsNorth) return false;
  const fraction = (lat - start.lat) / (end.lat - start.lat);
  return start.lon + fraction * (end.lon - start.lon) > lon;
}

function overlapsBounds([start, end]: Edge, { west, south, east, north }: Bounds): boolean {
  return (
    Math.min(start.lon, end.lon) <= east &&
    Math.max(start.lon, end.lon) >= west &&
    Math.min(start.lat, end.lat) <= north &&
    Math.max(start.lat, end.lat) >= south
  );
}

function computeEdgeDistanceNm(edge: Edge, position: Position): number {
  const line: LineString = {
    type: 'LineString',
    coordinates: edge.map(({ lat, lon }) => [lon, lat]),
  };
  // A long edge follows the 49th parallel, which a great circle between its ends would not.
  const options = { units: 'nauticalmiles', method: 'planar' } as const;
  return pointToLineDistance([position.lon, position.lat], line, options);
}

/** Tests `position` against the boundary of the US, its territories and their territorial sea. */
export function compareWithUsBoundary(
  position: Position,
  radiusNm: number,
): { isInside: boolean; isBoundaryWithinRadius: boolean } {
  const bounds = computeBoundsAround(position, radiusNm);
  const edges = listEdges(bounds);
  return {
    isInside: edges.filter((edge) => crossesEastwardRay(edge, position)).length % 2 === 1,
    isBoundaryWithinRadius: edges.some(
      (edge) => overlapsBounds(edge, bounds) && computeEdgeDistanceNm(edge, position) <= radiusNm,
    ),
  };
}
