import { eq, like, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { queuedMails } from '../../database/schema/mail';
import { rateLimits } from '../../database/schema/rate-limits';
import { users } from '../../database/schema/users';

export type UserIdentity = Pick<typeof users.$inferSelect, 'id' | 'email'>;

export function listUsers(executor: QueryExecutor): Promise<UserIdentity[]> {
  return executor.select({ id: users.id, email: users.email }).from(users);
}

/** Deletes the rows that mention the user without a foreign key, then the user, which cascades. */
export async function deleteUserRows(
  transaction: QueryExecutor,
  { id, email }: UserIdentity,
): Promise<void> {
  await transaction.delete(rateLimits).where(like(rateLimits.key, `%${id}%`));
  await transaction
    .delete(queuedMails)
    .where(sql`lower(${queuedMails.recipient}) = lower(${email})`);
  await transaction.delete(users).where(eq(users.id, id));
}
