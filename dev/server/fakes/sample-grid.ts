import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import { buildRectangle, computeBoundsAround } from '@drone-pilot/domain/geometry/geometry';
import {
  computeRunBounds,
  getGridCellIndex,
  GRID_CEILINGS_FT,
} from '@drone-pilot/domain/airspace/grid';
import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import type { Feature } from 'geojson';

export interface SampleAirport extends Position {
  id: string;
  name: string;
  airspaceClass: 'B' | 'C' | 'D' | 'E2';
  radiusNm: number;
  hasLaanc: boolean;
}

export const SAMPLE_AIRPORTS: SampleAirport[] = [
  {
    id: 'SFO',
    name: 'Sample San Francisco',
    lat: 37.6189,
    lon: -122.375,
    airspaceClass: 'B',
    radiusNm: 5.5,
    hasLaanc: true,
  },
  {
    id: 'OAK',
    name: 'Sample Oakland',
    lat: 37.7213,
    lon: -122.2208,
    airspaceClass: 'C',
    radiusNm: 4,
    hasLaanc: true,
  },
  {
    id: 'SQL',
    name: 'Sample San Carlos',
    lat: 37.5119,
    lon: -122.2495,
    airspaceClass: 'D',
    radiusNm: 3,
    hasLaanc: false,
  },
  {
    id: 'HAF',
    name: 'Sample Half Moon Bay',
    lat: 37.5134,
    lon: -122.5011,
    airspaceClass: 'E2',
    radiusNm: 3,
    hasLaanc: true,
  },
];

/** Returns facility map features whose ceilings rise in nine rings from the airport outward. */
export function generateGridFeatures(airport: SampleAirport): Feature[] {
  const { west, south, east, north } = computeBoundsAround(airport, airport.radiusNm);
  const southWest = getGridCellIndex({ lat: south, lon: west });
  const northEast = getGridCellIndex({ lat: north, lon: east });
  const airportProperties = {
    APT1_FAAID: airport.id,
    APT1_NAME: airport.name,
    APT1_LAANC: Number(airport.hasLaanc),
  };

  const features: Feature[] = [];
  for (let row = southWest.row; row <= northEast.row; row++) {
    for (let column = southWest.column; column <= northEast.column; column++) {
      const cell = computeRunBounds([[row, column, 1, 0]]);
      const center = { lat: (cell.south + cell.north) / 2, lon: (cell.west + cell.east) / 2 };
      const radiusFraction = computeDistanceNm(airport, center) / airport.radiusNm;
      const ceilingFt = GRID_CEILINGS_FT[Math.floor(radiusFraction * GRID_CEILINGS_FT.length)];
      if (ceilingFt === undefined) continue;
      features.push(
        buildFeature(buildRectangle(cell), { ...airportProperties, CEILING: ceilingFt }),
      );
    }
  }
  return features;
}
