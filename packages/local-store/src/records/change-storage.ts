import type { ConflictState } from '@drone-pilot/domain/records/record-stamp';
import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { isNotNull, sql, type SQL } from 'drizzle-orm';
import { partition } from 'remeda';
import { runs } from '../schema/runs';
import { tombstones } from '../schema/sync';
import type { SyncStatus } from '../schema/sync-columns';
import { buildJoinCondition, buildKeyCondition, replaceRows } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import { RECORD_TABLES, type SyncedTable } from './record-tables';

/** Builds the condition that a row of `table` has the `id` and `changeId` of one of `changes`. */
export function buildChangeCondition(table: SyncedTable, changes: SyncChange[]): SQL {
  const idPairs = changes.map(({ id, changeId }) => [id, changeId]);
  return buildJoinCondition(
    table,
    idPairs,
    sql`${table.id} = json_each.value ->> 0 and ${table.changeId} = json_each.value ->> 1`,
  );
}

/** Returns the state of each record or tombstone among `ids`, by ID. */
export async function readConflictStates(
  executor: QueryExecutor,
  recordType: RecordType,
  ids: string[],
): Promise<Map<string, ConflictState>> {
  const states = new Map<string, ConflictState>();
  for (const table of [RECORD_TABLES[recordType], tombstones]) {
    const isImmutable = (table === runs ? isNotNull(runs.completedAt) : sql`0`).mapWith(Boolean);
    const rows = await executor
      .select({ id: table.id, updatedAt: table.updatedAt, changeId: table.changeId, isImmutable })
      .from(table)
      .where(buildKeyCondition(table.id, ids));
    for (const row of rows) states.set(row.id, row);
  }
  return states;
}

/**
 * Stores `changes`, all of `recordType`, and removes the records or tombstones they replace.
 * `storedStates` is the result of `readConflictStates` for their IDs.
 */
export async function writeChanges(
  executor: QueryExecutor,
  recordType: RecordType,
  changes: SyncChange[],
  syncStatus: SyncStatus,
  storedStates: Map<string, ConflictState>,
): Promise<void> {
  const recordTable = RECORD_TABLES[recordType];
  const [deletions, edits] = partition(changes, (change) => change.fields === null);
  const groups = [
    { group: edits, targetTable: recordTable, replacedTable: tombstones },
    { group: deletions, targetTable: tombstones, replacedTable: recordTable },
  ];
  for (const { group, targetTable, replacedTable } of groups) {
    const storedIds = group.map((change) => change.id).filter((id) => storedStates.has(id));
    if (storedIds.length > 0) {
      await executor.delete(replacedTable).where(buildKeyCondition(replacedTable.id, storedIds));
    }
    const rows = group.map(({ id, updatedAt, changeId, fields }) => ({
      recordType,
      id,
      updatedAt,
      changeId,
      syncStatus,
      ...fields,
    }));
    await replaceRows(executor, targetTable, rows);
  }
}
