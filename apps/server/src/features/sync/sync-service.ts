import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  EPOCH_MISMATCH_CODE,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type PushResult,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import { entries, groupBy } from 'remeda';
import type { QueryExecutor } from '../../database/database';
import type { ServerDependencies } from '../../server-dependencies';
import { readLogVersions, writeLogVersions } from './earlier-version-repository';
import { collectSupersededVersions } from './earlier-versions';
import {
  deleteChanges,
  insertChanges,
  readChangesById,
  readChangesByVersion,
} from './change-repository';
import { resolveChange, type ChangeResolution } from './change-resolution';
import {
  findSyncHead,
  lockSyncHead,
  updateSyncVersion,
  type SyncHead,
} from './sync-head-repository';

export type SyncDependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** A page spans this many versions, so it holds at most this many rows. */
const PULL_PAGE_VERSION_COUNT = 1000;

function assertCurrentEpoch(head: SyncHead | null, epoch: string | null): asserts head is SyncHead {
  if (!head) throw new ApiError(401, 'unauthenticated', 'the session user does not exist');
  if (epoch !== null && epoch !== head.epoch) {
    throw new ApiError(409, EPOCH_MISMATCH_CODE, `epoch ${epoch} is not the current sync epoch`);
  }
}

async function readStoredChanges(
  executor: QueryExecutor,
  { userId, changes }: PushRequest,
): Promise<Map<string, SyncChange>> {
  const storedChanges = new Map<string, SyncChange>();
  for (const [recordType, group] of entries(groupBy(changes, (change) => change.recordType))) {
    const ids = group.map((change) => change.id);
    for (const change of await readChangesById(executor, userId, recordType, ids)) {
      storedChanges.set(change.id, change);
    }
  }
  return storedChanges;
}

function getPushResult(resolution: ChangeResolution): PushResult {
  if (resolution.status === 'rejected') return resolution;
  return { status: resolution.status === 'superseded' ? 'superseded' : 'applied' };
}

export function pushChanges(
  { database, clock }: SyncDependencies,
  request: PushRequest,
): Promise<PushResponse> {
  const { userId, changes } = request;
  if (new Set(changes.map((change) => change.id)).size < changes.length) {
    throw new ApiError(400, 'invalid_request', 'changes must not contain the same id twice');
  }
  // East of Greenwich the local date can be one day ahead of the UTC date.
  const maxFlightDate = getUtcDate(new Date(clock.getCurrentTime().getTime() + DAY_MS));

  return database.transaction(async (transaction) => {
    const head = await lockSyncHead(transaction, userId);
    assertCurrentEpoch(head, request.epoch);

    const storedChanges = await readStoredChanges(transaction, request);
    const resolutions = changes.map((change) =>
      resolveChange(change, storedChanges.get(change.id), maxFlightDate),
    );
    const appliedResolutions = resolutions.filter((resolution) => resolution.status === 'applied');
    const appliedChanges = appliedResolutions.map(({ change }) => change);
    const replacedChanges = appliedResolutions.flatMap(({ storedChange }) => storedChange ?? []);
    const supersededVersions = collectSupersededVersions(resolutions, clock.getCurrentTime());

    // Superseded versions are numbered first, so a device has one before its entry is replaced.
    const previousVersion = head.version + supersededVersions.length;
    const currentVersion = previousVersion + appliedChanges.length;
    await writeLogVersions(transaction, userId, supersededVersions, head.version + 1);
    await deleteChanges(transaction, userId, replacedChanges);
    await insertChanges(transaction, userId, appliedChanges, previousVersion + 1);
    await updateSyncVersion(transaction, userId, currentVersion);
    return {
      epoch: head.epoch,
      results: resolutions.map(getPushResult),
      previousVersion,
      currentVersion,
    };
  });
}

export async function pullChanges(
  { database }: SyncDependencies,
  request: PullRequest,
): Promise<PullResponse> {
  const head = await findSyncHead(database, request.userId);
  assertCurrentEpoch(head, request.epoch);

  if (request.cursor > head.version) {
    // Only a restore lowers the version, so this one was done without replacing the epoch.
    const message = `cursor ${request.cursor} exceeds the current version ${head.version}`;
    throw new ApiError(409, EPOCH_MISMATCH_CODE, message);
  }

  // Every version up to head.version has committed, so the page cannot skip a late commit.
  const cursor = Math.min(request.cursor + PULL_PAGE_VERSION_COUNT, head.version);
  const page = { epoch: head.epoch, cursor, currentVersion: head.version };
  if (cursor === request.cursor) return { ...page, changes: [], logVersions: [] };

  return database.transaction(
    async (snapshot) => ({
      ...page,
      changes: await readChangesByVersion(snapshot, request.userId, request.cursor + 1, cursor),
      logVersions: await readLogVersions(snapshot, request.userId, request.cursor + 1, cursor),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
