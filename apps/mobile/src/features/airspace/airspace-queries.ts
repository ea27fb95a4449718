import type { LayerStatuses } from '@drone-pilot/domain/airspace/airspace-layer';
import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import type { Viewport } from '@drone-pilot/domain/airspace/viewport/viewport';
import type { SiteAirspace } from '@drone-pilot/domain/briefing/briefing-input';
import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import {
  findTfr,
  getLayerStatuses,
  listTextOnlyTfrs,
  lookUpSite,
} from '@drone-pilot/local-store/airspace/airspace-queries';
import type { AirspaceStore } from '@drone-pilot/local-store/airspace/airspace-store';
import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAppServices } from '../../app-services';
import { getAirspaceStore } from './get-airspace-store';
import { loadViewport, type LoadedViewport } from './load-viewport';

export const AIRSPACE_QUERY_KEY = ['airspace'];

/** For a result that changes without a write, when a TFR starts or expires. */
const TIME_DEPENDENT_OPTIONS = { staleTime: 0, refetchInterval: MINUTE_MS };

/** The query is disabled while `readData` is null. AirspaceProvider invalidates it after a write. */
function useAirspaceQuery<Data>(
  key: unknown[],
  readData:
    ((store: AirspaceStore, currentTime: Date, signal: AbortSignal) => Promise<Data>) | null,
  options?: Partial<UseQueryOptions<Data>>,
): UseQueryResult<Data> {
  const { sqlite, clock } = useAppServices();
  return useQuery({
    queryKey: [...AIRSPACE_QUERY_KEY, ...key],
    queryFn: readData
      ? async ({ signal }) =>
          readData(await getAirspaceStore(sqlite), clock.getCurrentTime(), signal)
      : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    ...options,
  });
}

export function useLayerStatuses(): UseQueryResult<LayerStatuses> {
  return useAirspaceQuery(['statuses'], getLayerStatuses);
}

/** Reads the device's data only. The query stays pending while `position` is null. */
export function useSiteAirspace(position: Position | null): UseQueryResult<SiteAirspace> {
  return useAirspaceQuery(
    ['site', position],
    position && ((store, currentTime) => lookUpSite(store, position, currentTime)),
  );
}

export function useTextOnlyTfrs(): UseQueryResult<Tfr[]> {
  return useAirspaceQuery(['text-only-tfrs'], listTextOnlyTfrs, TIME_DEPENDENT_OPTIONS);
}

export function useTfr(tfrId: string): UseQueryResult<Tfr | null> {
  return useAirspaceQuery(['tfr', tfrId], (store) => findTfr(store, tfrId));
}

/** Keeps the previous viewport's features until those of `viewport` are ready. */
export function useLoadedViewport(viewport: Viewport | null): UseQueryResult<LoadedViewport> {
  // The map's tab stays mounted. Building its features there would slow the screen in use.
  const isFocused = useIsFocused();
  return useAirspaceQuery<LoadedViewport>(
    ['viewport', viewport],
    viewport &&
      ((store, currentTime, signal) => loadViewport(store, viewport, currentTime, signal)),
    { ...TIME_DEPENDENT_OPTIONS, enabled: isFocused, placeholderData: keepPreviousData },
  );
}
