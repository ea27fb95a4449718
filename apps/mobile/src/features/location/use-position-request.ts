import type { Position } from '@drone-pilot/domain/values/position';
import { useMutation } from '@tanstack/react-query';
import { useAppServices, type LocationService } from '../../app-services';
import { confirmAction, showAlert } from '../../platform/dialogs';
import { useUserSession } from '../../session/user-session';
import { requestDeviceLocation } from './device-location-query';
import { LOCATION_MESSAGES } from './location-messages';

const FAILURE_TITLE = "Couldn't find your location";
const EXPLANATION = {
  title: 'Use your location?',
  message: LOCATION_MESSAGES.undetermined,
  confirmLabel: 'Continue',
  isDestructive: false,
};

interface PositionRequest {
  isRequesting: boolean;
  /** Explains the use before a system prompt. Returns null without a new, precise position. */
  requestPosition: () => Promise<Position | null>;
}

async function reportFailure(
  status: keyof typeof LOCATION_MESSAGES,
  { openSettings }: LocationService,
): Promise<void> {
  const message = LOCATION_MESSAGES[status];
  const needsSettings = status === 'denied' || status === 'approximate';
  if (!needsSettings || !openSettings) return showAlert(FAILURE_TITLE, message);

  const isConfirmed = await confirmAction({
    title: FAILURE_TITLE,
    message,
    confirmLabel: 'Open Settings',
    isDestructive: false,
  });
  if (isConfirmed) await openSettings();
}

/** For a "my location" button. It reads the position only on request, and alerts on a failure. */
export function usePositionRequest(): PositionRequest {
  const services = useAppServices();
  const { queryClient } = useUserSession();
  const request = useMutation({
    meta: { errorTitle: FAILURE_TITLE },
    async mutationFn() {
      const needsPrompt = (await services.location.getPermission()) === 'undetermined';
      if (needsPrompt && !(await confirmAction(EXPLANATION))) return null;

      const { status, fix } = await requestDeviceLocation(services, queryClient);
      if (status === 'located') return fix.position;
      if (status !== 'undetermined') await reportFailure(status, services.location);
      return null;
    },
  });
  return { isRequesting: request.isPending, requestPosition: () => request.mutateAsync() };
}
