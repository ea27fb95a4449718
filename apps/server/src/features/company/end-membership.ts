import { ApiError } from '@drone-pilot/domain/api/api-error';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { memberships } from '../../database/schema/companies';
import { users } from '../../database/schema/users';
import { lockUser } from './company-locks';
import { assertUserOwnsNoCompany } from './company-ownership';
import { hasActiveMembership, matchMembership, type MembershipKey } from './membership-repository';

interface MembershipEnd extends MembershipKey {
  status: 'left' | 'removed';
  leaveDate: string;
}

/** The calendar date of every time zone is within one day of the UTC date. */
function assertCurrentDate(leaveDate: string, currentTime: Date): void {
  const utcDate = getUtcDate(currentTime);
  if (Math.abs(Date.parse(leaveDate) - Date.parse(utcDate)) > DAY_MS) {
    throw new ApiError(
      400,
      'invalid_leave_date',
      `leaveDate must be within one day of ${utcDate}, received ${leaveDate}`,
    );
  }
}

/** Returns false unless the membership was active, so that a repeat cannot move the leave date. */
export async function endMembership(
  transaction: QueryExecutor,
  { status, leaveDate, ...key }: MembershipEnd,
  currentTime: Date,
): Promise<boolean> {
  assertCurrentDate(leaveDate, currentTime);
  await lockUser(transaction, key.pilotId);
  if (!(await hasActiveMembership(transaction, key))) return false;
  await assertUserOwnsNoCompany(transaction, key.pilotId);

  const leaveSyncVersion = sql`(select ${users.syncVersion} from ${users} where ${users.id} = ${key.pilotId})`;
  await transaction
    .update(memberships)
    .set({ status, leaveDate, leaveSyncVersion, decidedAt: currentTime.toISOString() })
    .where(matchMembership(key, 'active'));
  return true;
}
