import { computeTrainingExpiryDate } from '@drone-pilot/domain/briefing/training-expiry';
import {
  CURRENCY_DAY_COUNT,
  type CompanyCurrency,
  type CurrencyMinimum,
} from '@drone-pilot/domain/company/company-currency';
import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import { ZERO_USAGE } from '@drone-pilot/domain/fleet/drone-statistics';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import { pick } from 'remeda';
import type { Database } from '../../../database/database';
import { logs } from '../../../database/schema/logs';
import { assertActivePlan, runAsOwner, type CompanyRequest } from '../company-access';
import { updateCompany, type CompanyRow } from '../company-repository';
import { sumUsageByColumn } from '../log/usage-repository';
import { listCurrencyMembers } from './currency-repository';

export async function getCompanyCurrency(
  database: Database,
  company: CompanyRow,
  currentDate: string,
): Promise<CompanyCurrency> {
  // The flights after a lapse are hidden, so a later period would put every pilot below the minimum.
  const endDate = getPlanLapseDate(company) ?? currentDate;
  const startDate = getUtcDate(new Date(Date.parse(endDate) - (CURRENCY_DAY_COUNT - 1) * DAY_MS));
  const [members, totalsByPilotId] = await Promise.all([
    listCurrencyMembers(database, company),
    sumUsageByColumn(database, company, logs.userId, { startDate, endDate }),
  ]);
  return {
    minimum: pick(company, ['minimumFlightCount', 'minimumHours']),
    currentDate,
    endDate,
    pilots: members.map(({ trainingDate, ...member }) => ({
      ...member,
      trainingExpiryDate: trainingDate && computeTrainingExpiryDate(trainingDate),
      recentUsage: totalsByPilotId.get(member.id)?.usage ?? ZERO_USAGE,
    })),
  };
}

export function saveCurrencyMinimum(
  database: Database,
  request: CompanyRequest,
  minimum: CurrencyMinimum,
): Promise<void> {
  return runAsOwner(database, request, async (transaction, company) => {
    assertActivePlan(company);
    await updateCompany(transaction, company.id, minimum);
  });
}
