import { SECOND_MS } from '@drone-pilot/domain/values/time';
import type { SyncScheduler } from '@drone-pilot/local-store/sync/sync-scheduler';

const SYNC_TIMEOUT_MS = 10 * SECOND_MS;

/** Starts a sync that the pilot waits for. Resolves to true if it succeeds within SYNC_TIMEOUT_MS. */
export function attemptSync(syncScheduler: SyncScheduler): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), SYNC_TIMEOUT_MS);
    void syncScheduler.requestSync().then((isSynced) => {
      clearTimeout(timer);
      resolve(isSynced);
    });
  });
}
