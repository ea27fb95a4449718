import type { SyncedRecord } from '@drone-pilot/domain/sync/record-stamp';
import {
  RECORD_TYPES,
  type FieldsByRecordType,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { and, between, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { entries, groupBy, keys, omit, partition } from 'remeda';
import type { QueryExecutor } from '../../database/database';
import { buildJsonObject } from '../../database/json-object';
import { customItems, runs } from '../../database/schema/checklists';
import { drones } from '../../database/schema/drones';
import { logs } from '../../database/schema/logs';
import { profiles } from '../../database/schema/profiles';
import { tombstones } from '../../database/schema/sync';
import { syncColumns } from '../../database/schema/sync-columns';
import { upsertRows } from '../../database/upsert-rows';

/** `satisfies` fails to compile if a table lacks a column for a field of its record type. */
const RECORD_TABLES = {
  profile: profiles,
  drone: drones,
  customItem: customItems,
  run: runs,
  log: logs,
} satisfies { [Type in RecordType]: { $inferSelect: SyncedRecord<FieldsByRecordType[Type]> } };

type SyncedTable = (typeof RECORD_TABLES)[RecordType] | typeof tombstones;
type ConditionBuilder = (table: SyncedTable) => SQL | undefined;

function buildIdCondition(table: SyncedTable, userId: string, ids: string[]): SQL | undefined {
  return and(eq(table.userId, userId), sql`${table.id} = any(${sql.param(ids)})`);
}

/** Reads the matching records and tombstones of `recordTypes` as changes. */
async function readChanges(
  executor: QueryExecutor,
  recordTypes: readonly RecordType[],
  buildCondition: ConditionBuilder,
): Promise<SyncChange[]> {
  const changes: SyncChange[] = [];
  for (const recordType of recordTypes) {
    const table = RECORD_TABLES[recordType];
    const fields = buildJsonObject(omit(getTableColumns(table), keys(syncColumns)));
    const rows = await executor
      .select({ id: table.id, updatedAt: table.updatedAt, changeId: table.changeId, fields })
      .from(table)
      .where(buildCondition(table));
    for (const row of rows) changes.push({ recordType, ...row });
  }

  const rows = await executor.select().from(tombstones).where(buildCondition(tombstones));
  for (const { recordType, id, updatedAt, changeId } of rows) {
    if (recordTypes.includes(recordType))
      changes.push({ recordType, id, updatedAt, changeId, fields: null });
  }
  return changes;
}

export function readChangesById(
  executor: QueryExecutor,
  userId: string,
  recordType: RecordType,
  ids: string[],
): Promise<SyncChange[]> {
  return readChanges(executor, [recordType], (table) => buildIdCondition(table, userId, ids));
}

/** Both `firstVersion` and `lastVersion` are inclusive. */
export function readChangesByVersion(
  executor: QueryExecutor,
  userId: string,
  firstVersion: number,
  lastVersion: number,
): Promise<SyncChange[]> {
  return readChanges(executor, RECORD_TYPES, (table) =>
    and(eq(table.userId, userId), between(table.version, firstVersion, lastVersion)),
  );
}

/** Stores `changes[n]` with version `firstVersion + n`, and removes the rows they replace. */
export async function writeChanges(
  executor: QueryExecutor,
  userId: string,
  changes: SyncChange[],
  firstVersion: number,
): Promise<void> {
  const versionedChanges = changes.map((change, index) => ({
    version: firstVersion + index,
    ...change,
  }));

  async function moveRows(
    group: typeof versionedChanges,
    from: SyncedTable,
    to: SyncedTable,
  ): Promise<void> {
    if (group.length === 0) return;
    const ids = group.map((change) => change.id);
    const rows = group.map(({ recordType, id, updatedAt, changeId, version, fields }) => ({
      userId,
      recordType,
      id,
      updatedAt,
      changeId,
      version,
      ...fields,
    }));
    await executor.delete(from).where(buildIdCondition(from, userId, ids));
    await upsertRows(executor, to, ['userId', 'id'], rows);
  }

  for (const [recordType, group] of entries(
    groupBy(versionedChanges, (change) => change.recordType),
  )) {
    const [deletions, edits] = partition(group, (change) => change.fields === null);
    await moveRows(edits, tombstones, RECORD_TABLES[recordType]);
    await moveRows(deletions, RECORD_TABLES[recordType], tombstones);
  }
}
