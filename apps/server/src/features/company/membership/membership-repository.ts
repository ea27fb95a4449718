import type { Company, MembershipStatus } from '@drone-pilot/domain/company/company';
import type { CompanyPilot } from '@drone-pilot/domain/company/company-protocol';
import { and, eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { checkouts, companies, memberships } from '../../../database/schema/companies';
import { profiles } from '../../../database/schema/profiles';
import { users } from '../../../database/schema/users';

type MembershipRow = typeof memberships.$inferSelect;

export interface MembershipKey {
  companyId: string;
  pilotId: string;
}

/** Without `companyId`, it matches the pilot's memberships in all companies. */
interface MembershipFilter {
  companyId?: string;
  pilotId: string;
}

export interface Leave {
  leaveDate: string;
  leftAt: string;
  wasRemoved: boolean;
}

type PilotCompany = Company &
  Pick<MembershipRow, 'status' | 'requestedAt' | 'sharesTrainingDate' | keyof Leave> & {
    isOwner: boolean;
  };

/** Requires a left join of `profiles`. A new pilot's profile may not have synced yet. */
export const PILOT_NAME_COLUMN = sql<string>`coalesce(${profiles.displayName}, 'Unnamed pilot')`;

const IS_ACTIVE_OR_PENDING = inArray(memberships.status, ['active', 'pending']);

export function matchMembership(
  { companyId, pilotId }: MembershipFilter,
  status?: MembershipStatus,
): SQL | undefined {
  return and(
    companyId === undefined ? undefined : eq(memberships.companyId, companyId),
    eq(memberships.userId, pilotId),
    status === undefined ? undefined : eq(memberships.status, status),
  );
}

export async function findMembership(
  executor: QueryExecutor,
  key: MembershipKey,
): Promise<MembershipRow | undefined> {
  const [membership] = await executor.select().from(memberships).where(matchMembership(key));
  return membership;
}

export async function hasActiveMembership(
  executor: QueryExecutor,
  filter: MembershipFilter,
): Promise<boolean> {
  return (await executor.$count(memberships, matchMembership(filter, 'active'))) > 0;
}

export async function hasOpenCheckout(executor: QueryExecutor, userId: string): Promise<boolean> {
  return (await executor.$count(checkouts, eq(checkouts.userId, userId))) > 0;
}

/** A past member's row keeps the columns of the last leave. */
export async function upsertMembership(
  executor: QueryExecutor,
  { companyId, pilotId }: MembershipKey,
  columns: Pick<
    typeof memberships.$inferInsert,
    'status' | 'requestedAt' | 'decidedAt' | 'sharesTrainingDate'
  >,
): Promise<void> {
  await executor
    .insert(memberships)
    .values({ companyId, userId: pilotId, ...columns })
    .onConflictDoUpdate({ target: [memberships.companyId, memberships.userId], set: columns });
}

/** Returns false if the pilot has neither an active membership nor a pending request. */
export async function updateTrainingConsent(
  executor: QueryExecutor,
  key: MembershipKey,
  sharesTrainingDate: boolean,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(memberships)
    .set({ sharesTrainingDate })
    .where(and(matchMembership(key), IS_ACTIVE_OR_PENDING));
  return rowCount === 1;
}

/** Ends the membership, and stores the pilot's current name and sync version with it. */
export async function saveLeave(
  transaction: QueryExecutor,
  key: MembershipKey,
  { leaveDate, leftAt, wasRemoved }: Leave,
): Promise<void> {
  const [pilotColumns] = await transaction
    .select({ leaveSyncVersion: users.syncVersion, leaveName: PILOT_NAME_COLUMN })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, key.pilotId));
  const status = wasRemoved ? 'removed' : 'left';
  await transaction
    .update(memberships)
    .set({ status, decidedAt: leftAt, leaveDate, leftAt, wasRemoved, ...pilotColumns })
    .where(matchMembership(key));
}

/** Cancels pending requests. A past member's row stays, since it holds the leave date. */
export async function cancelRequests(
  transaction: QueryExecutor,
  filter: MembershipFilter,
): Promise<void> {
  const isPending = matchMembership(filter, 'pending');
  const status = sql`(case when ${memberships.wasRemoved} then 'removed' else 'left' end)::membership_status`;
  await transaction.delete(memberships).where(and(isPending, isNull(memberships.leaveDate)));
  await transaction.update(memberships).set({ status }).where(isPending);
}

/** Returns the companies of all memberships of `pilotId`, in the order of the requests. */
export function listPilotCompanies(
  executor: QueryExecutor,
  pilotId: string,
): Promise<PilotCompany[]> {
  const { status, requestedAt, leaveDate, leftAt, wasRemoved } = memberships;
  const isOwner = sql<boolean>`${companies.ownerId} = ${memberships.userId}`;
  return executor
    .select({
      id: companies.id,
      name: companies.name,
      isOwner,
      sharesTrainingDate: memberships.sharesTrainingDate,
      status,
      requestedAt,
      leaveDate,
      leftAt,
      wasRemoved,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(matchMembership({ pilotId }))
    .orderBy(memberships.requestedAt);
}

/** Returns the members of `companyId` and the pilots with a pending request, ordered by name. */
export function listCompanyPilots(
  executor: QueryExecutor,
  companyId: string,
): Promise<(CompanyPilot & { status: MembershipStatus })[]> {
  return executor
    .select({
      id: memberships.userId,
      name: PILOT_NAME_COLUMN,
      email: users.email,
      certificateNumber: profiles.certificateNumber,
      status: memberships.status,
      requestedAt: memberships.requestedAt,
      decidedAt: memberships.decidedAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(profiles, eq(profiles.userId, memberships.userId))
    .where(and(eq(memberships.companyId, companyId), IS_ACTIVE_OR_PENDING))
    .orderBy(sql`lower(${PILOT_NAME_COLUMN})`, memberships.userId);
}
