import { getBatchSize, RECORD_TYPES, type RecordType } from '@drone-pilot/domain/sync/record-types';
import { MAX_PUSH_CHANGE_COUNT } from '@drone-pilot/domain/sync/size-limits';
import type { PushResult, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { and, eq, getTableName, inArray, sql } from 'drizzle-orm';
import { entries, groupBy, zip } from 'remeda';
import type { LocalStore } from '../local-store';
import type { LocalChange } from '../records/change-conversion';
import { readDeletions, readEdits, readLocalChanges } from '../records/change-storage';
import {
  acknowledgeEarlierVersions,
  keepEarlierVersions,
  readPendingEarlierVersions,
} from '../records/earlier-version-storage';
import { RECORD_TABLES, SYNCED_TABLES } from '../records/record-tables';
import { earlierVersions, tombstones } from '../schema/sync';
import { IS_UNSYNCED } from '../schema/sync-columns';
import type { QueryExecutor } from '../sqlite/local-database';

const IS_PENDING = sql`${IS_UNSYNCED} and sync_status = 'pending'`;

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** One statement for all tables: most syncs have pending rows in at most one of them. */
async function listPendingRecordTypes(executor: QueryExecutor): Promise<RecordType[]> {
  const conditions = RECORD_TYPES.map(
    (recordType) => sql`exists (select 1 from ${RECORD_TABLES[recordType]} where ${IS_PENDING})`,
  );
  const flags = await executor.get<number[]>(sql`select ${sql.join(conditions, sql`, `)}`);
  return RECORD_TYPES.filter((_, index) => flags[index] === 1);
}

/** Reads in several statements, between which the UI and the network run. */
async function readPendingEdits(
  executor: QueryExecutor,
  recordType: RecordType,
  limit: number,
  offset = 0,
): Promise<LocalChange[]> {
  const edits: LocalChange[] = [];
  while (edits.length < limit) {
    const rowCount = Math.min(limit - edits.length, getBatchSize(recordType));
    const rowOffset = offset + edits.length;
    const batch = await readEdits(executor, recordType, IS_PENDING, rowCount, rowOffset);
    edits.push(...batch);
    if (batch.length < rowCount) break;
  }
  return edits;
}

/**
 * Reads the changes of one push: edits in RECORD_TYPES order, then deletions. When all of
 * those are acknowledged, it reads the earlier versions, which the server resolves like any late edit.
 */
export async function readPendingChanges(executor: QueryExecutor): Promise<SyncChange[]> {
  const limit = MAX_PUSH_CHANGE_COUNT;
  const pending: LocalChange[] = [];
  for (const recordType of await listPendingRecordTypes(executor)) {
    pending.push(...(await readPendingEdits(executor, recordType, limit - pending.length)));
  }
  pending.push(...(await readDeletions(executor, IS_PENDING, limit - pending.length)));
  if (pending.length === 0) return readPendingEarlierVersions(executor, limit);
  return pending.map(({ change }) => change);
}

/**
 * Reads the pending edits that follow the unacknowledged `batch` in the table of its last change,
 * if `batch` is full. A concurrent edit can make it skip a record, which then stays pending.
 */
export async function readFollowingChanges(
  { database }: LocalStore,
  batch: SyncChange[],
): Promise<SyncChange[]> {
  const recordType = batch[MAX_PUSH_CHANGE_COUNT - 1]?.recordType;
  if (!recordType) return [];
  const offset = batch.filter((change) => change.recordType === recordType).length;
  const edits = await database.runQuery((executor) =>
    readPendingEdits(executor, recordType, MAX_PUSH_CHANGE_COUNT, offset),
  );
  return edits.map(({ change }) => change);
}

/**
 * Keeps each of `supersededChanges` that is still the local record. The server's copy can be on a
 * later page than the change that replaces the record, and a restore between the two would lose it.
 */
async function keepSupersededRecords(
  executor: QueryExecutor,
  supersededChanges: SyncChange[],
  currentTime: Date,
): Promise<void> {
  const groups = groupBy(supersededChanges, (change) => change.recordType);
  for (const [recordType, group] of entries(groups)) {
    const ids = group.map(({ id }) => id);
    const changeIds = new Set(group.map(({ changeId }) => changeId));
    const localChanges = [...(await readLocalChanges(executor, recordType, ids)).values()];
    const records = localChanges.filter(({ change }) => changeIds.has(change.changeId));
    await keepEarlierVersions(executor, records, currentTime);
  }
}

/**
 * Records `results[n]` for `changes[n]`. A row that was edited during the push has another
 * `changeId` by now, so it stays pending.
 */
export async function acknowledgeChanges(
  executor: QueryExecutor,
  changes: SyncChange[],
  results: PushResult[],
  currentTime: Date,
): Promise<void> {
  if (results.length !== changes.length) {
    throw new Error(`results must have ${changes.length} elements, received ${results.length}`);
  }
  const acknowledgements = zip(changes, results).map(([change, result]) => ({
    change,
    table: change.fields === null ? tombstones : RECORD_TABLES[change.recordType],
    rejectionReason: result.status === 'rejected' ? result.reason : null,
  }));
  const groups = groupBy(
    acknowledgements,
    ({ table, rejectionReason }) => `${getTableName(table)} ${rejectionReason}`,
  );

  for (const group of Object.values(groups)) {
    const [{ table, rejectionReason }] = group;
    const ids = group.map(({ change }) => change.id);
    const changeIds = group.map(({ change }) => change.changeId);
    await executor
      .update(table)
      .set({ syncStatus: rejectionReason === null ? 'synced' : 'rejected', rejectionReason })
      .where(and(inArray(table.id, ids), inArray(table.changeId, changeIds)));
  }
  await acknowledgeEarlierVersions(executor, changes);
  const supersededChanges = changes.filter((_, index) => results[index]?.status === 'superseded');
  await keepSupersededRecords(executor, supersededChanges, currentTime);
}

/** One statement for all tables, because the logbook runs it after every write. */
export async function countUnsyncedChanges(store: LocalStore): Promise<UnsyncedCounts> {
  const selections = [
    ...SYNCED_TABLES.map((table) => sql`select sync_status from ${table} where ${IS_UNSYNCED}`),
    sql`select 'pending' from ${earlierVersions} where ${eq(earlierVersions.isPending, true)}`,
  ];
  const [pendingCount, rejectedCount] = await store.database.runQuery((executor) =>
    executor.get<[number, number]>(sql`
      select count(*) filter (where sync_status = 'pending'),
        count(*) filter (where sync_status = 'rejected')
      from (${sql.join(selections, sql` union all `)})`),
  );
  return { pendingCount, rejectedCount };
}
