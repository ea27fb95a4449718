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

async function pushPendingChanges(context: SyncContext): Promise<void> {
  const { store, transport } = context;
  for (;;) {
    const changes = limitBatchSize(
      await store.database.runQuery((executor) =>
        readPendingChanges(executor, MAX_PUSH_CHANGE_COUNT),
      ),
    );
    if (changes.length === 0) return;

    const { cursor, ...header } = await readRequestHeader(context);
    const response = await transport.pushChanges({ ...header, changes });
    if (response.results.length !== changes.length) {
      throw new Error(
        `results must have ${changes.length} elements, received ${response.results.length}`,
      );
    }

    // A device that was up to date before the push need not download its own changes again.
    const nextCursor = cursor === response.previousVersion ? response.currentVersion : cursor;
    await store.database.runTransaction(async (executor) => {
      await acknowledgeChanges(executor, changes, response.results);
      await writeCheckpoint(executor, { epoch: response.epoch, cursor: nextCursor });
    });
    emitSyncEvents(store, changes);
  }
}

async function pullRemoteChanges(context: SyncContext): Promise<void> {
  for (;;) {
    const page = await context.transport.pullChanges(await readRequestHeader(context));
    await applyPulledPage(context.store, page);
    if (page.cursor >= page.currentVersion) return;
    context.onDownloadProgress?.(page.cursor / page.currentVersion);
  }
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
