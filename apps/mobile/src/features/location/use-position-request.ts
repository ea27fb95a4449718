import type { Position } from '@drone-pilot/domain/values/position';
import { useMutation } from '@tanstack/react-query';
import { useAppServices } from '../../app-services';
import { confirmAction, showAlert } from '../../platform/dialogs';
import { useUserSession } from '../../session/user-session';
import { LOCATION_MESSAGES, requestDeviceLocation } from './device-location-query';

const EXPLANATION = {
  title: 'Use your location?',
  message: LOCATION_MESSAGES.undetermined,
  confirmLabel: 'Continue',
  isDestructive: false,
};

export interface PositionRequest {
  isRequesting: boolean;
  /** Explains the use before the first system prompt. Returns null if declined or unavailable. */
  requestPosition: () => Promise<Position | null>;
}

/** For a "my location" button. It reads the position only on request, and alerts on a failure. */
export function usePositionRequest(): PositionRequest {
  const { location } = useAppServices();
  const { queryClient } = useUserSession();
  const request = useMutation({
    meta: { errorTitle: "Couldn't find your location" },
    async mutationFn() {
      const isFirstPrompt = (await location.getPermission()) === 'undetermined';
      if (isFirstPrompt && !(await confirmAction(EXPLANATION))) return null;

      const { status, position } = await requestDeviceLocation(location, queryClient);
      if (status === 'denied' || status === 'unavailable') {
        showAlert("Couldn't find your location", LOCATION_MESSAGES[status]);
      }
      return position;
    },
  });
  return { isRequesting: request.isPending, requestPosition: () => request.mutateAsync() };
}
