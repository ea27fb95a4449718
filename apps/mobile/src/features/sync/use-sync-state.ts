import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import { LAST_SYNC_PREFERENCE, type SyncState } from '@drone-pilot/local-store/sync/sync-scheduler';
import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { usePreference } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';

function skipSubscription(): () => void {
  return () => {};
}

/** A hidden screen does not render again for a change of the state. */
export function useSyncState(): SyncState {
  const { syncScheduler } = useUserSession();
  const subscribe = useIsFocused() ? syncScheduler.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, syncScheduler.getState);
}

/** Stays true during a retry, so that a notice does not flicker. */
export function isSyncFailing(state: SyncState): boolean {
  return state.status === 'failed' || (state.status === 'syncing' && state.error !== undefined);
}

/** Returns the formatted time of the last successful sync, or null if none is known. */
export function useLastSyncTime(): string | null {
  const [{ data: timestamp }] = usePreference(LAST_SYNC_PREFERENCE);
  return timestamp ? formatLocalTimestamp(timestamp) : null;
}
