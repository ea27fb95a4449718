import { formatCalendarDate } from '../values/time';

/** Formats an ISO `timestamp` as "Jan 7, 2027, 21:05 UTC". */
export function formatUtcTimestamp(timestamp: string): string {
  return `${formatCalendarDate(timestamp.slice(0, 10))}, ${timestamp.slice(11, 16)} UTC`;
}
