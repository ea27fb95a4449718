// Sums of the real flights that a company can see.
import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import type { FlightUsage } from '@drone-pilot/domain/fleet/drone-statistics';
import type { IntervalStart } from '@drone-pilot/domain/maintenance/task-status';
import { and, max, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from '../../../database/database';
import { memberships } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import type { CompanyRow } from '../company-repository';
import { MEMBERSHIP_JOIN_CONDITION } from '../membership/note-visibility-repository';
import { matchVisibleEntries } from './log-visibility';

export const USAGE_COLUMNS = {
  totalMinutes: sql`coalesce(sum(${logs.totalMinutes}), 0)`.mapWith(Number).as('summed_minutes'),
  flightCount: sql`coalesce(sum(${logs.flightCount}), 0)`.mapWith(Number).as('summed_flights'),
};

export function matchRealFlights(
  company: CompanyRow,
  filter: CompanyLogFilter = {},
): SQL | undefined {
  return and(matchVisibleEntries(company, filter), not(logs.isSimulator));
}

/** Returns the usage for each value of `keyColumn` that has a flight. */
export async function sumUsageByColumn(
  database: Database,
  company: CompanyRow,
  keyColumn: PgColumn,
  filter?: CompanyLogFilter,
): Promise<Map<unknown, { usage: FlightUsage; lastFlightDate: string | null }>> {
  const rows = await database
    .select({ key: keyColumn, usage: USAGE_COLUMNS, lastFlightDate: max(logs.date) })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(matchRealFlights(company, filter))
    .groupBy(keyColumn);
  return new Map(rows.map((row) => [row.key, row]));
}

/** Without `date` and `createdAt`, the interval includes every flight of the aircraft. */
interface TaskInterval extends Partial<IntervalStart> {
  taskId: string;
  droneId: string;
}

/** Returns the usage of each interval by task ID. Each is one range of the index logs_company_drone. */
export async function sumIntervalUsage(
  database: Database,
  company: CompanyRow,
  intervals: TaskInterval[],
): Promise<Map<string, FlightUsage>> {
  const usage = database
    .select(USAGE_COLUMNS)
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(
      and(
        matchRealFlights(company),
        sql`${logs.droneId} = task."droneId"`,
        sql`(${logs.date}, ${logs.createdAt}) > (coalesce(task.date, '-infinity'), coalesce(task."createdAt", '-infinity'))`,
      ),
    )
    .as('usage');
  const rows = await database
    .select({
      taskId: sql<string>`task."taskId"`,
      totalMinutes: usage.totalMinutes,
      flightCount: usage.flightCount,
    })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(intervals)})
        as task("taskId" uuid, "droneId" uuid, date date, "createdAt" timestamptz)`,
    )
    .crossJoinLateral(usage);
  return new Map(rows.map(({ taskId, ...taskUsage }) => [taskId, taskUsage]));
}
