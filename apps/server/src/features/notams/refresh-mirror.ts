import { DAY_MS, getAgeMs, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { runUnlessLocked } from '../../database/advisory-lock';
import type { ServerDependencies } from '../../server-dependencies';
import {
  deleteOtherMirrorStates,
  findMirrorState,
  saveMirrorState,
  type MirrorState,
} from './mirror-state-repository';
import { deleteOldNotams } from './notam-repository';
import { BulkLoadRefusedError, type NotamSource } from './notam-source';
import { storeBulkFeatures, storeChangedFeatures } from './store-features';

// The provider permits one pull every 3 minutes and one bulk load a day.
export const PULL_INTERVAL_MS = 3 * MINUTE_MS;
const BULK_INTERVAL_MS = DAY_MS;

/** Covers clock skew, and changes that the provider commits late. */
const DELTA_OVERLAP_MS = MINUTE_MS;
/** The provider's limit of 24 hours, less a margin for the overlap and the request's duration. */
const MAX_CURSOR_AGE_MS = DAY_MS - 5 * MINUTE_MS;

export interface MirrorDependencies extends Pick<ServerDependencies, 'database' | 'clock'> {
  notamSource: NotamSource;
}

/** Searches read the previous rows until the transaction commits. */
async function pullBulk(
  { database, notamSource }: MirrorDependencies,
  state: MirrorState,
): Promise<void> {
  const { requestedAt, completeAt } = state;
  await saveMirrorState(database, { ...state, bulkRequestedAt: requestedAt });

  const snapshotAt = new Date(Date.parse(requestedAt) - notamSource.maxBulkAgeMs).toISOString();
  const isMirrorNewer = completeAt !== null && completeAt > snapshotAt;
  await database.transaction(async (transaction) => {
    // Rows from the deltas since `snapshotAt` stay, because the bulk files may lack those changes.
    await deleteOldNotams(transaction, isMirrorNewer ? snapshotAt : null);
    await storeBulkFeatures(transaction, notamSource.streamAllFeatures(), requestedAt);
    await deleteOtherMirrorStates(transaction, notamSource.id);
    await saveMirrorState(transaction, {
      ...state,
      bulkRequestedAt: requestedAt,
      deltaCursor: snapshotAt,
      completeAt: isMirrorNewer ? completeAt : snapshotAt,
    });
  });
}

async function pullDelta(
  { database, notamSource }: MirrorDependencies,
  state: MirrorState,
  deltaCursor: string,
): Promise<void> {
  const { requestedAt } = state;
  const since = new Date(Date.parse(deltaCursor) - DELTA_OVERLAP_MS);
  const features = await notamSource.fetchChangedFeatures(since);
  await database.transaction(async (transaction) => {
    await storeChangedFeatures(transaction, features, requestedAt);
    await saveMirrorState(transaction, {
      ...state,
      deltaCursor: requestedAt,
      completeAt: requestedAt,
    });
  });
}

async function pullIfDue(dependencies: MirrorDependencies): Promise<void> {
  const { database, clock, notamSource } = dependencies;
  if ((await getPullDelayMs(dependencies)) > 0) return;

  const currentTime = clock.getCurrentTime();
  const state: MirrorState = {
    sourceId: notamSource.id,
    bulkRequestedAt: null,
    deltaCursor: null,
    completeAt: null,
    ...(await findMirrorState(database, notamSource.id)),
    requestedAt: currentTime.toISOString(),
  };
  // The attempt is stored first, so that the limits also hold after a failure or a crash.
  await saveMirrorState(database, state);
  await notamSource.ensureAccess();

  const { bulkRequestedAt, deltaCursor } = state;
  const bulkAgeMs = bulkRequestedAt ? getAgeMs(bulkRequestedAt, currentTime) : Infinity;
  const canPullDelta =
    deltaCursor !== null && getAgeMs(deltaCursor, currentTime) < MAX_CURSOR_AGE_MS;
  if (bulkAgeMs < BULK_INTERVAL_MS) {
    if (canPullDelta) await pullDelta(dependencies, state, deltaCursor);
    return;
  }
  try {
    await pullBulk(dependencies, state);
  } catch (error) {
    // Restoring `bulkRequestedAt` makes the next pull a bulk load, so it must not displace a delta.
    if (error instanceof BulkLoadRefusedError && !canPullDelta)
      await saveMirrorState(database, state);
    throw error;
  }
}

/** Returns the time until any process may pull again, which is 0 if a pull is due. */
export async function getPullDelayMs({
  database,
  clock,
  notamSource,
}: MirrorDependencies): Promise<number> {
  const state = await findMirrorState(database, notamSource.id);
  if (!state) return 0;
  return Math.max(0, PULL_INTERVAL_MS - getAgeMs(state.requestedAt, clock.getCurrentTime()));
}

/** Makes one pull, a bulk load or a delta, unless it is too early or another process is pulling. */
export function refreshNotamMirror(dependencies: MirrorDependencies): Promise<void> {
  return runUnlessLocked(dependencies.database, 'notam-mirror', () => pullIfDue(dependencies));
}
