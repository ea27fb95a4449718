import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import {
  convertEarlierVersionToChange,
  convertToEarlierVersions,
  mergeInheritedValues,
  type PulledVersion,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { and, eq, inArray, lte, max } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { earlierVersions, tombstones } from '../schema/sync';
import { replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import type { LocalChange } from './change-conversion';

/** Joins an earlier version to the tombstone of its entry. */
export const TOMBSTONE_JOIN_CONDITION = and(
  eq(tombstones.recordType, earlierVersions.recordType),
  eq(tombstones.id, earlierVersions.entryId),
);

/** Stores `replacedChanges` as earlier versions, if their record type keeps them. */
export function keepEarlierVersions(
  executor: QueryExecutor,
  replacedChanges: LocalChange[],
  currentTime: Date,
): Promise<void> {
  const rows = replacedChanges.flatMap(({ change, syncStatus }) =>
    convertToEarlierVersions([change], currentTime).map((version) => ({
      ...version,
      isPending: syncStatus === 'pending',
    })),
  );
  return replaceRows(executor, earlierVersions, rows);
}

export function writePulledEarlierVersions(
  executor: QueryExecutor,
  versions: PulledVersion[],
): Promise<void> {
  const rows = versions.map((version) => ({ ...mergeInheritedValues(version), isPending: false }));
  return replaceRows(executor, earlierVersions, rows);
}

/** Reads at most one version of each entry, because the records of a push must be distinct. */
export async function readPendingEarlierVersions(
  executor: QueryExecutor,
  limit: number,
): Promise<SyncChange[]> {
  const rows = await executor
    .select()
    .from(earlierVersions)
    .where(eq(earlierVersions.isPending, true))
    .groupBy(earlierVersions.entryId)
    .limit(limit);
  return rows.map(convertEarlierVersionToChange);
}

/** A version that the server rejected is not sent again, and remains on this device only. */
export async function acknowledgeEarlierVersions(
  executor: QueryExecutor,
  changes: SyncChange[],
): Promise<void> {
  const isPending = eq(earlierVersions.isPending, true);
  if ((await executor.$count(earlierVersions, isPending)) === 0) return;
  const changeIds = changes.map((change) => change.changeId);
  await executor
    .update(earlierVersions)
    .set({ isPending: false })
    .where(inArray(earlierVersions.changeId, changeIds));
}

/** Deletes the acknowledged versions of each deleted entry whose retention period has ended. */
export async function purgeEarlierVersions(store: LocalStore): Promise<void> {
  const cutoff = computeRetentionCutoff(store.clock.getCurrentTime());
  const { entryId, supersededAt, isPending } = earlierVersions;
  await store.database.runQuery((executor) => {
    const expiredEntryIds = executor
      .select({ entryId })
      .from(earlierVersions)
      .innerJoin(tombstones, TOMBSTONE_JOIN_CONDITION)
      .groupBy(entryId)
      .having(lte(max(supersededAt), cutoff));
    return executor
      .delete(earlierVersions)
      .where(and(inArray(entryId, expiredEntryIds), eq(isPending, false)));
  });
}

/** Returns the newest earlier version of each of `entryIds` that has one, by ID. */
export async function readNewestEarlierVersions(
  executor: QueryExecutor,
  recordType: RecordType,
  entryIds: string[],
): Promise<Map<string, SyncChange>> {
  if (entryIds.length === 0) return new Map();
  const { entryId, updatedAt, changeId } = earlierVersions;
  const rows = await executor
    .select()
    .from(earlierVersions)
    .where(and(eq(earlierVersions.recordType, recordType), inArray(entryId, entryIds)))
    .orderBy(updatedAt, changeId);
  return new Map(rows.map((row) => [row.entryId, convertEarlierVersionToChange(row)]));
}
