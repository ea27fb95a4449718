import type { CompanyDetails, CompanyStatus } from '@drone-pilot/domain/company/company-protocol';
import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import { getOwnedCompany, type CompanyDependencies, type CompanyRequest } from './company-access';
import { buildInviteUrl } from './invites/invite-mail';
import { listCompanyPilots, listPilotCompanies } from './membership/membership-repository';
import { listNotices } from './membership/notice-repository';
import { findCheckout } from './plan/checkout-repository';
import { buildCheckoutUrl } from './plan/checkout-service';

export async function getCompanyStatus(
  { database, settings }: CompanyDependencies,
  userId: string,
): Promise<CompanyStatus> {
  // In the other order, an activation between the two reads would make both come back empty.
  const checkout = await findCheckout(database, 'userId', userId);
  const rows = await listPilotCompanies(database, userId);

  return {
    activeCompany: rows.find((row) => row.status === 'active') ?? null,
    requestedCompanies: rows.filter((row) => row.status === 'pending'),
    formerCompanies: rows.flatMap(({ status, leaveDate, ...company }) =>
      status !== 'active' && leaveDate !== null ? [{ ...company, leaveDate }] : [],
    ),
    checkout: checkout
      ? {
          companyName: checkout.companyName,
          url: buildCheckoutUrl(settings, checkout.reference),
          planStatus: checkout.latestPlanUpdate?.planStatus,
        }
      : null,
    notices: await listNotices(database, userId),
  };
}

export async function getCompanyDetails(
  { database, settings }: CompanyDependencies,
  request: CompanyRequest,
): Promise<CompanyDetails> {
  const company = await getOwnedCompany(database, request);
  const pilots = await listCompanyPilots(database, company.id);
  return {
    ...company,
    planLapseDate: getPlanLapseDate(company),
    planUrl: buildCheckoutUrl(settings, company.checkoutReference),
    inviteUrl: company.inviteToken && buildInviteUrl(settings, company.inviteToken),
    members: pilots.filter((pilot) => pilot.status === 'active'),
    requests: pilots.filter((pilot) => pilot.status === 'pending'),
  };
}
