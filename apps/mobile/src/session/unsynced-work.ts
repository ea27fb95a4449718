import { listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import { onlineManager } from '@tanstack/react-query';
import type { UserSession } from './user-session';

/** Returns true if the device may hold the only copy of some of the account's data. */
export async function hasUnsyncedWork({ store, syncScheduler }: UserSession): Promise<boolean> {
  const { status } = syncScheduler.getState();
  // A server that does not know the token may be a restored one, which also lacks synced rows.
  if (status === 'unauthenticated') return true;
  // A server that an online device cannot sync with may be undergoing a restore.
  if (status !== 'idle' && onlineManager.isOnline()) return true;
  const { pendingCount, rejectedCount } = await countUnsyncedChanges(store);
  const draftKeys = await listDraftKeys(store);
  return pendingCount + rejectedCount + draftKeys.length > 0;
}
