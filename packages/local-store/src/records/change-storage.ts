import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { partition } from 'remeda';
import { tombstones } from '../schema/sync';
import type { SyncStatus } from '../schema/sync-columns';
import { insertRows, replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import { convertChangeToRow, convertRowToChange, type LocalChange } from './change-conversion';
import { RECORD_TABLES } from './record-tables';

export async function readEdits(
  executor: QueryExecutor,
  recordType: RecordType,
  condition: SQL,
  limit: number,
  offset = 0,
): Promise<LocalChange[]> {
  if (limit === 0) return [];
  const table = RECORD_TABLES[recordType];
  const rows = await executor.select().from(table).where(condition).limit(limit).offset(offset);
  return rows.map((row) => convertRowToChange(recordType, row));
}

export async function readDeletions(
  executor: QueryExecutor,
  condition: SQL | undefined,
  limit: number,
): Promise<LocalChange[]> {
  if (limit === 0) return [];
  const rows = await executor.select().from(tombstones).where(condition).limit(limit);
  return rows.map(({ recordType, id, updatedAt, changeId, syncStatus }) => ({
    change: { recordType, id, updatedAt, changeId, fields: null },
    knownFields: null,
    syncStatus,
  }));
}

function buildTombstoneCondition(recordType: RecordType, ids: string[]): SQL | undefined {
  return and(eq(tombstones.recordType, recordType), inArray(tombstones.id, ids));
}

/** Returns those of `ids` that have a record or a tombstone. It reads only the primary keys. */
export async function filterStoredIds(
  executor: QueryExecutor,
  recordType: RecordType,
  ids: string[],
): Promise<string[]> {
  const rows = await executor.values<[string]>(sql`
    select id from (
      select id from ${RECORD_TABLES[recordType]}
      union all select id from ${tombstones} where ${eq(tombstones.recordType, recordType)}
    ) where id in ${ids}`);
  return rows.flat();
}

/** Returns the record or tombstone of each of `ids` that has one, by ID. */
export async function readLocalChanges(
  executor: QueryExecutor,
  recordType: RecordType,
  ids: string[],
): Promise<Map<string, LocalChange>> {
  const hasId = inArray(RECORD_TABLES[recordType].id, ids);
  const edits = await readEdits(executor, recordType, hasId, ids.length);
  const isTombstone = buildTombstoneCondition(recordType, ids);
  const deletions = await readDeletions(executor, isTombstone, ids.length - edits.length);
  return new Map([...edits, ...deletions].map((local) => [local.change.id, local]));
}

/**
 * Stores `changes`, all of `recordType` and with distinct IDs, and removes the records or
 * tombstones they replace. `localChanges` is the result of `readLocalChanges` for their IDs.
 */
export async function writeChanges(
  executor: QueryExecutor,
  recordType: RecordType,
  changes: SyncChange[],
  syncStatus: SyncStatus,
  localChanges: Map<string, LocalChange>,
): Promise<void> {
  const table = RECORD_TABLES[recordType];
  const [deletions, edits] = partition(changes, (change) => change.fields === null);

  const deletedIds = deletions.map(({ id }) => id);
  if (deletedIds.length > 0) await executor.delete(table).where(inArray(table.id, deletedIds));
  const restoredIds = edits
    .map(({ id }) => id)
    .filter((id) => localChanges.get(id)?.knownFields === null);
  if (restoredIds.length > 0) {
    await executor.delete(tombstones).where(buildTombstoneCondition(recordType, restoredIds));
  }

  const recordRows = edits.map((change) => convertChangeToRow(change, syncStatus));
  const tombstoneRows = deletions.map((change) => convertChangeToRow(change, syncStatus));
  const writeRows = localChanges.size === 0 ? insertRows : replaceRows;
  await writeRows(executor, table, recordRows);
  await writeRows(executor, tombstones, tombstoneRows);
}
