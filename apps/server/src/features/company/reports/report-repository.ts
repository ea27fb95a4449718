import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import type { ReportRow } from '@drone-pilot/domain/company/insurer-report';
import { OPERATION_TYPE_LABELS } from '@drone-pilot/domain/logbook/flight-log';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../../database/database';
import { runs } from '../../../database/schema/checklists';
import { companyRecords, memberships } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import { profiles } from '../../../database/schema/profiles';
import type { CompanyRow } from '../company-repository';
import { IS_MEMBER, VISIBLE_PILOT_NAME } from '../log/log-visibility';
import { matchRealFlights, USAGE_COLUMNS } from '../log/usage-repository';
import { MEMBERSHIP_JOIN_CONDITION } from '../membership/note-visibility-repository';

const COMPANY_AIRCRAFT_LABEL = sql`concat_ws(' · ', ${companyRecords.fields} ->> 'nickname',
  ${companyRecords.fields} ->> 'model', nullif(${companyRecords.fields} ->> 'registration', ''))`;
const OTHER_AIRCRAFT_LABEL = sql`concat_ws(' · ',
  nullif(${logs.droneModel}, ''), nullif(${logs.registration}, ''), 'not in the company fleet')`;

/** The entries with the same `key` form one row. */
const GROUPINGS = {
  pilot: {
    key: sql`${logs.userId}`,
    label: sql`${VISIBLE_PILOT_NAME} || case when ${IS_MEMBER} then '' else ' · past member' end`,
  },
  aircraft: {
    key: sql`coalesce(${companyRecords.id}::text, lower(${OTHER_AIRCRAFT_LABEL}))`,
    label: sql`case when ${companyRecords.id} is null
      then ${OTHER_AIRCRAFT_LABEL} else ${COMPANY_AIRCRAFT_LABEL} end`,
  },
  operationType: {
    key: sql`${logs.operationType}`,
    label: sql`${JSON.stringify(OPERATION_TYPE_LABELS)}::jsonb ->> ${logs.operationType}::text`,
  },
} satisfies Record<string, { key: SQL; label: SQL }>;

/** Returns the rows of one table of the report, by descending flight time. */
export function listReportRows(
  executor: QueryExecutor,
  company: CompanyRow,
  period: CompanyLogFilter,
  groupingName: keyof typeof GROUPINGS,
): Promise<ReportRow[]> {
  const grouping = GROUPINGS[groupingName];
  const label = sql<string>`min(${grouping.label})`.as('label');
  const checklistFlightCount = sql`coalesce(
    sum(${logs.flightCount}) filter (where ${runs.completedAt} is not null), 0)`.mapWith(Number);
  return executor
    .select({ label, checklistFlightCount, ...USAGE_COLUMNS })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .leftJoin(profiles, eq(profiles.userId, logs.userId))
    .leftJoin(runs, and(eq(runs.userId, logs.userId), eq(runs.id, logs.checklistRunId)))
    .leftJoin(
      companyRecords,
      and(
        eq(companyRecords.companyId, logs.companyId),
        eq(companyRecords.recordType, 'drone'),
        eq(companyRecords.id, logs.droneId),
      ),
    )
    .where(matchRealFlights(company, period))
    .groupBy(grouping.key)
    .orderBy(desc(USAGE_COLUMNS.totalMinutes), label);
}
