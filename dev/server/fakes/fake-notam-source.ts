import type { Position } from '@drone-pilot/domain/values/position';
import { DAY_MS, HOUR_MS, type Clock } from '@drone-pilot/domain/values/time';
import { readBundledList, type Airport } from '@drone-pilot/server/bundled-data';
import type { NotamSource } from '@drone-pilot/server/features/notams/notam-source';

const MIN_TOTAL_RUNWAY_LENGTH_FT = 20_000;

const NATIONWIDE_NOTICES = [
  { text: 'SPECIAL NOTICE. UAS PILOTS ARE ADVISED TO AVOID POWER PLANTS' },
];

type NoticeFields = { text: string } & Record<string, string | undefined>;

/** Formats `degrees` as degrees, minutes and 00 seconds, in `digitCount` digits. */
function formatAngle(degrees: number, digitCount: number): string {
  const minutes = Math.round(Math.abs(degrees) * 60);
  return String(Math.floor(minutes / 60) * 10_000 + (minutes % 60) * 100).padStart(digitCount, '0');
}

export function formatCoordinates({ lat, lon }: Position): string {
  return `${formatAngle(lat, 6)}${lat < 0 ? 'S' : 'N'}${formatAngle(lon, 7)}${lon < 0 ? 'W' : 'E'}`;
}

function getDayTimestamp(currentMs: number, dayOffset: number): string {
  return new Date(currentMs - (currentMs % HOUR_MS) + dayOffset * DAY_MS).toISOString();
}

function createFeatures(location: string, notices: NoticeFields[], currentMs: number): unknown[] {
  return notices.map((notice, index) => {
    const number = `01/00${index + 1}`;
    const notam = {
      id: `${location}-${index + 1}`,
      number,
      location,
      classification: 'DOM',
      effectiveStart: getDayTimestamp(currentMs, -2),
      effectiveEnd: getDayTimestamp(currentMs, 5),
      ...notice,
    };
    const notamTranslation = [{ simpleText: `!${location} ${number} ${location} ${notice.text}` }];
    return { properties: { coreNOTAMData: { notam, notamTranslation } } };
  });
}

function createAirportFeatures({ faaId, position }: Airport, currentMs: number): unknown[] {
  const coordinates = formatCoordinates(position);
  const notices = [
    { text: 'TWY A EDGE MARKINGS NOT STD', effectiveEnd: 'PERM' },
    { text: 'AD AP ABN U/S', effectiveStart: getDayTimestamp(currentMs, 1) },
    { text: `OBST CRANE ${coordinates} UNKNOWN (180FT AGL) FLAGGED AND LGTD`, estimated: 'true' },
    {
      text: `AIRSPACE UAS WI AN AREA DEFINED AS 1NM RADIUS OF ${coordinates} SFC-400FT AGL DLY 1400-0200`,
    },
  ];
  return createFeatures(faaId, notices, currentMs);
}

/** Each large airport has the same four notices, and one nationwide notice has no location. */
export function createFakeNotamSource(clock: Clock): NotamSource {
  return {
    id: 'sample',
    dataSource: 'sample',
    maxBulkAgeMs: 0,
    ensureAccess: () => Promise.resolve(),
    bulkFileNames: ['sample'],
    requestBulkFile: (fileName) =>
      Promise.resolve({ url: fileName, expiresAt: clock.getCurrentTime().toISOString() }),
    streamBulkFile() {
      const currentMs = clock.getCurrentTime().getTime();
      const airportFeatures = readBundledList('airports')
        .filter((airport) => airport.totalRunwayLengthFt >= MIN_TOTAL_RUNWAY_LENGTH_FT)
        .flatMap((airport) => createAirportFeatures(airport, currentMs));
      return [...airportFeatures, ...createFeatures('FDC', NATIONWIDE_NOTICES, currentMs)];
    },
    fetchChangedFeatures: () => Promise.resolve([]),
  };
}
