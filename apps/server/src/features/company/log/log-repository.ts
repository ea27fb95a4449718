import type {
  CompanyLogEntry,
  CompanyLogPage,
  CompanyLogPageRequest,
} from '@drone-pilot/domain/company/company-log';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Database } from '../../../database/database';
import { runs } from '../../../database/schema/checklists';
import { memberships } from '../../../database/schema/companies';
import { earlierVersions } from '../../../database/schema/earlier-versions';
import { logs } from '../../../database/schema/logs';
import { profiles } from '../../../database/schema/profiles';
import type { CompanyRow } from '../company-repository';
import {
  ARE_NOTES_WITHHELD,
  MEMBERSHIP_JOIN_CONDITION,
} from '../membership/note-visibility-repository';
import { formatLogCursor, matchEntriesAfterCursor, SORT_COLUMNS } from './log-cursor';
import {
  matchVisibleEntries,
  matchVisibleRuns,
  VISIBLE_ENTRY_COLUMNS,
  VISIBLE_PILOT_NAME,
} from './log-visibility';

export interface EntryKey {
  pilotId: string;
  entryId: string;
}

const ROW_COLUMNS = {
  pilotId: logs.userId,
  pilotName: VISIBLE_PILOT_NAME,
  areNotesWithheld: ARE_NOTES_WITHHELD,
  entry: VISIBLE_ENTRY_COLUMNS,
};

/** Returns visible entries, newest first. */
export async function readLogPage(
  database: Database,
  company: CompanyRow,
  { isSimulator, limit, cursor, ...filter }: CompanyLogPageRequest,
): Promise<CompanyLogPage> {
  const rows = await database
    .select(ROW_COLUMNS)
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .leftJoin(profiles, eq(profiles.userId, logs.userId))
    .where(
      and(
        matchVisibleEntries(company, filter),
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
export async function findVisibleEntry(
  database: Database,
  company: CompanyRow,
  { pilotId, entryId }: EntryKey,
): Promise<Omit<CompanyLogEntry, 'isEdited'> | undefined> {
  const [logEntry] = await database
    .select({
      ...ROW_COLUMNS,
      checklist: { outcome: runs.outcome, completedAt: runs.completedAt },
      isRunShared: sql<boolean>`${matchVisibleRuns(company)} is true`,
    })
    .from(logs)
    .innerJoin(memberships, MEMBERSHIP_JOIN_CONDITION)
    .leftJoin(profiles, eq(profiles.userId, logs.userId))
    .leftJoin(runs, and(eq(runs.userId, logs.userId), eq(runs.id, logs.checklistRunId)))
    .where(and(matchVisibleEntries(company, { pilotId }), eq(logs.id, entryId)));
  return logEntry;
}

export async function listEarlierVersionFields(
  database: Database,
  { pilotId, entryId }: EntryKey,
): Promise<Record<string, unknown>[]> {
  const rows = await database
    .select({ fields: earlierVersions.fields })
    .from(earlierVersions)
    .where(and(eq(earlierVersions.userId, pilotId), eq(earlierVersions.entryId, entryId)));
  return rows.map((row) => row.fields);
}
