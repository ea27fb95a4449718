import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import {
  convertEarlierVersionToChange,
  type EarlierVersion,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { and, between, desc, eq, inArray, lte, max, sql } from 'drizzle-orm';
import { insertMissingRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { earlierVersions } from '../../database/schema/earlier-versions';
import { tombstones } from '../../database/schema/sync';
import type { Sized } from './byte-count';
import type { VersionRange } from './change-repository';

/**
 * Stores `newVersions[n]` with the sync version `firstVersion + n`. One that is already stored
 * keeps its sync version, so a repeated push cannot move it after the change that replaced it.
 */
export function writeEarlierVersions(
  executor: QueryExecutor,
  userId: string,
  newVersions: Sized<EarlierVersion>[],
  firstVersion: number,
): Promise<void> {
  const rows = newVersions.map((earlierVersion, index) => ({
    ...earlierVersion,
    userId,
    version: firstVersion + index,
  }));
  return insertMissingRows(executor, earlierVersions, rows);
}

export function readEarlierVersions(
  executor: QueryExecutor,
  { userId, recordTypes, firstVersion, lastVersion }: VersionRange,
): Promise<EarlierVersion[]> {
  return executor
    .select()
    .from(earlierVersions)
    .where(
      and(
        eq(earlierVersions.userId, userId),
        between(earlierVersions.version, firstVersion, lastVersion),
        inArray(earlierVersions.recordType, recordTypes),
      ),
    );
}

/** Returns the newest earlier version of each of `entryIds` that has one, by ID. */
export async function readNewestEarlierVersions(
  executor: QueryExecutor,
  userId: string,
  recordType: RecordType,
  entryIds: string[],
): Promise<Map<string, SyncChange>> {
  if (entryIds.length === 0) return new Map();
  const { entryId, updatedAt, changeId } = earlierVersions;
  const rows = await executor
    .selectDistinctOn([entryId])
    .from(earlierVersions)
    .where(
      and(
        eq(earlierVersions.userId, userId),
        eq(earlierVersions.recordType, recordType),
        inArray(entryId, entryIds),
      ),
    )
    .orderBy(entryId, desc(updatedAt), desc(changeId));
  return new Map(rows.map((row) => [row.entryId, convertEarlierVersionToChange(row)]));
}

/** Deletes the earlier versions of each deleted entry whose retention period has ended. */
export async function purgeEarlierVersions(
  executor: QueryExecutor,
  currentTime: Date,
): Promise<void> {
  const { userId, recordType, entryId, supersededAt } = earlierVersions;
  const isTombstone = and(
    eq(tombstones.userId, userId),
    eq(tombstones.id, entryId),
    eq(tombstones.recordType, recordType),
  );
  const expiredEntries = executor
    .select({ userId, entryId, recordType })
    .from(earlierVersions)
    .innerJoin(tombstones, isTombstone)
    .groupBy(userId, entryId, recordType)
    .having(lte(max(supersededAt), computeRetentionCutoff(currentTime)));
  await executor
    .delete(earlierVersions)
    .where(sql`(${userId}, ${entryId}, ${recordType}) in ${expiredEntries}`);
}
