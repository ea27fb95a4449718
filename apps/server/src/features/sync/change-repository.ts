import {
  listFieldNames,
  RECORD_TYPES,
  type RecordType,
} from '@drone-pilot/domain/sync/record-types';
import type { SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { and, eq, getTableColumns, getTableName, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { groupBy, mapValues, pick } from 'remeda';
import { insertRows, upsertRows } from '../../database/batch-statements';
import type { QueryExecutor } from '../../database/database';
import { buildJsonObject, formatIsoTimestamp } from '../../database/json-object';
import { tombstones } from '../../database/schema/sync';
import type { Sized } from './byte-count';
import type { ChangeResolution } from './change-resolution';
import { RECORD_TABLES } from './record-tables';

/** The rows of a pulled page. Both `firstVersion` and `lastVersion` are inclusive. */
export interface VersionRange {
  userId: string;
  recordTypes: RecordType[];
  firstVersion: number;
  lastVersion: number;
}

type SyncedTable = (typeof RECORD_TABLES)[RecordType] | typeof tombstones;

function buildIdCondition(userId: string, ids: string[]): SQL {
  return sql`user_id = ${userId} and id = any(${sql.param(ids)})`;
}

const STAMP_COLUMNS = sql.raw(
  `id, ${formatIsoTimestamp('updated_at')} as "updatedAt", change_id as "changeId"`,
);

const TOMBSTONE_SELECTION = sql`
  select record_type::text as "recordType", ${STAMP_COLUMNS},
    null::json as fields, null::jsonb as "inheritedFields"
  from ${tombstones}`;

const RECORD_SELECTIONS = mapValues(RECORD_TABLES, (table, recordType) => {
  const columns: Record<string, PgColumn> = getTableColumns(table);
  const fields = buildJsonObject(pick(columns, listFieldNames(recordType)));
  return sql`select ${recordType}::text, ${STAMP_COLUMNS}, ${fields}, inherited_fields from ${table}`;
});

/** Reads the matching records and tombstones of `recordTypes`, in one statement. */
async function readChanges(
  executor: QueryExecutor,
  recordTypes: RecordType[],
  condition: SQL,
): Promise<SyncChange[]> {
  const queries = [
    sql`${TOMBSTONE_SELECTION} where ${condition} and ${inArray(tombstones.recordType, recordTypes)}`,
    ...RECORD_TYPES.filter((recordType) => recordTypes.includes(recordType)).map(
      (recordType) => sql`${RECORD_SELECTIONS[recordType]} where ${condition}`,
    ),
  ];
  const { rows } = await executor.execute<SyncChange>(sql.join(queries, sql` union all `));
  return rows.map((row) => ({ ...row, inheritedFields: row.inheritedFields ?? undefined }));
}

export function readChangesById(
  executor: QueryExecutor,
  userId: string,
  recordType: RecordType,
  ids: string[],
): Promise<SyncChange[]> {
  return readChanges(executor, [recordType], buildIdCondition(userId, ids));
}

export function readChangesByVersion(
  executor: QueryExecutor,
  { userId, recordTypes, firstVersion, lastVersion }: VersionRange,
): Promise<SyncChange[]> {
  const condition = sql`user_id = ${userId} and version between ${firstVersion} and ${lastVersion}`;
  return readChanges(executor, recordTypes, condition);
}

function getChangeTable(change: SyncChange): SyncedTable {
  return change.fields === null ? tombstones : RECORD_TABLES[change.recordType];
}

function groupByTable<Change extends SyncChange>(changes: Change[]): [Change, ...Change[]][] {
  return Object.values(
    groupBy(changes, (change) => `${change.recordType} ${getTableName(getChangeTable(change))}`),
  );
}

/** Deletes each record that a tombstone replaces, and each tombstone that a record replaces. */
export async function deleteReplacedRows(
  executor: QueryExecutor,
  userId: string,
  resolutions: ChangeResolution[],
): Promise<void> {
  const replacedChanges = resolutions.flatMap(({ appliedChange, supersededChange }) => {
    if (!appliedChange || !supersededChange) return [];
    return getChangeTable(appliedChange) === getChangeTable(supersededChange)
      ? []
      : supersededChange;
  });
  for (const group of groupByTable(replacedChanges)) {
    const table = getChangeTable(group[0]);
    const ids = group.map((change) => change.id);
    const hasType =
      table === tombstones ? eq(tombstones.recordType, group[0].recordType) : undefined;
    await executor.delete(table).where(and(buildIdCondition(userId, ids), hasType));
  }
}

/**
 * Stores `changes` with consecutive versions from `firstVersion`. `areAllNew` states that none of
 * their IDs is stored, which saves PostgreSQL the conflict check of each row.
 */
export async function writeChanges(
  executor: QueryExecutor,
  userId: string,
  changes: Sized<SyncChange>[],
  firstVersion: number,
  { areAllNew = false } = {},
): Promise<void> {
  const writeRows = areAllNew ? insertRows : upsertRows;
  let version = firstVersion;
  for (const group of groupByTable(changes)) {
    const rows = group.map((change) => ({
      userId,
      version: version++,
      recordType: change.recordType,
      id: change.id,
      updatedAt: change.updatedAt,
      changeId: change.changeId,
      byteCount: change.byteCount,
      inheritedFields: change.inheritedFields,
      ...change.fields,
    }));
    await writeRows(executor, getChangeTable(group[0]), rows);
  }
}
