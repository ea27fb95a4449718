import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Polygon } from 'geojson';
import { buildRectangle } from '../airspace/geometry';
import type { Position } from '../values/position';

// prettier-ignore
const CONTIGUOUS_STATES_RING = [
  [-126, 48.5], [-123.2, 48.3], [-123.3, 49.05], [-95.4, 49.05], [-95.2, 49.5], [-89.5, 48.1],
  [-88.3, 48.4], [-84, 46.6], [-82.3, 45.4], [-82.3, 42.6], [-82.6, 41.9], [-79.1, 42.8],
  [-79.2, 43.5], [-76.7, 43.8], [-76.3, 44.3], [-74.9, 45.05], [-71.5, 45.1], [-69.3, 47.6],
  [-67.7, 47.3], [-66.7, 44.7], [-79.7, 27], [-80, 24.2], [-97.4, 25.7], [-99.2, 26.3],
  [-101.5, 29.5], [-103.2, 28.8], [-104.6, 29.5], [-106.6, 31.65], [-108.2, 31.25],
  [-111.1, 31.25], [-114.9, 32.4], [-121, 32.45], [-126, 40], [-126, 48.5],
];

// prettier-ignore
const ALASKA_RING = [
  [-180, 50], [-180, 60], [-169.1, 65.5], [-169.1, 72], [-140.9, 72], [-140.9, 60.5],
  [-135, 59.9], [-129.8, 56.1], [-130.5, 54.5], [-180, 50],
];

/** Coarse outlines of the states and inhabited territories, with a strip beyond each border. */
const COVERAGE_OUTLINES: Polygon[] = [
  { type: 'Polygon', coordinates: [CONTIGUOUS_STATES_RING] },
  { type: 'Polygon', coordinates: [ALASKA_RING] },
  buildRectangle({ west: 172, south: 51, east: 180, north: 54 }), // Western Aleutians
  buildRectangle({ west: -179, south: 18, east: -154, north: 29 }), // Hawaii and Midway
  buildRectangle({ west: -68.1, south: 17.5, east: -64.55, north: 18.7 }), // Puerto Rico, Virgin Islands
  buildRectangle({ west: 144, south: 13, east: 147, north: 21 }), // Guam, Northern Marianas
  buildRectangle({ west: -171.2, south: -15, east: -168, north: -11 }), // American Samoa
];

/** The FAA's airspace data covers the US and its territories only. */
export function isWithinDataCoverage({ lat, lon }: Position): boolean {
  return COVERAGE_OUTLINES.some((outline) => booleanPointInPolygon([lon, lat], outline));
}
