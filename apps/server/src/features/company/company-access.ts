import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { Database, QueryExecutor } from '../../database/database';
import type { ServerDependencies } from '../../server-dependencies';
import {
  findActiveCompany,
  findCompany,
  lockCompany,
  lockUser,
  type CompanyRow,
} from './company-repository';

export type CompanyDependencies = Pick<
  ServerDependencies,
  'database' | 'clock' | 'settings' | 'jobQueue'
>;

/** The parts of a request that say who acts on which company. */
export interface CompanyRequest<Params = unknown> {
  session: { userId: string };
  params: { companyId: string } & Params;
}

/** A company that does not exist gets the same answer as another owner's. */
export function assertOwner(
  company: CompanyRow | undefined,
  userId: string,
): asserts company is CompanyRow {
  if (company?.ownerId !== userId) {
    throw new ApiError(403, 'not_company_owner', 'the session user does not own this company');
  }
}

export function assertActivePlan({ planStatus }: CompanyRow): void {
  if (planStatus !== 'active') {
    throw new ApiError(409, 'plan_inactive', `planStatus must be active, but is ${planStatus}`);
  }
}

export async function getOwnedCompany(
  database: Database,
  { session, params }: CompanyRequest,
): Promise<CompanyRow> {
  const company = await findCompany(database, 'id', params.companyId);
  assertOwner(company, session.userId);
  return company;
}

export function createNoMembershipError(): ApiError {
  return new ApiError(403, 'no_membership', 'the session user is not a member');
}

/** Returns the company if the session user is an active member, which its owner always is. */
export async function getJoinedCompany(
  database: Database,
  { session, params }: CompanyRequest,
): Promise<CompanyRow> {
  const company = await findActiveCompany(database, session.userId);
  if (company?.id !== params.companyId) throw createNoMembershipError();
  return company;
}

/** Runs `operation` in a transaction during which the session user is certain to be the owner. */
export function runAsOwner<Result>(
  database: Database,
  { session, params }: CompanyRequest,
  operation: (transaction: QueryExecutor, company: CompanyRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, 'id', params.companyId);
    assertOwner(company, session.userId);
    return operation(transaction, company);
  });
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
  if (await findCompany(executor, 'ownerId', userId)) {
    throw new ApiError(409, 'owns_company', 'the user must transfer or delete their company first');
  }
}
