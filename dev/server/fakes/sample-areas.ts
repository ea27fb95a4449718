import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import {
  buildCircle,
  buildRectangle,
  computeBoundsAround,
} from '@drone-pilot/domain/geometry/geometry';
import type { ChartedLayer } from '@drone-pilot/server/features/airspace/airspace-source';
import type { Feature, Polygon } from 'geojson';
import type { SampleAirport } from './sample-grid';

// Invented shapes with the FAA's property names, so they take the same path as real data.

const CHARTED_LIMITS = {
  LOWER_VAL: 0,
  LOWER_UOM: 'FT',
  LOWER_CODE: 'SFC',
  UPPER_VAL: 4000,
  UPPER_UOM: 'FT',
  UPPER_CODE: 'MSL',
};
const RESTRICTED_AREA = { ...CHARTED_LIMITS, TYPE_CODE: 'R', TIMESOFUSE: '0800 - 1700, MON - FRI' };
const SECURITY_LIMITS = { Floor: 'Surface', Ceiling: "400' AGL" };

function buildSquare(lat: number, lon: number, halfSideNm: number): Polygon {
  return buildRectangle(computeBoundsAround({ lat, lon }, halfSideNm));
}

export function generateClassFeature(airport: SampleAirport): Feature {
  return buildFeature(buildCircle(airport, airport.radiusNm), {
    ...CHARTED_LIMITS,
    NAME: `${airport.name} airspace`,
    LOCAL_TYPE: `CLASS_${airport.airspaceClass}`,
    WKHR_CODE: 'H24',
  });
}

export const SAMPLE_AREAS: Record<
  Exclude<ChartedLayer, 'facility-map' | 'class-airspace'>,
  Feature[]
> = {
  'special-use': [
    buildFeature(buildSquare(37.9, -122.6, 1), {
      ...CHARTED_LIMITS,
      NAME: 'Sample P-1',
      TYPE_CODE: 'P',
    }),
    buildFeature(buildSquare(37.95, -122.7, 1.5), { ...RESTRICTED_AREA, NAME: 'Sample R-1' }),
    buildFeature(buildSquare(37.85, -122.05, 2), {
      ...RESTRICTED_AREA,
      NAME: 'Sample R-2',
      LOWER_VAL: 1500,
    }),
    buildFeature(buildSquare(37.88, -121.92, 2), {
      ...RESTRICTED_AREA,
      NAME: 'Sample R-3',
      LOWER_VAL: 2000,
      LOWER_CODE: 'MSL',
    }),
  ],
  'security-restrictions': [
    buildFeature(buildSquare(37.8267, -122.4228, 0.3), {
      ...SECURITY_LIMITS,
      Base: 'Sample island station',
    }),
  ],
  'security-restrictions-part-time': [
    buildFeature(buildSquare(38.05, -122.02, 1), {
      ...SECURITY_LIMITS,
      Base: 'Sample terminal',
      ACTIVETIME: '2025-01-06T08:00:00Z',
      ENDTIME: '2025-01-08T08:00:00Z',
    }),
  ],
  stadiums: [
    buildFeature({ type: 'Point', coordinates: [-121.9694, 37.4033] }, { NAME: 'Sample stadium' }),
  ],
  fria: [
    buildFeature(buildSquare(37.4, -122.3, 0.25), {
      refNumber: 'SAMPLE-1',
      title: 'Sample flying field',
      endDate: null,
    }),
    buildFeature(buildSquare(37.35, -122.3, 0.25), {
      refNumber: 'SAMPLE-2',
      title: 'Sample expired field',
      endDate: '2024-01-01T00:00:00Z',
    }),
  ],
};
