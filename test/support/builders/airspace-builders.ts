import { AREA_DEFAULTS, type AirspaceArea } from '@drone-pilot/domain/airspace/airspace-area';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import { buildRectangle, computeBoundsAround } from '@drone-pilot/domain/geometry/geometry';
import { getGridCellIndex, type GridRecord } from '@drone-pilot/domain/airspace/grid';
import type { Tfr, TfrArea } from '@drone-pilot/domain/airspace/tfr';
import type { TfrSchedule } from '@drone-pilot/domain/airspace/tfr-schedule';

/** Every builder's shape contains this position by default. */
export const TEST_SITE = { lat: 40.504, lon: -100.504 };

export function buildSquare(center = TEST_SITE, halfSideNm = 1) {
  return buildRectangle(computeBoundsAround(center, halfSideNm));
}

export function buildArea(overrides: Partial<AirspaceArea> = {}): AirspaceArea {
  return {
    kind: 'prohibited',
    name: 'P-1',
    ...AREA_DEFAULTS,
    geometry: buildSquare(),
    ...overrides,
  };
}

/** Three cells in a row, from the one at TEST_SITE eastward. */
export function buildGridRecord(ceilingFt = 200): GridRecord {
  const { row, column } = getGridCellIndex(TEST_SITE);
  return {
    kind: 'grid',
    facility: { airportId: 'TST', airportName: 'Test Field', hasLaanc: true, effectiveDate: null },
    runs: [[row, column, 3, ceilingFt]],
  };
}

export function buildTfrArea(schedule: Partial<TfrSchedule> = {}): TfrArea {
  return {
    floor: SURFACE,
    ceiling: null,
    schedules: [{ startsAt: null, endsAt: null, dailyWindow: null, ...schedule }],
    geometry: buildSquare(),
  };
}

export function buildTfrRecord(overrides: Partial<Tfr> = {}) {
  const tfr: Tfr = {
    id: '7/0001',
    title: 'Test TFR',
    regulation: null,
    text: '',
    startsAt: null,
    endsAt: null,
    areas: [buildTfrArea()],
    isParsed: true,
    ...overrides,
  };
  return { kind: 'tfr', tfr } as const;
}

/** A GeoJSON feature as the FAA publishes it. */
export function buildSourceFeature(properties: object, geometry: object | null = buildSquare()) {
  return { type: 'Feature', properties, geometry };
}

/** Facility map features in a row, from the cell at TEST_SITE eastward. */
export function buildCellFeatures(cellCount: number, overrides = {}) {
  return Array.from({ length: cellCount }, (_, index) =>
    buildSourceFeature(
      {
        CEILING: 200,
        MAP_EFF: '8/6/2026',
        LATITUDE: TEST_SITE.lat,
        LONGITUDE: TEST_SITE.lon + index / 120,
        APT1_FAAID: 'TST',
        APT1_LAANC: 1,
        ...overrides,
      },
      null,
    ),
  );
}
