import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { and, desc, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import { pick } from 'remeda';
import type { LocalStore } from '../local-store';
import { drones } from '../schema/drones';
import { logs } from '../schema/logs';
import { runs } from '../schema/runs';

const SUMMARY_FIELD_NAMES = [
  'id',
  'droneNickname',
  'droneType',
  'startedAt',
  'completedAt',
  'outcome',
] as const;

export type RunSummary = Pick<ChecklistRun, (typeof SUMMARY_FIELD_NAMES)[number]>;

export function listRunsInProgress(store: LocalStore): Promise<ChecklistRun[]> {
  return store.database.runQuery((executor) =>
    executor.select().from(runs).where(isNull(runs.completedAt)).orderBy(desc(runs.startedAt)),
  );
}

/** Lists one page of completed runs, newest first. */
export function listCompletedRuns(
  store: LocalStore,
  { limit, offset }: { limit: number; offset: number },
): Promise<RunSummary[]> {
  return store.database.runQuery((executor) =>
    executor
      .select(pick(getTableColumns(runs), SUMMARY_FIELD_NAMES))
      .from(runs)
      .where(isNotNull(runs.completedAt))
      .orderBy(desc(runs.completedAt), desc(runs.id))
      .limit(limit)
      .offset(offset),
  );
}

/** Returns the drone in service with the newest real flight, or null if none has flown. */
export async function findLastFlownDroneId(store: LocalStore): Promise<string | null> {
  const [drone] = await store.database.runQuery((executor) =>
    executor
      .select({ id: drones.id })
      .from(logs)
      .innerJoin(drones, eq(drones.id, logs.droneId))
      .where(and(eq(logs.isSimulator, false), eq(drones.retired, false)))
      .orderBy(desc(logs.date), desc(logs.startTime), desc(logs.createdAt))
      .limit(1),
  );
  return drone?.id ?? null;
}
