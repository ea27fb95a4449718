import { parseNmsResponse } from '@drone-pilot/domain/notams/nms-response';
import { findNearbyItems } from '@drone-pilot/domain/search/nearby';
import type { Position } from '@drone-pilot/domain/values/position';
import { DAY_MS, HOUR_MS, type Clock } from '@drone-pilot/domain/values/time';
import type { Station } from '@drone-pilot/domain/weather/weather-report';
import { readBundledList } from '@drone-pilot/server/bundled-data';
import type { NotamSource } from '@drone-pilot/server/features/notams/notam-source';

/** Formats `degrees` as degrees, minutes and 00 seconds, in `digitCount` digits. */
function formatAngle(degrees: number, digitCount: number): string {
  const minutes = Math.round(Math.abs(degrees) * 60);
  return String(Math.floor(minutes / 60) * 10_000 + (minutes % 60) * 100).padStart(digitCount, '0');
}

function formatCoordinates({ lat, lon }: Position): string {
  return `${formatAngle(lat, 6)}${lat < 0 ? 'S' : 'N'}${formatAngle(lon, 7)}${lon < 0 ? 'W' : 'E'}`;
}

function createAirportFeatures({ id, position }: Station, currentMs: number): unknown[] {
  const location = id.replace(/^K/, '');
  const coordinates = formatCoordinates(position);
  const getTimestamp = (dayOffset: number): string =>
    new Date(currentMs - (currentMs % HOUR_MS) + dayOffset * DAY_MS).toISOString();
  const notices = [
    { text: 'TWY A EDGE MARKINGS NOT STD', effectiveEnd: 'PERM' },
    { text: 'AD AP ABN U/S', effectiveStart: getTimestamp(1) },
    { text: `OBST CRANE ${coordinates} UNKNOWN (180FT AGL) FLAGGED AND LGTD`, estimated: 'true' },
    {
      text: `AIRSPACE UAS WI AN AREA DEFINED AS 1NM RADIUS OF ${coordinates} SFC-400FT AGL DLY 1400-0200`,
    },
  ];
  return notices.map((notice, index) => {
    const number = `01/00${index + 1}`;
    const notam = {
      id: `${id}-${number}`,
      number,
      location,
      classification: 'DOM',
      effectiveStart: getTimestamp(-2),
      effectiveEnd: getTimestamp(5),
      ...notice,
    };
    const notamTranslation = [{ simpleText: `!${location} ${number} ${location} ${notice.text}` }];
    return {
      geometry: { coordinates: [position.lon, position.lat] },
      properties: { coreNOTAMData: { notam, notamTranslation } },
    };
  });
}

/** Each airport with a weather station has the same four notices. */
export function createFakeNotamSource(clock: Clock): NotamSource {
  const stations = readBundledList('stations');
  return {
    dataSource: 'sample',
    fetchNotams({ center, radiusNm }) {
      const currentTime = clock.getCurrentTime();
      const geojson = findNearbyItems(stations, center, radiusNm).flatMap((station) =>
        createAirportFeatures(station, currentTime.getTime()),
      );
      return Promise.resolve(
        parseNmsResponse({ status: 'Success', data: { geojson } }, currentTime),
      );
    },
  };
}
