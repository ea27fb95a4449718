import { getChronologicalKey } from '@drone-pilot/domain/logbook/flight-log';
import {
  collectFilterOptions,
  type FilterOptions,
  type LocalLogbookFilter,
} from '@drone-pilot/domain/logbook/logbook-filter';
import {
  computeLogbookTotals,
  type FlightTimes,
  type LogbookTotals,
} from '@drone-pilot/domain/logbook/logbook-totals';
import { and, desc, eq, sql, type Column, type SQL } from 'drizzle-orm';
import { isNonNull, sortBy } from 'remeda';
import type { LocalStore } from '../local-store';
import type { LocalRecord } from '../records/record-tables';
import { logs } from '../schema/logs';
import { buildFilterCondition } from './log-filter-condition';

export type LocalFlightLog = LocalRecord<'log'>;

/** The sort key of the last entry of the previous page. */
export type LogPageCursor = Pick<LocalFlightLog, 'date' | 'startTime' | 'createdAt' | 'id'>;

interface LogPageQuery {
  filter: LocalLogbookFilter;
  isSimulator: boolean;
  limit: number;
  cursor?: LogPageCursor | null;
}

const ITERATION_PAGE_SIZE = 500;

/** Lists one page of entries, newest first. */
export function listLogPage(
  store: LocalStore,
  { filter, isSimulator, limit, cursor }: LogPageQuery,
): Promise<LocalFlightLog[]> {
  const cursorCondition = cursor
    ? sql`(${logs.date}, coalesce(${logs.startTime}, ''), ${logs.createdAt}, ${logs.id})
        < (${cursor.date}, ${cursor.startTime ?? ''}, ${cursor.createdAt}, ${cursor.id})`
    : undefined;
  return store.database.runQuery((executor) =>
    executor
      .select()
      .from(logs)
      .where(and(eq(logs.isSimulator, isSimulator), buildFilterCondition(filter), cursorCondition))
      .orderBy(desc(logs.date), desc(logs.startTime), desc(logs.createdAt), desc(logs.id))
      .limit(limit),
  );
}

/** Yields every entry that matches `filter` in pages: real flights, then simulator flights. */
export async function* iterateLogPages(
  store: LocalStore,
  filter: LocalLogbookFilter,
): AsyncGenerator<LocalFlightLog[]> {
  for (const isSimulator of [false, true]) {
    const query = { filter, isSimulator, limit: ITERATION_PAGE_SIZE };
    let page = await listLogPage(store, query);
    while (page.length > 0) {
      yield page;
      page = await listLogPage(store, { ...query, cursor: page.at(-1) });
    }
  }
}

/** Lists every entry that matches `filter`. Returns null as soon as they exceed `maxEntryCount`. */
export async function listAllLogs(
  store: LocalStore,
  filter: LocalLogbookFilter,
  maxEntryCount: number,
): Promise<LocalFlightLog[] | null> {
  const entries: LocalFlightLog[] = [];
  for await (const page of iterateLogPages(store, filter)) {
    entries.push(...page);
    if (entries.length > maxEntryCount) return null;
  }
  return entries;
}

/** Lists the newest `limit` entries among real and simulator flights. */
export async function listRecentLogs(store: LocalStore, limit: number): Promise<LocalFlightLog[]> {
  const pages = await Promise.all(
    [false, true].map((isSimulator) => listLogPage(store, { filter: {}, isSimulator, limit })),
  );
  return sortBy(pages.flat(), [getChronologicalKey, 'desc']).slice(0, limit);
}

export async function findLastRealFlight(store: LocalStore): Promise<LocalFlightLog | null> {
  const [entry] = await listLogPage(store, { filter: {}, isSimulator: false, limit: 1 });
  return entry ?? null;
}

/** Uses FILTER, because with GROUP BY SQLite walks logs_page and looks up each row separately. */
function selectTimeSums(
  isSimulator: boolean,
): Record<Exclude<keyof FlightTimes, 'isSimulator'>, SQL<number>> {
  const sumColumn = (column: Column): SQL<number> =>
    sql`coalesce(sum(${column}) filter (where ${eq(logs.isSimulator, isSimulator)}), 0)`;
  return {
    totalMinutes: sumColumn(logs.totalMinutes),
    picMinutes: sumColumn(logs.picMinutes),
    remotePicMinutes: sumColumn(logs.remotePicMinutes),
  };
}

export async function getLogbookTotals(
  store: LocalStore,
  filter: LocalLogbookFilter,
): Promise<LogbookTotals> {
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({ real: selectTimeSums(false), simulator: selectTimeSums(true) })
      .from(logs)
      .where(buildFilterCondition(filter)),
  );
  return computeLogbookTotals(
    rows.flatMap(({ real, simulator }) => [
      { ...real, isSimulator: false },
      { ...simulator, isSimulator: true },
    ]),
  );
}

export async function getFilterOptions(store: LocalStore): Promise<FilterOptions> {
  const { droneModel, droneType, operationType } = logs;
  const rows = await store.database.runQuery((executor) =>
    executor.selectDistinct({ droneModel, droneType, operationType }).from(logs),
  );
  return collectFilterOptions(rows);
}

/** Lists the companies to which at least one entry is tagged. */
export async function listTaggedCompanyIds(store: LocalStore): Promise<string[]> {
  const rows = await store.database.runQuery((executor) =>
    executor.selectDistinct({ companyId: logs.companyId }).from(logs).orderBy(logs.companyId),
  );
  return rows.map((row) => row.companyId).filter(isNonNull);
}
