import lookUpTimeZone from '@photostructure/tz-lookup';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Position } from './position';
import { formatLocalTimestamp, getUtcDate } from './time';

interface SiteZone {
  timeZone: string;
  clockFormatter: Intl.DateTimeFormat;
  nameFormatter: Intl.DateTimeFormat;
}

/** date-fns-tz reads a zone's clock with the same options, which Hermes supports. */
const CLOCK_OPTIONS = {
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
} as const;

/** Constructing a formatter costs far more than using it. */
const zoneCache = new Map<string, SiteZone>();
/** Keyed by UTC offset in minutes, because the device can change its zone while the app runs. */
const deviceZoneNameCache = new Map<number, string>();

function getZone(timeZone: string): SiteZone {
  const zone = zoneCache.get(timeZone) ?? {
    timeZone,
    clockFormatter: new Intl.DateTimeFormat('en-US', { ...CLOCK_OPTIONS, timeZone }),
    nameFormatter: new Intl.DateTimeFormat('en-US', { timeZoneName: 'short', timeZone }),
  };
  zoneCache.set(timeZone, zone);
  return zone;
}

function getSiteZone({ lat, lon }: Position): SiteZone {
  try {
    return getZone(lookUpTimeZone(lat, lon));
  } catch (error) {
    // iOS throws a RangeError for a zone name that is missing from its list.
    if (!(error instanceof RangeError)) throw error;
    return getZone('UTC');
  }
}

function formatZoneName(time: Date, nameFormatter: Intl.DateTimeFormat): string | undefined {
  return nameFormatter.formatToParts(time).find(({ type }) => type === 'timeZoneName')?.value;
}

function getSiteZoneName(time: Date, position: Position): string {
  const { nameFormatter, timeZone } = getSiteZone(position);
  return formatZoneName(time, nameFormatter) ?? timeZone;
}

function getDeviceZoneName(time: Date): string {
  const offsetMinutes = time.getTimezoneOffset();
  const zoneName =
    deviceZoneNameCache.get(offsetMinutes) ??
    formatZoneName(time, new Intl.DateTimeFormat('en-US', { timeZoneName: 'short' })) ??
    format(time, 'O');
  deviceZoneNameCache.set(offsetMinutes, zoneName);
  return zoneName;
}

/** Returns a date whose UTC fields are what the clocks at `position` show at `time`. */
export function getSiteClockTime(time: Date, position: Position): Date {
  const parts = getSiteZone(position).clockFormatter.formatToParts(time);
  const getField = (fieldName: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find(({ type }) => type === fieldName)?.value);
  const clockTime = new Date(time);
  clockTime.setUTCFullYear(getField('year'), getField('month') - 1, getField('day'));
  // An engine that ignores `hourCycle` formats midnight as 24.
  clockTime.setUTCHours(getField('hour') % 24, getField('minute'));
  return clockTime;
}

/**
 * Formats `time` in the zone of `position`. `pattern` takes the date tokens of date-fns, and H, h,
 * m, a and zzz, with a separator between any two. It takes no quoted text. `formatInTimeZone` is an
 * hour off where the device's own zone skips that hour.
 */
export function formatInSiteZone(time: Date | string, position: Position, pattern: string): string {
  const instant = new Date(time);
  const clockTime = getSiteClockTime(instant, position);
  // No zone skips an hour on this date.
  const timeOfDay = new Date(2001, 0, 1, clockTime.getUTCHours(), clockTime.getUTCMinutes());
  // The time tokens become quoted text, so that only the date is left to format.
  const datePattern = pattern
    .replace(/H+|h+|m+|a/g, (token) => `'${format(timeOfDay, token)}'`)
    .replace('zzz', () => `'${getSiteZoneName(instant, position)}'`);
  return format(parseISO(getUtcDate(clockTime)), datePattern);
}

/** Returns the instant at which the clocks at `position` show `localTime`, YYYY-MM-DDTHH:mm. */
export function parseSiteTime(localTime: string, position: Position): Date {
  return fromZonedTime(localTime, getSiteZone(position).timeZone);
}

/** Returns the calendar date of `time` at `position`, as YYYY-MM-DD. */
export function getSiteDate(time: Date | string, position: Position): string {
  return getUtcDate(getSiteClockTime(new Date(time), position));
}

/** Formats `time` as "Jan 7, 2027, 1:05 PM PST". */
export function formatSiteTimestamp(time: Date | string, position: Position): string {
  return formatInSiteZone(time, position, 'MMM d, yyyy, h:mm a zzz');
}

/** Formats `timestamp` in the labeled zone of `position`, or without one in that of the device. */
export function formatLabeledTimestamp(timestamp: string, position?: Position | null): string {
  if (position) return formatSiteTimestamp(timestamp, position);
  return `${formatLocalTimestamp(timestamp)} ${getDeviceZoneName(new Date(timestamp))}`;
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
