import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { cachePreparedQuery } from '../../database/prepared-query';
import { syncEpochs } from '../../database/schema/sync';
import { users } from '../../database/schema/users';

export interface SyncHead {
  epoch: string;
  version: number;
  byteCount: number;
}

const HEAD_COLUMNS = {
  version: users.syncVersion,
  byteCount: users.syncByteCount,
  epoch: sql<string>`(select epoch from ${syncEpochs})`,
};

const getHeadQuery = cachePreparedQuery((executor) =>
  executor
    .select(HEAD_COLUMNS)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('find_sync_head'),
);

/** Returns null if the user does not exist. */
export async function findSyncHead(
  executor: QueryExecutor,
  userId: string,
): Promise<SyncHead | null> {
  const [head] = await getHeadQuery(executor).execute({ userId });
  return head ?? null;
}

/** Like `findSyncHead`, and locks the user's row, so that their versions commit in ascending order. */
export async function lockSyncHead(
  transaction: QueryExecutor,
  userId: string,
): Promise<SyncHead | null> {
  const [head] = await transaction
    .select(HEAD_COLUMNS)
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return head ?? null;
}

export async function updateSyncHead(
  executor: QueryExecutor,
  userId: string,
  { version, byteCount }: Omit<SyncHead, 'epoch'>,
): Promise<void> {
  await executor
    .update(users)
    .set({ syncVersion: version, syncByteCount: byteCount })
    .where(eq(users.id, userId));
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
