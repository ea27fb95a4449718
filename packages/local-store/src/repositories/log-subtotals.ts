import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { FlightTimes } from '@drone-pilot/domain/logbook/logbook-totals';
import { getMonth, listPartialMonths, restrictToMonths } from '@drone-pilot/domain/logbook/months';
import { and, eq, gt, gte, lte, notInArray, sql, sum, type SQL } from 'drizzle-orm';
import { ALL_TIME_PERIOD, logs, logSummaries } from '../schema/logs';
import type { QueryExecutor } from '../sqlite/local-database';
import { buildChipCondition, buildFilterCondition } from './log-filter-condition';

export interface MonthlySubtotal extends FlightTimes {
  /** YYYY-MM. */
  month: string;
}

type SumSelection = Record<Exclude<keyof FlightTimes, 'isSimulator'>, SQL<number>>;

/** Always true. It constrains the first column of logs_page, so SQLite can seek a date range. */
const IS_ANY_KIND = sql`${logs.isSimulator} in (0, 1)`;

function selectSums(table: typeof logs | typeof logSummaries): SumSelection {
  return {
    totalMinutes: sum(table.totalMinutes).mapWith(Number),
    picMinutes: sum(table.picMinutes).mapWith(Number),
    remotePicMinutes: sum(table.remotePicMinutes).mapWith(Number),
  };
}

function sumEntries(executor: QueryExecutor, filter: LocalLogbookFilter): Promise<FlightTimes[]> {
  return executor
    .select({ isSimulator: logs.isSimulator, ...selectSums(logs) })
    .from(logs)
    .where(and(IS_ANY_KIND, buildFilterCondition(filter)))
    .groupBy(logs.isSimulator);
}

function sumEntriesByMonth(
  executor: QueryExecutor,
  filter: LocalLogbookFilter,
): Promise<MonthlySubtotal[]> {
  const month = sql<string>`substr(${logs.date}, 1, 7)`;
  return executor
    .select({ month, isSimulator: logs.isSimulator, ...selectSums(logs) })
    .from(logs)
    .where(and(IS_ANY_KIND, buildFilterCondition(filter)))
    .groupBy(logs.isSimulator, month);
}

function sumSummaries(
  executor: QueryExecutor,
  filter: LocalLogbookFilter,
  periodCondition: SQL | undefined,
): Promise<MonthlySubtotal[]> {
  const { period, isSimulator } = logSummaries;
  return executor
    .select({ month: period, isSimulator, ...selectSums(logSummaries) })
    .from(logSummaries)
    .where(and(periodCondition, buildChipCondition(logSummaries, filter)))
    .groupBy(period, isSimulator);
}

/** Reads entries only for a search and for partial months. Whole months come from summaries. */
export async function readMonthlySubtotals(
  executor: QueryExecutor,
  filter: LocalLogbookFilter,
): Promise<MonthlySubtotal[]> {
  if (filter.searchText) return sumEntriesByMonth(executor, filter);

  const { period } = logSummaries;
  const partialMonths = listPartialMonths(filter);
  const wholeMonthCondition = and(
    filter.startDate ? gte(period, getMonth(filter.startDate)) : gt(period, ALL_TIME_PERIOD),
    filter.endDate ? lte(period, getMonth(filter.endDate)) : undefined,
    notInArray(period, partialMonths),
  );
  const subtotals = await sumSummaries(executor, filter, wholeMonthCondition);
  for (const month of partialMonths) {
    subtotals.push(...(await sumEntriesByMonth(executor, restrictToMonths(filter, month, month))));
  }
  return subtotals;
}

/** Returns sums that add up to the times of the entries that match `filter`. */
export function readLogSubtotals(
  executor: QueryExecutor,
  filter: LocalLogbookFilter,
): Promise<FlightTimes[]> {
  if (filter.searchText) return sumEntries(executor, filter);
  if (filter.startDate || filter.endDate) return readMonthlySubtotals(executor, filter);
  return sumSummaries(executor, filter, eq(logSummaries.period, ALL_TIME_PERIOD));
}
