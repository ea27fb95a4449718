import { parseNwsGridpoint } from '@drone-pilot/domain/forecast/nws-gridpoint';
import { FORECAST_TIMEOUT_MS } from '@drone-pilot/domain/forecast/site-forecast';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { FetchError } from 'ofetch';
import { round } from 'remeda';
import { z } from 'zod';
import type { ForecastSource } from '../features/forecast/forecast-source';
import { fetchFromProvider } from './provider-fetch';

export const NWS_URL = 'https://api.weather.gov';

/** After two requests, the server's cached forecast still reaches the app within its timeout. */
const DEFAULT_TIMEOUT_MS = (FORECAST_TIMEOUT_MS - SECOND_MS) / 2;
const MAX_COORDINATE_DECIMAL_COUNT = 4;

const pointSchema = z.object({ properties: z.object({ forecastGridData: z.url().nullable() }) });

/** A client for the National Weather Service's API, which needs no key. A cell's ID is its path. */
export function createNwsForecastSource(
  baseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): ForecastSource {
  const { origin } = new URL(baseUrl);

  /** Returns null for status 404, which the API sends outside its coverage and for marine cells. */
  async function fetchResource<Value>(
    path: string,
    parseBody: (body: unknown) => Value,
  ): Promise<Value | null> {
    try {
      const response = await fetchFromProvider(`${origin}${path}`, {
        headers: { accept: 'application/geo+json' },
        responseType: 'json',
        timeoutMs,
      });
      return parseBody(response._data);
    } catch (error) {
      if (error instanceof FetchError && error.status === 404) return null;
      throw error;
    }
  }

  function parseGridPath(body: unknown): string | null {
    const { forecastGridData } = pointSchema.parse(body).properties;
    if (forecastGridData === null) return null;
    const url = new URL(forecastGridData);
    if (url.origin !== origin) {
      throw new Error(`forecastGridData must have the origin ${origin}, received ${url.origin}`);
    }
    return url.pathname;
  }

  return {
    dataSource: 'live',
    findGridCell({ lat, lon }) {
      const coordinates = [lat, lon].map((degrees) => round(degrees, MAX_COORDINATE_DECIMAL_COUNT));
      return fetchResource(`/points/${coordinates.join()}`, parseGridPath);
    },
    fetchForecast: (cellId) => fetchResource(cellId, parseNwsGridpoint),
  };
}
