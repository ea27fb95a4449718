import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { FormerCompany } from '@drone-pilot/domain/company/company-protocol';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import type { QueryExecutor } from '../../../database/database';
import { requestMailDelivery } from '../../mail/mail-queue';
import {
  assertUserOwnsNoCompany,
  runAsOwner,
  type CompanyDependencies,
  type CompanyRequest,
} from '../company-access';
import { lockUser } from '../company-repository';
import {
  cancelRequests,
  findMembership,
  listPilotCompanies,
  saveLeave,
  type Leave,
  type MembershipKey,
} from './membership-repository';
import { recordNoteVisibilities } from './note-visibility-repository';
import { notifyPilot } from './notify-pilot';

type LeaveResult = 'ended' | 'alreadyEnded' | 'neverActive';

export function createNotAMemberError(pilotId: string): ApiError {
  return new ApiError(409, 'not_a_member', `pilotId ${pilotId} is not an active member`);
}

/** The calendar date of every time zone is within one day of the UTC date. */
function assertLeaveDate({ leaveDate, leftAt }: Leave): void {
  const utcDate = getUtcDate(new Date(leftAt));
  if (Math.abs(Date.parse(leaveDate) - Date.parse(utcDate)) > DAY_MS) {
    throw new ApiError(
      400,
      'invalid_leave_date',
      `leaveDate must be within one day of ${utcDate}, received ${leaveDate}`,
    );
  }
}

/** Changes only an active membership, so that a repeat cannot move the leave date. */
async function endMembership(
  transaction: QueryExecutor,
  key: MembershipKey,
  leave: Leave,
): Promise<LeaveResult> {
  await lockUser(transaction, key.pilotId);
  const membership = await findMembership(transaction, key);
  if (membership?.status !== 'active')
    return membership?.leaveDate ? 'alreadyEnded' : 'neverActive';

  assertLeaveDate(leave);
  await assertUserOwnsNoCompany(transaction, key.pilotId);
  await recordNoteVisibilities(transaction, key);
  await saveLeave(transaction, key, leave);
  return 'ended';
}

export function leaveCompany(
  { database, clock }: CompanyDependencies,
  key: MembershipKey,
  leaveDate: string,
): Promise<void> {
  const leave = { leaveDate, leftAt: clock.getCurrentTime().toISOString(), wasRemoved: false };
  return database.transaction(async (transaction) => {
    if ((await endMembership(transaction, key, leave)) === 'neverActive') {
      throw new ApiError(403, 'no_membership', 'the session user is not a member');
    }
  });
}

export async function removeMember(
  { database, clock, jobQueue }: CompanyDependencies,
  request: CompanyRequest<MembershipKey>,
  leaveDate: string,
): Promise<void> {
  const { pilotId } = request.params;
  const time = clock.getCurrentTime();
  const leave = { leaveDate, leftAt: time.toISOString(), wasRemoved: true };
  await runAsOwner(database, request, async (transaction, company) => {
    const result = await endMembership(transaction, request.params, leave);
    if (result === 'neverActive') throw createNotAMemberError(pilotId);
    if (result === 'ended')
      await notifyPilot(transaction, pilotId, { type: 'removed', company, time });
  });
  await requestMailDelivery(jobQueue);
}

/**
 * Repeats each leave that the pilot's device knows of and that a restored backup lacks. A membership
 * that was requested after the leave is a newer one, and stays.
 */
export function restoreLeaves(
  { database, clock }: CompanyDependencies,
  pilotId: string,
  formerCompanies: FormerCompany[],
): Promise<void> {
  const timestamp = clock.getCurrentTime().toISOString();
  return database.transaction(async (transaction) => {
    await lockUser(transaction, pilotId);
    for (const { id, status, requestedAt, isOwner } of await listPilotCompanies(
      transaction,
      pilotId,
    )) {
      const leave = formerCompanies.find((company) => company.id === id);
      const leftAt = leave?.leftAt;
      if (!leftAt || leftAt <= requestedAt || leftAt > timestamp || isOwner) continue;

      const key = { companyId: id, pilotId };
      if (status === 'pending') await cancelRequests(transaction, key);
      if (status === 'active') await endMembership(transaction, key, { ...leave, leftAt });
    }
  });
}
