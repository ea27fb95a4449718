import { supersedesServerState } from '@drone-pilot/domain/sync/record-stamp';
import { getConflictState, type SyncChange } from '@drone-pilot/domain/sync/sync-protocol';
import { entries, groupBy, unique } from 'remeda';
import type { LocalStore } from '../local-store';
import { readConflictStates, writeChanges } from '../records/change-storage';
import { writeCheckpoint, type SyncCheckpoint } from './sync-checkpoint';

export function emitSyncEvents(store: LocalStore, changes: SyncChange[]): void {
  for (const topic of unique(changes.map((change) => change.recordType))) {
    store.events.emit({ topic, origin: 'sync' });
  }
}

/** Stores the `changes` that no local row supersedes, and `checkpoint`, in one transaction. */
export async function applyRemoteChanges(
  store: LocalStore,
  changes: SyncChange[],
  checkpoint?: SyncCheckpoint,
): Promise<void> {
  await store.database.runTransaction(async (executor) => {
    for (const [recordType, group] of entries(groupBy(changes, (change) => change.recordType))) {
      const ids = group.map((change) => change.id);
      const localStates = await readConflictStates(executor, recordType, ids);
      const winningChanges = group.filter((change) => {
        const localState = localStates.get(change.id);
        return !localState || !supersedesServerState(localState, getConflictState(change));
      });
      await writeChanges(executor, recordType, winningChanges, 'synced');
    }
    if (checkpoint) await writeCheckpoint(executor, checkpoint);
  });
  emitSyncEvents(store, changes);
}
