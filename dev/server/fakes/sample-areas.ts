import type { Airfield } from '@drone-pilot/domain/airspace/airfield';
import { buildFeature } from '@drone-pilot/domain/geometry/geojson-features';
import {
  buildCircle,
  buildRectangle,
  computeBoundsAround,
} from '@drone-pilot/domain/geometry/geometry';
import { DAY_MS } from '@drone-pilot/domain/values/time';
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

const SAMPLE_VENUES = [
  { name: 'Sample ballpark', coordinates: [-121.8, 37.25], eventDayOffset: 0 },
  { name: 'Sample speedway', coordinates: [-122.45, 38.16], eventDayOffset: 5 },
];

/** Each event lasts one UTC day, so that the first is in progress at any time on `date`. */
export function generateEventFeatures(date: string): Feature[] {
  return SAMPLE_VENUES.map(({ name, coordinates, eventDayOffset }) => {
    const startMs = Date.parse(date) + eventDayOffset * DAY_MS;
    return buildFeature(
      { type: 'Point', coordinates },
      { VENUE: name, EVENT_NAME: 'Sample event', GAME_DATE: startMs, END_DATE: startMs + DAY_MS },
    );
  });
}

export const SAMPLE_AIRFIELDS: Airfield[] = [
  {
    kind: 'airfield',
    name: 'Sample coastal',
    type: 'airport',
    isPublic: true,
    position: { lat: 37.5134, lon: -122.5012 },
  },
  {
    kind: 'airfield',
    name: 'Sample hospital',
    type: 'heliport',
    isPublic: false,
    position: { lat: 37.7557, lon: -122.4048 },
  },
];

export const SAMPLE_AREAS: Record<
  Exclude<ChartedLayer, 'facility-map' | 'class-airspace' | 'stadium-events' | 'airports'>,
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
    ...SAMPLE_VENUES.map(({ name, coordinates }) =>
      buildFeature({ type: 'Point', coordinates }, { NAME: name }),
    ),
  ],
  'national-parks': [
    buildFeature(buildSquare(38.05, -122.85, 3), { UNIT_NAME: 'Sample seashore' }),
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
