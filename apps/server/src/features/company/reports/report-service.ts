import type { InsurerReport, ReportRequest } from '@drone-pilot/domain/company/insurer-report';
import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import { getUtcDate } from '@drone-pilot/domain/values/time';
import { getOwnedCompany, type CompanyDependencies, type CompanyRequest } from '../company-access';
import { getCompanyCurrency } from '../currency/currency-service';
import { listCompanyAircraft } from '../fleet/fleet-service';
import { listReportRows } from './report-repository';

export async function getInsurerReport(
  { database, clock }: CompanyDependencies,
  request: CompanyRequest,
  {
    currentDate = getUtcDate(clock.getCurrentTime()),
    startDate,
    endDate = currentDate,
  }: ReportRequest,
): Promise<InsurerReport> {
  const company = await getOwnedCompany(database, request);
  const period = { startDate, endDate };
  // One snapshot gives the three tables the same total while pilots sync.
  const tables = await database.transaction(
    async (transaction) => ({
      pilotRows: await listReportRows(transaction, company, period, 'pilot'),
      aircraftRows: await listReportRows(transaction, company, period, 'aircraft'),
      operationTypeRows: await listReportRows(transaction, company, period, 'operationType'),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return {
    companyName: company.name,
    currentDate,
    ...period,
    planLapseDate: getPlanLapseDate(company),
    ...tables,
    currency: await getCompanyCurrency(database, company, currentDate),
    aircraft: await listCompanyAircraft(database, company),
  };
}
