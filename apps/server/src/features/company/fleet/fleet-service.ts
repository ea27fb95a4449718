import { ApiError } from '@drone-pilot/domain/api/api-error';
import {
  omitPastHistory,
  type AircraftDetails,
  type CompanyAircraft,
  type CompanyFleet,
} from '@drone-pilot/domain/company/company-fleet';
import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import { addPriorUsage, sumUsages, ZERO_USAGE } from '@drone-pilot/domain/fleet/drone-statistics';
import { findIntervalStart } from '@drone-pilot/domain/maintenance/task-status';
import { groupByProp, isNonNullish, sortBy } from 'remeda';
import type { Database } from '../../../database/database';
import { logs } from '../../../database/schema/logs';
import { getJoinedCompany, getOwnedCompany, type CompanyRequest } from '../company-access';
import type { CompanyRow } from '../company-repository';
import { sumIntervalUsage, sumUsageByColumn } from '../log/usage-repository';
import { listAircraftNoGoRuns } from '../runs/run-repository';
import { listCompanyRecords } from './record-repository';
import { listRetainedUsages } from './retained-usage-repository';
import { sumRetainedUsage } from './retained-usage-service';

export function createAircraftNotFoundError(droneId: string): ApiError {
  return new ApiError(404, 'aircraft_not_found', `droneId ${droneId} is not a company aircraft`);
}

/** Returns the records of every aircraft by nickname, or only those of `droneId`. */
export async function listAircraftMaintenance(
  database: Database,
  company: CompanyRow,
  droneId?: string,
): Promise<Omit<CompanyAircraft, 'loggedUsage' | 'lastFlightDate'>[]> {
  const scope = { companyId: company.id, droneId };
  const [drones, tasks, defects, serviceEntries, retainedUsages] = await Promise.all([
    listCompanyRecords(database, scope, 'drone'),
    listCompanyRecords(database, scope, 'maintenanceTask'),
    listCompanyRecords(database, scope, 'defect'),
    listCompanyRecords(database, scope, 'serviceEntry'),
    listRetainedUsages(database, company),
  ]);
  const retainedUsagesByDroneId = groupByProp(retainedUsages, 'droneId');
  const defectsByDroneId = groupByProp(defects, 'droneId');
  const entriesByDroneId = groupByProp(serviceEntries, 'droneId');
  const startedTasks = tasks.map((task) => ({
    ...task,
    start: findIntervalStart(task, entriesByDroneId[task.droneId] ?? []),
  }));
  const tasksByDroneId = groupByProp(startedTasks, 'droneId');
  const usageByTaskId = await sumIntervalUsage(
    database,
    company,
    startedTasks.map((task) => ({ taskId: task.id, droneId: task.droneId, ...task.start })),
  );

  return sortBy(drones, ({ nickname }) => nickname.toLowerCase()).map((drone) => ({
    drone,
    tasks: (tasksByDroneId[drone.id] ?? []).map(({ start, ...task }) => {
      const usage = sumUsages([
        usageByTaskId.get(task.id) ?? ZERO_USAGE,
        sumRetainedUsage(retainedUsagesByDroneId[drone.id] ?? [], start),
      ]);
      return { ...task, usage: start ? usage : addPriorUsage(drone, usage) };
    }),
    defects: defectsByDroneId[drone.id] ?? [],
    serviceEntries: entriesByDroneId[drone.id] ?? [],
  }));
}

/** Adds each aircraft's logged totals to the result of `listAircraftMaintenance`. */
export async function listCompanyAircraft(
  database: Database,
  company: CompanyRow,
  droneId?: string,
): Promise<CompanyAircraft[]> {
  const [aircraft, totalsByDroneId, retainedUsages] = await Promise.all([
    listAircraftMaintenance(database, company, droneId),
    sumUsageByColumn(database, company, logs.droneId),
    listRetainedUsages(database, company),
  ]);
  const retainedUsagesByDroneId = groupByProp(retainedUsages, 'droneId');
  return aircraft.map((records) => {
    const totals = totalsByDroneId.get(records.drone.id);
    const retainedRows = retainedUsagesByDroneId[records.drone.id] ?? [];
    const flightDates = [totals?.lastFlightDate, ...retainedRows.map(({ date }) => date)];
    return {
      ...records,
      loggedUsage: sumUsages([totals?.usage ?? ZERO_USAGE, ...retainedRows]),
      lastFlightDate: flightDates.filter(isNonNullish).sort().at(-1) ?? null,
    };
  });
}

export async function getCompanyFleet(
  database: Database,
  request: CompanyRequest,
): Promise<CompanyFleet> {
  const company = await getJoinedCompany(database, request);
  const [aircraft, checklistItems] = await Promise.all([
    listCompanyAircraft(database, company),
    listCompanyRecords(database, { companyId: company.id }, 'customItem'),
  ]);
  return {
    company,
    planLapseDate: getPlanLapseDate(company),
    aircraft: aircraft.map(omitPastHistory),
    checklistItems: sortBy(checklistItems, (item) => item.createdAt),
  };
}

export async function getCompanyAircraft(
  database: Database,
  request: CompanyRequest<{ droneId: string }>,
): Promise<AircraftDetails> {
  const { droneId } = request.params;
  const company = await getOwnedCompany(database, request);
  const [aircraft] = await listCompanyAircraft(database, company, droneId);
  if (!aircraft) throw createAircraftNotFoundError(droneId);
  return { ...aircraft, noGoRuns: await listAircraftNoGoRuns(database, company, droneId) };
}
