import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import type { Job } from '@drone-pilot/domain/jobs/job';
import { HOUR_MS } from '@drone-pilot/domain/values/time';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { LocalStore } from '../local-store';
import { jobs } from '../schema/jobs';
import { runs } from '../schema/runs';
import { buildSubstringCondition } from '../repositories/text-match';

/** A job without a Go stays upcoming for this long after its window, for a pilot who is late. */
const GRACE_PERIOD_MS = 3 * HOUR_MS;

const STARTS_AT = sql`json_extract(${jobs.window}, '$.startsAt')`;
const ENDS_AT = sql`json_extract(${jobs.window}, '$.endsAt')`;

export type JobGroup = 'upcoming' | 'unscheduled' | 'past';

const GROUP_ORDERS: Record<JobGroup, SQL> = {
  upcoming: STARTS_AT,
  unscheduled: desc(jobs.updatedAt),
  past: desc(STARTS_AT),
};

function buildGroupCondition(group: JobGroup, currentTime: Date): SQL {
  if (group === 'unscheduled') return sql`${ENDS_AT} is null`;
  const graceStartsAt = new Date(currentTime.getTime() - GRACE_PERIOD_MS).toISOString();
  const hasGoRun = sql`exists (select 1 from ${runs}
    where ${runs.jobId} = ${jobs.id} and ${runs.outcome} = 'go')`;
  const isUpcoming = sql`(${ENDS_AT} >= ${currentTime.toISOString()}
    or (${ENDS_AT} >= ${graceStartsAt} and not ${hasGoRun}))`;
  return group === 'upcoming' ? isUpcoming : sql`not ${isUpcoming}`;
}

/** Lists one page of `group`, the job nearest to now first. */
export function listJobs(
  store: LocalStore,
  group: JobGroup,
  { limit, offset = 0 }: { limit: number; offset?: number },
): Promise<Job[]> {
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(jobs)
      .where(buildGroupCondition(group, store.clock.getCurrentTime()))
      .orderBy(GROUP_ORDERS[group], jobs.id)
      .limit(limit)
      .offset(offset),
  );
}

/** Lists the jobs with every word of `text` in their name, address or client reference. */
export function searchJobs(store: LocalStore, text: string, limit: number): Promise<Job[]> {
  const columns = [jobs.name, jobs.address, jobs.clientReference];
  const conditions = (text.match(/[^\s,]+/g) ?? []).map((word) =>
    or(...columns.map((column) => buildSubstringCondition(column, word))),
  );
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(jobs)
      .where(and(...conditions))
      // A repeated job is one result.
      .groupBy(jobs.name, jobs.position)
      .orderBy(desc(sql`max(${jobs.updatedAt})`))
      .limit(limit),
  );
}

/** Lists the runs that were started from the job `jobId`, newest first. */
export function listJobRuns(
  store: LocalStore,
  jobId: string,
  limit: number,
): Promise<ChecklistRun[]> {
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(runs)
      .where(eq(runs.jobId, jobId))
      .orderBy(desc(runs.startedAt))
      .limit(limit),
  );
}
