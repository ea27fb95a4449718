import { ApiError } from '@drone-pilot/domain/api/api-error';
import { eq } from 'drizzle-orm';
import type { Database, QueryExecutor } from '../../database/database';
import { companies } from '../../database/schema/companies';
import { lockCompany, lockUser, type CompanyRow } from './company-locks';
import { createNotAMemberError, hasActiveMembership } from './membership-repository';

/** The parts of a request that say who acts on which company. */
export interface CompanyRequest {
  session: { userId: string };
  params: { companyId: string };
}

/** A company that does not exist gets the same answer as another owner's. */
function assertOwner(
  company: CompanyRow | undefined,
  userId: string,
): asserts company is CompanyRow {
  if (company?.ownerId !== userId) {
    throw new ApiError(403, 'not_company_owner', 'the session user does not own this company');
  }
}

export async function getOwnedCompany(
  database: Database,
  { session, params }: CompanyRequest,
): Promise<CompanyRow> {
  const [company] = await database
    .select()
    .from(companies)
    .where(eq(companies.id, params.companyId));
  assertOwner(company, session.userId);
  return company;
}

/** Runs `operation` in a transaction during which the session user is certain to be the owner. */
export function runAsOwner<Result>(
  database: Database,
  { session, params }: CompanyRequest,
  operation: (transaction: QueryExecutor, company: CompanyRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, eq(companies.id, params.companyId));
    assertOwner(company, session.userId);
    return operation(transaction, company);
  });
}

/** The previous owner remains an active member. */
export async function transferOwnership(
  transaction: QueryExecutor,
  companyId: string,
  pilotId: string,
): Promise<void> {
  await lockUser(transaction, pilotId);
  if (!(await hasActiveMembership(transaction, { companyId, pilotId }))) {
    throw createNotAMemberError(pilotId);
  }
  await transaction.update(companies).set({ ownerId: pilotId }).where(eq(companies.id, companyId));
}

/** Deletes the memberships too. Log entries and their tags remain. */
export async function deleteCompany(
  transaction: QueryExecutor,
  company: CompanyRow,
): Promise<void> {
  await transaction.delete(companies).where(eq(companies.id, company.id));
}

/**
 * Throws a 409 ApiError if `userId` owns a company. In a transaction, the lock on the user row
 * keeps a transfer or a checkout from making the user an owner before the commit.
 */
export async function assertUserOwnsNoCompany(
  executor: QueryExecutor,
  userId: string,
): Promise<void> {
  await lockUser(executor, userId);
  if ((await executor.$count(companies, eq(companies.ownerId, userId))) > 0) {
    throw new ApiError(409, 'owns_company', 'the user must transfer or delete their company first');
  }
}
