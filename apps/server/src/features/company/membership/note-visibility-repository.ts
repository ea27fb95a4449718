import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import type { runs } from '../../../database/schema/checklists';
import { memberships, noteVisibilities } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import { matchMembership, type MembershipKey } from './membership-repository';

export const MEMBERSHIP_JOIN_CONDITION = and(
  eq(memberships.companyId, logs.companyId),
  eq(memberships.userId, logs.userId),
);

const NOTES_HASH = sql<string>`encode(sha256(convert_to(${logs.notes}, 'UTF8')), 'hex')`;

/** Null unless the entry had the same notes at a leave or a rejoin. */
const RECORDED_IS_WITHHELD = sql`(
  select ${noteVisibilities.isWithheld} from ${noteVisibilities} where ${and(
    eq(noteVisibilities.companyId, logs.companyId),
    eq(noteVisibilities.userId, logs.userId),
    eq(noteVisibilities.entryId, logs.id),
    eq(noteVisibilities.notesHash, NOTES_HASH),
  )})`;

/**
 * Compares server-assigned versions, so that a wrong device clock cannot reveal a past member's
 * notes. `updatedAt` only adds an edit that was made before a rejoin and synced after it.
 */
export function matchSavedWithoutMembership(table: typeof logs | typeof runs): SQL {
  return sql`(
    ${table.version} > ${memberships.leaveSyncVersion}
    and (${memberships.status} <> 'active' or ${table.updatedAt} < ${memberships.decidedAt}))`;
}

/** Join `memberships` on MEMBERSHIP_JOIN_CONDITION. */
export const ARE_NOTES_WITHHELD = sql<boolean>`(
  ${memberships.leaveDate} is not null and ${logs.notes} <> ''
  and coalesce(${RECORDED_IS_WITHHELD}, ${matchSavedWithoutMembership(logs)}))`;

/**
 * Records whether the notes of each tagged entry are withheld now, which then holds for as long as
 * their text is the same. Call it before a membership becomes or stops being active.
 */
export async function recordNoteVisibilities(
  transaction: QueryExecutor,
  key: MembershipKey,
): Promise<void> {
  const currentVisibilities = transaction
    .select({
      companyId: memberships.companyId,
      userId: memberships.userId,
      entryId: logs.id,
      notesHash: NOTES_HASH.as('notes_hash'),
      isWithheld: ARE_NOTES_WITHHELD.as('is_withheld'),
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(and(matchMembership(key), ne(logs.notes, '')));
  await transaction.insert(noteVisibilities).select(currentVisibilities).onConflictDoNothing();
}
