import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { syncEpochs } from '../../database/schema/sync';
import { users } from '../../database/schema/users';

export interface SyncHead {
  epoch: string;
  version: number;
}

/**
 * Returns null if the user does not exist. With `lock`, the user's row stays locked until the
 * transaction ends, so that the user's versions commit in ascending order.
 */
export async function findSyncHead(
  executor: QueryExecutor,
  userId: string,
  { lock }: { lock: boolean },
): Promise<SyncHead | null> {
  const query = executor
    .select({ version: users.syncVersion, epoch: sql<string>`(select epoch from ${syncEpochs})` })
    .from(users)
    .where(eq(users.id, userId));
  const [head] = await (lock ? query.for('no key update') : query);
  return head ?? null;
}

export async function updateSyncVersion(
  executor: QueryExecutor,
  userId: string,
  syncVersion: number,
): Promise<void> {
  await executor.update(users).set({ syncVersion }).where(eq(users.id, userId));
}

/** Replaces the epoch and returns the new one. Every device then pushes all of its rows. */
export async function rotateSyncEpoch(executor: QueryExecutor): Promise<string> {
  const epoch = randomUUID();
  await executor
    .insert(syncEpochs)
    .values({ epoch })
    .onConflictDoUpdate({ target: syncEpochs.id, set: { epoch } });
  return epoch;
}
