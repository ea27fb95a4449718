import { range, sortedIndexWith } from 'remeda';
import type { Position } from '../values/position';
import { getSiteClockTime } from '../values/site-time';
import { getUtcDate, HOUR_MS } from '../values/time';

export interface SiteHour {
  startsAt: string;
  startMs: number;
  /** The calendar date at the site. */
  date: string;
  /** From 0 to 23, on the site's clock. */
  hourOfDay: number;
}

function getUtcOffsetMs(timeMs: number, position: Position): number {
  return getSiteClockTime(new Date(timeMs), position).getTime() - timeMs;
}

/**
 * Lists `hourCount` hours, from the one that contains `time`. A time zone conversion is slow on a
 * phone, so a binary search finds the one change of UTC offset that the hours may contain.
 */
export function listSiteHours(time: Date, hourCount: number, position: Position): SiteHour[] {
  const timeMs = time.getTime();
  const firstOffsetMs = getUtcOffsetMs(timeMs, position);
  const firstStartMs = timeMs - ((timeMs + firstOffsetMs) % HOUR_MS);
  const lastOffsetMs = getUtcOffsetMs(firstStartMs + hourCount * HOUR_MS, position);
  const startTimesMs = range(0, hourCount).map((index) => firstStartMs + index * HOUR_MS);
  const changeIndex =
    firstOffsetMs === lastOffsetMs
      ? hourCount
      : sortedIndexWith(
          startTimesMs,
          (startMs) => getUtcOffsetMs(startMs, position) === firstOffsetMs,
        );

  return startTimesMs.map((startMs, index) => {
    const shiftedTime = new Date(startMs + (index < changeIndex ? firstOffsetMs : lastOffsetMs));
    return {
      startsAt: new Date(startMs).toISOString(),
      startMs,
      date: getUtcDate(shiftedTime),
      hourOfDay: shiftedTime.getUTCHours(),
    };
  });
}

/** Formats 13 as "1 PM", and both 0 and 24 as "12 AM". */
export function formatHourOfDay(hourOfDay: number): string {
  return `${hourOfDay % 12 || 12} ${hourOfDay % 24 < 12 ? 'AM' : 'PM'}`;
}
