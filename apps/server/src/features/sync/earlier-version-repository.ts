import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import type { LogVersion } from '@drone-pilot/domain/sync/sync-protocol';
import { and, between, eq, lte, max, sql } from 'drizzle-orm';
import { insertMissingRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { logVersions } from '../../database/schema/log-versions';
import { tombstones } from '../../database/schema/sync';

/**
 * Stores `supersededVersions[n]` with the sync version `firstVersion + n`. One that is already
 * stored keeps its sync version, so a repeated push cannot move it after the change that replaced it.
 */
export function writeLogVersions(
  executor: QueryExecutor,
  userId: string,
  supersededVersions: LogVersion[],
  firstVersion: number,
): Promise<void> {
  const rows = supersededVersions.map((logVersion, index) => ({
    ...logVersion,
    userId,
    version: firstVersion + index,
  }));
  return insertMissingRows(executor, logVersions, rows);
}

/** Reads by sync version. Both `firstVersion` and `lastVersion` are inclusive. */
export function readLogVersions(
  executor: QueryExecutor,
  userId: string,
  firstVersion: number,
  lastVersion: number,
): Promise<LogVersion[]> {
  const { entryId, changeId, updatedAt, supersededAt, fields, version } = logVersions;
  return executor
    .select({ entryId, changeId, updatedAt, supersededAt, fields })
    .from(logVersions)
    .where(and(eq(logVersions.userId, userId), between(version, firstVersion, lastVersion)));
}

/** Deletes the versions of each deleted entry whose retention period has ended. */
export async function purgeExpiredLogVersions(
  executor: QueryExecutor,
  currentTime: Date,
): Promise<void> {
  const { userId, entryId, supersededAt } = logVersions;
  const expiredEntries = executor
    .select({ userId, entryId })
    .from(logVersions)
    .innerJoin(tombstones, and(eq(tombstones.userId, userId), eq(tombstones.id, entryId)))
    .groupBy(userId, entryId)
    .having(lte(max(supersededAt), computeRetentionCutoff(currentTime)));
  await executor.delete(logVersions).where(sql`(${userId}, ${entryId}) in ${expiredEntries}`);
}
