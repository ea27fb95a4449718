import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import {
  downloadChangedLayers,
  type DownloadProgress,
} from '@drone-pilot/local-store/airspace/airspace-download';
import { getLayerStatuses } from '@drone-pilot/local-store/airspace/airspace-queries';
import { isCorruptionError } from '@drone-pilot/local-store/sqlite/corruption';
import { partialMatchKey, useQuery, type QueryKey, type QueryState } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { createRequiredContext } from '../../create-required-context';
import { useUserSession } from '../../session/user-session';
import { AIRSPACE_QUERY_KEY } from './airspace-queries';
import { createAirspaceTransport } from './airspace-transport';
import { getAirspaceStore } from './get-airspace-store';

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_RETRY_INTERVAL_MS = MINUTE_MS;

interface AirspaceDownload {
  /** Null unless chunks are being downloaded. */
  progress: DownloadProgress | null;
  /** Whether the latest attempt failed. The stored data is unaffected. */
  hasFailed: boolean;
  /** Never rejects. */
  refreshAirspace: () => Promise<unknown>;
}

const [AirspaceDownloadContext, useAirspaceDownload] =
  createRequiredContext<AirspaceDownload>('AirspaceDownloadContext');
export { useAirspaceDownload };

interface DownloadResult {
  hasAllLayers: boolean;
}

/** Polls with exponential backoff while a layer is missing, as the server may be importing it. */
function computeRefreshIntervalMs(state: QueryState<DownloadResult>): number {
  if (state.data?.hasAllLayers && !state.error) return REFRESH_INTERVAL_MS;
  const attemptCount = state.dataUpdateCount + state.errorUpdateCount;
  return Math.min(2 ** attemptCount * SECOND_MS, MAX_RETRY_INTERVAL_MS);
}

/** Downloads changed layers on mount, reconnection, return to the foreground and at an interval. */
export function AirspaceProvider({ children }: PropsWithChildren): ReactNode {
  const { sqlite } = useAppServices();
  const { apiClient, queryClient } = useUserSession();
  const [progress, setProgress] = useState<DownloadProgress | null>(null);

  async function refetchAirspaceQueries(): Promise<void> {
    // Invalidation alone would keep the result of a first read that started before the write.
    await queryClient.cancelQueries({ queryKey: AIRSPACE_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: AIRSPACE_QUERY_KEY });
  }

  async function downloadAirspace(signal: AbortSignal): Promise<DownloadResult> {
    const store = await getAirspaceStore(sqlite);
    const unsubscribe = store.events.subscribe(() => void refetchAirspaceQueries());
    try {
      await downloadChangedLayers(store, createAirspaceTransport(apiClient, signal), setProgress);
    } finally {
      unsubscribe();
      setProgress(null);
    }
    // `store` is outdated if a read found it corrupt during the download.
    const statuses = await getLayerStatuses(await getAirspaceStore(sqlite));
    return { hasAllLayers: !Object.values(statuses).includes(null) };
  }

  const { errorUpdatedAt, dataUpdatedAt, refetch } = useQuery({
    queryKey: ['airspace-download'],
    queryFn: ({ signal }) => downloadAirspace(signal),
    gcTime: 0,
    // The first attempt can join the aborted download of the previous session.
    retry: 1,
    refetchInterval: (query) => computeRefreshIntervalMs(query.state),
  });

  // A read can find the file corrupt between downloads. The next download replaces the file.
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        const isAirspaceRead = partialMatchKey(
          event.query.queryKey as QueryKey,
          AIRSPACE_QUERY_KEY,
        );
        if (isAirspaceRead && isCorruptionError(event.action.error)) void refetch();
      }),
    [queryClient, refetch],
  );

  // `isError` would turn false during each new attempt.
  const hasFailed = errorUpdatedAt > dataUpdatedAt;
  // Each navigation renders this provider, and a new value would render all of Home.
  const download = useMemo<AirspaceDownload>(
    () => ({ progress, hasFailed, refreshAirspace: () => refetch({ cancelRefetch: false }) }),
    [progress, hasFailed, refetch],
  );
  return <AirspaceDownloadContext value={download}>{children}</AirspaceDownloadContext>;
}
