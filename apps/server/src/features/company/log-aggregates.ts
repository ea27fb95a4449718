import type { CompanyLogFilter, CompanyLogTotals } from '@drone-pilot/domain/company/company-log';
import {
  collectFilterOptions,
  type FilterOptions,
} from '@drone-pilot/domain/logbook/logbook-filter';
import { computeLogbookTotals, type FlightTimes } from '@drone-pilot/domain/logbook/logbook-totals';
import { sum } from 'drizzle-orm';
import { groupBy, sortBy } from 'remeda';
import type { Database } from '../../database/database';
import { memberships } from '../../database/schema/companies';
import { logs } from '../../database/schema/logs';
import { matchVisibleEntries, MEMBERSHIP_JOIN_CONDITION } from './log-visibility';
import { listCompanyPilots } from './membership-repository';

function listSubtotals(
  database: Database,
  companyId: string,
  filter: CompanyLogFilter,
): Promise<(FlightTimes & { pilotId: string })[]> {
  return database
    .select({
      pilotId: logs.userId,
      isSimulator: logs.isSimulator,
      totalMinutes: sum(logs.totalMinutes).mapWith(Number),
      picMinutes: sum(logs.picMinutes).mapWith(Number),
      remotePicMinutes: sum(logs.remotePicMinutes).mapWith(Number),
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(matchVisibleEntries(companyId, filter))
    .groupBy(logs.userId, logs.isSimulator);
}

export async function getCompanyLogTotals(
  database: Database,
  companyId: string,
  filter: CompanyLogFilter,
): Promise<CompanyLogTotals> {
  const [subtotals, allPilots] = await Promise.all([
    listSubtotals(database, companyId, filter),
    listCompanyPilots(database, companyId),
  ]);
  const subtotalsByPilotId = groupBy(subtotals, (subtotal) => subtotal.pilotId);
  const pilots = allPilots
    .filter(({ status, leaveDate }) => status === 'active' || leaveDate !== null)
    .map(({ id, name, status }) => ({
      id,
      name,
      isMember: status === 'active',
      totals: computeLogbookTotals(subtotalsByPilotId[id] ?? []),
    }));
  return {
    totals: computeLogbookTotals(subtotals),
    pilots: sortBy(pilots, [(pilot) => pilot.totals.flightMinutes, 'desc']),
  };
}

export async function getCompanyFilterOptions(
  database: Database,
  companyId: string,
): Promise<FilterOptions> {
  const rows = await database
    .selectDistinct({
      droneType: logs.droneType,
      operationType: logs.operationType,
      droneModel: logs.droneModel,
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(matchVisibleEntries(companyId, {}));
  return collectFilterOptions(rows);
}
