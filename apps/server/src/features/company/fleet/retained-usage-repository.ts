import { getPlanLapseDate } from '@drone-pilot/domain/company/plan-history';
import type { FlightLogFields } from '@drone-pilot/domain/logbook/flight-log';
import { and, eq, lte, not } from 'drizzle-orm';
import { insertMissingRows } from '../../../database/batch-statements';
import type { QueryExecutor } from '../../../database/database';
import { memberships, retainedUsages } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import type { CompanyRow } from '../company-repository';
import { IS_WITHIN_MEMBERSHIP } from '../log/log-visibility';
import type { MembershipKey } from '../membership/membership-repository';
import { MEMBERSHIP_JOIN_CONDITION } from '../membership/note-visibility-repository';

export type RetainedUsage = typeof retainedUsages.$inferSelect;

type MemberFlight = Pick<
  FlightLogFields,
  'droneId' | 'date' | 'createdAt' | 'totalMinutes' | 'flightCount'
>;

/** Includes the flights that a lapsed plan hides, since they count again after a renewal. */
export function listMemberFlights(
  executor: QueryExecutor,
  { companyId, pilotId }: MembershipKey,
): Promise<MemberFlight[]> {
  const { droneId, date, createdAt, totalMinutes, flightCount } = logs;
  return executor
    .select({ droneId, date, createdAt, totalMinutes, flightCount })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .where(
      and(
        eq(logs.companyId, companyId),
        eq(logs.userId, pilotId),
        not(logs.isSimulator),
        IS_WITHIN_MEMBERSHIP,
      ),
    );
}

export function insertRetainedUsages(
  executor: QueryExecutor,
  rows: RetainedUsage[],
): Promise<void> {
  return insertMissingRows(executor, retainedUsages, rows);
}

export function listRetainedUsages(
  executor: QueryExecutor,
  company: CompanyRow,
): Promise<RetainedUsage[]> {
  const planLapseDate = getPlanLapseDate(company);
  return executor
    .select()
    .from(retainedUsages)
    .where(
      and(
        eq(retainedUsages.companyId, company.id),
        planLapseDate ? lte(retainedUsages.date, planLapseDate) : undefined,
      ),
    );
}

export async function deleteRetainedUsages(
  executor: QueryExecutor,
  { companyId, droneId }: Pick<RetainedUsage, 'companyId' | 'droneId'>,
): Promise<void> {
  await executor
    .delete(retainedUsages)
    .where(and(eq(retainedUsages.companyId, companyId), eq(retainedUsages.droneId, droneId)));
}
