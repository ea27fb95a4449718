import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import {
  aircraftReferenceSchema,
  getAircraftReference,
  type AircraftReference,
} from '@drone-pilot/domain/fleet/aircraft-reference';
import { createIncidentEvent } from '@drone-pilot/domain/incidents/incident-history';
import type { FailedCheck } from '@drone-pilot/domain/maintenance/aircraft-history';
import type { AircraftRecords } from '@drone-pilot/domain/maintenance/aircraft-report';
import { listFailedChecks } from '@drone-pilot/domain/maintenance/failed-checks';
import { and, eq, isNotNull, notInArray } from 'drizzle-orm';
import { sortBy, uniqueBy } from 'remeda';
import type { LocalStore } from '../local-store';
import { drones } from '../schema/drones';
import { incidents } from '../schema/incidents';
import { defects, serviceEntries } from '../schema/maintenance';
import { runs } from '../schema/runs';
import type { QueryExecutor } from '../sqlite/local-database';
import { findCompanyCopy } from './company-copy';
import { readLoggedUsage, readMaintenanceRecords } from './maintenance-repository';

async function readFailedChecks(executor: QueryExecutor, droneId: string): Promise<FailedCheck[]> {
  const { id, startedAt, briefing, areaPosition, sections, answers } = runs;
  const noGoRuns = await executor
    .select({ id, startedAt, briefing, areaPosition, sections, answers })
    .from(runs)
    .where(and(eq(runs.droneId, droneId), eq(runs.outcome, 'noGo')));
  return noGoRuns.flatMap(listFailedChecks);
}

async function readOrphanedReferences(executor: QueryExecutor): Promise<AircraftReference[]> {
  const fleetIds = executor.select({ id: drones.id }).from(drones);
  const records: (AircraftReference & { createdAt: string })[] = [];
  for (const table of [defects, serviceEntries]) {
    records.push(
      ...(await executor.select().from(table).where(notInArray(table.droneId, fleetIds))),
    );
  }
  // An incident has no nickname, so it names only a drone that no other record names.
  const orphanedIncidents = await executor
    .select()
    .from(incidents)
    .where(and(isNotNull(incidents.droneId), notInArray(incidents.droneId, fleetIds)));
  const newestRecords = uniqueBy(
    [
      ...sortBy(records, [(record) => record.createdAt, 'desc']),
      ...orphanedIncidents.map((incident) => ({ ...incident, droneNickname: incident.droneModel })),
    ],
    (record) => record.droneId,
  );
  return newestRecords.map((record) => aircraftReferenceSchema.parse(record));
}

/** Lists the deleted drones that have a defect, a service entry or an incident. */
export async function listDeletedAircraft(store: LocalStore): Promise<AircraftReference[]> {
  const copy = await findCompanyCopy(store);
  const references = await store.database.runQuery(readOrphanedReferences);
  // An incident can name a company aircraft, which has no row in `drones` either.
  return references.filter(({ droneId }) => !findCompanyAircraft(copy, droneId));
}

/** Returns null if neither a drone nor the history of a deleted one has `droneId`. */
export function findAircraftRecords(
  store: LocalStore,
  droneId: string,
): Promise<AircraftRecords | null> {
  return store.database.runQuery(async (executor) => {
    const [drone = null] = await executor.select().from(drones).where(eq(drones.id, droneId));
    const reference = drone
      ? getAircraftReference(drone)
      : (await readOrphanedReferences(executor)).find((aircraft) => aircraft.droneId === droneId);
    if (!reference) return null;
    const droneIncidents = await executor
      .select()
      .from(incidents)
      .where(eq(incidents.droneId, droneId));
    return {
      reference,
      drone,
      ...(await readMaintenanceRecords(executor, droneId, drone)),
      ...(await readLoggedUsage(executor, droneId, null)),
      failedChecks: await readFailedChecks(executor, droneId),
      incidentEvents: droneIncidents.map(createIncidentEvent),
    };
  });
}
