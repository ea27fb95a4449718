import { useMutation, useQuery } from '@tanstack/react-query';
import { useAppServices } from '../../app-services';
import { useUserSession } from '../../session/user-session';
import {
  getLocationQueryOptions,
  requestDeviceLocation,
  type LocationResult,
} from './device-location-query';

export interface DeviceLocation extends LocationResult {
  isRequesting: boolean;
  /** Shows the system prompt if needed, so call it only from a control that explains the use. */
  requestLocation: () => Promise<LocationResult>;
}

/** All callers share one position, which is refreshed periodically and on return to the foreground. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useAppServices();
  const { queryClient } = useUserSession();
  const { data } = useQuery(getLocationQueryOptions(location));
  const request = useMutation({ mutationFn: () => requestDeviceLocation(location, queryClient) });
  return {
    ...(data ?? { status: 'locating', position: null }),
    isRequesting: request.isPending,
    requestLocation: () => request.mutateAsync(),
  };
}
