import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { addToMonth, restrictToMonths } from '@drone-pilot/domain/logbook/months';
import { and, eq, sql, sum } from 'drizzle-orm';
import { times } from 'remeda';
import type { LocalStore } from '../local-store';
import { logs } from '../schema/logs';
import { buildFilterCondition } from './log-filter-condition';

export interface MonthlyTime {
  /** YYYY-MM. */
  month: string;
  totalMinutes: number;
}

interface MonthlyTimeQuery {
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
  const condition = buildFilterCondition(restrictToMonths(filter, firstMonth, lastMonth));
  const entryMonth = sql<string>`substr(${logs.date}, 1, 7)`;
  const rows = await store.database.runQuery((executor) =>
    executor
      .select({ month: entryMonth, totalMinutes: sum(logs.totalMinutes).mapWith(Number) })
      .from(logs)
      .where(and(eq(logs.isSimulator, isSimulator), condition))
      .groupBy(entryMonth),
  );
  return times(monthCount, (index) => {
    const month = addToMonth(firstMonth, index);
    return rows.find((row) => row.month === month) ?? { month, totalMinutes: 0 };
  });
}
