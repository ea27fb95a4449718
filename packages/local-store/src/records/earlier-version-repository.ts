import {
  flightLogFieldsSchema,
  type FlightLogFields,
} from '@drone-pilot/domain/logbook/flight-log';
import { computeRetentionCutoff } from '@drone-pilot/domain/records/deletion-retention';
import { desc, eq, gt, max, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { LocalStore } from '../local-store';
import { logVersions, tombstones } from '../schema/sync';

export interface EarlierVersion {
  changeId: string;
  updatedAt: string;
  fields: FlightLogFields;
}

export interface DeletedEntry {
  id: string;
  /** The start of the retention period. */
  lastSupersededAt: string;
  /** The newest version. Saving it under `id` restores the entry. */
  fields: FlightLogFields;
}

/** Lists the superseded versions of the entry `entryId`, newest first. */
export async function listEarlierVersions(
  store: LocalStore,
  entryId: string,
): Promise<EarlierVersion[]> {
  const { changeId, updatedAt, fields } = logVersions;
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({ changeId, updatedAt, fields })
      .from(logVersions)
      .where(eq(logVersions.entryId, entryId))
      .orderBy(desc(updatedAt), desc(changeId)),
  );
  return rows.map((row) => ({ ...row, fields: flightLogFieldsSchema.parse(row.fields) }));
}

/** Lists one page of the deleted entries that are restorable, most recently deleted first. */
export async function listDeletedEntries(
  store: LocalStore,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<DeletedEntry[]> {
  const cutoff = computeRetentionCutoff(store.clock.getCurrentTime());
  const lastSupersededAt = max(logVersions.supersededAt).mapWith(String);
  const rows = await store.database.runQuery((executor) => {
    const candidates = alias(logVersions, 'candidates');
    const newestFields = executor
      .select({ fields: candidates.fields })
      .from(candidates)
      .where(eq(candidates.entryId, tombstones.id))
      .orderBy(desc(candidates.updatedAt), desc(candidates.changeId))
      .limit(1);
    const fields = sql`${newestFields}`.mapWith(logVersions.fields);
    return executor
      .select({ id: tombstones.id, lastSupersededAt, fields })
      .from(logVersions)
      .innerJoin(tombstones, eq(tombstones.id, logVersions.entryId))
      .groupBy(logVersions.entryId)
      .having(gt(lastSupersededAt, cutoff))
      .orderBy(desc(tombstones.updatedAt), tombstones.id)
      .limit(limit)
      .offset(offset);
  });
  return rows.map((row) => ({ ...row, fields: flightLogFieldsSchema.parse(row.fields) }));
}
