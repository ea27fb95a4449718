import { computeDistanceNm, type Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { roundPosition, type AreaReport } from '@drone-pilot/domain/weather/area-report';
import { useQuery, type QueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { firstBy, sortBy } from 'remeda';
import type { z } from 'zod';
import { useIsOnline } from '../../api/connectivity';
import { PERSISTED_QUERY_OPTIONS } from '../../api/query-persistence';
import { useUserSession } from '../../session/user-session';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

interface AreaReportOptions<Report> {
  path: string;
  /** Null disables the request. */
  position: Position | null;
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

/** Requests and persists the report for the rounded `position`, while the screen has the focus. */
export function useAreaReport<Report extends AreaReport>({
  path,
  position,
  parameters,
  maxCachedReportCount,
  isReusable,
  selectFallback,
  isEmpty,
  ...requestOptions
}: AreaReportOptions<Report>): AreaReportState<Report> {
  const { apiClient, queryClient } = useUserSession();
  const isOnline = useIsOnline();
  const query = { ...(position && roundPosition(position)), ...parameters };
  const { data, isError, errorUpdateCount, isPending, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [path, query],
    enabled: position !== null,
    subscribed: useIsFocused(),
    async queryFn(): Promise<Report> {
      const response = await apiClient.sendRequest(path, { query, ...requestOptions });
      const fallback = isEmpty?.(response) && selectFallback?.(getCachedReports(queryClient, path));
      evictOldestReports(queryClient, path, maxCachedReportCount);
      return fallback ? { ...fallback, isFallback: true } : response;
    },
    staleTime: MINUTE_MS,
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
