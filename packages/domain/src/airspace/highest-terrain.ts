import type { Position } from '../values/position';

const DENALI_ELEVATION_FT = 20_400;

/** The highest US ground in each box, rounded up. The first box that contains a position applies. */
const REGIONS = [
  // Florida and the Gulf coast.
  { south: 24, north: 31, west: -96, east: -79, elevationFt: 700 },
  // From the 100th meridian to the foot of the Appalachians.
  { south: 24, north: 50, west: -100, east: -86, elevationFt: 3200 },
  // Mount Mitchell.
  { south: 24, north: 50, west: -86, east: -66, elevationFt: 6700 },
  // Mount Whitney.
  { south: 24, north: 50, west: -126, east: -100, elevationFt: 14_600 },
  // Mauna Kea.
  { south: 18, north: 29, west: -179, east: -154, elevationFt: 13_900 },
  // Puerto Rico and the Virgin Islands.
  { south: 17, north: 19, west: -68, east: -64, elevationFt: 4400 },
  // Guam and the Northern Marianas.
  { south: 13, north: 21, west: 144, east: 147, elevationFt: 3300 },
];

/** Returns an upper bound of the ground's elevation at the position. The app has no terrain data. */
export function getMaxElevationFt({ lat, lon }: Position): number {
  const region = REGIONS.find(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  return region?.elevationFt ?? DENALI_ELEVATION_FT;
}
