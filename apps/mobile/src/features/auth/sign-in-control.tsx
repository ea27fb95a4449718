import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useSessionController } from '../../session/session-provider';
import { Notice } from '../../ui/notice';

/** The Google button, and the failure notice with its retry. */
export function SignInControl({ onSignedIn }: { onSignedIn?: () => void }): ReactNode {
  const { GoogleSignInButton } = useAppServices();
  const { signIn } = useSessionController();
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const [retryCount, setRetryCount] = useState(0);

  async function handleIdToken(idToken: string): Promise<void> {
    setStatus('pending');
    try {
      await signIn(idToken);
    } catch {
      return setStatus('failed');
    }
    setStatus('idle');
    onSignedIn?.();
  }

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
      <GoogleSignInButton
        key={retryCount}
        isBusy={status === 'pending'}
        onIdToken={(idToken) => void handleIdToken(idToken)}
        onError={() => setStatus('failed')}
      />
    </>
  );
}
