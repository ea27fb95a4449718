import { range } from 'remeda';
import { getTimes } from 'suncalc';
import type { Position } from '../values/position';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../values/time';
import { hasNotamExpired, type Notam } from './notam';
import { findScheduleInText, parseSchedule, type WeeklyHours } from './notam-schedule';
import { removeEffectiveTimes } from './notam-text';

/** Returns null for a notice that must count as continuous. */
function readWeeklyHours({ schedule, text }: Notam): WeeklyHours[] | null {
  if (schedule === null) return null;
  // Hours inside the text can be local time, or those of a contact's office.
  const isInsideText =
    findScheduleInText(text) !== null && !removeEffectiveTimes(text).endsWith(schedule);
  return isInsideText ? null : parseSchedule(schedule);
}

/** Returns null if the sun does not rise or set on the day that starts at `dayMs`. */
function resolveTimeMs(timeOfDay: string, dayMs: number, { lat, lon }: Position): number | null {
  if (timeOfDay !== 'SR' && timeOfDay !== 'SS') {
    return dayMs + Number(timeOfDay.slice(0, 2)) * HOUR_MS + Number(timeOfDay.slice(2)) * MINUTE_MS;
  }
  const solarNoon = new Date(dayMs + (12 - lon / 15) * HOUR_MS);
  const { sunrise, sunset } = getTimes(solarNoon, lat, lon);
  return (timeOfDay === 'SR' ? sunrise : sunset)?.getTime() ?? null;
}

function findNextActiveMs(
  { weekdays, start, end }: WeeklyHours,
  fromMs: number,
  position: Position,
): number {
  const midnightMs = Math.floor(fromMs / DAY_MS) * DAY_MS;
  // The hours of an earlier day may still be running at `fromMs`.
  for (const dayMs of range(-2, 8).map((dayOffset) => midnightMs + dayOffset * DAY_MS)) {
    if (!weekdays.includes(new Date(dayMs).getUTCDay())) continue;
    const startMs = resolveTimeMs(start, dayMs, position) ?? dayMs;
    const sameDayEndMs = resolveTimeMs(end, dayMs, position) ?? dayMs;
    const endMs = sameDayEndMs > startMs ? sameDayEndMs : sameDayEndMs + DAY_MS;
    if (endMs > fromMs) return Math.max(fromMs, startMs);
  }
  return Infinity;
}

/** Returns `time` if `notam` is active then, else its next start, or null if none remains. */
export function findNotamActiveTime(notam: Notam, time: Date, position: Position): Date | null {
  const fromMs = Math.max(time.getTime(), Date.parse(notam.startsAt));
  const startsMs = readWeeklyHours(notam)?.map((hours) =>
    findNextActiveMs(hours, fromMs, position),
  );
  const activeMs = startsMs ? Math.min(...startsMs) : fromMs;
  if (activeMs === Infinity) return null;
  const activeTime = new Date(activeMs);
  return hasNotamExpired(notam, activeTime) ? null : activeTime;
}
