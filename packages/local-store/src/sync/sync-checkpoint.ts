import { FIELD_SCHEMAS_HASH } from '@drone-pilot/domain/sync/record-types';
import type { LocalStore } from '../local-store';
import { SYNCED_TABLES } from '../records/record-tables';
import { earlierVersions, syncCheckpoints } from '../schema/sync';
import type { QueryExecutor } from '../sqlite/local-database';

const CHECKPOINT_ROW_ID = 1;

export interface SyncCheckpoint {
  epoch: string;
  cursor: number;
}

type StoredCheckpoint = typeof syncCheckpoints.$inferSelect;

export async function findCheckpoint(store: LocalStore): Promise<StoredCheckpoint | null> {
  const [row] = await store.database.runQuery((executor) =>
    executor.select().from(syncCheckpoints),
  );
  return row ?? null;
}

/** An app with other record schemas may have skipped what this one can store, so this one starts at 0. */
export function getValidCursor({ cursor, recordSchemas }: StoredCheckpoint): number {
  return recordSchemas === FIELD_SCHEMAS_HASH ? cursor : 0;
}

export async function writeCheckpoint(
  executor: QueryExecutor,
  { epoch, cursor }: SyncCheckpoint,
): Promise<void> {
  const values = { epoch, cursor, recordSchemas: FIELD_SCHEMAS_HASH };
  await executor
    .insert(syncCheckpoints)
    .values({ id: CHECKPOINT_ROW_ID, ...values })
    .onConflictDoUpdate({ target: syncCheckpoints.id, set: values });
}

export async function markFirstDownloadComplete(executor: QueryExecutor): Promise<void> {
  await executor.update(syncCheckpoints).set({ isFirstDownloadComplete: true });
}

/** While this is false, the device may hold only a part of the account's records. */
export async function isFirstDownloadComplete(store: LocalStore): Promise<boolean> {
  return (await findCheckpoint(store))?.isFirstDownloadComplete ?? false;
}

/** Marks every row pending and clears the checkpoint, since a restored server may lack any row. */
export function resetSyncState(store: LocalStore): Promise<void> {
  return store.database.runTransaction(async (executor) => {
    await executor.delete(syncCheckpoints);
    await executor.update(earlierVersions).set({ isPending: true });
    for (const table of SYNCED_TABLES) {
      await executor.update(table).set({ syncStatus: 'pending', rejectionReason: null });
    }
  });
}
