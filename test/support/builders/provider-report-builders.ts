import { TEST_TIMESTAMP } from '../test-clock';

export const TEST_EPOCH_SECONDS = Date.parse(TEST_TIMESTAMP) / 1000;

const VFR_CONDITIONS = {
  wdir: 280,
  wspd: 12,
  visib: '10+',
  clouds: [{ cover: 'FEW', base: 5000 }],
};

/** A VFR report in the Aviation Weather Center's JSON format. */
export function buildAwcMetar(overrides = {}) {
  return {
    icaoId: 'KSFO',
    rawOb: 'METAR KSFO 051800Z 28012KT 10SM FEW050 14/10 A3001',
    obsTime: TEST_EPOCH_SECONDS,
    ...VFR_CONDITIONS,
    ...overrides,
  };
}

/** A VFR forecast group between two hours after TEST_TIMESTAMP. */
export function buildAwcTafGroup(startHour: number, endHour: number, overrides = {}) {
  return {
    timeFrom: TEST_EPOCH_SECONDS + startHour * 3600,
    timeTo: TEST_EPOCH_SECONDS + endHour * 3600,
    fcstChange: null,
    ...VFR_CONDITIONS,
    ...overrides,
  };
}

export function buildAwcTaf(overrides = {}) {
  return {
    icaoId: 'KSFO',
    rawTAF: 'TAF KSFO 051800Z 0518/0618 28012KT P6SM FEW050',
    issueTime: TEST_TIMESTAMP,
    fcsts: [buildAwcTafGroup(0, 24)],
    ...overrides,
  };
}

/** A NOTAM Management Service feature that is in force at TEST_TIMESTAMP, by default at SFO. */
export function buildNmsFeature(
  overrides = {},
  { coordinates = [-122.375, 37.619], notamTranslation = [] as object[] } = {},
) {
  const notam = {
    id: 'NMS_ID_0000000000000001',
    number: '01/001',
    type: 'N',
    classification: 'DOM',
    location: 'SFO',
    effectiveStart: '2027-01-01T00:00:00.000Z',
    effectiveEnd: '2027-02-01T00:00:00Z',
    text: 'TWY A CLSD',
    ...overrides,
  };
  return {
    type: 'Feature',
    properties: { coreNOTAMData: { notam, notamTranslation } },
    geometry: { type: 'GeometryCollection', geometries: [{ type: 'Point', coordinates }] },
  };
}

export function buildNmsResponse(features: object[]) {
  return { status: 'Success', data: features.length > 0 ? { geojson: features } : {} };
}
