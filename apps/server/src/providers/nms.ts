import { parseNmsResponse } from '@drone-pilot/domain/notams/nms-response';
import type { Circle, Notam } from '@drone-pilot/domain/notams/notam';
import { MINUTE_MS, SECOND_MS, type Clock } from '@drone-pilot/domain/values/time';
import { FetchError } from 'ofetch';
import { z } from 'zod';
import type { NotamSource } from '../features/notams/notam-source';
import { fetchFromProvider } from './provider-fetch';

export const NMS_URL = 'https://api-nms.aim.faa.gov';

const TOKEN_TIMEOUT_MS = 5 * SECOND_MS;
const QUERY_TIMEOUT_MS = 12 * SECOND_MS;
const TOKEN_RENEWAL_MARGIN_MS = MINUTE_MS;

/** The service sends `expires_in` as a string. */
const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });

interface NmsOptions {
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  clock: Clock;
}

/** A client for the NOTAM Management Service. */
export function createNmsNotamSource({
  baseUrl,
  clientId,
  clientSecret,
  clock,
}: NmsOptions): NotamSource {
  let accessToken = '';
  let renewalTimeMs = 0;

  async function renewToken(): Promise<void> {
    const credentials = Buffer.from(`${clientId}:${clientSecret}`).toString('base64');
    const response = await fetchFromProvider(`${baseUrl}/v1/auth/token`, {
      method: 'POST',
      headers: {
        authorization: `Basic ${credentials}`,
        'content-type': 'application/x-www-form-urlencoded',
      },
      body: 'grant_type=client_credentials',
      responseType: 'json',
      timeoutMs: TOKEN_TIMEOUT_MS,
    });
    const token = tokenResponseSchema.parse(response._data);
    accessToken = token.access_token;
    renewalTimeMs =
      clock.getCurrentTime().getTime() + token.expires_in * SECOND_MS - TOKEN_RENEWAL_MARGIN_MS;
  }

  async function queryNotams({ center, radiusNm }: Circle): Promise<Notam[]> {
    const response = await fetchFromProvider(`${baseUrl}/nmsapi/v1/notams`, {
      query: { latitude: center.lat, longitude: center.lon, radius: radiusNm },
      // The token response's `token_type` is not "Bearer", so it is not echoed.
      headers: { authorization: `Bearer ${accessToken}`, nmsResponseFormat: 'GEOJSON' },
      responseType: 'json',
      timeoutMs: QUERY_TIMEOUT_MS,
    });
    return parseNmsResponse(response._data, clock.getCurrentTime());
  }

  return {
    dataSource: 'live',
    async fetchNotams(area) {
      if (clock.getCurrentTime().getTime() >= renewalTimeMs) await renewToken();
      try {
        return await queryNotams(area);
      } catch (error) {
        if (!(error instanceof FetchError && error.statusCode === 401)) throw error;
        await renewToken();
        return queryNotams(area);
      }
    },
  };
}
