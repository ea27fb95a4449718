import { range, unique } from 'remeda';

const WEEKDAY_NAMES = ['SUN', 'MON', 'TUE', 'WED', 'THU', 'FRI', 'SAT'];

const DAY = '(?:DLY|DAILY|(?:MON|TUES?|WED(?:NES)?|THU(?:RS?)?|FRI|SAT(?:UR)?|SUN)(?:DAY)?)';
const HOURS = String.raw`(?:\d{4}|SR|SS)-(?:\d{4}|SR|SS)\b`;
/** A separator that is not matched truncates the schedule, which then understates the activity. */
const SEPARATOR = '[ ,/&-]+(?:(?:AND|TO|THRU|THROUGH|EXC|EXCEPT) )?';
/** Captures the days and the hours of one group, such as "MON-FRI 1300-1500, 1700-1800". */
const GROUP_PATTERN = new RegExp(
  String.raw`\b(${DAY}(?:${SEPARATOR}${DAY})*)((?:${SEPARATOR}${HOURS})+)`,
  'g',
);
const DAY_RANGE_PATTERN = new RegExp(`(${DAY})(?: ?(?:-|TO|THRU|THROUGH) ?(${DAY}))?`, 'g');
const HOURS_PATTERN = new RegExp(HOURS, 'g');

/** Hours that repeat weekly. `start` and `end` are HHMM in UTC, "SR" (sunrise) or "SS" (sunset). */
export interface WeeklyHours {
  /** The days on which the hours start. Sunday is 0. */
  weekdays: number[];
  start: string;
  end: string;
}

/** Returns a schedule such as "DLY 1400-0300" or "MON-FRI SR-SS", or null if `text` has none. */
export function findScheduleInText(text: string): string | null {
  // A TFR repeats its schedule for each of its areas.
  return unique(text.match(GROUP_PATTERN) ?? []).join(', ') || null;
}

function listWeekdays(daysText: string): number[] {
  return [...daysText.matchAll(DAY_RANGE_PATTERN)].flatMap(([, first = '', last = first]) => {
    const firstIndex = WEEKDAY_NAMES.indexOf(first.slice(0, 3));
    const lastIndex = WEEKDAY_NAMES.indexOf(last.slice(0, 3));
    const isDaily = firstIndex === -1 || lastIndex === -1;
    if (isDaily) return range(0, 7);
    const dayCount = ((lastIndex - firstIndex + 7) % 7) + 1;
    return range(firstIndex, firstIndex + dayCount).map((index) => index % 7);
  });
}

/** Returns null unless all of `schedule` is understood. */
export function parseSchedule(schedule: string): WeeklyHours[] | null {
  if (/\w/.test(schedule.replace(GROUP_PATTERN, ''))) return null;
  return [...schedule.matchAll(GROUP_PATTERN)].flatMap(([, daysText = '', hoursText = '']) => {
    const [includedDays = [], excludedDays = []] = daysText.split('EXC').map(listWeekdays);
    const weekdays = includedDays.filter((weekday) => !excludedDays.includes(weekday));
    return [...hoursText.matchAll(HOURS_PATTERN)].map(([hours]) => {
      const [start = '', end = ''] = hours.split('-');
      return { weekdays, start, end };
    });
  });
}
