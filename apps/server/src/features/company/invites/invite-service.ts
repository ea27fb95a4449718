import { hash } from 'node:crypto';
import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { Company } from '@drone-pilot/domain/company/company';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { Database, QueryExecutor } from '../../../database/database';
import { queueMail, requestMailDelivery } from '../../mail/mail-queue';
import {
  assertActivePlan,
  runAsOwner,
  type CompanyDependencies,
  type CompanyRequest,
} from '../company-access';
import { findCompany, updateCompany, type CompanyRow } from '../company-repository';
import { generateCompanyToken } from '../company-token';
import { composeInviteMail } from './invite-mail';
import { deleteInviteMailsBefore, insertInviteMail } from './invite-mail-repository';

/** Within this time, the same link is mailed to the same address only once. */
export const INVITE_REPEAT_WINDOW_MS = 15 * MINUTE_MS;

export async function getInvitingCompany(database: Database, token: string): Promise<Company> {
  const company = await findCompany(database, 'inviteToken', token);
  if (!company) throw new ApiError(404, 'company_not_found', 'no company has this invite token');
  return { id: company.id, name: company.name };
}

async function getOrCreateInviteToken(
  transaction: QueryExecutor,
  company: CompanyRow,
): Promise<string> {
  if (company.inviteToken !== null) return company.inviteToken;
  const inviteToken = generateCompanyToken();
  await updateCompany(transaction, company.id, { inviteToken });
  return inviteToken;
}

export async function createInviteLink(database: Database, request: CompanyRequest): Promise<void> {
  await runAsOwner(database, request, getOrCreateInviteToken);
}

export function revokeInviteLink(database: Database, request: CompanyRequest): Promise<void> {
  return runAsOwner(database, request, (transaction, company) =>
    updateCompany(transaction, company.id, { inviteToken: null }),
  );
}

export async function sendInviteMail(
  { database, clock, settings, jobQueue }: CompanyDependencies,
  request: CompanyRequest,
  recipient: string,
): Promise<void> {
  const queuedAt = clock.getCurrentTime().toISOString();
  const windowStart = new Date(Date.parse(queuedAt) - INVITE_REPEAT_WINDOW_MS).toISOString();
  await runAsOwner(database, request, async (transaction, company) => {
    assertActivePlan(company);
    const token = await getOrCreateInviteToken(transaction, company);
    const mailHash = hash('sha256', token + recipient.toLowerCase());
    await deleteInviteMailsBefore(transaction, company.id, windowStart);
    if (!(await insertInviteMail(transaction, { companyId: company.id, mailHash, queuedAt })))
      return;

    const mail = composeInviteMail(settings, company, token);
    await queueMail(transaction, company.ownerId, { ...mail, recipient });
  });
  await requestMailDelivery(jobQueue);
}
