import { and, eq, lt } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { recentInviteMails } from '../../../database/schema/companies';

export async function deleteInviteMailsBefore(
  executor: QueryExecutor,
  companyId: string,
  timestamp: string,
): Promise<void> {
  await executor
    .delete(recentInviteMails)
    .where(
      and(eq(recentInviteMails.companyId, companyId), lt(recentInviteMails.queuedAt, timestamp)),
    );
}

/** Returns false if the company already has a mail with this `mailHash`. */
export async function insertInviteMail(
  executor: QueryExecutor,
  mail: typeof recentInviteMails.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await executor.insert(recentInviteMails).values(mail).onConflictDoNothing();
  return rowCount === 1;
}
