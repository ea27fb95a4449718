import type { Position } from '@drone-pilot/domain/values/position';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useAppServices } from '../../app-services';
import { useUserSession } from '../../session/user-session';
import { useCurrentTime } from '../../ui/use-current-time';
import { getLocationQueryOptions, requestDeviceLocation } from './device-location-query';
import { hasFixExpired, type LocationReading } from './read-location';

const LOCATING = { status: 'locating', fix: null } as const;

export type DeviceLocation = (LocationReading | typeof LOCATING) & {
  /** Null unless the fix is precise. */
  position: Position | null;
  isRequesting: boolean;
  /** Shows the system prompt if needed, so call it only from a control that explains the use. */
  requestLocation: () => void;
};

/** All callers share one fix, which is kept current while the screen of any of them has the focus. */
export function useDeviceLocation(): DeviceLocation {
  const services = useAppServices();
  const { queryClient } = useUserSession();
  const currentTime = useCurrentTime();
  const { data } = useQuery({ ...getLocationQueryOptions(services), subscribed: useIsFocused() });
  const request = useMutation({ mutationFn: () => requestDeviceLocation(services, queryClient) });

  const isLocating = !data || (data.fix !== null && hasFixExpired(data.fix, currentTime));
  const reading = isLocating ? LOCATING : data;
  return {
    ...reading,
    position: reading.status === 'approximate' ? null : (reading.fix?.position ?? null),
    isRequesting: request.isPending,
    requestLocation: request.mutate,
  };
}
