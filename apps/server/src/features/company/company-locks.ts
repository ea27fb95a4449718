// A transaction locks the company before any user, so that two of them cannot deadlock.
import { eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { companies } from '../../database/schema/companies';
import { users } from '../../database/schema/users';

export type CompanyRow = typeof companies.$inferSelect;

/** Locks the company that matches `condition` against plan, owner and membership changes. */
export async function lockCompany(
  transaction: QueryExecutor,
  condition: SQL,
): Promise<CompanyRow | undefined> {
  const [company] = await transaction.select().from(companies).where(condition).for('update');
  return company;
}

/** Serializes the changes to the checkout and memberships of `userId`, and that user's sync pushes. */
export async function lockUser(transaction: QueryExecutor, userId: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
}
