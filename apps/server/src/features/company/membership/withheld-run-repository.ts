import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { runs } from '../../../database/schema/checklists';
import { memberships, withheldRuns } from '../../../database/schema/companies';
import { matchMembership, type MembershipKey } from './membership-repository';
import { matchSavedWithoutMembership } from './note-visibility-repository';

export const RUN_MEMBERSHIP_JOIN_CONDITION = and(
  eq(memberships.companyId, runs.companyId),
  eq(memberships.userId, runs.userId),
);

const IS_RECORDED_AS_WITHHELD = sql`exists (
  select from ${withheldRuns} where ${and(
    eq(withheldRuns.companyId, runs.companyId),
    eq(withheldRuns.userId, runs.userId),
    eq(withheldRuns.runId, runs.id),
  )})`;

/** Requires a join of the pilot's row of `memberships`. */
export const IS_RUN_WITHHELD = sql<boolean>`(
  ${memberships.leaveDate} is not null
  and (${matchSavedWithoutMembership(runs)} or ${IS_RECORDED_AS_WITHHELD}))`;

/**
 * Records the completed runs that are withheld now, so that they stay withheld. Call it before a
 * membership becomes or stops being active.
 */
export async function recordWithheldRuns(
  transaction: QueryExecutor,
  key: MembershipKey,
): Promise<void> {
  const runKeys = transaction
    .select({ companyId: memberships.companyId, userId: memberships.userId, runId: runs.id })
    .from(runs)
    .innerJoin(memberships, RUN_MEMBERSHIP_JOIN_CONDITION)
    .where(and(matchMembership(key), isNotNull(runs.completedAt), IS_RUN_WITHHELD));
  await transaction.insert(withheldRuns).select(runKeys).onConflictDoNothing();
}
