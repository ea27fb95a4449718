import { ApiError, errorResponseSchema } from '@drone-pilot/domain/api/api-error';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { createFetch } from 'ofetch';
import type { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

export interface ApiRequest<Result> {
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string | number | boolean | undefined>;
  body?: object;
  /** Parses the response body. Use `z.unknown()` for a response without one. */
  responseSchema: z.ZodType<Result>;
  /** Covers the whole exchange, including the response body. */
  timeoutMs?: number;
}

export interface ApiClient {
  /** Rejects with an ApiError for an error response, or a NetworkError for no complete one. */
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

      // On Android, Expo's fetch returns the partial body of an interrupted response. ofetch passes
      // invalid JSON through as a string.
      if (response.ok && typeof response._data === 'string' && response._data !== '')
        throw new NetworkError(`response body from ${path} is not complete JSON`);
      if (response.ok) return responseSchema.parse(response._data);
      const error = errorResponseSchema.safeParse(response._data).data;
      throw new ApiError(
        response.status,
        error?.code ?? 'unknown',
        error?.message ?? `HTTP ${response.status} from ${path}`,
      );
    },
  };
}
