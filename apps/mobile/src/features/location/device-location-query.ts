import { getAgeMs, MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import { readLocation, type LocationDependencies, type LocationReading } from './read-location';

export const REFRESH_INTERVAL_MS = MINUTE_MS;
/** It is short, because a first GPS fix without a network takes longer than one attempt. */
export const RETRY_INTERVAL_MS = 2 * SECOND_MS;
const LOCATION_QUERY_KEY = ['device-location'];

function getCachedFix(queryClient: QueryClient): LocationReading['fix'] {
  return queryClient.getQueryData<LocationReading>(LOCATION_QUERY_KEY)?.fix ?? null;
}

export function getLocationQueryOptions(
  dependencies: LocationDependencies,
): UseQueryOptions<LocationReading> {
  function isCurrent(reading: LocationReading | undefined): boolean {
    if (reading?.status !== 'located') return false;
    const ageMs = getAgeMs(reading.fix.receivedAt, dependencies.clock.getCurrentTime());
    return ageMs < REFRESH_INTERVAL_MS;
  }

  return {
    queryKey: LOCATION_QUERY_KEY,
    queryFn: ({ client, signal }) => readLocation(dependencies, getCachedFix(client), signal),
    staleTime: ({ state }) => (isCurrent(state.data) ? Infinity : 0),
    refetchInterval({ state: { data } }) {
      // The permission is read again on each return to the foreground, such as from Settings.
      if (data?.status === 'undetermined' || data?.status === 'denied') return false;
      return isCurrent(data) ? REFRESH_INTERVAL_MS : RETRY_INTERVAL_MS;
    },
    gcTime: Infinity,
  };
}

/** Shows the system prompt if needed, then updates the reading that all screens share. */
export async function requestDeviceLocation(
  dependencies: LocationDependencies,
  queryClient: QueryClient,
): Promise<LocationReading> {
  // The reading reports the resulting state, also after a failed prompt.
  await dependencies.location.requestPermission().catch(() => undefined);
  const reading = await readLocation(dependencies, getCachedFix(queryClient));
  queryClient.setQueryData(LOCATION_QUERY_KEY, reading);
  return reading;
}
