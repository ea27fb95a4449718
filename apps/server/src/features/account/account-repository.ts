import { eq, like, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { queuedMails } from '../../database/schema/mail';
import { rateLimits } from '../../database/schema/rate-limits';
import { users } from '../../database/schema/users';

/** Deletes the rows that mention the user without a foreign key, then the user, which cascades. */
export async function deleteUserRows(
  transaction: QueryExecutor,
  { id, email }: { id: string; email: string },
): Promise<void> {
  await transaction.delete(rateLimits).where(like(rateLimits.key, `%${id}%`));
  await transaction
    .delete(queuedMails)
    .where(sql`lower(${queuedMails.recipient}) = lower(${email})`);
  await transaction.delete(users).where(eq(users.id, id));
}
