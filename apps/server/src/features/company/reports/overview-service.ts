import {
  RECENT_RUN_DAY_COUNT,
  type CompanyOverview,
} from '@drone-pilot/domain/company/company-overview';
import { computeAircraftStatus } from '@drone-pilot/domain/maintenance/aircraft-status';
import { DAY_MS, getUtcDate } from '@drone-pilot/domain/values/time';
import { sumBy } from 'remeda';
import { logs } from '../../../database/schema/logs';
import { getOwnedCompany, type CompanyDependencies, type CompanyRequest } from '../company-access';
import { getCompanyCurrency } from '../currency/currency-service';
import { listAircraftMaintenance } from '../fleet/fleet-service';
import { sumUsageByColumn } from '../log/usage-repository';
import { listVisibleRuns } from '../runs/run-repository';

export async function getCompanyOverview(
  { database, clock }: CompanyDependencies,
  request: CompanyRequest,
  currentDate = getUtcDate(clock.getCurrentTime()),
): Promise<CompanyOverview> {
  const company = await getOwnedCompany(database, request);
  const month = { startDate: `${currentDate.slice(0, 7)}-01`, endDate: currentDate };
  const minStartTime = new Date(clock.getCurrentTime().getTime() - RECENT_RUN_DAY_COUNT * DAY_MS);
  const [aircraft, currency, noGoRuns, monthTotalsByPilotId] = await Promise.all([
    listAircraftMaintenance(database, company),
    getCompanyCurrency(database, company, currentDate),
    listVisibleRuns(database, company, {
      outcome: 'noGo',
      minStartedAt: minStartTime.toISOString(),
    }),
    sumUsageByColumn(database, company, logs.userId, month),
  ]);
  const monthTotals = [...monthTotalsByPilotId.values()];
  return {
    currency,
    noGoRuns,
    aircraft: aircraft
      .filter(({ drone }) => !drone.retired)
      .map((records) => ({
        ...records.drone,
        alerts: computeAircraftStatus(records, currentDate).alerts,
      })),
    monthUsage: {
      totalMinutes: sumBy(monthTotals, ({ usage }) => usage.totalMinutes),
      flightCount: sumBy(monthTotals, ({ usage }) => usage.flightCount),
      pilotCount: monthTotals.length,
    },
  };
}
