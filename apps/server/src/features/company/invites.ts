import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { Company } from '@drone-pilot/domain/company/company';
import { buildInviteDeepLink } from '@drone-pilot/domain/company/invite-link';
import { eq, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database';
import { companies } from '../../database/schema/companies';
import type { ServerSettings } from '../../server-dependencies';
import type { Mail } from '../mail/mailer';
import type { CompanyRow } from './company-locks';
import { generateCompanyToken } from './company-token';

export function buildInviteUrl(settings: ServerSettings, token: string): string {
  return new URL(`/invite/${token}`, settings.webAppUrl).href;
}

export function matchInviteToken(token: string): SQL {
  return eq(companies.inviteToken, token);
}

export async function getInvitingCompany(executor: QueryExecutor, token: string): Promise<Company> {
  const [company] = await executor
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(matchInviteToken(token));
  if (!company) throw new ApiError(404, 'company_not_found', 'no company has this invite token');
  return company;
}

export async function getOrCreateInviteToken(
  transaction: QueryExecutor,
  company: CompanyRow,
): Promise<string> {
  if (company.inviteToken !== null) return company.inviteToken;
  const inviteToken = generateCompanyToken();
  await transaction.update(companies).set({ inviteToken }).where(eq(companies.id, company.id));
  return inviteToken;
}

export async function revokeInviteToken(
  transaction: QueryExecutor,
  company: CompanyRow,
): Promise<void> {
  await transaction
    .update(companies)
    .set({ inviteToken: null })
    .where(eq(companies.id, company.id));
}

export function composeInviteMail(
  settings: ServerSettings,
  company: Company,
  token: string,
): Omit<Mail, 'recipient'> {
  return {
    subject: `Join ${company.name} on Drone Pilot Checklist`,
    text: [
      `${company.name} invites you to join its team on Drone Pilot Checklist.`,
      `Ask to join:\n${buildInviteUrl(settings, token)}`,
      `If the app is on this phone, you can open the invite there:\n${buildInviteDeepLink(token)}`,
      'The owner approves your request. Your logbook stays yours, and the company sees only the flights that you tag to it.',
      "If you weren't expecting this invite, you can ignore it.",
    ].join('\n\n'),
  };
}
