import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { SyncScheduler } from '@drone-pilot/local-store/sync/sync-scheduler';
import { focusManager, onlineManager } from '@tanstack/react-query';

const POLL_INTERVAL_MS = MINUTE_MS;

/**
 * Requests a sync on reconnection, on return to the foreground, and every POLL_INTERVAL_MS in the
 * foreground. Returns the stop function.
 */
export function startSyncTriggers({ requestSync }: Pick<SyncScheduler, 'requestSync'>): () => void {
  function requestSyncIf(isAvailable: boolean): void {
    if (isAvailable) void requestSync();
  }
  const unsubscribeFromNetwork = onlineManager.subscribe(requestSyncIf);
  const unsubscribeFromFocus = focusManager.subscribe(requestSyncIf);
  const timer = setInterval(() => requestSyncIf(focusManager.isFocused()), POLL_INTERVAL_MS);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    clearInterval(timer);
  };
}
