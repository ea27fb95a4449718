import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { MembershipStatus } from '@drone-pilot/domain/company/company';
import type { CompanyPilot } from '@drone-pilot/domain/company/company-protocol';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { memberships } from '../../database/schema/companies';
import { profiles } from '../../database/schema/profiles';
import { users } from '../../database/schema/users';

export interface MembershipKey {
  companyId: string;
  pilotId: string;
}

/** Without `companyId`, it matches the pilot's memberships in all companies. */
interface MembershipFilter {
  companyId?: string;
  pilotId: string;
}

/** Requires a left join of `profiles`. A new pilot's profile may not have synced yet. */
export const PILOT_NAME_COLUMN = sql<string>`coalesce(${profiles.displayName}, 'Unnamed pilot')`;

export function matchMembership(
  { companyId, pilotId }: MembershipFilter,
  status: MembershipStatus,
): SQL | undefined {
  return and(
    companyId === undefined ? undefined : eq(memberships.companyId, companyId),
    eq(memberships.userId, pilotId),
    eq(memberships.status, status),
  );
}

export async function hasActiveMembership(
  executor: QueryExecutor,
  filter: MembershipFilter,
): Promise<boolean> {
  return (await executor.$count(memberships, matchMembership(filter, 'active'))) > 0;
}

export function createNotAMemberError(pilotId: string): ApiError {
  return new ApiError(409, 'not_a_member', `pilotId ${pilotId} is not an active member`);
}

export async function assertNoActiveMembership(
  executor: QueryExecutor,
  pilotId: string,
): Promise<void> {
  if (await hasActiveMembership(executor, { pilotId })) {
    throw new ApiError(409, 'already_member', 'the user already has an active membership');
  }
}

/** Cancels pending requests. A past member's row stays, since it holds the leave date. */
export async function cancelRequests(
  transaction: QueryExecutor,
  filter: MembershipFilter,
): Promise<void> {
  const isPending = matchMembership(filter, 'pending');
  await transaction.delete(memberships).where(and(isPending, isNull(memberships.leaveDate)));
  await transaction.update(memberships).set({ status: 'left' }).where(isPending);
}

/** Returns the pilots of all memberships of `companyId`, ordered by name. */
export function listCompanyPilots(
  executor: QueryExecutor,
  companyId: string,
): Promise<(CompanyPilot & { status: MembershipStatus; leaveDate: string | null })[]> {
  return executor
    .select({
      id: memberships.userId,
      name: PILOT_NAME_COLUMN,
      email: users.email,
      certificateNumber: profiles.certificateNumber,
      status: memberships.status,
      requestedAt: memberships.requestedAt,
      decidedAt: memberships.decidedAt,
      leaveDate: memberships.leaveDate,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(profiles, eq(profiles.userId, memberships.userId))
    .where(eq(memberships.companyId, companyId))
    .orderBy(sql`lower(${PILOT_NAME_COLUMN})`, memberships.userId);
}
