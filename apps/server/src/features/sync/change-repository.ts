import type { SyncedRecord } from '@drone-pilot/domain/sync/record-stamp';
import {
  RECORD_TYPES,
  type FieldsByRecordType,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { entries, groupBy, keys, mapValues, omit, partition } from 'remeda';
import type { QueryExecutor } from '../../database/database';
import { buildJsonObject, formatIsoTimestamp } from '../../database/json-object';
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

function buildIdCondition(userId: string, ids: string[]): SQL {
  return sql`user_id = ${userId} and id = any(${sql.param(ids)})`;
}

function buildChangeSelection(table: SyncedTable, recordType: SQL, fields: SQL): SQL {
  return sql`
    select ${recordType}::text as "recordType", id, ${sql.raw(formatIsoTimestamp('updated_at'))} as "updatedAt",
      change_id as "changeId", ${fields} as fields
    from ${table}`;
}

const TOMBSTONE_SELECTION = buildChangeSelection(tombstones, sql`record_type`, sql`null`);
const RECORD_SELECTIONS = mapValues(RECORD_TABLES, (table, recordType) =>
  buildChangeSelection(
    table,
    sql`${recordType}`,
    buildJsonObject(omit(getTableColumns(table), keys(syncColumns))),
  ),
);

/** Reads the matching records and tombstones of `recordTypes` as changes, in one statement. */
async function readChanges(
  executor: QueryExecutor,
  recordTypes: readonly RecordType[],
  condition: SQL,
): Promise<SyncChange[]> {
  const selections = [
    ...recordTypes.map((recordType) => RECORD_SELECTIONS[recordType]),
    TOMBSTONE_SELECTION,
  ];
  const queries = selections.map((selection) => sql`${selection} where ${condition}`);
  const { rows } = await executor.execute<SyncChange>(sql.join(queries, sql` union all `));
  return rows.filter((change) => recordTypes.includes(change.recordType));
}

export function readChangesById(
  executor: QueryExecutor,
  userId: string,
  recordType: RecordType,
  ids: string[],
): Promise<SyncChange[]> {
  return readChanges(executor, [recordType], buildIdCondition(userId, ids));
}

/** Both `firstVersion` and `lastVersion` are inclusive. */
export function readChangesByVersion(
  executor: QueryExecutor,
  userId: string,
  firstVersion: number,
  lastVersion: number,
): Promise<SyncChange[]> {
  const condition = sql`user_id = ${userId} and version between ${firstVersion} and ${lastVersion}`;
  return readChanges(executor, RECORD_TYPES, condition);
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
    await executor.delete(from).where(buildIdCondition(userId, ids));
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
