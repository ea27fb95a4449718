import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { EmptyState } from '../../ui/status/empty-state';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { Screen } from '../../ui/layout/screen';
import { SignInControl } from './sign-in-control';

export function SignInAgainScreen(): ReactNode {
  const { account } = useUserSession();
  return (
    <Screen title="Sign in again" footer={<SignInControl onSessionRenewed={router.back} />}>
      <OfflineNotice message="Signing in needs a signal." />
      <EmptyState
        icon={KeyRound}
        title={`Continue as ${account.email}`}
        message="Your logbook is safe on this device, and you can keep logging flights. Syncing resumes once you sign in."
      />
    </Screen>
  );
}
