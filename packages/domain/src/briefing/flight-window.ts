import { z } from 'zod';
import type { TimeWindow } from '../airspace/airspace-area';
import type { Position } from '../values/position';
import { formatInSiteZone, getSiteDate } from '../values/site-time';
import { timestampSchema } from '../values/time';

/** A `TimeWindow` as a record or a route holds it. */
export const storedWindowSchema = z
  .object({ startsAt: timestampSchema, endsAt: timestampSchema })
  .refine(({ startsAt, endsAt }) => startsAt <= endsAt, 'endsAt must not be before startsAt');
export type StoredWindow = z.infer<typeof storedWindowSchema>;

export function serializeWindow({ startTime, endTime }: TimeWindow): StoredWindow {
  return { startsAt: startTime.toISOString(), endsAt: endTime.toISOString() };
}

export function parseWindow({ startsAt, endsAt }: StoredWindow): TimeWindow {
  return { startTime: new Date(startsAt), endTime: new Date(endsAt) };
}

export function createWindow(startsAt: string, durationMs: number): StoredWindow {
  return { startsAt, endsAt: new Date(Date.parse(startsAt) + durationMs).toISOString() };
}

export function getWindowDurationMs({ startsAt, endsAt }: StoredWindow): number {
  return Date.parse(endsAt) - Date.parse(startsAt);
}

/** Formats a window in the time zone of `position`, as "Sat, Jan 9, 12:00 PM to 1:00 PM PST". */
export function formatSiteWindow({ startsAt, endsAt }: StoredWindow, position: Position): string {
  const pattern = 'EEE, MMM d, h:mm a';
  const isOneDay = getSiteDate(startsAt, position) === getSiteDate(endsAt, position);
  const end = formatInSiteZone(endsAt, position, `${isOneDay ? 'h:mm a' : pattern} zzz`);
  // The zone names differ across a daylight saving change.
  const isOneZone =
    formatInSiteZone(startsAt, position, 'zzz') === formatInSiteZone(endsAt, position, 'zzz');
  const start = formatInSiteZone(startsAt, position, isOneZone ? pattern : `${pattern} zzz`);
  return `${start} to ${end}`;
}
