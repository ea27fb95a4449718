// Each operation is idempotent: a repeat after a lost response succeeds and changes nothing.
import { requestMailDelivery } from '../../mail/mail-queue';
import { assertOwner, type CompanyDependencies, type CompanyRequest } from '../company-access';
import { deleteCompanyRow, lockCompany, lockUser, updateCompany } from '../company-repository';
import { createNotAMemberError } from './leave-service';
import { hasActiveMembership, listCompanyPilots } from './membership-repository';
import { deleteNotice } from './notice-repository';
import { notifyPilot } from './notify-pilot';

/** The previous owner remains an active member. */
export async function transferOwnership(
  { database, clock, jobQueue }: CompanyDependencies,
  { session, params: { companyId } }: CompanyRequest,
  pilotId: string,
): Promise<void> {
  const sessionKey = { companyId, pilotId: session.userId };
  const time = clock.getCurrentTime();
  await database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, 'id', companyId);
    const isRepeat =
      company?.ownerId === pilotId && (await hasActiveMembership(transaction, sessionKey));
    if (isRepeat) return;

    assertOwner(company, session.userId);
    await lockUser(transaction, pilotId);
    if (!(await hasActiveMembership(transaction, { companyId, pilotId }))) {
      throw createNotAMemberError(pilotId);
    }
    await updateCompany(transaction, companyId, { ownerId: pilotId });
    await deleteNotice(transaction, sessionKey);
    await notifyPilot(transaction, pilotId, { type: 'ownershipReceived', company, time });
  });
  await requestMailDelivery(jobQueue);
}

export async function deleteCompany(
  { database, clock, jobQueue }: CompanyDependencies,
  { session, params: { companyId } }: CompanyRequest,
): Promise<void> {
  const time = clock.getCurrentTime();
  await database.transaction(async (transaction) => {
    const company = await lockCompany(transaction, 'id', companyId);
    if (!company) return;

    assertOwner(company, session.userId);
    const pilots = await listCompanyPilots(transaction, companyId);
    for (const { id } of pilots.filter((pilot) => pilot.id !== session.userId)) {
      await notifyPilot(transaction, id, { type: 'companyDeleted', company, time });
    }
    await deleteNotice(transaction, { companyId, pilotId: session.userId });
    await deleteCompanyRow(transaction, companyId);
  });
  await requestMailDelivery(jobQueue);
}
