import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { confirmAction, type Confirmation } from '../../platform/dialogs';
import { useSessionController } from '../../session/session-provider';
import { useUserSession } from '../../session/user-session';
import { ListRow } from '../../ui/layout/list-row';

const SYNCED_CONFIRMATION: Confirmation = {
  title: 'Sign out?',
  message:
    'Everything is synced. Your data will be removed from this device and comes back when you sign in.',
  confirmLabel: 'Sign out',
};

const UNSYNCED_CONFIRMATION: Confirmation = {
  title: 'Sign out with unsynced work?',
  message:
    'Some entries, drafts or a running timer may exist only on this device. Your data will stay here until you sign in with this account again.',
  confirmLabel: 'Sign out',
};

function confirmSignOut(keepsDatabase: boolean): Promise<boolean> {
  return confirmAction(keepsDatabase ? UNSYNCED_CONFIRMATION : SYNCED_CONFIRMATION);
}

export function SignOutRow(): ReactNode {
  const { account } = useUserSession();
  const { signOut } = useSessionController();
  const { mutate, isPending } = useMutation({
    meta: { errorTitle: "Couldn't sign out" },
    mutationFn: () => signOut(confirmSignOut),
  });
  return (
    <ListRow
      icon={LogOut}
      title="Sign out"
      subtitle={isPending ? 'Checking that everything is synced…' : account.email}
      onPress={() => {
        if (!isPending) mutate();
      }}
    />
  );
}
