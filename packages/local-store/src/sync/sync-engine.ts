import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import { EPOCH_MISMATCH_CODE } from '@drone-pilot/domain/sync/sync-protocol';
import { purgeEarlierVersions } from '../records/earlier-version-storage';
import { pullRemoteChanges } from './pull-phase';
import { pushPendingChanges } from './push-phase';
import { resetSyncState } from './sync-checkpoint';
import type { SyncContext } from './sync-context';

async function exchangeChanges(context: SyncContext): Promise<void> {
  const { isUpToDate } = await pushPendingChanges(context).catch(async (error: unknown) => {
    // The other devices' changes arrive even while the server refuses this device's.
    await pullRemoteChanges(context);
    throw error;
  });
  if (!isUpToDate) await pullRemoteChanges(context);
}

/** Pushes all pending changes, then pulls all remote ones. Calls must not overlap. */
export async function synchronizeStore(context: SyncContext): Promise<void> {
  await purgeEarlierVersions(context.store);
  try {
    await exchangeChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, EPOCH_MISMATCH_CODE)) throw error;
    await resetSyncState(context.store);
    await exchangeChanges(context);
  }
}
