import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import type { LogVersion, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { and, eq, inArray, lte, max, not, type SQL } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { logs } from '../schema/logs';
import { logVersions, tombstones } from '../schema/sync';
import { buildKeyCondition, replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import { buildChangeCondition } from './change-storage';
import { getFieldColumns } from './record-tables';

/** Copies the log entries that match `condition` to `logVersions`. */
async function archiveLogs(
  executor: QueryExecutor,
  condition: SQL | undefined,
  currentTime: Date,
): Promise<void> {
  const { id, changeId, updatedAt, syncStatus } = logs;
  const rows = await executor
    .select({ entryId: id, changeId, updatedAt, syncStatus, fields: getFieldColumns('log') })
    .from(logs)
    .where(condition);

  const supersededAt = currentTime.toISOString();
  await replaceRows(
    executor,
    logVersions,
    rows.map((row) => ({ ...row, supersededAt, isPending: row.syncStatus === 'pending' })),
  );
}

/** Archives the log entries that `changes` replace and that match `condition`. */
export function archiveReplacedLogs(
  executor: QueryExecutor,
  changes: SyncChange[],
  currentTime: Date,
  condition?: SQL,
): Promise<void> {
  const ids = changes.map((change) => change.id);
  const isReplaced = and(buildKeyCondition(logs.id, ids), not(buildChangeCondition(logs, changes)));
  return archiveLogs(executor, and(isReplaced, condition), currentTime);
}

/**
 * Archives the log entries that hold one of `supersededChanges`. The server's copy can be on a later
 * page than the change that replaces the entry, and a restore between the two pages would lose it.
 */
export async function archiveSupersededLogs(
  executor: QueryExecutor,
  supersededChanges: SyncChange[],
  currentTime: Date,
): Promise<void> {
  if (supersededChanges.length === 0) return;
  await archiveLogs(executor, buildChangeCondition(logs, supersededChanges), currentTime);
}

export function writePulledLogVersions(
  executor: QueryExecutor,
  versions: LogVersion[],
): Promise<void> {
  const rows = versions.map((version) => ({ ...version, isPending: false }));
  return replaceRows(executor, logVersions, rows);
}

/** Reads at most one version of each entry, because the IDs of a push must be distinct. */
export async function readPendingLogVersions(
  executor: QueryExecutor,
  limit: number,
): Promise<SyncChange[]> {
  const { entryId, changeId, updatedAt, fields } = logVersions;
  const rows = await executor
    .select({ id: entryId, changeId, updatedAt, fields })
    .from(logVersions)
    .where(eq(logVersions.isPending, true))
    .groupBy(entryId)
    .limit(limit);
  return rows.map((row) => ({ recordType: 'log', ...row }));
}

/** A version that the server rejected is not sent again, and remains on this device only. */
export async function acknowledgeLogVersions(
  executor: QueryExecutor,
  changes: SyncChange[],
): Promise<void> {
  const changeIds = changes.map((change) => change.changeId);
  await executor
    .update(logVersions)
    .set({ isPending: false })
    .where(buildKeyCondition(logVersions.changeId, changeIds));
}

/** Deletes the acknowledged versions of each deleted entry whose retention period has ended. */
export async function purgeExpiredLogVersions(store: LocalStore): Promise<void> {
  const cutoff = computeRetentionCutoff(store.clock.getCurrentTime());
  await store.database.runQuery((executor) => {
    const expiredEntryIds = executor
      .select({ entryId: logVersions.entryId })
      .from(logVersions)
      .innerJoin(tombstones, eq(tombstones.id, logVersions.entryId))
      .groupBy(logVersions.entryId)
      .having(lte(max(logVersions.supersededAt), cutoff));
    return executor
      .delete(logVersions)
      .where(and(inArray(logVersions.entryId, expiredEntryIds), eq(logVersions.isPending, false)));
  });
}
