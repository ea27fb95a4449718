import {
  ofetch,
  type FetchOptions,
  type FetchResponse,
  type MappedResponseType,
  type ResponseType,
} from 'ofetch';

const USER_AGENT = 'DronePilotChecklist/1.0';

type ProviderRequest<Type extends ResponseType> = Pick<
  FetchOptions<Type>,
  'method' | 'query' | 'body'
> & {
  responseType: Type;
  headers?: Record<string, string>;
  /** Covers the response body too, which the `timeout` option of ofetch does not. */
  timeoutMs: number;
};

/** Sends one request to an external service, without retries. Rejects on a status of 400 or more. */
export function fetchFromProvider<Type extends ResponseType>(
  url: string,
  { timeoutMs, headers, ...options }: ProviderRequest<Type>,
): Promise<FetchResponse<MappedResponseType<Type, unknown>>> {
  return ofetch.raw<unknown, Type>(url, {
    ...options,
    headers: { 'user-agent': USER_AGENT, ...headers },
    signal: AbortSignal.timeout(timeoutMs),
    retry: false,
  });
}
