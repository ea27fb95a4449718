// What a company may read of a pilot's log. Every company log query uses these conditions.
import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import { and, eq, gte, lte, or, sql, type SQL } from 'drizzle-orm';
import { memberships } from '../../database/schema/companies';
import { logs } from '../../database/schema/logs';

export const MEMBERSHIP_JOIN_CONDITION = and(
  eq(memberships.companyId, logs.companyId),
  eq(memberships.userId, logs.userId),
);

/** Compares server-assigned versions, so that a wrong device clock cannot reveal the notes. */
export const ARE_NOTES_WITHHELD = sql<boolean>`(${memberships.status} <> 'active' and ${logs.version} > ${memberships.leaveSyncVersion})`;

/** Matches the visible entries that pass `filter`. Join `memberships` on MEMBERSHIP_JOIN_CONDITION. */
export function matchVisibleEntries(companyId: string, filter: CompanyLogFilter): SQL | undefined {
  const { pilotId, operationType, droneType, droneModel, startDate, endDate } = filter;
  return and(
    eq(logs.companyId, companyId),
    // `leaveDate` is null for a pilot who was never approved, so no entry of theirs matches.
    or(eq(memberships.status, 'active'), lte(logs.date, memberships.leaveDate)),
    pilotId ? eq(logs.userId, pilotId) : undefined,
    operationType ? eq(logs.operationType, operationType) : undefined,
    droneType ? eq(logs.droneType, droneType) : undefined,
    droneModel ? eq(logs.droneModel, droneModel) : undefined,
    startDate ? gte(logs.date, startDate) : undefined,
    endDate ? lte(logs.date, endDate) : undefined,
  );
}
