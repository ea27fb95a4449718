import type { DailyWindow, TfrSchedule } from '@drone-pilot/domain/airspace/tfr-schedule';
import { range, unique } from 'remeda';
import { DAY_NAMES, type XmlAreaGroup, type XmlNotice, type XmlScheduleGroup } from './tfr-xml';

type XmlArea = XmlAreaGroup['aseTFRArea'];

const MINUTES_PER_DAY = 24 * 60;
const SOLAR_MINUTES_PER_DEGREE = 4;
/** Clocks in the US are from 1 hour behind solar time to 3.5 hours ahead, in western Alaska. */
const CLOCK_OFFSET_RANGE_MINUTES = [-60, 210];

function getMinuteOfDay(timestamp: string): number {
  const time = new Date(timestamp);
  return time.getUTCHours() * 60 + time.getUTCMinutes();
}

/**
 * The FAA does not say whether a day name is a UTC day or a local day, so both count. A window
 * that starts on Tuesday evening in California starts on Wednesday in UTC.
 */
function listUtcWeekdays(weekdays: number[], startMinute: number, lon: number): number[] {
  const solarMinute = startMinute + lon * SOLAR_MINUTES_PER_DEGREE;
  const localDayOffsets = CLOCK_OFFSET_RANGE_MINUTES.map((offsetMinutes) =>
    Math.floor((solarMinute + offsetMinutes) / MINUTES_PER_DAY),
  );
  return unique(
    weekdays.flatMap((weekday) =>
      [0, ...localDayOffsets].map((dayOffset) => (weekday - dayOffset + 7) % 7),
    ),
  );
}

/** A daily schedule that lacks its times is treated as continuous. */
function convertDailyWindow(
  { isTimeSeparate, startTime, endTime }: XmlScheduleGroup,
  { dayCode }: XmlArea,
  lon: number,
): DailyWindow | null {
  if (isTimeSeparate !== 'TRUE' || !startTime || !endTime) return null;
  const startMinute = getMinuteOfDay(startTime);
  const dayNames = dayCode.includes('Daily')
    ? []
    : DAY_NAMES.filter((name) => dayCode.includes(name));
  const weekdays = dayNames.map((name) => DAY_NAMES.indexOf(name));
  return {
    startMinute,
    endMinute: getMinuteOfDay(endTime),
    dayNames,
    utcWeekdays: weekdays.length > 0 ? listUtcWeekdays(weekdays, startMinute, lon) : range(0, 7),
  };
}

/** Returns the schedules of `area`, which lies at longitude `lon`. Absent times are the notice's. */
export function convertSchedules(notice: XmlNotice, area: XmlArea, lon: number): TfrSchedule[] {
  if (area.ScheduleGroup.length === 0) {
    return [{ startsAt: notice.dateEffective, endsAt: notice.dateExpire, dailyWindow: null }];
  }
  return area.ScheduleGroup.map((group) => ({
    startsAt: group.dateEffective ?? notice.dateEffective,
    endsAt: group.dateExpire ?? notice.dateExpire,
    dailyWindow: convertDailyWindow(group, area, lon),
  }));
}
