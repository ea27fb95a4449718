import { RECORD_TYPES, type RecordType } from '@drone-pilot/domain/sync/record-types';
import type { PushResult, SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { eq, getTableName, sql, type SQL } from 'drizzle-orm';
import { groupBy, zip } from 'remeda';
import type { LocalStore } from '../local-store';
import { buildChangeCondition } from '../records/change-storage';
import {
  acknowledgeLogVersions,
  archiveSupersededLogs,
  readPendingLogVersions,
} from '../records/earlier-version-storage';
import {
  getFieldColumns,
  RECORD_TABLES,
  SYNCED_TABLES,
  type SyncedTable,
} from '../records/record-tables';
import { logVersions, tombstones } from '../schema/sync';
import { IS_UNSYNCED } from '../schema/sync-columns';
import { buildKeyCondition } from '../sqlite/batch-statements';
import type { QueryExecutor } from '../sqlite/local-database';
import { decodeChangeRows, type ChangeRow } from './change-rows';

const IS_PENDING = sql`${IS_UNSYNCED} and sync_status = 'pending'`;

export interface UnsyncedCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** One statement for all tables: most syncs have pending rows in at most one of them. */
async function listPendingRecordTypes(executor: QueryExecutor): Promise<RecordType[]> {
  const conditions = RECORD_TYPES.map(
    (recordType) => sql`exists (select 1 from ${RECORD_TABLES[recordType]} where ${IS_PENDING})`,
  );
  const flags = await executor.get<number[]>(sql`select ${sql.join(conditions, sql`, `)}`);
  return RECORD_TYPES.filter((_, index) => flags[index] === 1);
}

function buildPendingCondition(table: SyncedTable, excludedIds: string[]): SQL {
  return sql`${IS_PENDING} and not ${buildKeyCondition(table.id, excludedIds)}`;
}

async function readPendingEdits(
  executor: QueryExecutor,
  recordType: RecordType,
  excludedIds: string[],
  limit: number,
): Promise<SyncChange[]> {
  const table = RECORD_TABLES[recordType];
  const fieldColumns = getFieldColumns(recordType);
  const query = executor
    .select({ id: table.id, updatedAt: table.updatedAt, changeId: table.changeId, ...fieldColumns })
    .from(table)
    .where(buildPendingCondition(table, excludedIds))
    .limit(limit);
  return decodeChangeRows(recordType, fieldColumns, await executor.values<ChangeRow>(query));
}

/**
 * Reads up to `limit` pending changes of records that have none in `changesInFlight`: edits in
 * RECORD_TYPES order, then tombstones. When all of those are acknowledged, it reads the superseded
 * log versions, which the server resolves like any late edit.
 */
export async function readPendingChanges(
  executor: QueryExecutor,
  limit: number,
  changesInFlight: SyncChange[],
): Promise<SyncChange[]> {
  const idsInFlight = changesInFlight.map((change) => change.id);
  const changes: SyncChange[] = [];
  for (const recordType of await listPendingRecordTypes(executor)) {
    changes.push(
      ...(await readPendingEdits(executor, recordType, idsInFlight, limit - changes.length)),
    );
  }
  if (changes.length === limit) return changes;

  const rows = await executor
    .select()
    .from(tombstones)
    .where(buildPendingCondition(tombstones, idsInFlight))
    .limit(limit - changes.length);
  for (const { recordType, id, updatedAt, changeId } of rows) {
    changes.push({ recordType, id, updatedAt, changeId, fields: null });
  }
  if (changes.length > 0 || changesInFlight.length > 0) return changes;
  return readPendingLogVersions(executor, limit);
}

/**
 * Records `results[n]` for `changes[n]`. A row that was edited during the push has another
 * `changeId` by now, so it stays pending.
 */
export async function acknowledgeChanges(
  executor: QueryExecutor,
  changes: SyncChange[],
  results: PushResult[],
  currentTime: Date,
): Promise<void> {
  if (results.length !== changes.length) {
    throw new Error(`results must have ${changes.length} elements, received ${results.length}`);
  }
  const acknowledgements = zip(changes, results).map(([change, result]) => ({
    change,
    table: change.fields === null ? tombstones : RECORD_TABLES[change.recordType],
    rejectionReason: result.status === 'rejected' ? result.reason : null,
  }));
  const groups = groupBy(
    acknowledgements,
    ({ table, rejectionReason }) => `${getTableName(table)} ${rejectionReason}`,
  );

  for (const group of Object.values(groups)) {
    const [{ table, rejectionReason }] = group;
    const groupChanges = group.map(({ change }) => change);
    await executor
      .update(table)
      .set({ syncStatus: rejectionReason === null ? 'synced' : 'rejected', rejectionReason })
      .where(buildChangeCondition(table, groupChanges));
  }
  await acknowledgeLogVersions(executor, changes);
  const supersededChanges = changes.filter((_, index) => results[index]?.status === 'superseded');
  await archiveSupersededLogs(executor, supersededChanges, currentTime);
}

/** One statement for all tables, because the logbook runs it after every write. */
export async function countUnsyncedChanges(store: LocalStore): Promise<UnsyncedCounts> {
  const selections = [
    ...SYNCED_TABLES.map((table) => sql`select sync_status from ${table} where ${IS_UNSYNCED}`),
    sql`select 'pending' from ${logVersions} where ${eq(logVersions.isPending, true)}`,
  ];
  const [pendingCount, rejectedCount] = await store.database.runQuery((executor) =>
    executor.get<[number, number]>(sql`
      select count(*) filter (where sync_status = 'pending'),
        count(*) filter (where sync_status = 'rejected')
      from (${sql.join(selections, sql` union all `)})`),
  );
  return { pendingCount, rejectedCount };
}
