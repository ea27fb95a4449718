import { ApiError } from '@drone-pilot/domain/api/api-error';
import type { CompanyLogRow } from '@drone-pilot/domain/company/company-log';
import { idSchema } from '@drone-pilot/domain/values/id';
import { calendarDateSchema, timestampSchema } from '@drone-pilot/domain/values/time';
import { sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { logs } from '../../../database/schema/logs';

/** The last columns of the index logs_company. An entry ID is unique only for one pilot. */
export const SORT_COLUMNS = [logs.date, logs.createdAt, logs.userId, logs.id];

const SEPARATOR = '_';
const sortKeySchema = z.tuple([calendarDateSchema, timestampSchema, idSchema, idSchema]);

export function formatLogCursor({ pilotId, entry }: CompanyLogRow): string {
  return [entry.date, entry.createdAt, pilotId, entry.id].join(SEPARATOR);
}

/** Matches the entries that follow `cursor` in descending order of SORT_COLUMNS. */
export function matchEntriesAfterCursor(cursor: string): SQL {
  const sortKey = sortKeySchema.safeParse(cursor.split(SEPARATOR)).data;
  if (!sortKey)
    throw new ApiError(400, 'invalid_request', 'cursor must be the nextCursor of a page');
  return sql`${SORT_COLUMNS} < ${sortKey}`;
}
