import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import {
  MAX_PUSH_CHANGE_COUNT,
  RECORD_TOO_LARGE_MESSAGE,
} from '@drone-pilot/domain/sync/size-limits';
import type { PushResult, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { splitIntoBatches } from './batch-size';
import { acknowledgeChanges, readPendingChanges } from './pending-changes';
import { emitSyncEvents } from './remote-changes';
import { markFirstDownloadComplete, writeCheckpoint } from './sync-checkpoint';
import { buildPullRequest, type SyncContext } from './sync-context';

interface PushOutcome {
  /** True if the last response leaves nothing to pull. */
  isUpToDate: boolean;
}

async function pushBatch(context: SyncContext, changes: SyncChange[]): Promise<PushOutcome> {
  const { store, transport } = context;
  const { protocolVersion, userId, epoch, cursor } = await buildPullRequest(context);
  const response = await transport.pushChanges({ protocolVersion, userId, epoch, changes });

  // The cursor moves past the device's own changes if no other change precedes them.
  const isUpToDate = response.previousVersion === cursor;
  await store.database.runTransaction(async (executor) => {
    await acknowledgeChanges(executor, changes, response.results, store.clock.getCurrentTime());
    const nextCursor = isUpToDate ? response.currentVersion : cursor;
    await writeCheckpoint(executor, { epoch: response.epoch, cursor: nextCursor });
    if (isUpToDate) await markFirstDownloadComplete(executor);
  });
  return { isUpToDate };
}

/** Like `pushBatch`. A record that exceeds the body limit by itself is rejected alone. */
async function pushOrRejectBatch(
  context: SyncContext,
  changes: SyncChange[],
): Promise<PushOutcome> {
  try {
    return await pushBatch(context, changes);
  } catch (error) {
    if (changes.length > 1 || !hasStatusCode(error, 413)) throw error;
    const { database, clock } = context.store;
    const result: PushResult = { status: 'rejected', reason: RECORD_TOO_LARGE_MESSAGE };
    await database.runTransaction((executor) =>
      acknowledgeChanges(executor, changes, [result], clock.getCurrentTime()),
    );
    return { isUpToDate: false };
  }
}

/** Pushes every pending change, one batch at a time. */
export async function pushPendingChanges(context: SyncContext): Promise<PushOutcome> {
  const { store } = context;
  let outcome = { isUpToDate: false };
  while (true) {
    const changes = await store.database.runQuery((executor) =>
      readPendingChanges(executor, MAX_PUSH_CHANGE_COUNT),
    );
    if (changes.length === 0) return outcome;
    for (const batch of splitIntoBatches(changes)) {
      outcome = await pushOrRejectBatch(context, batch);
      emitSyncEvents(store, batch);
    }
  }
}
