import { eq, inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { deletedAccountIds, deletedAccountTokens, sessions } from '../../database/schema/users';
import { hashToken } from './session-repository';

export async function recordDeletedUserIdHash(
  executor: QueryExecutor,
  idHash: string,
): Promise<void> {
  await executor.insert(deletedAccountIds).values({ idHash }).onConflictDoNothing();
}

/** Stores the hashes by which devices learn of the deletion. Call it before the user is deleted. */
export async function recordAccountDeletion(
  transaction: QueryExecutor,
  userId: string,
): Promise<void> {
  const tokenHashes = transaction
    .select({ tokenHash: sessions.tokenHash })
    .from(sessions)
    .where(eq(sessions.userId, userId));
  await transaction.insert(deletedAccountTokens).select(tokenHashes);
  await recordDeletedUserIdHash(transaction, hashToken(userId));
}

export async function isDeletedAccountToken(
  executor: QueryExecutor,
  token: string,
): Promise<boolean> {
  const condition = eq(deletedAccountTokens.tokenHash, hashToken(token));
  return (await executor.$count(deletedAccountTokens, condition)) > 0;
}

export async function filterDeletedUserIds(
  executor: QueryExecutor,
  userIds: string[],
): Promise<string[]> {
  const rows = await executor
    .select()
    .from(deletedAccountIds)
    .where(inArray(deletedAccountIds.idHash, userIds.map(hashToken)));
  const deletedHashes = new Set(rows.map((row) => row.idHash));
  return userIds.filter((userId) => deletedHashes.has(hashToken(userId)));
}
