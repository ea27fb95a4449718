import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { getLocalDate } from '../values/time';
import type { LogbookFilter } from './logbook-filter';

/** Returns the month, YYYY-MM, of a YYYY-MM-DD `date`. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** `monthCount` may be negative. */
export function addToMonth(month: string, monthCount: number): string {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Formats a YYYY-MM `month` as "Jan 2027". */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMM yyyy');
}

function getLastDate(month: string): string {
  return getLocalDate(endOfMonth(parseISO(month)));
}

/** Intersects the date range of `filter` with the months from `firstMonth` through `lastMonth`. */
export function restrictToMonths<Filter extends LogbookFilter>(
  filter: Filter,
  firstMonth: string,
  lastMonth: string,
): Filter {
  const firstDate = `${firstMonth}-01`;
  const lastDate = getLastDate(lastMonth);
  const { startDate = firstDate, endDate = lastDate } = filter;
  return {
    ...filter,
    startDate: startDate > firstDate ? startDate : firstDate,
    endDate: endDate < lastDate ? endDate : lastDate,
  };
}
