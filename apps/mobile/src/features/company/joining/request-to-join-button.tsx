import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useUserSession } from '../../../session/user-session';
import { OnlineButton } from '../company-action-button';
import { useCompanyAction } from '../use-company-action';

interface RequestToJoinButtonProps extends Omit<ComponentProps<typeof OnlineButton>, 'onPress'> {
  /** The API path of the company or of its invite. */
  resourcePath: string;
}

/** Sends the request and returns to the Company screen, which lists it. */
export function RequestToJoinButton({
  resourcePath,
  ...buttonProps
}: RequestToJoinButtonProps): ReactNode {
  const { syncScheduler } = useUserSession();
  const action = useCompanyAction("Couldn't send the request", async (sendCommand) => {
    // The owner sees the profile's name, which a new pilot has only just saved.
    await syncScheduler.requestSync();
    await sendCommand('PUT', `${resourcePath}/join-request`);
  });
  return (
    <OnlineButton
      {...buttonProps}
      isBusy={action.isPending}
      onPress={() => action.mutate(undefined, { onSuccess: () => router.dismissTo('/company') })}
    />
  );
}
