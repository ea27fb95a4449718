import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { FormerCompany } from '@drone-pilot/domain/company/company-protocol';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import type { QueryExecutor } from '../../../database/database';
import { requestMailDelivery } from '../../mail/mail-queue';
import {
  assertUserOwnsNoCompany,
  createNoMembershipError,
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
import { recordWithheldRuns } from './withheld-run-repository';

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
  await recordWithheldRuns(transaction, key);
  await saveLeave(transaction, key, leave);
  return 'ended';
}

/** Returns the leave, or null if the membership had already ended. */
export function leaveCompany(
  { database, clock }: CompanyDependencies,
  key: MembershipKey,
  leaveDate: string,
): Promise<Leave | null> {
  const leave = { leaveDate, leftAt: clock.getCurrentTime().toISOString(), wasRemoved: false };
  return database.transaction(async (transaction) => {
    const result = await endMembership(transaction, key, leave);
    if (result === 'neverActive') throw createNoMembershipError();
    return result === 'ended' ? leave : null;
  });
}

/** Returns the leave, or null if the membership had already ended. */
export async function removeMember(
  { database, clock, jobQueue }: CompanyDependencies,
  request: CompanyRequest<MembershipKey>,
  leaveDate: string,
): Promise<Leave | null> {
  const { pilotId } = request.params;
  const time = clock.getCurrentTime();
  const leave = { leaveDate, leftAt: time.toISOString(), wasRemoved: true };
  const savedLeave = await runAsOwner(database, request, async (transaction, company) => {
    const result = await endMembership(transaction, request.params, leave);
    if (result === 'neverActive') throw createNotAMemberError(pilotId);
    if (result === 'alreadyEnded') return null;
    await notifyPilot(transaction, pilotId, { type: 'removed', company, time });
    return leave;
  });
  await requestMailDelivery(jobQueue);
  return savedLeave;
}

/** Applies a leave that a restored backup lacks. A membership that was requested after it stays. */
export async function repeatLeave(
  transaction: QueryExecutor,
  key: MembershipKey,
  leave: Leave,
): Promise<void> {
  await lockUser(transaction, key.pilotId);
  const companies = await listPilotCompanies(transaction, key.pilotId);
  const company = companies.find(({ id }) => id === key.companyId);
  if (!company || company.isOwner || leave.leftAt <= company.requestedAt) return;

  if (company.status === 'pending') await cancelRequests(transaction, key);
  if (company.status === 'active') await endMembership(transaction, key, leave);
}

/** Repeats each leave that the pilot's device knows of. */
export function restoreLeaves(
  { database, clock }: CompanyDependencies,
  pilotId: string,
  formerCompanies: FormerCompany[],
): Promise<void> {
  const timestamp = clock.getCurrentTime().toISOString();
  return database.transaction(async (transaction) => {
    for (const { id: companyId } of await listPilotCompanies(transaction, pilotId)) {
      const leave = formerCompanies.find(({ id }) => id === companyId);
      const leftAt = leave?.leftAt;
      if (!leftAt || leftAt > timestamp) continue;
      await repeatLeave(transaction, { companyId, pilotId }, { ...leave, leftAt });
    }
  });
}
