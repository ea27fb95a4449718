import { ApiError, errorResponseSchema } from '@drone-pilot/domain/api/api-error';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { createFetch } from 'ofetch';
import { isObjectType } from 'remeda';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  /** Parses the response body. Use `acknowledgementSchema` for a write without a result. */
  responseSchema: z.ZodType<Result>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an ApiError for the server's error response, or a NetworkError for no response of its own. */
  sendRequest: <Result>(path: string, request: ApiRequest<Result>) => Promise<Result>;
}

export class NetworkError extends Error {}

interface ApiClientOptions {
  apiUrl: string;
  fetch: typeof fetch;
  /** Returns null in a browser, which authenticates with its cookie. */
  getSessionToken: () => string | null;
}

export function createApiClient({ apiUrl, fetch, getSessionToken }: ApiClientOptions): ApiClient {
  const fetchJson = createFetch({
    fetch,
    defaults: { baseURL: apiUrl, credentials: 'include', retry: false, ignoreResponseError: true },
  });

  return {
    async sendRequest(path, { responseSchema, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }) {
      const sessionToken = getSessionToken();
      const headers = sessionToken ? { authorization: `Bearer ${sessionToken}` } : undefined;

      // The `timeout` option of ofetch stops applying once the headers arrive.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      const response = await fetchJson
        .raw<unknown>(path, { ...options, headers, signal: controller.signal })
        .catch((cause: unknown) => {
          throw new NetworkError(`no response from ${path}`, { cause });
        })
        .finally(() => clearTimeout(timer));

      // A proxy can send any status code, so only a body in the server's format counts. On Android,
      // Expo's fetch returns an interrupted body as partial or empty text, which ofetch passes through.
      const { ok, status, _data: body } = response;
      if (ok && isObjectType(body)) return responseSchema.parse(body);
      const error = errorResponseSchema.safeParse(body).data;
      if (error) throw new ApiError(status, error.code, error.message);
      throw new NetworkError(`HTTP ${status} from ${path} has no complete API response body`);
    },
  };
}
