import type { Company } from '@drone-pilot/domain/company/company';
import type { CompanyDetails, CompanyStatus } from '@drone-pilot/domain/company/company-protocol';
import { eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { companies, memberships } from '../../database/schema/companies';
import type { ServerDependencies } from '../../server-dependencies';
import { buildCheckoutUrl, findCheckout } from './checkout';
import type { CompanyRow } from './company-locks';
import { buildInviteUrl } from './invites';
import { listCompanyPilots } from './membership-repository';

type QueryDependencies = Pick<ServerDependencies, 'database' | 'settings'>;

const MAX_SEARCH_RESULT_COUNT = 20;

export async function getCompanyStatus(
  { database, settings }: QueryDependencies,
  userId: string,
): Promise<CompanyStatus> {
  // In the other order, an activation between the two reads would make both come back empty.
  const checkout = await findCheckout(database, userId);
  const rows = await database
    .select({
      id: companies.id,
      name: companies.name,
      isOwner: sql<boolean>`${companies.ownerId} = ${memberships.userId}`,
      status: memberships.status,
      leaveDate: memberships.leaveDate,
    })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.requestedAt);

  return {
    activeCompany: rows.find((row) => row.status === 'active') ?? null,
    requestedCompanies: rows.filter((row) => row.status === 'pending'),
    formerCompanies: rows.flatMap(({ id, name, status, leaveDate }) =>
      status !== 'active' && leaveDate !== null ? [{ id, name, leaveDate }] : [],
    ),
    checkout: checkout
      ? { companyName: checkout.companyName, url: buildCheckoutUrl(settings, checkout.reference) }
      : null,
  };
}

export async function getCompanyDetails(
  { database, settings }: QueryDependencies,
  company: CompanyRow,
): Promise<CompanyDetails> {
  const pilots = await listCompanyPilots(database, company.id);
  return {
    ...company,
    planUrl: buildCheckoutUrl(settings, company.checkoutReference),
    inviteUrl: company.inviteToken && buildInviteUrl(settings, company.inviteToken),
    members: pilots.filter((pilot) => pilot.status === 'active'),
    requests: pilots.filter((pilot) => pilot.status === 'pending'),
  };
}

/** Finds the companies whose name contains `name` in any case. An exact match comes first. */
export function searchCompanies(database: Database, name: string): Promise<Company[]> {
  const matchPosition = sql`strpos(lower(${companies.name}), lower(${name}))`;
  return database
    .select({ id: companies.id, name: companies.name })
    .from(companies)
    .where(gt(matchPosition, 0))
    .orderBy(matchPosition, sql`length(${companies.name})`, companies.name)
    .limit(MAX_SEARCH_RESULT_COUNT);
}
