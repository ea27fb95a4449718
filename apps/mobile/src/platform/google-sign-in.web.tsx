import { useEffect, useEffectEvent, useRef, type ComponentType } from 'react';
import type { GoogleClientIds, GoogleSignInButtonProps } from '../app-services';
import { MIN_TOUCH_SIZE } from '../ui/theme';

const GOOGLE_SCRIPT_URL = 'https://accounts.google.com/gsi/client';

export function createGoogleSignInButton({
  webClientId,
}: GoogleClientIds): ComponentType<GoogleSignInButtonProps> {
  return function GoogleSignInButton({ isBusy, onIdToken, onError }) {
    const containerRef = useRef<HTMLDivElement>(null);
    const handleIdToken = useEffectEvent(onIdToken);
    const handleError = useEffectEvent(onError);

    useEffect(() => {
      const script = document.createElement('script');
      script.src = GOOGLE_SCRIPT_URL;
      script.addEventListener('error', () => handleError());
      script.addEventListener('load', () => {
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
      });
      document.head.append(script);
      return () => script.remove();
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
