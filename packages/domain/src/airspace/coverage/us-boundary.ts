import { isDeepEqual, sumBy } from 'remeda';
import { decode } from 'vlq';
import type { Position } from '../../values/position';
import { computeBoundsAround } from '../../geometry/geometry';
import { computeLineDistanceNm } from '../../geometry/line-distance';
import boundary from './us-boundary-sections.json' with { type: 'json' };

type Vertex = [lon: number, lat: number];

/** scripts/generate-us-boundary.ts defines the format of `offsets`. */
function decodeVertices(offsets: string): Vertex[] {
  const values = decode(offsets);
  const vertices: Vertex[] = [];
  let lonUnits = 0;
  let latUnits = 0;
  for (let index = 0; index < values.length; index += 2) {
    lonUnits += values[index] ?? 0;
    latUnits += values[index + 1] ?? 0;
    vertices.push([lonUnits / boundary.unitsPerDegree, latUnits / boundary.unitsPerDegree]);
  }
  return vertices;
}

/** Joins the sections into the closed rings of the boundary. */
export function listBoundaryRings(): Vertex[][] {
  const rings: Vertex[][] = [];
  for (const section of boundary.sections) {
    const vertices = decodeVertices(section.offsets);
    const lastRing = rings.at(-1);
    if (lastRing && !isDeepEqual(lastRing[0], lastRing.at(-1))) lastRing.push(...vertices.slice(1));
    else rings.push(vertices);
  }
  return rings;
}

/** Counts the edges of the line through `vertices` that cross due east of the position. */
function countEastwardCrossings({ lat, lon }: Position, vertices: Vertex[]): number {
  return vertices.filter((start, index) => {
    const end = vertices[index + 1] ?? start;
    const startsNorth = start[1] > lat;
    const endsNorth = end[1] > lat;
    if (startsNorth === endsNorth) return false;
    const fraction = (lat - start[1]) / (end[1] - start[1]);
    return start[0] + fraction * (end[0] - start[0]) > lon;
  }).length;
}

/** Tests `position` against the boundary of the US, its territories and their territorial sea. */
export function compareWithUsBoundary(
  position: Position,
  radiusNm: number,
): { isInside: boolean; isBoundaryWithinRadius: boolean } {
  const { south, north } = computeBoundsAround(position, radiusNm);
  // A section at other latitudes can affect neither result, so it is not decoded.
  const lines = boundary.sections
    .filter((section) => section.south <= north && section.north >= south)
    .map((section) => decodeVertices(section.offsets));
  return {
    isInside: sumBy(lines, (line) => countEastwardCrossings(position, line)) % 2 === 1,
    isBoundaryWithinRadius: lines.some((line) => computeLineDistanceNm(position, line) <= radiusNm),
  };
}
