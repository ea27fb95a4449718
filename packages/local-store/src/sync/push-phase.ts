import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import { RECORD_TOO_LARGE_MESSAGE } from '@drone-pilot/domain/sync/size-limits';
import type { PullRequest, PushResult, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import type { LocalStore } from '../local-store';
import { awaitAll } from './await-all';
import { splitIntoBatches } from './batch-size';
import { acknowledgeChanges, readFollowingChanges, readPendingChanges } from './pending-changes';
import { emitSyncEvents } from './remote-changes';
import { markFirstDownloadComplete, writeCheckpoint, type SyncCheckpoint } from './sync-checkpoint';
import { buildPullRequest, type SyncContext, type SyncTransport } from './sync-context';

/** The result of one request. `checkpoint` is null if the server refused the request's size. */
interface BatchResult {
  changes: SyncChange[];
  results: PushResult[];
  checkpoint: SyncCheckpoint | null;
  /** True if the response leaves nothing to pull. */
  isUpToDate: boolean;
}

async function sendBatch(
  transport: SyncTransport,
  { protocolVersion, userId, epoch, cursor }: PullRequest,
  changes: SyncChange[],
): Promise<BatchResult> {
  try {
    const response = await transport.pushChanges({ protocolVersion, userId, epoch, changes });
    // The cursor moves past the device's own changes if no other change precedes them.
    const isUpToDate = response.previousVersion === cursor;
    const checkpoint = {
      epoch: response.epoch,
      cursor: isUpToDate ? response.currentVersion : cursor,
    };
    return { changes, results: response.results, checkpoint, isUpToDate };
  } catch (error) {
    if (changes.length > 1 || !hasStatusCode(error, 413)) throw error;
    const results: PushResult[] = [{ status: 'rejected', reason: RECORD_TOO_LARGE_MESSAGE }];
    return { changes, results, checkpoint: null, isUpToDate: false };
  }
}

async function storeBatchResult(
  store: LocalStore,
  { changes, results, checkpoint, isUpToDate }: BatchResult,
): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    await acknowledgeChanges(executor, changes, results, store.clock.getCurrentTime());
    if (checkpoint) await writeCheckpoint(executor, checkpoint);
    if (isUpToDate) await markFirstDownloadComplete(executor);
  });
  // A rejected record gets a reason, and a superseded one an earlier version.
  emitSyncEvents(
    store,
    changes.filter((_, index) => results[index]?.status !== 'applied'),
  );
  store.events.emit({ topic: 'syncStatus', origin: 'sync' });
}

/**
 * Pushes `changes` and the full batches that follow them, one request at a time. During a request,
 * the device stores the previous result and reads the next batch. Returns the last `isUpToDate`.
 */
async function pushBatches(context: SyncContext, changes: SyncChange[]): Promise<boolean> {
  const { store, transport } = context;
  const batches = splitIntoBatches(changes);
  let request = await buildPullRequest(context);
  let previousWrite = Promise.resolve();
  let isUpToDate = false;
  for (let batch = batches.shift(); batch; batch = batches.shift()) {
    const [result, followingBatches] = await awaitAll([
      sendBatch(transport, request, batch),
      readFollowingChanges(store, batch).then(splitIntoBatches),
      previousWrite,
    ]);
    previousWrite = storeBatchResult(store, result);
    request = { ...request, ...result.checkpoint };
    isUpToDate = result.isUpToDate;
    batches.push(...followingBatches);
  }
  await previousWrite;
  return isUpToDate;
}

/** Pushes every pending change. `isUpToDate` is true if that leaves nothing to pull. */
export async function pushPendingChanges(context: SyncContext): Promise<{ isUpToDate: boolean }> {
  let isUpToDate = false;
  while (true) {
    const changes = await context.store.database.runQuery(readPendingChanges);
    if (changes.length === 0) return { isUpToDate };
    isUpToDate = await pushBatches(context, changes);
  }
}
