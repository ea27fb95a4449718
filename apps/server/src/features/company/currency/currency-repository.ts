import type { PilotCurrency } from '@drone-pilot/domain/company/company-currency';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { memberships } from '../../../database/schema/companies';
import { logs } from '../../../database/schema/logs';
import { profiles } from '../../../database/schema/profiles';
import type { CompanyRow } from '../company-repository';
import { IS_MEMBER } from '../log/log-visibility';
import { matchRealFlights } from '../log/usage-repository';
import { PILOT_NAME_COLUMN } from '../membership/membership-repository';

type MemberRow = Omit<PilotCurrency, 'trainingExpiryDate' | 'recentUsage'> & {
  trainingDate: string | null;
};

/** Without consent, the date never leaves the database. */
const SHARED_TRAINING_DATE = sql<string | null>`case
  when ${memberships.sharesTrainingDate} and ${profiles.pilotCategory} = 'part107'
  then ${profiles.trainingDate} end`;

/** Returns the active members, ordered by name. */
export function listCurrencyMembers(database: Database, company: CompanyRow): Promise<MemberRow[]> {
  const lastFlight = database
    .select({ date: logs.date })
    .from(logs)
    .where(and(matchRealFlights(company), eq(logs.userId, memberships.userId)))
    .orderBy(desc(logs.date))
    .limit(1)
    .as('last_flight');
  return database
    .select({
      id: memberships.userId,
      name: PILOT_NAME_COLUMN,
      certificateNumber: profiles.certificateNumber,
      sharesTrainingDate: memberships.sharesTrainingDate,
      trainingDate: SHARED_TRAINING_DATE,
      lastFlightDate: lastFlight.date,
    })
    .from(memberships)
    .leftJoin(profiles, eq(profiles.userId, memberships.userId))
    .leftJoinLateral(lastFlight, sql`true`)
    .where(and(eq(memberships.companyId, company.id), IS_MEMBER))
    .orderBy(sql`lower(${PILOT_NAME_COLUMN})`, memberships.userId);
}
