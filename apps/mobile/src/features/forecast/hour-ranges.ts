import type { TimelineHour } from '@drone-pilot/domain/briefing/hourly/timeline';

/** Consecutive hours of one day. */
export interface HourRange {
  firstHour: TimelineHour;
  /** From 1 to 24. */
  endHourOfDay: number;
}

/** Merges consecutive `dayHours` for which `getKey` returns the same value. */
export function listHourRanges(
  dayHours: TimelineHour[],
  getKey: (hour: TimelineHour) => string | boolean,
): HourRange[] {
  const ranges: HourRange[] = [];
  for (const hour of dayHours) {
    const lastRange = ranges.at(-1);
    const endHourOfDay = hour.hourOfDay + 1;
    if (lastRange && getKey(lastRange.firstHour) === getKey(hour))
      lastRange.endHourOfDay = endHourOfDay;
    else ranges.push({ firstHour: hour, endHourOfDay });
  }
  return ranges;
}
