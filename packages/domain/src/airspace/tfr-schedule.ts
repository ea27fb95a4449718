import { range } from 'remeda';
import { z } from 'zod';
import type { Position } from '../values/position';
import { formatLabeledTimestamp } from '../values/site-time';
import { DAY_MS, MINUTE_MS, timestampSchema } from '../values/time';
import type { Period, TimeWindow } from './airspace-area';

const dailyWindowSchema = z.object({
  /** Minutes after 00:00 UTC. The window crosses midnight unless `endMinute` is the greater. */
  startMinute: z.int(),
  endMinute: z.int(),
  /** The days as published, such as "Tuesday". Empty for every day. */
  dayNames: z.array(z.string()),
  /** The UTC weekdays on which the window may start. Sunday is 0. */
  utcWeekdays: z.array(z.int()),
});
export type DailyWindow = z.infer<typeof dailyWindowSchema>;

export const tfrScheduleSchema = z.object({
  /** Null if already in force. */
  startsAt: timestampSchema.nullable(),
  /** Null if permanent. */
  endsAt: timestampSchema.nullable(),
  /** Null if the restriction is continuous from `startsAt` to `endsAt`. */
  dailyWindow: dailyWindowSchema.nullable(),
});
export type TfrSchedule = z.infer<typeof tfrScheduleSchema>;

function findNextWindowMs(window: DailyWindow, fromMs: number): number {
  const { startMinute, endMinute, utcWeekdays } = window;
  const midnightMs = Math.floor(fromMs / DAY_MS) * DAY_MS;
  // The previous day's window may still be open at `fromMs`.
  for (const dayOffset of range(-1, 8)) {
    const dayMs = midnightMs + dayOffset * DAY_MS;
    const endMs = dayMs + endMinute * MINUTE_MS + (endMinute > startMinute ? 0 : DAY_MS);
    if (fromMs <= endMs && utcWeekdays.includes(new Date(dayMs).getUTCDay())) {
      return Math.max(fromMs, dayMs + startMinute * MINUTE_MS);
    }
  }
  return Infinity;
}

function findNextActiveMs({ startsAt, endsAt, dailyWindow }: TfrSchedule, fromMs: number): number {
  const earliestMs = startsAt ? Math.max(fromMs, Date.parse(startsAt)) : fromMs;
  const activeMs = dailyWindow ? findNextWindowMs(dailyWindow, earliestMs) : earliestMs;
  return endsAt && activeMs > Date.parse(endsAt) ? Infinity : activeMs;
}

/** Returns `time` if a schedule is in force then, else the next start, or null if none remains. */
export function findNextActiveTime(schedules: TfrSchedule[], time: Date): Date | null {
  const nextMs = Math.min(
    ...schedules.map((schedule) => findNextActiveMs(schedule, time.getTime())),
  );
  return nextMs === Infinity ? null : new Date(nextMs);
}

/** Returns the end of the period or daily window of `schedule` that contains `timeMs`. */
function findEndMs({ endsAt, dailyWindow }: TfrSchedule, timeMs: number): number {
  const periodEndMs = endsAt ? Date.parse(endsAt) : Infinity;
  if (!dailyWindow) return periodEndMs;
  const remainingMs = (dailyWindow.endMinute * MINUTE_MS - (timeMs % DAY_MS) + DAY_MS) % DAY_MS;
  return Math.min(periodEndMs, timeMs + remainingMs);
}

/**
 * Returns when the schedules that are in force at `time` end. Returns null if one is permanent, or
 * if another schedule continues without a gap.
 */
export function findActiveEndTime(schedules: TfrSchedule[], time: Date): Date | null {
  const timeMs = time.getTime();
  const endMs = Math.max(
    ...schedules
      .filter((schedule) => findNextActiveMs(schedule, timeMs) === timeMs)
      .map((schedule) => findEndMs(schedule, timeMs)),
  );
  if (!Number.isFinite(endMs)) return null;
  const isContinued = getScheduleStatus(schedules, new Date(endMs + MINUTE_MS)) === 'active';
  return isContinued ? null : new Date(endMs);
}

/** Lists the periods of `schedule` that may overlap `window`: one, or one for each daily window. */
export function listActivePeriods(schedule: TfrSchedule, window: TimeWindow): Period[] {
  if (!schedule.dailyWindow) return [{ startsAt: schedule.startsAt, endsAt: schedule.endsAt }];
  const periods: Period[] = [];
  // The search starts a day early, so that a period in progress keeps its start.
  let startMs = findNextActiveMs(schedule, window.startTime.getTime() - DAY_MS);
  while (startMs <= window.endTime.getTime()) {
    const endMs = findEndMs(schedule, startMs);
    periods.push({
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(endMs).toISOString(),
    });
    startMs = findNextActiveMs(schedule, endMs + 1);
  }
  return periods;
}

/** A TFR between two of its windows is `upcoming`. */
export type TfrStatus = 'active' | 'upcoming' | 'expired';

export function getScheduleStatus(schedules: TfrSchedule[], time: Date): TfrStatus {
  const nextActiveTime = findNextActiveTime(schedules, time);
  if (!nextActiveTime) return 'expired';
  return nextActiveTime > time ? 'upcoming' : 'active';
}

/** Formats the period in the time zone of `position`, or without one in that of the device. */
export function formatPeriod({ startsAt, endsAt }: Period, position?: Position): string {
  const formatTimestamp = (timestamp: string): string =>
    formatLabeledTimestamp(timestamp, position);
  const start = startsAt ? `From ${formatTimestamp(startsAt)}` : 'In force';
  return endsAt ? `${start} until ${formatTimestamp(endsAt)}` : `${start}, permanent`;
}

function formatMinuteOfDay(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString().slice(11, 16);
}

export function formatTfrSchedule(schedule: TfrSchedule, position: Position): string {
  const period = formatPeriod(schedule, position);
  if (!schedule.dailyWindow) return period;
  const { startMinute, endMinute, dayNames } = schedule.dailyWindow;
  const hours = `${formatMinuteOfDay(startMinute)} to ${formatMinuteOfDay(endMinute)} UTC`;
  return `${dayNames.join(', ') || 'Daily'} ${hours}. ${period}`;
}
