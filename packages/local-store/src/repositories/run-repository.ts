import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  and,
  desc,
  eq,
  inArray,
  getTableColumns,
  isNotNull,
  isNull,
  or,
  type SQL,
} from 'drizzle-orm';
import { pick } from 'remeda';
import type { LocalStore } from '../local-store';
import { logs } from '../schema/logs';
import { runs } from '../schema/runs';
import { listFlyableDrones } from './company-copy';
import type { LocalFlightLog } from './log-repository';
import { buildSubstringCondition } from './text-match';

const SUMMARY_FIELD_NAMES = [
  'id',
  'droneNickname',
  'droneType',
  'startedAt',
  'completedAt',
  'outcome',
  'siteName',
  'areaPosition',
  'briefing',
  'metarSnapshot',
  'aircraftAlerts',
] as const;

export type RunSummary = Pick<ChecklistRun, (typeof SUMMARY_FIELD_NAMES)[number]>;

const SUMMARY_COLUMNS = pick(getTableColumns(runs), SUMMARY_FIELD_NAMES);
const SEARCHED_COLUMNS = [
  runs.siteName,
  runs.droneNickname,
  runs.droneModel,
  runs.registration,
  runs.authorizationReference,
];

export function listRunsInProgress(store: LocalStore): Promise<ChecklistRun[]> {
  return store.database.runQuery((executor) =>
    executor.select().from(runs).where(isNull(runs.completedAt)).orderBy(desc(runs.startedAt)),
  );
}

/** Tests that each word of `searchText` is in one of the searched columns. */
function buildSearchCondition(searchText: string): SQL | undefined {
  const words = searchText.match(/\S+/g) ?? [];
  return and(
    ...words.map((word) =>
      or(...SEARCHED_COLUMNS.map((column) => buildSubstringCondition(column, word))),
    ),
  );
}

/** Lists one page of completed runs, newest first. */
export function listCompletedRuns(
  store: LocalStore,
  { limit, offset, searchText = '' }: { limit: number; offset: number; searchText?: string },
): Promise<RunSummary[]> {
  return store.database.runQuery((executor) =>
    executor
      .select(SUMMARY_COLUMNS)
      .from(runs)
      .where(and(isNotNull(runs.completedAt), buildSearchCondition(searchText)))
      .orderBy(desc(runs.completedAt), desc(runs.id))
      .limit(limit)
      .offset(offset),
  );
}

/** Lists the runs that recheck the run `runId`, oldest first. */
export function listRechecks(store: LocalStore, runId: string): Promise<RunSummary[]> {
  return store.database.runQuery((executor) =>
    executor
      .select(SUMMARY_COLUMNS)
      .from(runs)
      .where(eq(runs.previousRunId, runId))
      .orderBy(runs.startedAt),
  );
}

/** Lists the log entries that link to the run `runId`, oldest first. */
export function listRunEntries(store: LocalStore, runId: string): Promise<LocalFlightLog[]> {
  return store.database.runQuery((executor) =>
    executor.select().from(logs).where(eq(logs.checklistRunId, runId)).orderBy(logs.createdAt),
  );
}

/** Returns the drone in service with the newest real flight, or null if none has flown. */
export async function findLastFlownDroneId(store: LocalStore): Promise<string | null> {
  const activeIds = (await listFlyableDrones(store)).flatMap(({ id, retired }) =>
    retired ? [] : id,
  );
  const [drone] = await store.database.runQuery((executor) =>
    executor
      .select({ id: logs.droneId })
      .from(logs)
      .where(and(eq(logs.isSimulator, false), inArray(logs.droneId, activeIds)))
      .orderBy(desc(logs.date), desc(logs.startTime), desc(logs.createdAt))
      .limit(1),
  );
  return drone?.id ?? null;
}
