import type { DroneStatistics } from '@drone-pilot/domain/fleet/drone-statistics';
import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { addToMonth, restrictToMonths } from '@drone-pilot/domain/logbook/months';
import { and, eq, max, ne, sql, sum } from 'drizzle-orm';
import { sumBy, times } from 'remeda';
import type { LocalStore } from '../local-store';
import { ALL_TIME_PERIOD, logs, logSummaries } from '../schema/logs';
import { readMonthlySubtotals } from './log-subtotals';

export interface MonthlyTime {
  /** YYYY-MM. */
  month: string;
  totalMinutes: number;
}

export interface MonthlyTimeQuery {
  filter: LocalLogbookFilter;
  isSimulator: boolean;
  lastMonth: string;
  monthCount: number;
}

/** Lists `monthCount` consecutive months up to `lastMonth`, including those without flights. */
export async function listMonthlyTimes(
  store: LocalStore,
  { filter, isSimulator, lastMonth, monthCount }: MonthlyTimeQuery,
): Promise<MonthlyTime[]> {
  const firstMonth = addToMonth(lastMonth, 1 - monthCount);
  const subtotals = await store.database.runQuery((executor) =>
    readMonthlySubtotals(executor, restrictToMonths(filter, firstMonth, lastMonth)),
  );
  return times(monthCount, (index) => {
    const month = addToMonth(firstMonth, index);
    const rows = subtotals.filter((row) => row.month === month && row.isSimulator === isSimulator);
    return { month, totalMinutes: sumBy(rows, (row) => row.totalMinutes) };
  });
}

/** Lists the statistics of each drone that has real flights. Simulator time is not airframe time. */
export function listDroneStatistics(store: LocalStore): Promise<DroneStatistics[]> {
  const { period, isSimulator, droneId } = logSummaries;
  return store.database.runQuery((executor) => {
    const lastFlightDate = executor
      .select({ date: max(logs.date) })
      .from(logs)
      .where(and(eq(logs.droneId, droneId), eq(logs.isSimulator, false)));
    return executor
      .select({
        droneId,
        totalMinutes: sum(logSummaries.totalMinutes).mapWith(Number),
        flightCount: sum(logSummaries.flightCount).mapWith(Number),
        lastFlightDate: sql<string>`${lastFlightDate}`,
      })
      .from(logSummaries)
      .where(and(eq(period, ALL_TIME_PERIOD), eq(isSimulator, false), ne(droneId, '')))
      .groupBy(droneId);
  });
}
