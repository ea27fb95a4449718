import { ApiError } from '@drone-pilot/domain/api/api-error';
import { MAX_ACCOUNT_BYTES } from '@drone-pilot/domain/sync/size-limits';
import {
  convertToEarlierVersions,
  type PushRequest,
  type PushResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { entries, groupBy, splitAt, sumBy } from 'remeda';
import type { QueryExecutor } from '../../database/database';
import { isInvalidDataError } from '../../database/database-errors';
import type { ServerDependencies } from '../../server-dependencies';
import { addByteCount } from './byte-count';
import { deleteReplacedRows, readChangesById, writeChanges } from './change-repository';
import { resolveChange, type StoredRecord } from './change-resolution';
import { readNewestEarlierVersions, writeEarlierVersions } from './earlier-version-repository';
import { sumAccountBytes } from './size-repository';
import { assertCurrentEpoch } from './sync-epoch';
import { lockSyncHead, updateSyncHead } from './sync-head-repository';

export type SyncDependencies = Pick<ServerDependencies, 'database' | 'clock'>;

/** An ID is unique only within its record type. */
function getRecordKey({ recordType, id }: SyncChange): string {
  return `${recordType} ${id}`;
}

async function readStoredRecords(
  executor: QueryExecutor,
  { userId, changes }: PushRequest,
): Promise<Map<string, StoredRecord>> {
  const storedRecords = new Map<string, StoredRecord>();
  for (const [recordType, group] of entries(groupBy(changes, (change) => change.recordType))) {
    const ids = group.map(({ id }) => id);
    const storedChanges = await readChangesById(executor, userId, recordType, ids);
    const deletedIds = storedChanges.filter(({ fields }) => fields === null).map(({ id }) => id);
    const deletedChanges = await readNewestEarlierVersions(
      executor,
      userId,
      recordType,
      deletedIds,
    );
    for (const storedChange of storedChanges) {
      const deletedChange = deletedChanges.get(storedChange.id);
      storedRecords.set(getRecordKey(storedChange), { storedChange, deletedChange });
    }
  }
  return storedRecords;
}

async function storeChanges(
  transaction: QueryExecutor,
  request: PushRequest,
  serverTime: Date,
): Promise<PushResponse> {
  const { userId } = request;
  const head = await lockSyncHead(transaction, userId);
  assertCurrentEpoch(head, request.epoch);
  // head.byteCount is an upper bound, so the exact sum is needed only when it reaches the limit.
  const accountByteCount =
    head.byteCount < MAX_ACCOUNT_BYTES
      ? head.byteCount
      : await sumAccountBytes(transaction, userId);

  const context = { serverTime, isAccountFull: accountByteCount >= MAX_ACCOUNT_BYTES };
  const storedRecords = await readStoredRecords(transaction, request);
  const resolutions = request.changes.map((change) =>
    resolveChange(change, storedRecords.get(getRecordKey(change)) ?? {}, context),
  );
  const appliedChanges = resolutions.flatMap(({ appliedChange }) => appliedChange ?? []);
  const amendedChanges = resolutions.flatMap(({ amendedChange }) => amendedChange ?? []);
  const supersededChanges = resolutions.flatMap(({ supersededChange }) => supersededChange ?? []);
  const earlierVersions = convertToEarlierVersions(supersededChanges, serverTime).map(addByteCount);

  // What the pushing device lacks is numbered first, since it does not pull the applied changes.
  // Every device then also has an earlier version before its entry is replaced.
  const firstAmendedVersion = head.version + earlierVersions.length + 1;
  const previousVersion = head.version + earlierVersions.length + amendedChanges.length;
  const currentVersion = previousVersion + appliedChanges.length;
  await writeEarlierVersions(transaction, userId, earlierVersions, head.version + 1);
  await writeChanges(transaction, userId, amendedChanges, firstAmendedVersion);
  await writeChanges(transaction, userId, appliedChanges, previousVersion + 1, {
    areAllNew: storedRecords.size === 0,
  });
  await deleteReplacedRows(transaction, userId, resolutions);

  const writtenRows = [...earlierVersions, ...amendedChanges, ...appliedChanges];
  const byteCount = accountByteCount + sumBy(writtenRows, (row) => row.byteCount);
  await updateSyncHead(transaction, userId, { version: currentVersion, byteCount });
  const results = resolutions.map(({ result }) => result);
  return { epoch: head.epoch, results, previousVersion, currentVersion };
}

/** Pushes each half of a batch that PostgreSQL refused, until the refused change is alone. */
async function bisectRefusedBatch(
  dependencies: SyncDependencies,
  { changes, ...request }: PushRequest,
): Promise<PushResponse> {
  if (changes.length === 1) {
    const response = await pushChanges(dependencies, { ...request, changes: [] });
    return { ...response, results: [{ status: 'rejected', reason: "The server can't store it." }] };
  }
  const [firstHalf, secondHalf] = splitAt(changes, Math.floor(changes.length / 2));
  const { epoch, results } = await pushChanges(dependencies, { ...request, changes: firstHalf });
  const response = await pushChanges(dependencies, { ...request, epoch, changes: secondHalf });
  return { ...response, results: [...results, ...response.results] };
}

export async function pushChanges(
  dependencies: SyncDependencies,
  request: PushRequest,
): Promise<PushResponse> {
  const { database, clock } = dependencies;
  const { changes } = request;
  if (new Set(changes.map(getRecordKey)).size < changes.length) {
    throw new ApiError(400, 'invalid_request', 'changes must not contain the same record twice');
  }
  try {
    return await database.transaction((transaction) =>
      storeChanges(transaction, request, clock.getCurrentTime()),
    );
  } catch (error) {
    if (changes.length === 0 || !isInvalidDataError(error)) throw error;
    return bisectRefusedBatch(dependencies, request);
  }
}
