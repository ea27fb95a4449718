import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import {
  collectFilterOptions,
  type FilterOptions,
} from '@drone-pilot/domain/logbook/logbook-filter';
import type { FlightTimes } from '@drone-pilot/domain/logbook/logbook-totals';
import { and, eq, isNotNull, or, sql, sum } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { memberships } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import { profiles } from '../../../database/schema/profiles';
import type { CompanyRow } from '../company-repository';
import { MEMBERSHIP_JOIN_CONDITION } from '../membership/note-visibility-repository';
import { IS_MEMBER, matchVisibleEntries, VISIBLE_PILOT_NAME } from './log-visibility';

export function listPilotSubtotals(
  database: Database,
  company: CompanyRow,
  filter: CompanyLogFilter,
): Promise<(FlightTimes & { pilotId: string })[]> {
  return database
    .select({
      pilotId: logs.userId,
      isSimulator: logs.isSimulator,
      totalMinutes: sum(logs.totalMinutes).mapWith(Number),
      picMinutes: sum(logs.picMinutes).mapWith(Number),
      remotePicMinutes: sum(logs.remotePicMinutes).mapWith(Number),
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(matchVisibleEntries(company, filter))
    .groupBy(logs.userId, logs.isSimulator);
}

/** Returns the current and past members, ordered by name. */
export function listLogPilots(
  database: Database,
  companyId: string,
): Promise<{ id: string; name: string; isMember: boolean }[]> {
  return database
    .select({ id: memberships.userId, name: VISIBLE_PILOT_NAME, isMember: IS_MEMBER })
    .from(memberships)
    .leftJoin(profiles, eq(profiles.userId, memberships.userId))
    .where(
      and(eq(memberships.companyId, companyId), or(IS_MEMBER, isNotNull(memberships.leaveDate))),
    )
    .orderBy(sql`lower(${VISIBLE_PILOT_NAME})`, memberships.userId);
}

export async function readFilterOptions(
  database: Database,
  company: CompanyRow,
): Promise<FilterOptions> {
  const rows = await database
    .selectDistinct({
      droneType: logs.droneType,
      operationType: logs.operationType,
      droneModel: logs.droneModel,
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(matchVisibleEntries(company, {}));
  return collectFilterOptions(rows);
}
