import { Readable } from 'node:stream';
import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { readNmsFeatures } from '@drone-pilot/domain/notams/nms-response';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type Clock } from '@drone-pilot/domain/values/time';
import { FetchError } from 'ofetch';
import { z } from 'zod';
import { BulkLoadRefusedError, type NotamSource } from '../features/notams/notam-source';
import { readBulkFile } from './nms-bulk-file';
import { fetchFromProvider } from './provider-fetch';

export const NMS_URL = 'https://api-nms.aim.faa.gov';

/** INTERNATIONAL is omitted: it is worldwide, and its US records are mostly copies. */
const CLASSIFICATIONS = ['DOMESTIC', 'FDC', 'MILITARY'];

const TOKEN_TIMEOUT_MS = 15 * SECOND_MS;
/** The service itself answers 408 after 30 s. */
const QUERY_TIMEOUT_MS = MINUTE_MS;
const DOWNLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const BULK_URL_LIFETIME_MS = 5 * MINUTE_MS;
const TOKEN_RENEWAL_MARGIN_MS = MINUTE_MS;
/** The service answers 429 to requests that are less than a second apart. */
const BULK_REQUEST_DELAY_MS = 1200;

/** The service sends `expires_in` as a string. */
const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.coerce.number() });
const bulkResponseSchema = z.object({ data: z.object({ url: z.string() }) });

interface NmsOptions {
  baseUrl: string;
  clientId: string;
  clientSecret: string;
  clock: Clock;
  waitForDelay?: (delayMs: number) => Promise<void>;
}

/** A client for the NOTAM Management Service. */
export function createNmsNotamSource({
  baseUrl,
  clientId,
  clientSecret,
  clock,
  waitForDelay = waitForTimeout,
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

  async function ensureAccess(): Promise<void> {
    if (clock.getCurrentTime().getTime() >= renewalTimeMs) await renewToken();
  }

  /** Repeats `sendRequest` once with a new token if the service has revoked the current one. */
  async function sendAuthorized<Result>(
    sendRequest: (authorization: string) => Promise<Result>,
  ): Promise<Result> {
    await ensureAccess();
    try {
      // The token response's `token_type` is not "Bearer", so it is not echoed.
      return await sendRequest(`Bearer ${accessToken}`);
    } catch (error) {
      if (!(error instanceof FetchError && error.statusCode === 401)) throw error;
      await renewToken();
      return sendRequest(`Bearer ${accessToken}`);
    }
  }

  async function queryNotams(query: Record<string, string>): Promise<unknown> {
    const response = await sendAuthorized((authorization) =>
      fetchFromProvider(`${baseUrl}/nmsapi/v1/notams`, {
        query,
        headers: { authorization, nmsResponseFormat: 'GEOJSON' },
        responseType: 'json',
        timeoutMs: QUERY_TIMEOUT_MS,
      }),
    );
    return response._data;
  }

  return {
    id: baseUrl,
    dataSource: 'live',
    maxBulkAgeMs: HOUR_MS,
    ensureAccess,
    bulkFileNames: CLASSIFICATIONS,
    async requestBulkFile(classification) {
      await waitForDelay(BULK_REQUEST_DELAY_MS);
      const response = await queryNotams({ classification, allowRedirect: 'false' }).catch(
        (cause: unknown) => {
          throw new BulkLoadRefusedError(`the bulk query for ${classification} failed`, { cause });
        },
      );
      return {
        url: bulkResponseSchema.parse(response).data.url,
        expiresAt: new Date(clock.getCurrentTime().getTime() + BULK_URL_LIFETIME_MS).toISOString(),
      };
    },
    async *streamBulkFile(url) {
      // Only the path is used, so that the token never goes to another host. It may lack "/nmsapi".
      const { pathname, search } = new URL(url, baseUrl);
      const fileUrl = `${baseUrl}/nmsapi${pathname.replace(/^\/nmsapi/, '')}${search}`;
      const response = await sendAuthorized((authorization) =>
        fetchFromProvider(fileUrl, {
          headers: { authorization },
          responseType: 'stream',
          timeoutMs: DOWNLOAD_TIMEOUT_MS,
        }),
      );
      yield* readBulkFile(Readable.from(response._data ?? [], { objectMode: false }));
    },
    async fetchChangedFeatures(since) {
      const lastUpdatedDate = since.toISOString().replace(/\.\d+Z$/, 'Z');
      return readNmsFeatures(await queryNotams({ lastUpdatedDate }));
    },
  };
}
