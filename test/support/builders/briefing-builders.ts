import { AIRSPACE_LAYERS } from '@drone-pilot/domain/airspace/airspace-layer';
import { SURFACE } from '@drone-pilot/domain/airspace/altitude';
import type { BriefingInput } from '@drone-pilot/domain/briefing/briefing-input';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { parseAwcMetar } from '@drone-pilot/domain/weather/awc-metar';
import { fromKeys } from 'remeda';
import { buildDrone } from './record-builders';
import { TEST_TIMESTAMP } from '../test-clock';

export const SITE_POSITION = { lat: 37.77, lon: -122.42 };
const REPORT_HEADER = {
  source: 'live',
  center: SITE_POSITION,
  fetchedAt: TEST_TIMESTAMP,
  isFallback: false,
};

/** Returns the timestamp `offsetMinutes` after TEST_TIMESTAMP. */
export function getOffsetTimestamp(offsetMinutes: number) {
  return new Date(Date.parse(TEST_TIMESTAMP) + offsetMinutes * MINUTE_MS).toISOString();
}

/** `metarFields` are in the format of the Aviation Weather Center. The TAF is VFR plus `tafPeriods`. */
export function buildWeather(metarFields = {}, tafPeriods = []) {
  const station = { id: 'KTST', name: 'Test station', position: SITE_POSITION };
  const fairFields = {
    icaoId: 'KTST',
    rawOb: 'KTST',
    obsTime: Date.parse(TEST_TIMESTAMP) / 1000,
    wdir: 270,
    wspd: 5,
    visib: '10+',
    temp: 15,
    clouds: [{ cover: 'FEW', base: 5000 }],
  };
  const fairPeriod = {
    ...parseAwcMetar(fairFields),
    startsAt: TEST_TIMESTAMP,
    endsAt: getOffsetTimestamp(1440),
    isTemporary: false,
  };
  const periods = [fairPeriod, ...tafPeriods.map((period) => ({ ...fairPeriod, ...period }))];
  return {
    ...REPORT_HEADER,
    observation: { station, metar: parseAwcMetar({ ...fairFields, ...metarFields }) },
    forecast: {
      station,
      taf: { stationId: 'KTST', raw: 'TAF KTST', issuedAt: TEST_TIMESTAMP, periods },
    },
  };
}

export function buildNotamReport(notams = []) {
  const defaults = {
    number: '01/001',
    locationId: 'TST',
    category: 'uas',
    startsAt: TEST_TIMESTAMP,
    endsAt: null,
    isEndEstimated: false,
    id: 'NMS_ID_1',
    text: 'AIRSPACE UAS SFC-400FT AGL',
    schedule: null,
    area: { center: SITE_POSITION, radiusNm: 1 },
    filedArea: null,
  };
  return {
    ...REPORT_HEADER,
    radiusNm: 5,
    notams: notams.map((notam) => ({ ...defaults, ...notam })),
  };
}

export function buildAirspace(matches = [], ageMinutes = 0) {
  const status = {
    dataDate: '2027-01-01',
    checkedAt: getOffsetTimestamp(-ageMinutes),
    source: 'live',
  };
  return { matches, layers: fromKeys(AIRSPACE_LAYERS, () => status), textOnlyTfrs: [] };
}

export function buildAreaMatch(kind, floor = SURFACE) {
  return {
    kind,
    distanceNm: 0,
    area: {
      name: 'Test area',
      floor,
      ceiling: null,
      timesOfUse: null,
      agency: null,
      startsAt: null,
      endsAt: null,
    },
  };
}

export function buildGridMatch(ceilingFt, hasLaanc = true) {
  return {
    kind: 'grid',
    distanceNm: 0,
    cell: {
      ceilingFt,
      hasLaanc,
      airportId: 'TST',
      airportName: 'Test airport',
      effectiveDate: null,
    },
  };
}

export function buildTfrMatch(startOffsetMinutes, distanceNm = 0) {
  const schedules = [
    { startsAt: getOffsetTimestamp(startOffsetMinutes), endsAt: null, dailyWindow: null },
  ];
  return {
    kind: 'tfr',
    distanceNm,
    tfr: { id: '7/0001', title: 'Test TFR', regulation: null, isParsed: true },
    area: { floor: SURFACE, ceiling: null, schedules },
  };
}

/** Without `overrides`, every rule finds nothing. */
export function buildBriefingInput(overrides = {}): BriefingInput {
  return {
    position: SITE_POSITION,
    currentTime: new Date(TEST_TIMESTAMP),
    pilot: { pilotCategory: 'part107', trainingDate: '2026-06-01' },
    drone: buildDrone({ maxWindKt: 20, registrationExpiryDate: '2029-01-01' }),
    weather: buildWeather(),
    notams: buildNotamReport(),
    airspace: buildAirspace(),
    ...overrides,
  };
}

export function buildSiteInput(matches, overrides = {}): BriefingInput {
  return buildBriefingInput({ airspace: buildAirspace(matches), ...overrides });
}

export function buildWindow(startOffsetMinutes: number, endOffsetMinutes: number) {
  return {
    startTime: new Date(getOffsetTimestamp(startOffsetMinutes)),
    endTime: new Date(getOffsetTimestamp(endOffsetMinutes)),
  };
}
