import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import { DIFFERENT_ACCOUNT_CODE } from '@drone-pilot/domain/auth/sign-in-protocol';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useSessionController, useSessionState } from '../../session/session-provider';
import { Notice } from '../../ui/status/notice';

type SignInStatus = 'idle' | 'pending' | 'renewed' | 'failed' | 'differentAccount';

interface SignInControlProps {
  /** Called after the pilot has signed in again and the open session continues. */
  onSessionRenewed?: () => void;
}

/** The Google button and its failure notices. While signed in, it accepts only the same account. */
export function SignInControl({ onSessionRenewed }: SignInControlProps): ReactNode {
  const { GoogleSignInButton } = useAppServices();
  const controller = useSessionController();
  const { session } = useSessionState();
  const [status, setStatus] = useState<SignInStatus>('idle');
  const [retryCount, setRetryCount] = useState(0);

  async function handleIdToken(idToken: string): Promise<void> {
    setStatus('pending');
    try {
      await controller.signIn(idToken, session?.account.googleUid);
    } catch (error) {
      return setStatus(hasErrorCode(error, DIFFERENT_ACCOUNT_CODE) ? 'differentAccount' : 'failed');
    }
    setStatus(controller.getState().session === session ? 'renewed' : 'idle');
  }

  // An effect does not run if the pilot has left the screen during the request.
  const handleRenewal = useEffectEvent(() => onSessionRenewed?.());
  useEffect(() => {
    if (status === 'renewed') handleRenewal();
  }, [status]);

  // A new key remounts the button, which in a browser loads Google's script again.
  function resetButton(): void {
    setStatus('idle');
    setRetryCount(retryCount + 1);
  }

  return (
    <>
      {status === 'failed' && (
        <Notice
          tone="danger"
          message="Sign-in failed, try again"
          action={{ label: 'Retry', onPress: resetButton }}
        />
      )}
      {status === 'differentAccount' && session && (
        <Notice
          tone="danger"
          message={`That's a different Google account. Choose ${session.account.email}.`}
        />
      )}
      <GoogleSignInButton
        key={retryCount}
        isBusy={status === 'pending'}
        onIdToken={(idToken) => void handleIdToken(idToken)}
        onError={() => setStatus('failed')}
      />
    </>
  );
}
