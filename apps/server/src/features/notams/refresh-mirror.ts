import { DAY_MS, getAgeMs, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { runUnlessLocked } from '../../database/advisory-lock';
import type { BulkProgress } from '../../database/schema/notams';
import { pullBulkFiles, type MirrorDependencies } from './bulk-load';
import { findMirrorState, saveMirrorState, type MirrorState } from './mirror-state-repository';
import { storeChangedFeatures } from './store-features';

// The provider permits one pull every 3 minutes and one bulk load a day.
export const PULL_INTERVAL_MS = 3 * MINUTE_MS;
const BULK_INTERVAL_MS = DAY_MS;

/** Covers clock skew, and changes that the provider commits late. */
const DELTA_OVERLAP_MS = MINUTE_MS;
/** The provider's limit of 24 hours, less a margin for the overlap and the request's duration. */
const MAX_CURSOR_AGE_MS = DAY_MS - 5 * MINUTE_MS;

function hasDownloadExpired({ download }: BulkProgress, currentTime: Date): boolean {
  return download !== null && download.expiresAt <= currentTime.toISOString();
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
    bulkProgress: null,
    deltaCursor: null,
    completeAt: null,
    ...(await findMirrorState(database, notamSource.id)),
    requestedAt: currentTime.toISOString(),
  };
  // The attempt is stored first, so that the limits also hold after a failure or a crash.
  await saveMirrorState(database, state);
  await notamSource.ensureAccess();

  const { requestedAt, bulkRequestedAt, bulkProgress, deltaCursor } = state;
  const startBulkLoad = (): Promise<void> =>
    pullBulkFiles(dependencies, { ...state, bulkRequestedAt: requestedAt });
  if (!bulkRequestedAt || getAgeMs(bulkRequestedAt, currentTime) >= BULK_INTERVAL_MS) {
    return startBulkLoad();
  }
  // Deltas keep the mirror current without the day's load, so its retries never displace them.
  if (deltaCursor && getAgeMs(deltaCursor, currentTime) < MAX_CURSOR_AGE_MS) {
    return pullDelta(dependencies, state, deltaCursor);
  }
  // A load that was issued no file does not count against the daily limit.
  if (bulkProgress?.fileIndex === 0 && !bulkProgress.download) return startBulkLoad();
  if (bulkProgress && !hasDownloadExpired(bulkProgress, currentTime)) {
    return pullBulkFiles(dependencies, { ...state, bulkRequestedAt }, bulkProgress);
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
