import {
  MAX_PUSH_CHANGE_COUNT,
  type PushResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import type { QueryExecutor } from '../sqlite/local-database';
import { awaitBoth } from './await-both';
import { limitBatchSize } from './batch-size';
import { acknowledgeChanges, readPendingChanges } from './pending-changes';
import { emitSyncEvents } from './remote-changes';
import { markFirstDownloadComplete, readCheckpoint, writeCheckpoint } from './sync-checkpoint';
import { readRequestHeader, type SyncContext } from './sync-context';

/** Moves `cursor` past the device's own changes, which it need not download again. */
function advanceCursor(cursor: number, responses: PushResponse[]): number {
  const nextResponse = responses.find(
    ({ previousVersion, currentVersion }) => previousVersion === cursor && currentVersion > cursor,
  );
  return nextResponse ? advanceCursor(nextResponse.currentVersion, responses) : cursor;
}

/**
 * Pushes every pending change. `isUpToDate` is true if the responses show that there is nothing to
 * pull. Two batches are in flight, so that the server stores one while the other is transferred.
 */
export async function pushPendingChanges(context: SyncContext): Promise<{ isUpToDate: boolean }> {
  const { store, transport } = context;
  const batchesInFlight = new Set<SyncChange[]>();
  const responses: PushResponse[] = [];
  let isUpToDate = false;

  async function reserveBatch(executor: QueryExecutor): Promise<SyncChange[]> {
    const changes = limitBatchSize(
      await readPendingChanges(executor, MAX_PUSH_CHANGE_COUNT, [...batchesInFlight].flat()),
    );
    batchesInFlight.add(changes);
    return changes;
  }

  async function advanceCheckpoint(executor: QueryExecutor, response: PushResponse): Promise<void> {
    const { epoch } = response;
    const checkpoint = await readCheckpoint(executor);
    // The server was restored between two requests that both had a null epoch.
    if (checkpoint && checkpoint.epoch !== epoch) {
      throw new Error(`response epoch must be ${checkpoint.epoch}, received ${epoch}`);
    }
    responses.push(response);
    const cursor = advanceCursor(checkpoint?.cursor ?? 0, responses);
    isUpToDate = cursor === Math.max(...responses.map(({ currentVersion }) => currentVersion));
    await writeCheckpoint(executor, { epoch, cursor });
    if (isUpToDate) await markFirstDownloadComplete(executor);
  }

  async function pushBatches(): Promise<void> {
    for (;;) {
      const { protocolVersion, userId, epoch } = await readRequestHeader(context);
      const changes = await store.database.runQuery(reserveBatch);
      if (changes.length === 0) return;

      const response = await transport.pushChanges({ protocolVersion, userId, epoch, changes });
      await store.database.runTransaction(async (executor) => {
        await acknowledgeChanges(executor, changes, response.results);
        await advanceCheckpoint(executor, response);
      });
      batchesInFlight.delete(changes);
      emitSyncEvents(store, changes);
    }
  }

  await awaitBoth(pushBatches(), pushBatches());
  return { isUpToDate };
}
