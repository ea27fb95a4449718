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
