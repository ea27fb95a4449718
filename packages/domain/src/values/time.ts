import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  getCurrentTime: () => Date;
}

const MIN_YEAR = '1900';

/** An instant as `Date.toISOString` formats it. Values of this form sort chronologically as text. */
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine((timestamp) => timestamp >= MIN_YEAR, `timestamp must be in ${MIN_YEAR} or later`);

/** A calendar date, YYYY-MM-DD. It has no time zone, so it is the same date on every device. */
export const calendarDateSchema = z.iso
  .date('Enter a valid date.')
  .refine((date) => date >= MIN_YEAR, 'Enter a valid date.');

export const FUTURE_DATE_MESSAGE = "The date can't be in the future.";

/** Returns the calendar date of `time` in the device's time zone. */
export function getLocalDate(time: Date): string {
  return format(time, 'yyyy-MM-dd');
}

export function getUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

/** Formats a YYYY-MM-DD `date` as "Jan 7, 2027". */
export function formatCalendarDate(date: string): string {
  return format(parseISO(date), 'MMM d, yyyy');
}

/** Formats an ISO `timestamp` in the device's time zone as "Jan 7, 2027, 1:05 PM". */
export function formatLocalTimestamp(timestamp: string): string {
  return format(new Date(timestamp), 'MMM d, yyyy, h:mm a');
}

/** Formats `timeOfDay`, HH:mm, such as "2:20 PM". */
export function formatTimeOfDay(timeOfDay: string): string {
  const hour = Number(timeOfDay.slice(0, 2));
  return `${hour % 12 || 12}${timeOfDay.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function getAgeMs(timestamp: string, currentTime: Date): number {
  return currentTime.getTime() - Date.parse(timestamp);
}

/** Formats the age of `timestamp` as "just now", "12 min ago", "3 h ago" or "5 days ago". */
export function formatAge(timestamp: string, currentTime: Date): string {
  const ageMs = getAgeMs(timestamp, currentTime);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < 2 * HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${Math.floor(ageMs / DAY_MS)} days ago`;
}
