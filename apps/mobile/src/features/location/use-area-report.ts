import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { roundPosition, type AreaReport } from '@drone-pilot/domain/weather/area-report';
import { useQuery, type FetchQueryOptions, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { firstBy, sortBy } from 'remeda';
import type { z } from 'zod';
import { useIsOnline } from '../../api/connectivity';
import { PERSISTED_QUERY_OPTIONS } from '../../api/query-persistence';
import { useUserSession, type UserSession } from '../../session/user-session';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

export interface AreaReportOptions<Report> {
  path: string;
  /** Null disables the request. */
  position: Position | null;
  /** `useAreaReport` only reads the cache, and makes no request. */
  isCacheOnly?: boolean;
  parameters?: Record<string, number>;
  responseSchema: z.ZodType<Report>;
  timeoutMs: number;
  /** Bounds the persisted cache, which is serialized as a whole after each response. */
  maxCachedReportCount: number;
  /** Whether a cached `report`, requested `distanceNm` from `position`, also applies there. */
  isReusable: (report: Report, distanceNm: number) => boolean;
  /** Selects among all cached reports after a failed request. The default is the newest reusable one. */
  selectFallback?: (cachedReports: Report[]) => Report | null;
  /** Whether `response` has no data, so that the result of `selectFallback` replaces it. */
  isEmpty?: (response: Report) => boolean;
}

export interface AreaReportState<Report> {
  /** The latest report that applies to the position, possibly from the cache. */
  report: Report | null;
  /** There is no report yet, and a request is in progress or waits for the screen's focus. */
  isLoading: boolean;
  /** The device is offline, the last request failed, or the server could not reach its provider. */
  hasRefreshFailed: boolean;
  refetch: () => Promise<unknown>;
}

export function getCachedReports<Report extends AreaReport>(
  queryClient: QueryClient,
  path: string,
): Report[] {
  return queryClient
    .getQueriesData<Report>({ queryKey: [path] })
    .flatMap(([, report]) => (report ? [report] : []));
}

function evictOldestReports(queryClient: QueryClient, path: string, maxCount: number): void {
  const queryCache = queryClient.getQueryCache();
  const unusedQueries = queryCache.findAll({
    queryKey: [path],
    predicate: (query) => query.getObserversCount() === 0 && query.state.fetchStatus === 'idle',
  });
  const newestFirst = sortBy(unusedQueries, [(query) => query.state.dataUpdatedAt, 'desc']);
  for (const query of newestFirst.slice(maxCount)) queryCache.remove(query);
}

/** Returns the query that requests and persists the report for the rounded `position`. */
export function buildAreaReportQuery<Report extends AreaReport>(
  { apiClient, queryClient }: UserSession,
  options: AreaReportOptions<Report>,
): FetchQueryOptions<Report> {
  const { path, position, responseSchema, timeoutMs, isEmpty, selectFallback } = options;
  const query = { ...(position && roundPosition(position)), ...options.parameters };
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [path, query],
    async queryFn(): Promise<Report> {
      const response = await apiClient.sendRequest(path, { query, responseSchema, timeoutMs });
      const fallback = isEmpty?.(response) && selectFallback?.(getCachedReports(queryClient, path));
      evictOldestReports(queryClient, path, options.maxCachedReportCount);
      return fallback ? { ...fallback, isFallback: true } : response;
    },
    staleTime: MINUTE_MS,
  };
}

/** Keeps the report of `buildAreaReportQuery` current while the screen has the focus. */
export function useAreaReport<Report extends AreaReport>(
  options: AreaReportOptions<Report>,
): AreaReportState<Report> {
  const { path, position, isReusable, selectFallback } = options;
  const session = useUserSession();
  const { queryClient } = session;
  const isOnline = useIsOnline();
  const { data, isError, errorUpdateCount, isPending, refetch } = useQuery({
    ...buildAreaReportQuery(session, options),
    enabled: position !== null && !options.isCacheOnly,
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.error || state.data?.isFallback ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS,
  });

  function findReusableReport(): Report | null {
    const reusableReports = getCachedReports<Report>(queryClient, path).filter(
      (cached) => position && isReusable(cached, computeDistanceNm(position, cached.center)),
    );
    const candidates = data ? [data, ...reusableReports] : reusableReports;
    return firstBy(candidates, [({ fetchedAt }) => fetchedAt, 'desc']) ?? null;
  }

  // A query without data leaves its error state during each retry.
  const hasRequestFailed = !isOnline || (data ? isError : errorUpdateCount > 0);
  const preferredReport = hasRequestFailed
    ? selectFallback?.(getCachedReports(queryClient, path))
    : data;
  const report = preferredReport ?? findReusableReport();
  return {
    report,
    isLoading: position !== null && isPending && report === null,
    hasRefreshFailed: hasRequestFailed || report?.isFallback === true,
    refetch: async () => position && refetch(),
  };
}
