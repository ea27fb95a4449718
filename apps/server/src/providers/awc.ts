import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { parseAwcMetar } from '@drone-pilot/domain/weather/awc-metar';
import { parseAwcTaf } from '@drone-pilot/domain/weather/awc-taf';
import { WEATHER_TIMEOUT_MS } from '@drone-pilot/domain/weather/weather-report';
import { sortBy, uniqueBy } from 'remeda';
import { z } from 'zod';
import type { WeatherSource } from '../features/weather/weather-source';
import { parseAwcStationFile } from './awc-stations';
import { fetchFromProvider } from './provider-fetch';

export const AWC_URL = 'https://aviationweather.gov';

/** Leaves time for the server's cached report to reach the app within the app's timeout. */
const DEFAULT_TIMEOUT_MS = WEATHER_TIMEOUT_MS - SECOND_MS;

/** Skips a malformed row, so that it cannot hide other stations. Throws if every row is malformed. */
function parseRows<Report>(rows: unknown[], parseReport: (row: unknown) => Report): Report[] {
  const reports: Report[] = [];
  let lastError: unknown;
  for (const row of rows) {
    try {
      reports.push(parseReport(row));
    } catch (error) {
      lastError = error;
    }
  }
  if (rows.length > 0 && reports.length === 0) {
    throw new Error(`all ${rows.length} rows of the AWC response are malformed`, {
      cause: lastError,
    });
  }
  return reports;
}

function selectLatestReports<Report extends { stationId: string }>(
  reports: Report[],
  getTimestamp: (report: Report) => string,
): Report[] {
  return uniqueBy(sortBy(reports, [getTimestamp, 'desc']), (report) => report.stationId);
}

/** A client for the Aviation Weather Center's Data API and station file, which need no key. */
export function createAwcWeatherSource(
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): WeatherSource {
  async function fetchRows(product: 'metar' | 'taf', stationIds: string[]): Promise<unknown[]> {
    const response = await fetchFromProvider(`${baseUrl}/api/data/${product}`, {
      query: { ids: stationIds.join(), format: 'json' },
      responseType: 'json',
      timeoutMs,
    });
    // If no station has a report, the status is 204 and there is no body.
    return response.status === 204 ? [] : z.array(z.unknown()).parse(response._data);
  }

  return {
    dataSource: 'live',
    async fetchMetars(stationIds) {
      const metars = parseRows(await fetchRows('metar', stationIds), parseAwcMetar);
      return selectLatestReports(metars, (metar) => metar.observedAt ?? '');
    },
    async fetchTafs(stationIds) {
      const tafs = parseRows(await fetchRows('taf', stationIds), parseAwcTaf);
      return selectLatestReports(tafs, (taf) => taf.issuedAt);
    },
    async fetchStations() {
      const response = await fetchFromProvider(`${baseUrl}/data/cache/stations.cache.json.gz`, {
        responseType: 'arrayBuffer',
        timeoutMs,
      });
      return parseAwcStationFile(Buffer.from(response._data ?? new ArrayBuffer(0)));
    },
  };
}
