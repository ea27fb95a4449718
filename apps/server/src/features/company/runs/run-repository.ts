import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  COMPANY_RUN_PAGE_SIZE,
  createSharedRun,
  type CompanyRunSummary,
} from '@drone-pilot/domain/company/company-run';
import { and, desc, eq, getTableColumns, gte, type SQL } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { runs } from '../../../database/schema/checklists';
import { memberships } from '../../../database/schema/companies';
import type { CompanyRow } from '../company-repository';
import { matchVisibleRuns } from '../log/log-visibility';
import { RUN_MEMBERSHIP_JOIN_CONDITION } from '../membership/withheld-run-repository';

type PilotRun = ChecklistRun & { pilotId: string };

interface RunFilter {
  offset?: number;
  outcome?: 'go' | 'noGo';
  minStartedAt?: string;
}

/** Returns one page of visible runs, newest first. */
export function listVisibleRuns(
  database: Database,
  company: CompanyRow,
  { offset = 0, outcome, minStartedAt }: RunFilter,
): Promise<CompanyRunSummary[]> {
  const { id, pilotName, droneNickname, droneModel, siteName, startedAt, areaPosition } = runs;
  const summaryColumns = { id, pilotName, droneNickname, droneModel, siteName, startedAt };
  return database
    .select({ ...summaryColumns, areaPosition, outcome: runs.outcome, pilotId: runs.userId })
    .from(runs)
    .innerJoin(memberships, RUN_MEMBERSHIP_JOIN_CONDITION)
    .where(
      and(
        matchVisibleRuns(company),
        outcome ? eq(runs.outcome, outcome) : undefined,
        minStartedAt ? gte(startedAt, minStartedAt) : undefined,
      ),
    )
    .orderBy(desc(startedAt), runs.userId, id)
    .limit(COMPANY_RUN_PAGE_SIZE)
    .offset(offset);
}

/** Returns the shared part of the latest visible runs that match `condition`. */
async function listSharedRuns(
  database: Database,
  company: CompanyRow,
  condition: SQL | undefined,
): Promise<PilotRun[]> {
  const rows = await database
    .select(getTableColumns(runs))
    .from(runs)
    .innerJoin(memberships, RUN_MEMBERSHIP_JOIN_CONDITION)
    .where(and(matchVisibleRuns(company), condition))
    .orderBy(desc(runs.startedAt))
    .limit(COMPANY_RUN_PAGE_SIZE);
  return rows.map((run) => ({ ...createSharedRun(run), pilotId: run.userId }));
}

/** Returns undefined if the run does not exist or the company cannot see it. */
export async function findSharedRun(
  database: Database,
  company: CompanyRow,
  { pilotId, runId }: { pilotId: string; runId: string },
): Promise<PilotRun | undefined> {
  const [run] = await listSharedRuns(
    database,
    company,
    and(eq(runs.userId, pilotId), eq(runs.id, runId)),
  );
  return run;
}

export function listAircraftNoGoRuns(
  database: Database,
  company: CompanyRow,
  droneId: string,
): Promise<PilotRun[]> {
  return listSharedRuns(
    database,
    company,
    and(eq(runs.droneId, droneId), eq(runs.outcome, 'noGo')),
  );
}
