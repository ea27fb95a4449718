import type { Position } from '@drone-pilot/domain/values/position';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';
import type { LocationService } from '../../app-services';

export const LOCATION_TIMEOUT_MS = 10 * SECOND_MS;
const REFRESH_INTERVAL_MS = 2 * MINUTE_MS;

/** 'undetermined' is before the system prompt. 'unavailable' is disabled or timed out. */
export type LocationStatus = 'locating' | 'located' | 'undetermined' | 'denied' | 'unavailable';

export const LOCATION_MESSAGES = {
  undetermined:
    'Your location is used to show the airspace and weather where you fly, and only while the app is open.',
  denied: 'Location access is off for this app. You can turn it on in Settings.',
  unavailable: 'Location is turned off, or your position is taking too long to find.',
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

/** Never prompts and never rejects. */
export function locateDevice(location: LocationService): Promise<LocationResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(UNAVAILABLE), LOCATION_TIMEOUT_MS);
    void readLocation(location)
      .then(resolve, () => resolve(UNAVAILABLE))
      .finally(() => clearTimeout(timer));
  });
}

export function getLocationQueryOptions(
  location: LocationService,
): UseQueryOptions<LocationResult> {
  return {
    queryKey: ['device-location'],
    queryFn: () => locateDevice(location),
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
