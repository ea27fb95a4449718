import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/status/empty-state';

export function InvalidInvite({ exitPath }: { exitPath: string }): ReactNode {
  return (
    <EmptyState
      icon={Unlink}
      title="This invite link doesn't work"
      message="It was revoked or is incomplete. Ask the company's owner for a new one."
      action={{ label: 'Continue', onPress: () => router.dismissTo(exitPath) }}
    />
  );
}
