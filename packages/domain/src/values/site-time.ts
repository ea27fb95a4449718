import lookUpTimeZone from '@photostructure/tz-lookup';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { enUS } from 'date-fns/locale/en-US';
import type { Position } from './position';
import { formatZonedTimestamp } from './time';

/** Formats `time` with a date-fns `pattern` in the time zone of the position. */
export function formatInSiteZone(
  time: Date | string,
  { lat, lon }: Position,
  pattern: string,
): string {
  const options = { locale: enUS };
  try {
    return formatInTimeZone(time, lookUpTimeZone(lat, lon), pattern, options);
  } catch (error) {
    // iOS throws a RangeError for a zone name that is missing from its list.
    if (!(error instanceof RangeError)) throw error;
    return formatInTimeZone(time, 'UTC', pattern, options);
  }
}

/** Returns the instant at which the clocks at the position show `localTime`, YYYY-MM-DDTHH:mm. */
export function parseSiteTime(localTime: string, { lat, lon }: Position): Date {
  const time = fromZonedTime(localTime, lookUpTimeZone(lat, lon));
  // An unknown zone gives an invalid date. `formatInSiteZone` labels such a site's times as UTC.
  return Number.isNaN(time.getTime()) ? fromZonedTime(localTime, 'UTC') : time;
}

/** Returns the calendar date of `time` at `position`, as YYYY-MM-DD. */
export function getSiteDate(time: Date | string, position: Position): string {
  return formatInSiteZone(time, position, 'yyyy-MM-dd');
}

/** Formats `time` as "Jan 7, 2027, 1:05 PM PST". */
export function formatSiteTimestamp(time: Date | string, position: Position): string {
  return formatInSiteZone(time, position, 'MMM d, yyyy, h:mm a zzz');
}

/** Formats `timestamp` in the labeled zone of `position`, or without one in that of the device. */
export function formatLabeledTimestamp(timestamp: string, position?: Position | null): string {
  return position ? formatSiteTimestamp(timestamp, position) : formatZonedTimestamp(timestamp);
}

/** Formats `time` as "1:05 PM PST", or with its date if `referenceTime` is on another day there. */
export function formatSiteTime(
  time: Date | string,
  position: Position,
  referenceTime: Date | string = time,
): string {
  return getSiteDate(time, position) === getSiteDate(referenceTime, position)
    ? formatInSiteZone(time, position, 'h:mm a zzz')
    : formatSiteTimestamp(time, position);
}
