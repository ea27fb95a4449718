import { supersedesServerState } from '@drone-pilot/domain/records/record-stamp';
import { inheritFields } from '@drone-pilot/domain/sync/inherited-fields';
import { getBatchSize, type RecordType } from '@drone-pilot/domain/sync/record-types';
import {
  getConflictState,
  type PullResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { eq } from 'drizzle-orm';
import { chunk, entries, groupBy, partition, unique } from 'remeda';
import type { LocalStore } from '../local-store';
import { convertChangeToRow, type LocalChange } from '../records/change-conversion';
import { filterStoredIds, readLocalChanges, writeChanges } from '../records/change-storage';
import {
  keepEarlierVersions,
  writePulledEarlierVersions,
} from '../records/earlier-version-storage';
import { RECORD_TABLES } from '../records/record-tables';
import type { QueryExecutor } from '../sqlite/local-database';
import { markFirstDownloadComplete, writeCheckpoint } from './sync-checkpoint';

export function emitSyncEvents(store: LocalStore, changes: Pick<SyncChange, 'recordType'>[]): void {
  for (const topic of unique(changes.map((change) => change.recordType))) {
    store.events.emit({ topic, origin: 'sync' });
  }
}

function supersedesRemoteChange(local: LocalChange | undefined, remoteChange: SyncChange): boolean {
  if (!local) return false;
  // After a restore, the pending copy of a change can have fields that the server's copy lacks.
  if (local.change.changeId === remoteChange.changeId) return local.syncStatus === 'pending';
  return supersedesServerState(getConflictState(local.change), getConflictState(remoteChange));
}

/** Gives `local` the values that it will inherit on the server, since it is not pulled after its push. */
async function inheritRemoteFields(
  executor: QueryExecutor,
  local: LocalChange | undefined,
  remoteChange: SyncChange,
): Promise<void> {
  if (!local?.change.inheritedFields) return;
  const { change, syncStatus } = local;
  const table = RECORD_TABLES[change.recordType];
  await executor
    .update(table)
    .set(convertChangeToRow(inheritFields(change, remoteChange), syncStatus))
    .where(eq(table.id, change.id));
}

/** All `changes` are of `recordType`. */
async function mergeBatch(
  executor: QueryExecutor,
  recordType: RecordType,
  changes: SyncChange[],
  currentTime: Date,
): Promise<void> {
  const ids = changes.map((change) => change.id);
  const storedIds = await filterStoredIds(executor, recordType, ids);
  const localChanges = await readLocalChanges(executor, recordType, storedIds);
  const [losingChanges, winningChanges] = partition(changes, (change) =>
    supersedesRemoteChange(localChanges.get(change.id), change),
  );
  for (const change of losingChanges) {
    await inheritRemoteFields(executor, localChanges.get(change.id), change);
  }
  // The server keeps a synced edit, but this device has the only copy of an unsynced one.
  const unsyncedChanges = winningChanges
    .flatMap((change) => localChanges.get(change.id) ?? [])
    .filter(({ syncStatus }) => syncStatus !== 'synced');
  await keepEarlierVersions(executor, unsyncedChanges, currentTime);
  await writeChanges(executor, recordType, winningChanges, 'synced', localChanges);
}

async function mergeRemoteChanges(
  executor: QueryExecutor,
  changes: SyncChange[],
  currentTime: Date,
): Promise<void> {
  for (const [recordType, group] of entries(groupBy(changes, (change) => change.recordType))) {
    for (const batch of chunk(group, getBatchSize(recordType))) {
      await mergeBatch(executor, recordType, batch, currentTime);
    }
  }
}

/** Stores the `changes` that no local row supersedes. It does not move the cursor. */
export async function applyRemoteChanges(store: LocalStore, changes: SyncChange[]): Promise<void> {
  await store.database.runTransaction((executor) =>
    mergeRemoteChanges(executor, changes, store.clock.getCurrentTime()),
  );
  emitSyncEvents(store, changes);
}

/** Stores the content of `page` and its cursor in one transaction. */
export async function applyPulledPage(store: LocalStore, page: PullResponse): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    await mergeRemoteChanges(executor, page.changes, store.clock.getCurrentTime());
    await writePulledEarlierVersions(executor, page.logVersions);
    await writeCheckpoint(executor, page);
    if (page.cursor >= page.currentVersion) await markFirstDownloadComplete(executor);
  });
  emitSyncEvents(store, [...page.changes, ...page.logVersions]);
}
