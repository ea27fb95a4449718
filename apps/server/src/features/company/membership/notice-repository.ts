import type { CompanyNotice } from '@drone-pilot/domain/company/company-protocol';
import { and, desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { companyNotices } from '../../../database/schema/companies';
import { users } from '../../../database/schema/users';
import type { MembershipKey } from './membership-repository';

/** Returns the email address of `userId`, and keeps the user from being deleted until the commit. */
export async function lockRecipient(
  transaction: QueryExecutor,
  userId: string,
): Promise<string | undefined> {
  const [user] = await transaction
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId))
    .for('key share');
  return user?.email;
}

/** Replaces the user's previous notice about the same company. */
export async function upsertNotice(
  executor: QueryExecutor,
  userId: string,
  notice: CompanyNotice,
): Promise<void> {
  await executor
    .insert(companyNotices)
    .values({ userId, ...notice })
    .onConflictDoUpdate({ target: [companyNotices.userId, companyNotices.companyId], set: notice });
}

export function listNotices(executor: QueryExecutor, userId: string): Promise<CompanyNotice[]> {
  return executor
    .select()
    .from(companyNotices)
    .where(eq(companyNotices.userId, userId))
    .orderBy(desc(companyNotices.createdAt));
}

export async function deleteNotice(
  executor: QueryExecutor,
  { companyId, pilotId }: MembershipKey,
): Promise<void> {
  await executor
    .delete(companyNotices)
    .where(and(eq(companyNotices.userId, pilotId), eq(companyNotices.companyId, companyId)));
}
