import { supersedesServerState } from '@drone-pilot/domain/records/record-stamp';
import {
  getConflictState,
  type PullResponse,
  type SyncChange,
} from '@drone-pilot/domain/sync/sync-protocol';
import { entries, groupBy, unique } from 'remeda';
import type { LocalStore } from '../local-store';
import { readConflictStates, writeChanges } from '../records/change-storage';
import { archiveReplacedLogs, writePulledLogVersions } from '../records/earlier-version-storage';
import { IS_UNSYNCED } from '../schema/sync-columns';
import type { QueryExecutor } from '../sqlite/local-database';
import { markFirstDownloadComplete, writeCheckpoint } from './sync-checkpoint';

export function emitSyncEvents(store: LocalStore, changes: Pick<SyncChange, 'recordType'>[]): void {
  for (const topic of unique(changes.map((change) => change.recordType))) {
    store.events.emit({ topic, origin: 'sync' });
  }
}

async function mergeRemoteChanges(
  executor: QueryExecutor,
  changes: SyncChange[],
  currentTime: Date,
): Promise<void> {
  for (const [recordType, group] of entries(groupBy(changes, (change) => change.recordType))) {
    const ids = group.map((change) => change.id);
    const localStates = await readConflictStates(executor, recordType, ids);
    const winningChanges = group.filter((change) => {
      const localState = localStates.get(change.id);
      return !localState || !supersedesServerState(localState, getConflictState(change));
    });
    // The server archives a synced entry, but this device has the only copy of an unsynced one.
    if (recordType === 'log' && localStates.size > 0) {
      await archiveReplacedLogs(executor, winningChanges, currentTime, IS_UNSYNCED);
    }
    await writeChanges(executor, recordType, winningChanges, 'synced', localStates);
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
    await writePulledLogVersions(executor, page.logVersions);
    await writeCheckpoint(executor, page);
    if (page.cursor >= page.currentVersion) await markFirstDownloadComplete(executor);
  });
  const hasLogVersions = page.logVersions.length > 0;
  emitSyncEvents(store, hasLogVersions ? [...page.changes, { recordType: 'log' }] : page.changes);
}
