import { ApiError } from '@drone-pilot/domain/api/api-error';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { users } from '../../database/schema/users';
import type { GoogleIdentity } from './google-token-verifier';

/** Creates the user of `identity` or updates their email address, and returns the user ID. */
export async function upsertUser(
  executor: QueryExecutor,
  { googleUid, email }: GoogleIdentity,
  currentTime: Date,
): Promise<string> {
  const [user] = await executor
    .insert(users)
    .values({ googleUid, email, createdAt: currentTime.toISOString() })
    .onConflictDoUpdate({ target: users.googleUid, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error('upsert into users returned no row');
  return user.id;
}

/** Locks the row of the session user until the transaction ends. Throws 401 if it was deleted. */
export async function lockSessionUser(
  transaction: QueryExecutor,
  userId: string,
): Promise<typeof users.$inferSelect> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw new ApiError(401, 'unauthenticated', 'the session user does not exist');
  return user;
}
