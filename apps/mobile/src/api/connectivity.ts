import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAppServices } from '../app-services';

/** Reports the device's network and foreground state to TanStack Query. Call it once, at the root. */
export function useConnectivityTracking(): void {
  const { subscribeToNetwork } = useAppServices();
  useEffect(() => {
    onlineManager.setEventListener(subscribeToNetwork);
    const subscription = AppState.addEventListener('change', (status) => {
      focusManager.setFocused(status === 'active');
    });
    return () => subscription.remove();
  }, [subscribeToNetwork]);
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
