import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import type { AircraftAlert } from '@drone-pilot/domain/fleet/aircraft-alert';
import type { Drone } from '@drone-pilot/domain/fleet/drone';
import { addPriorUsage, type FlightUsage } from '@drone-pilot/domain/fleet/drone-statistics';
import {
  computeAircraftStatus,
  type MaintenanceRecords,
} from '@drone-pilot/domain/maintenance/aircraft-status';
import type { Defect } from '@drone-pilot/domain/maintenance/defect';
import type { MaintenanceTask } from '@drone-pilot/domain/maintenance/maintenance-task';
import { findIntervalStart, type IntervalStart } from '@drone-pilot/domain/maintenance/task-status';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { and, eq, gt, gte, inArray, max, or, sum } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { drones } from '../schema/drones';
import { logs } from '../schema/logs';
import { defects, maintenanceTasks, serviceEntries } from '../schema/maintenance';
import type { QueryExecutor } from '../sqlite/local-database';
import { findCompanyCopy } from './company-copy';

interface LoggedUsage {
  loggedUsage: FlightUsage;
  lastFlightDate: string | null;
}

interface MaintenanceRows extends Omit<MaintenanceRecords, 'tasks'> {
  tasks: MaintenanceTask[];
}

/** Sums the real flights of the drone after `start`, or all of them if `start` is null. */
export async function readLoggedUsage(
  executor: QueryExecutor,
  droneId: string,
  start: IntervalStart | null,
): Promise<LoggedUsage> {
  const isAfterStart = start
    ? and(
        gte(logs.date, start.date),
        or(gt(logs.date, start.date), gt(logs.createdAt, start.createdAt)),
      )
    : undefined;
  const [row] = await executor
    .select({
      totalMinutes: sum(logs.totalMinutes).mapWith(Number),
      flightCount: sum(logs.flightCount).mapWith(Number),
      lastFlightDate: max(logs.date),
    })
    .from(logs)
    .where(and(eq(logs.droneId, droneId), eq(logs.isSimulator, false), isAfterStart));
  return {
    loggedUsage: { totalMinutes: row?.totalMinutes ?? 0, flightCount: row?.flightCount ?? 0 },
    lastFlightDate: row?.lastFlightDate ?? null,
  };
}

export function getLoggedUsage(store: LocalStore, droneId: string): Promise<LoggedUsage> {
  return store.database.runQuery((executor) => readLoggedUsage(executor, droneId, null));
}

async function readMaintenanceRows(
  executor: QueryExecutor,
  droneIds: string[],
): Promise<MaintenanceRows> {
  return {
    tasks: await executor
      .select()
      .from(maintenanceTasks)
      .where(inArray(maintenanceTasks.droneId, droneIds)),
    defects: await executor.select().from(defects).where(inArray(defects.droneId, droneIds)),
    serviceEntries: await executor
      .select()
      .from(serviceEntries)
      .where(inArray(serviceEntries.droneId, droneIds)),
  };
}

function filterDroneRows(rows: MaintenanceRows, droneId: string): MaintenanceRows {
  const isOfDrone = (row: { droneId: string }): boolean => row.droneId === droneId;
  return {
    tasks: rows.tasks.filter(isOfDrone),
    defects: rows.defects.filter(isOfDrone),
    serviceEntries: rows.serviceEntries.filter(isOfDrone),
  };
}

/** All `rows` are of one aircraft. */
async function addTaskUsage(
  executor: QueryExecutor,
  rows: MaintenanceRows,
  drone: Drone | null,
): Promise<MaintenanceRecords> {
  const tasks: MaintenanceRecords['tasks'] = [];
  for (const task of rows.tasks) {
    const start = findIntervalStart(task, rows.serviceEntries);
    const { loggedUsage } = await readLoggedUsage(executor, task.droneId, start);
    tasks.push({ ...task, usage: start ? loggedUsage : addPriorUsage(drone, loggedUsage) });
  }
  return { ...rows, tasks };
}

/** `drone` is null if it was deleted. Its tasks are still read, since its history names them. */
export async function readMaintenanceRecords(
  executor: QueryExecutor,
  droneId: string,
  drone: Drone | null,
): Promise<MaintenanceRecords> {
  return addTaskUsage(executor, await readMaintenanceRows(executor, [droneId]), drone);
}

/** Returns the records of each company aircraft and each maintained drone, by drone ID. */
export async function getFleetMaintenance(
  store: LocalStore,
): Promise<Record<string, MaintenanceRecords>> {
  const companyAircraft = (await findCompanyCopy(store))?.aircraft ?? [];
  const maintainedDrones = await store.database.runQuery((executor) => {
    const conditions = [maintenanceTasks, defects].map((table) =>
      inArray(drones.id, executor.select({ droneId: table.droneId }).from(table)),
    );
    return executor
      .select()
      .from(drones)
      .where(or(...conditions));
  });
  const droneIds = maintainedDrones.map(({ id }) => id);
  const rows = await store.database.runQuery((executor) => readMaintenanceRows(executor, droneIds));
  const recordsByDroneId: Record<string, MaintenanceRecords> = Object.fromEntries(
    companyAircraft.map((records) => [records.drone.id, records]),
  );
  // Each drone is its own operation in the database queue, so a save never waits for the fleet.
  for (const drone of maintainedDrones) {
    recordsByDroneId[drone.id] = await store.database.runQuery((executor) =>
      addTaskUsage(executor, filterDroneRows(rows, drone.id), drone),
    );
  }
  return recordsByDroneId;
}

/** `drone` is one of the pilot's own or a company aircraft. */
export async function listAircraftAlerts(
  store: LocalStore,
  drone: Drone,
): Promise<AircraftAlert[]> {
  const records =
    findCompanyAircraft(await findCompanyCopy(store), drone.id) ??
    (await store.database.runQuery((executor) =>
      readMaintenanceRecords(executor, drone.id, drone),
    ));
  return computeAircraftStatus(records, getLocalDate(store.clock.getCurrentTime())).alerts;
}

/** Returns the defect that was recorded for the item `itemKey` of the run `runId`, or null. */
export async function findRunDefect(
  store: LocalStore,
  runId: string,
  itemKey: string,
): Promise<Defect | null> {
  const [defect] = await store.database.runQuery((executor) =>
    executor
      .select()
      .from(defects)
      .where(and(eq(defects.checklistRunId, runId), eq(defects.checklistItemKey, itemKey))),
  );
  return defect ?? null;
}
