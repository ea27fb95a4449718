import { hasErrorCode, hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { describeError } from '../../api/describe-error';
import { useSessionController } from '../../session/session-provider';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { SignInControl } from '../auth/sign-in-control';

function DeletionErrorNotice({
  error,
  onOpenCompany,
}: {
  error: Error;
  onOpenCompany: () => void;
}): ReactNode {
  if (!hasErrorCode(error, 'owns_company')) {
    return <Notice tone="danger" message={describeError(error)} />;
  }
  return (
    <Notice
      tone="danger"
      message="You own a company. Transfer it or delete it first."
      action={{ label: 'Open Company', onPress: onOpenCompany }}
    />
  );
}

/** The delete button, or the Google button if the server requires a more recent sign-in. */
export function DeleteAccountControl({ isConfirmed }: { isConfirmed: boolean }): ReactNode {
  const session = useUserSession();
  const { deleteAccount } = useSessionController();
  const deletion = useMutation({
    onMutate: () => Keyboard.dismiss(),
    mutationFn: () => deleteAccount(session),
  });
  const needsSignIn = hasStatusCode(deletion.error, 401);

  function openCompany(): void {
    // The pilot may no longer own the company on returning.
    deletion.reset();
    router.push('/company');
  }

  if (needsSignIn && isConfirmed) {
    return (
      <>
        <Notice
          tone="warning"
          message={`To confirm it's you, sign in again as ${session.account.email}. Your account is deleted right after.`}
        />
        <SignInControl onSessionRenewed={deletion.mutate} />
      </>
    );
  }
  return (
    <>
      {deletion.error && !needsSignIn && (
        <DeletionErrorNotice error={deletion.error} onOpenCompany={openCompany} />
      )}
      <Button
        variant="destructive"
        label="Delete my account"
        isDisabled={!isConfirmed}
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
}
