import { useIsOnline } from '../../api/connectivity';
import { SIGN_IN_AGAIN_ACTION } from '../../api/error-recovery';
import { useUserSession } from '../../session/user-session';
import type { Action } from '../../ui/status/notice';
import { useIsFirstDownloadIncomplete } from './use-first-download';
import { isSyncFailing, useLastSyncTime, useSyncState } from './use-sync-state';

interface SyncProblem {
  message: string;
  action: Action;
}

/** Describes an expired sign-in, an interrupted first download, or a sync that fails despite a signal. */
export function useSyncProblem(): SyncProblem | null {
  const { syncScheduler } = useUserSession();
  const syncState = useSyncState();
  const isFirstDownloadIncomplete = useIsFirstDownloadIncomplete();
  const isOnline = useIsOnline();
  const lastSyncTime = useLastSyncTime();
  const lastSyncSuffix = lastSyncTime ? ` Last synced ${lastSyncTime}.` : '';
  const requestSync = (): void => void syncScheduler.requestSync();

  if (syncState.status === 'unauthenticated') {
    return {
      message: `Your sign-in has expired. Your work is saved on this device and syncs once you sign in.${lastSyncSuffix}`,
      action: SIGN_IN_AGAIN_ACTION,
    };
  }
  if (isFirstDownloadIncomplete) {
    if (syncState.status === 'idle' || syncState.status === 'syncing') return null;
    return {
      message: "Your logbook hasn't finished downloading, so flights and totals may be missing.",
      action: { label: 'Resume', onPress: requestSync },
    };
  }
  if (!isOnline || !isSyncFailing(syncState)) return null;
  return {
    message: `Couldn't sync, so flights and totals may be out of date.${lastSyncSuffix}`,
    action: { label: 'Sync now', onPress: requestSync },
  };
}
