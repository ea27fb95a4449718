// Each operation is idempotent: a repeat after a lost response succeeds and changes nothing.
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { JoinRequest } from '@drone-pilot/domain/company/company-protocol';
import type { QueryExecutor } from '../../../database/database';
import { requestMailDelivery } from '../../mail/mail-queue';
import {
  assertActivePlan,
  runAsOwner,
  type CompanyDependencies,
  type CompanyRequest,
} from '../company-access';
import { lockCompany, lockUser } from '../company-repository';
import {
  cancelRequests,
  findMembership,
  hasActiveMembership,
  hasOpenCheckout,
  updateTrainingConsent,
  upsertMembership,
  type MembershipKey,
} from './membership-repository';
import { recordNoteVisibilities } from './note-visibility-repository';
import { deleteNotice } from './notice-repository';
import { notifyPilot } from './notify-pilot';
import { recordWithheldRuns } from './withheld-run-repository';

export async function assertNoActiveMembership(
  executor: QueryExecutor,
  pilotId: string,
): Promise<void> {
  if (await hasActiveMembership(executor, { pilotId })) {
    throw new ApiError(409, 'already_member', 'the user already has an active membership');
  }
}

export function createJoinRequest(
  { database, clock }: CompanyDependencies,
  pilotId: string,
  companyKeyName: 'id' | 'inviteToken',
  companyKey: string,
  joinRequest: JoinRequest,
): Promise<void> {
  const sharesTrainingDate = joinRequest?.sharesTrainingDate ?? false;
  return database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, companyKeyName, companyKey);
    if (!company)
      throw new ApiError(404, 'company_not_found', `no company has this ${companyKeyName}`);

    const key = { companyId: company.id, pilotId };
    await lockUser(transaction, pilotId);
    const membership = await findMembership(transaction, key);
    if (membership?.status === 'active') return;
    if (membership?.status === 'pending') {
      await updateTrainingConsent(transaction, key, sharesTrainingDate);
      return;
    }

    await assertNoActiveMembership(transaction, pilotId);
    // A payment can complete the checkout at any time, which makes the user an active member.
    if (await hasOpenCheckout(transaction, pilotId)) {
      throw new ApiError(409, 'checkout_open', 'the user must delete their checkout first');
    }
    const requestedAt = clock.getCurrentTime().toISOString();
    await upsertMembership(transaction, key, {
      status: 'pending',
      requestedAt,
      decidedAt: null,
      sharesTrainingDate,
    });
    await deleteNotice(transaction, key);
  });
}

export function withdrawJoinRequest(
  { database }: CompanyDependencies,
  key: MembershipKey,
): Promise<void> {
  return database.transaction(async (transaction) => {
    await lockUser(transaction, key.pilotId);
    await cancelRequests(transaction, key);
  });
}

export async function declineJoinRequest(
  { database, clock, jobQueue }: CompanyDependencies,
  request: CompanyRequest<MembershipKey>,
): Promise<void> {
  const key = request.params;
  const time = clock.getCurrentTime();
  await runAsOwner(database, request, async (transaction, company) => {
    await lockUser(transaction, key.pilotId);
    if ((await findMembership(transaction, key))?.status !== 'pending') return;
    await cancelRequests(transaction, key);
    await notifyPilot(transaction, key.pilotId, { type: 'declined', company, time });
  });
  await requestMailDelivery(jobQueue);
}

/** Activates the membership and cancels the pilot's requests to other companies. */
export function approveJoinRequest(
  { database, clock }: CompanyDependencies,
  request: CompanyRequest<MembershipKey>,
): Promise<void> {
  const key = request.params;
  const { pilotId } = key;
  return runAsOwner(database, request, async (transaction, company) => {
    await lockUser(transaction, pilotId);
    const membership = await findMembership(transaction, key);
    if (membership?.status === 'active') return;

    assertActivePlan(company);
    if (membership?.status !== 'pending') {
      throw new ApiError(409, 'request_not_pending', `pilotId ${pilotId} has no pending request`);
    }
    await recordNoteVisibilities(transaction, key);
    await recordWithheldRuns(transaction, key);
    await upsertMembership(transaction, key, {
      status: 'active',
      requestedAt: membership.requestedAt,
      decidedAt: clock.getCurrentTime().toISOString(),
    });
    await cancelRequests(transaction, { pilotId });
  });
}
