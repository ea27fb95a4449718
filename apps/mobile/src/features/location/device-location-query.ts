import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { LocationService } from '../../app-services';

export const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;
const LOCATION_QUERY_KEY = ['device-location'];

/** 'undetermined' is before the system prompt. 'unavailable' is disabled, imprecise or timed out. */
export type LocationStatus = 'locating' | 'located' | 'undetermined' | 'denied' | 'unavailable';

export const LOCATION_MESSAGES = {
  undetermined:
    'Your location is used to show the airspace and weather where you fly, and only while the app is open.',
  denied: 'Location access is off for this app. You can turn it on in Settings.',
  unavailable: "Couldn't get a precise position. Check that Location and Precise Location are on.",
};

export interface LocationResult {
  status: LocationStatus;
  position: Position | null;
}

const UNAVAILABLE: LocationResult = { status: 'unavailable', position: null };

async function readLocation(location: LocationService): Promise<LocationResult> {
  const permission = await location.getPermission();
  if (permission !== 'granted') return { status: permission, position: null };
  return { status: 'located', position: await location.getCurrentPosition() };
}

/**
 * Never prompts and never rejects. A position that arrives after the timeout still updates the
 * query, because a first GPS fix without a network often takes longer.
 */
function locateDevice(
  location: LocationService,
  queryClient: QueryClient,
  signal: AbortSignal,
): Promise<LocationResult> {
  const pendingResult = readLocation(location).catch(() => UNAVAILABLE);
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      resolve(UNAVAILABLE);
      void pendingResult.then((result) => {
        // The query is absent after its account has closed, and setQueryData would recreate it.
        const isCached = queryClient.getQueryState(LOCATION_QUERY_KEY) !== undefined;
        if (isCached && result.position) queryClient.setQueryData(LOCATION_QUERY_KEY, result);
      });
    }, LOCATION_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
    void pendingResult.then(resolve).finally(() => clearTimeout(timer));
  });
}

export function getLocationQueryOptions(
  location: LocationService,
): UseQueryOptions<LocationResult> {
  return {
    queryKey: LOCATION_QUERY_KEY,
    queryFn: ({ client, signal }) => locateDevice(location, client, signal),
    // A denial is rechecked on each return from the system settings. Other results are not, because
    // dismissing Android's "turn on location" dialog also counts as a return to the foreground.
    staleTime: ({ state }) => (state.data?.status === 'denied' ? 0 : MINUTE_MS),
    refetchInterval: ({ state }) => state.data?.status === 'located' && REFRESH_INTERVAL_MS,
    gcTime: Infinity,
  };
}

/** Shows the system prompt if needed, then updates the position that all screens share. */
export async function requestDeviceLocation(
  location: LocationService,
  queryClient: QueryClient,
): Promise<LocationResult> {
  // The query reports the resulting state, also after a failed prompt.
  await location.requestPermission().catch(() => undefined);
  return queryClient.fetchQuery({ ...getLocationQueryOptions(location), staleTime: 0 });
}
