import {
  MAX_PUSH_CHANGE_COUNT,
  type PushResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { times } from 'remeda';
import type { QueryExecutor } from '../sqlite/local-database';
import { awaitAll } from './await-all';
import { limitBatchSize } from './batch-size';
import { acknowledgeChanges, readPendingChanges } from './pending-changes';
import { emitSyncEvents } from './remote-changes';
import { markFirstDownloadComplete, writeCheckpoint } from './sync-checkpoint';
import { buildPullRequest, type SyncContext } from './sync-context';

/** The server stores one batch while the device reads and transfers the other. */
const MAX_CONCURRENT_BATCH_COUNT = 2;

/** Moves `cursor` past the device's own changes, which it need not download again. */
function advanceCursor(cursor: number, responses: PushResponse[]): number {
  const nextResponse = responses.find(
    ({ previousVersion, currentVersion }) => previousVersion === cursor && currentVersion > cursor,
  );
  return nextResponse ? advanceCursor(nextResponse.currentVersion, responses) : cursor;
}

/** Pushes every pending change. `isUpToDate` is true if the responses leave nothing to pull. */
export async function pushPendingChanges(context: SyncContext): Promise<{ isUpToDate: boolean }> {
  const { store, transport } = context;
  const header = await buildPullRequest(context);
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
    responses.push(response);
    const cursor = advanceCursor(header.cursor, responses);
    isUpToDate = cursor === Math.max(...responses.map(({ currentVersion }) => currentVersion));
    await writeCheckpoint(executor, { epoch: response.epoch, cursor });
    if (isUpToDate) await markFirstDownloadComplete(executor);
  }

  /** Returns the number of changes that it pushed. */
  async function pushBatch(): Promise<number> {
    const changes = await store.database.runQuery(reserveBatch);
    if (changes.length === 0) return 0;

    const { protocolVersion, userId } = header;
    const { epoch } = responses.at(-1) ?? header;
    const response = await transport.pushChanges({ protocolVersion, userId, epoch, changes });
    await store.database.runTransaction(async (executor) => {
      await acknowledgeChanges(executor, changes, response.results, store.clock.getCurrentTime());
      await advanceCheckpoint(executor, response);
    });
    batchesInFlight.delete(changes);
    emitSyncEvents(store, changes);
    return changes.length;
  }

  async function pushRemainingBatches(): Promise<void> {
    if ((await pushBatch()) > 0) await pushRemainingBatches();
  }

  // The first batch is sent alone. It has the whole bandwidth, so each sync makes progress on a
  // slow connection, and its response provides the epoch that the concurrent requests share.
  const firstChangeCount = await pushBatch();
  if (firstChangeCount === MAX_PUSH_CHANGE_COUNT) {
    await awaitAll(times(MAX_CONCURRENT_BATCH_COUNT, pushRemainingBatches));
  } else if (firstChangeCount > 0) {
    await pushRemainingBatches();
  }
  return { isUpToDate };
}
