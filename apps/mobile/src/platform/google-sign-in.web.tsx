import type { GoogleClientIds } from '@drone-pilot/domain/api/google-client-ids';
import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import type { GoogleSignInButtonProps } from '../app-services';
import { MIN_TOUCH_SIZE } from '../ui/theme';

const GOOGLE_SCRIPT_URL = 'https://accounts.google.com/gsi/client';

function loadGoogleScript(): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = GOOGLE_SCRIPT_URL;
    script.addEventListener('load', resolve);
    script.addEventListener('error', reject);
    document.head.append(script);
  });
}

export function createGoogleSignInButton(
  loadClientIds: () => Promise<GoogleClientIds>,
): ComponentType<GoogleSignInButtonProps> {
  return function GoogleSignInButton({ isBusy, onIdToken, onError }) {
    const containerRef = useRef<HTMLDivElement>(null);
    const handleIdToken = useEffectEvent(onIdToken);
    const handleError = useEffectEvent(onError);

    useEffect(() => {
      async function renderGoogleButton(): Promise<void> {
        const [{ webClientId }] = await Promise.all([loadClientIds(), loadGoogleScript()]);
        if (!containerRef.current) return;
        google.accounts.id.initialize({
          client_id: webClientId,
          callback: ({ credential }) => handleIdToken(credential),
        });
        google.accounts.id.renderButton(containerRef.current, {
          type: 'standard',
          size: 'large',
          width: 280,
        });
      }
      renderGoogleButton().catch(() => handleError());
    }, []);

    return (
      <div
        ref={containerRef}
        inert={isBusy}
        style={{ alignSelf: 'center', minHeight: MIN_TOUCH_SIZE }}
      />
    );
  };
}
