import { ApiError } from '@drone-pilot/domain/api/api-error';
import { eq, ne, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { checkouts, memberships } from '../../database/schema/companies';
import type { ServerDependencies } from '../../server-dependencies';
import { lockCompany, lockUser, type CompanyRow } from './company-locks';
import { assertActivePlan } from './company-plan';
import {
  assertNoActiveMembership,
  cancelRequests,
  matchMembership,
  type MembershipKey,
} from './membership-repository';

/** Requests to join the company that matches `companyCondition`. A repeated request changes nothing. */
export function createJoinRequest(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  userId: string,
  companyCondition: SQL,
): Promise<void> {
  return database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, companyCondition);
    if (!company)
      throw new ApiError(404, 'company_not_found', 'no company has this ID or invite token');

    await lockUser(transaction, userId);
    await assertNoActiveMembership(transaction, userId);
    // A payment can complete the checkout at any time, which makes the user an active member.
    if ((await transaction.$count(checkouts, eq(checkouts.userId, userId))) > 0) {
      throw new ApiError(409, 'checkout_open', 'the user must delete their checkout first');
    }

    const request = {
      status: 'pending',
      requestedAt: clock.getCurrentTime().toISOString(),
      decidedAt: null,
    } as const;
    await transaction
      .insert(memberships)
      .values({ companyId: company.id, userId, ...request })
      .onConflictDoUpdate({
        target: [memberships.companyId, memberships.userId],
        set: request,
        setWhere: ne(memberships.status, 'pending'),
      });
  });
}

/** Withdraws or declines a request. It does nothing unless the request is pending. */
export async function cancelJoinRequest(
  transaction: QueryExecutor,
  key: MembershipKey,
): Promise<void> {
  await lockUser(transaction, key.pilotId);
  await cancelRequests(transaction, key);
}

/** Activates the membership and cancels the pilot's requests to other companies. */
export async function approveJoinRequest(
  transaction: QueryExecutor,
  company: CompanyRow,
  pilotId: string,
  currentTime: Date,
): Promise<void> {
  assertActivePlan(company);
  await lockUser(transaction, pilotId);
  const { rowCount } = await transaction
    .update(memberships)
    .set({ status: 'active', decidedAt: currentTime.toISOString() })
    .where(matchMembership({ companyId: company.id, pilotId }, 'pending'));
  if (rowCount === 0) {
    throw new ApiError(409, 'request_not_pending', `pilotId ${pilotId} has no pending request`);
  }
  await cancelRequests(transaction, { pilotId });
}
