import type {
  CompanyLogEntry,
  CompanyLogPage,
  CompanyLogPageRequest,
} from '@drone-pilot/domain/company/company-log';
import { and, desc, eq, exists, getTableColumns, sql } from 'drizzle-orm';
import type { Database } from '../../database/database';
import { runs } from '../../database/schema/checklists';
import { memberships } from '../../database/schema/companies';
import { logVersions } from '../../database/schema/log-versions';
import { logs } from '../../database/schema/logs';
import { profiles } from '../../database/schema/profiles';
import { formatLogCursor, matchEntriesAfterCursor, SORT_COLUMNS } from './log-cursor';
import {
  ARE_NOTES_WITHHELD,
  matchVisibleEntries,
  MEMBERSHIP_JOIN_CONDITION,
} from './log-visibility';
import { PILOT_NAME_COLUMN, type MembershipKey } from './membership-repository';

const ROW_COLUMNS = {
  pilotId: logs.userId,
  pilotName: PILOT_NAME_COLUMN,
  areNotesWithheld: ARE_NOTES_WITHHELD,
  entry: {
    ...getTableColumns(logs),
    notes: sql<string>`case when ${ARE_NOTES_WITHHELD} then '' else ${logs.notes} end`,
  },
};

/** Returns visible entries, newest first. */
export async function listCompanyLogPage(
  database: Database,
  companyId: string,
  { isSimulator, limit, cursor, ...filter }: CompanyLogPageRequest,
): Promise<CompanyLogPage> {
  const rows = await database
    .select(ROW_COLUMNS)
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .leftJoin(profiles, eq(profiles.userId, logs.userId))
    .where(
      and(
        matchVisibleEntries(companyId, filter),
        eq(logs.isSimulator, isSimulator),
        cursor ? matchEntriesAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(...SORT_COLUMNS.map(desc))
    .limit(limit);
  const lastRow = rows[limit - 1];
  return { rows, nextCursor: lastRow ? formatLogCursor(lastRow) : null };
}

/** Returns undefined if the entry does not exist or the company cannot see it. */
export async function findCompanyLogEntry(
  database: Database,
  { companyId, pilotId, entryId }: MembershipKey & { entryId: string },
): Promise<CompanyLogEntry | undefined> {
  const supersededVersions = database
    .select({ changeId: logVersions.changeId })
    .from(logVersions)
    .where(and(eq(logVersions.userId, pilotId), eq(logVersions.entryId, entryId)));
  const [logEntry] = await database
    .select({
      ...ROW_COLUMNS,
      isEdited: exists(supersededVersions).mapWith(Boolean),
      checklist: { outcome: runs.outcome, completedAt: runs.completedAt },
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .leftJoin(profiles, eq(profiles.userId, logs.userId))
    .leftJoin(runs, and(eq(runs.userId, logs.userId), eq(runs.id, logs.checklistRunId)))
    .where(and(matchVisibleEntries(companyId, { pilotId }), eq(logs.id, entryId)));
  return logEntry;
}
