// Deleting an account deletes its flights, but the company's aircraft have still flown those hours.
import { sumUsages, type FlightUsage } from '@drone-pilot/domain/fleet/drone-statistics';
import type { IntervalStart } from '@drone-pilot/domain/maintenance/task-status';
import { findLast, groupBy, groupByProp } from 'remeda';
import type { QueryExecutor } from '../../../database/database';
import { lockPilotCompanies } from '../company-repository';
import type { MembershipKey } from '../membership/membership-repository';
import { listCompanyRecords } from './record-repository';
import {
  insertRetainedUsages,
  listMemberFlights,
  type RetainedUsage,
} from './retained-usage-repository';

async function computeDailyUsages(
  executor: QueryExecutor,
  key: MembershipKey,
): Promise<RetainedUsage[]> {
  const { companyId } = key;
  const flightsByDroneId = groupBy(
    await listMemberFlights(executor, key),
    ({ droneId }) => droneId ?? undefined,
  );
  const drones = await listCompanyRecords(executor, { companyId }, 'drone');
  const maintenanceRecords: { droneId: string; createdAt: string }[] = [
    ...(await listCompanyRecords(executor, { companyId }, 'maintenanceTask')),
    ...(await listCompanyRecords(executor, { companyId }, 'serviceEntry')),
  ];
  const recordsByDroneId = groupByProp(maintenanceRecords, 'droneId');

  return drones.flatMap(({ id: droneId }) => {
    const timestamps = (recordsByDroneId[droneId] ?? []).map(({ createdAt }) => createdAt).sort();
    const rows = (flightsByDroneId[droneId] ?? []).map(({ createdAt, ...flight }) => ({
      ...flight,
      companyId,
      droneId,
      loggedAfter: findLast(timestamps, (timestamp) => timestamp < createdAt) ?? null,
    }));
    const groups = groupBy(rows, ({ date, loggedAfter }) => [date, loggedAfter].join());
    return Object.values(groups).map((group) => ({ ...group[0], ...sumUsages(group) }));
  });
}

/** Stores the pilot's usage of company aircraft as daily sums, with nothing about the pilot. */
export async function retainAircraftUsage(
  transaction: QueryExecutor,
  pilotId: string,
): Promise<void> {
  for (const companyId of await lockPilotCompanies(transaction, pilotId)) {
    await insertRetainedUsages(
      transaction,
      await computeDailyUsages(transaction, { companyId, pilotId }),
    );
  }
}

/** Sums the `rows` that count toward an interval, which without a `start` is all of them. */
export function sumRetainedUsage(rows: RetainedUsage[], start: IntervalStart | null): FlightUsage {
  if (!start) return sumUsages(rows);
  return sumUsages(
    rows.filter(({ date, loggedAfter }) =>
      date === start.date
        ? loggedAfter !== null && loggedAfter >= start.createdAt
        : date > start.date,
    ),
  );
}
