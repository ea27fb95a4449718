import type { SyncedRecord } from '@drone-pilot/domain/records/record-stamp';
import {
  RECORD_TYPES,
  type FieldsByRecordType,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { groupBy, keys, mapValues, omit } from 'remeda';
import { insertRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { buildJsonObject, formatIsoTimestamp } from '../../database/json-object';
import { customItems, runs } from '../../database/schema/checklists';
import { drones } from '../../database/schema/drones';
import { logs } from '../../database/schema/logs';
import { profiles } from '../../database/schema/profiles';
import { tombstones } from '../../database/schema/sync';
import { syncColumns } from '../../database/schema/sync-columns';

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

/** Reads the matching records of `recordTypes` and all matching tombstones, in one statement. */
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
  return rows;
}

/** Includes the tombstones of other record types, since all tombstones share one primary key. */
export function readChangesById(
  executor: QueryExecutor,
  userId: string,
  recordType: RecordType,
  ids: string[],
): Promise<SyncChange[]> {
  return readChanges(executor, [recordType], buildIdCondition(userId, ids));
}

/** Both `firstVersion` and `lastVersion` are inclusive. */
export async function readChangesByVersion(
  executor: QueryExecutor,
  userId: string,
  firstVersion: number,
  lastVersion: number,
): Promise<SyncChange[]> {
  const condition = sql`user_id = ${userId} and version between ${firstVersion} and ${lastVersion}`;
  const changes = await readChanges(executor, RECORD_TYPES, condition);
  // A newer server process can store a tombstone whose record type this protocol version lacks.
  return changes.filter((change) => RECORD_TYPES.includes(change.recordType));
}

function getChangeTable(change: SyncChange): SyncedTable {
  return change.fields === null ? tombstones : RECORD_TABLES[change.recordType];
}

function groupByTable(changes: SyncChange[]): [SyncedTable, SyncChange[]][] {
  const groups = groupBy(changes, (change) => getTableName(getChangeTable(change)));
  return Object.values(groups).map((group) => [getChangeTable(group[0]), group]);
}

/** Deletes the record or tombstone from which each of `storedChanges` was read. */
export async function deleteChanges(
  executor: QueryExecutor,
  userId: string,
  storedChanges: SyncChange[],
): Promise<void> {
  for (const [table, group] of groupByTable(storedChanges)) {
    const ids = group.map((change) => change.id);
    await executor.delete(table).where(buildIdCondition(userId, ids));
  }
}

/** Stores `changes` with consecutive versions from `firstVersion`. */
export async function insertChanges(
  executor: QueryExecutor,
  userId: string,
  changes: SyncChange[],
  firstVersion: number,
): Promise<void> {
  let version = firstVersion;
  for (const [table, group] of groupByTable(changes)) {
    const rows = group.map(({ recordType, id, updatedAt, changeId, fields }) => ({
      userId,
      recordType,
      id,
      updatedAt,
      changeId,
      version: version++,
      ...fields,
    }));
    await insertRows(executor, table, rows);
  }
}
