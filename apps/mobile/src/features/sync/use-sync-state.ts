import type { SyncState } from '@drone-pilot/local-store/sync/sync-scheduler';
import { useSyncExternalStore } from 'react';
import { useUserSession } from '../../session/user-session';

export function useSyncState(): SyncState {
  const { syncScheduler } = useUserSession();
  return useSyncExternalStore(syncScheduler.subscribe, syncScheduler.getState);
}
