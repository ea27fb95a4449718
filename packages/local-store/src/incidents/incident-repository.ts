import type { Incident } from '@drone-pilot/domain/incidents/incident';
import { desc } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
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
