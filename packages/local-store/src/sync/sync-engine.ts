import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import {
  EPOCH_MISMATCH_CODE,
  MAX_PUSH_BODY_BYTES,
  MAX_PUSH_CHANGE_COUNT,
  SYNC_PROTOCOL_VERSION,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import type { LocalStore } from '../local-store';
import { purgeExpiredLogVersions } from '../records/log-version-storage';
import { acknowledgeChanges, readPendingChanges } from './pending-changes';
import { applyPulledPage, emitSyncEvents } from './remote-changes';
import { findCheckpoint, resetSyncState, writeCheckpoint } from './sync-checkpoint';

/** Both functions reject with an ApiError for an error response. */
export interface SyncTransport {
  pushChanges: (request: PushRequest) => Promise<PushResponse>;
  pullChanges: (request: PullRequest) => Promise<PullResponse>;
}

export interface SyncContext {
  store: LocalStore;
  transport: SyncTransport;
  userId: string;
  /** Called between the pages of a pull with the downloaded fraction, from 0 to 1. */
  onDownloadProgress?: (fraction: number) => void;
}

interface PushedBatch {
  changes: SyncChange[];
  response: PushResponse;
}

/** A UTF-16 code unit takes at most 3 bytes in UTF-8; dividing by 4 leaves room for the envelope. */
const MAX_BATCH_JSON_LENGTH = MAX_PUSH_BODY_BYTES / 4;

/** Returns a prefix of `changes` that fits the server's body limit. */
function limitBatchSize(changes: SyncChange[]): SyncChange[] {
  if (changes.length <= 1 || JSON.stringify(changes).length <= MAX_BATCH_JSON_LENGTH)
    return changes;
  return limitBatchSize(changes.slice(0, Math.ceil(changes.length / 2)));
}

async function readRequestHeader({ store, userId }: SyncContext): Promise<PullRequest> {
  const checkpoint = await findCheckpoint(store);
  return {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    userId,
    epoch: checkpoint?.epoch ?? null,
    cursor: checkpoint?.cursor ?? 0,
  };
}

async function readBatch(
  store: LocalStore,
  changesInFlight: SyncChange[] = [],
): Promise<SyncChange[]> {
  return limitBatchSize(
    await store.database.runQuery((executor) =>
      readPendingChanges(executor, MAX_PUSH_CHANGE_COUNT, changesInFlight),
    ),
  );
}

async function acknowledgeBatch(
  store: LocalStore,
  { changes, response }: PushedBatch,
): Promise<void> {
  const { epoch, results, previousVersion, currentVersion } = response;
  if (results.length !== changes.length) {
    throw new Error(`results must have ${changes.length} elements, received ${results.length}`);
  }
  // A device that was up to date before the push need not download its own changes again.
  const previousCursor = (await findCheckpoint(store))?.cursor ?? 0;
  const cursor = previousCursor === previousVersion ? currentVersion : previousCursor;
  await store.database.runTransaction(async (executor) => {
    await acknowledgeChanges(executor, changes, results);
    await writeCheckpoint(executor, { epoch, cursor });
  });
  emitSyncEvents(store, changes);
}

/** Like Promise.all, but it waits for both even after a rejection, so no work outlives a sync. */
async function awaitBoth<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
}

/** While a batch is in flight, the device acknowledges the previous one and reads the next. */
async function pushPendingChanges(context: SyncContext): Promise<void> {
  const { store, transport } = context;
  const { protocolVersion, userId, epoch: storedEpoch } = await readRequestHeader(context);
  let previousBatch: PushedBatch | undefined;

  async function prepareNextBatch(changesInFlight: SyncChange[]): Promise<SyncChange[]> {
    if (previousBatch) await acknowledgeBatch(store, previousBatch);
    return readBatch(store, changesInFlight);
  }

  let changes = await readBatch(store);
  while (changes.length > 0) {
    const epoch = previousBatch?.response.epoch ?? storedEpoch;
    const [response, nextChanges] = await awaitBoth(
      transport.pushChanges({ protocolVersion, userId, epoch, changes }),
      prepareNextBatch(changes),
    );
    previousBatch = { changes, response };
    changes = nextChanges;
  }
  if (!previousBatch) return;

  await acknowledgeBatch(store, previousBatch);
  // Superseded log versions, and edits made during the last request, are still pending.
  await pushPendingChanges(context);
}

/** The next page downloads while the current one is stored. */
async function pullRemoteChanges(context: SyncContext): Promise<void> {
  const { store, transport } = context;
  const header = await readRequestHeader(context);
  let page = await transport.pullChanges(header);
  while (page.cursor < page.currentVersion) {
    const { epoch, cursor, currentVersion } = page;
    [page] = await awaitBoth(
      transport.pullChanges({ ...header, epoch, cursor }),
      applyPulledPage(store, page).then(() =>
        context.onDownloadProgress?.(cursor / currentVersion),
      ),
    );
  }
  await applyPulledPage(store, page);
}

/** Pushes all pending changes, then pulls all remote ones. Calls must not overlap. */
export async function synchronizeStore(context: SyncContext): Promise<void> {
  await purgeExpiredLogVersions(context.store);
  try {
    await pushPendingChanges(context);
    await pullRemoteChanges(context);
  } catch (error) {
    if (!hasErrorCode(error, EPOCH_MISMATCH_CODE)) throw error;
    await resetSyncState(context.store);
    await pushPendingChanges(context);
    await pullRemoteChanges(context);
  }
}
