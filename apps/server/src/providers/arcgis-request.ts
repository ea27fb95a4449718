import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { FetchError } from 'ofetch';
import { z } from 'zod';
import { fetchFromProvider } from './provider-fetch';

const TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_ATTEMPT_COUNT = 6;
/** The quota is per minute, and all users of the FAA's account share it. */
const QUOTA_DELAY_MS = 61 * SECOND_MS;
const SERVER_ERROR_DELAY_MS = 10 * SECOND_MS;

export type WaitForDelay = (delayMs: number) => Promise<void>;
type Query = Record<string, string | number | boolean>;

const errorBodySchema = z.object({
  code: z.number(),
  message: z.string().default(''),
  details: z.array(z.string()).nullish(),
});

/** An error that ArcGIS reported in the body of an HTTP 200 response. */
class ArcGisError extends Error {
  readonly statusCode: number;

  constructor(url: string, { code, message, details }: z.infer<typeof errorBodySchema>) {
    super(`ArcGIS error ${code} from ${url}: ${[message, ...(details ?? [])].join(' ')}`);
    this.statusCode = code;
  }
}

/** Returns null if a retry cannot help. */
function getRetryDelayMs(error: unknown): number | null {
  // ofetch does not wrap a network error or timeout that occurs while it reads the body.
  if (!(error instanceof ArcGisError || error instanceof FetchError)) return SERVER_ERROR_DELAY_MS;
  const { statusCode, message } = error;
  // The quota error also comes with code 400.
  if (statusCode === 429 || /too many requests|quota exceeded/i.test(message))
    return QUOTA_DELAY_MS;
  return statusCode === undefined || statusCode >= 500 ? SERVER_ERROR_DELAY_MS : null;
}

async function sendRequest(url: string, query: Query): Promise<unknown> {
  const response = await fetchFromProvider(url, {
    query,
    responseType: 'json',
    timeoutMs: TIMEOUT_MS,
  });
  const errorBody = z.object({ error: errorBodySchema }).safeParse(response._data).data?.error;
  if (errorBody) throw new ArcGisError(url, errorBody);
  return response._data;
}

/** Returns the JSON body. It waits and retries after a quota, server or network error. */
export async function fetchFromArcGis(
  url: string,
  query: Query,
  waitForDelay: WaitForDelay,
): Promise<unknown> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest(url, query);
    } catch (error) {
      const delayMs = getRetryDelayMs(error);
      if (delayMs === null || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await waitForDelay(delayMs);
    }
  }
}
