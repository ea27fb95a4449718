// What a company may read of a pilot's log and runs. Every company query uses these definitions.
import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import { sharedFlightLogSchema } from '@drone-pilot/domain/logbook/shared-flight-log';
import { and, eq, getTableColumns, gte, isNotNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { keys, pick } from 'remeda';
import { runs } from '../../../database/schema/checklists';
import { memberships } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import type { CompanyRow } from '../company-repository';
import { PILOT_NAME_COLUMN } from '../membership/membership-repository';
import { ARE_NOTES_WITHHELD } from '../membership/note-visibility-repository';
import { IS_RUN_WITHHELD } from '../membership/withheld-run-repository';

export const IS_MEMBER = sql<boolean>`${memberships.status} = 'active'`;

/** `leaveDate` is null for a pilot who was never approved, so no entry of theirs matches. */
export const IS_WITHIN_MEMBERSHIP = or(IS_MEMBER, lte(logs.date, memberships.leaveDate));

export const VISIBLE_ENTRY_COLUMNS = {
  ...pick(getTableColumns(logs), keys(sharedFlightLogSchema.shape)),
  notes: sql<string>`case when ${ARE_NOTES_WITHHELD} then '' else ${logs.notes} end`,
};

/** A past member keeps the name that they had at the leave. Requires a left join of `profiles`. */
export const VISIBLE_PILOT_NAME = sql<string>`coalesce(
  case when not ${IS_MEMBER} then ${memberships.leaveName} end, ${PILOT_NAME_COLUMN})`;

/** Matches the visible entries that pass `filter`. Join `memberships` on MEMBERSHIP_JOIN_CONDITION. */
export function matchVisibleEntries(
  company: CompanyRow,
  filter: CompanyLogFilter,
): SQL | undefined {
  const { pilotId, operationType, droneType, droneModel, startDate, endDate } = filter;
  const planLapseDate = getPlanLapseDate(company);
  return and(
    eq(logs.companyId, company.id),
    IS_WITHIN_MEMBERSHIP,
    planLapseDate ? lte(logs.date, planLapseDate) : undefined,
    pilotId ? eq(logs.userId, pilotId) : undefined,
    operationType ? eq(logs.operationType, operationType) : undefined,
    droneType ? eq(logs.droneType, droneType) : undefined,
    droneModel ? sql`lower(${logs.droneModel}) = lower(${droneModel})` : undefined,
    startDate ? gte(logs.date, startDate) : undefined,
    endDate ? lte(logs.date, endDate) : undefined,
  );
}

/** Matches the completed runs flown for the company. Join the pilot's row of `memberships`. */
export function matchVisibleRuns(company: CompanyRow): SQL | undefined {
  const planLapseDate = getPlanLapseDate(company);
  return and(
    eq(runs.companyId, company.id),
    isNotNull(runs.completedAt),
    or(IS_MEMBER, isNotNull(memberships.leaveDate)),
    not(IS_RUN_WITHHELD),
    planLapseDate ? lte(sql`${runs.completedAt}::date`, planLapseDate) : undefined,
  );
}
