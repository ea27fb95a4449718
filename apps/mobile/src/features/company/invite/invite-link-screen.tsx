import { router } from 'expo-router';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useEffect, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { useSessionState } from '../../../session/session-provider';
import { EmptyState } from '../../../ui/status/empty-state';
import { FullScreenView } from '../../../ui/layout/full-screen-view';
import { LoadingIndicator } from '../../../ui/status/query-content';
import { InvalidInvite } from './invalid-invite';
import { OpenInAppButton } from './open-in-app-button';
import { savePendingInvite } from './pending-invite';
import { useInviteToken } from './use-invite-token';

function returnToSignedInScreens(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function InviteRedirect({ token, isSignedIn }: { token: string; isSignedIn: boolean }): ReactNode {
  const { deviceStorage } = useAppServices();
  useEffect(() => {
    void savePendingInvite(deviceStorage, token).then(() => {
      if (isSignedIn) returnToSignedInScreens();
    });
  }, [deviceStorage, token, isSignedIn]);

  if (isSignedIn) return <LoadingIndicator />;
  return (
    <>
      <EmptyState
        icon={MailOpen}
        title="You're invited to join a company"
        message="Sign in to Drone Pilot Checklist to see the invite. Joining is free."
        action={{ label: 'Continue to sign-in', onPress: () => router.dismissTo('/sign-in') }}
      />
      <OpenInAppButton token={token} />
    </>
  );
}

/** The target of an invite link. It stores the token for `usePendingInviteRedirect`. */
export function InviteLinkScreen(): ReactNode {
  const token = useInviteToken();
  const isSignedIn = useSessionState().status === 'signedIn';
  return (
    <FullScreenView>
      {token ? (
        <InviteRedirect token={token} isSignedIn={isSignedIn} />
      ) : (
        <InvalidInvite exitPath={isSignedIn ? '/' : '/sign-in'} />
      )}
    </FullScreenView>
  );
}
