import { findCompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import type { Incident } from '@drone-pilot/domain/incidents/incident';
import type { IncidentRelations } from '@drone-pilot/domain/incidents/incident-document';
import { listHistoryEvents } from '@drone-pilot/domain/maintenance/aircraft-history';
import { desc } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { findRecord } from '../records/record-repository';
import { findAircraftRecords } from '../repositories/aircraft-repository';
import { findCompanyCopy } from '../repositories/company-copy';
import { incidents } from '../schema/incidents';

/** Lists every incident, newest first. */
export function listIncidents(store: LocalStore): Promise<Incident[]> {
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(incidents)
      .orderBy(desc(incidents.date), desc(incidents.time), desc(incidents.createdAt)),
  );
}

export async function getIncidentRelations(
  store: LocalStore,
  { logId, droneId }: Incident,
): Promise<IncidentRelations> {
  const entry = logId ? await findRecord(store, 'log', logId) : null;
  const run = entry?.checklistRunId ? await findRecord(store, 'run', entry.checklistRunId) : null;
  const aircraft = droneId ? await findAircraftRecords(store, droneId) : null;
  const companyAircraft = findCompanyAircraft(await findCompanyCopy(store), droneId);
  return {
    entry,
    run,
    previousRun: run?.previousRunId ? await findRecord(store, 'run', run.previousRunId) : null,
    aircraftHistory:
      aircraft &&
      listHistoryEvents(
        companyAircraft ?? aircraft,
        aircraft.failedChecks,
        aircraft.incidentEvents,
      ),
    isCompanyAircraft: companyAircraft !== undefined,
  };
}
