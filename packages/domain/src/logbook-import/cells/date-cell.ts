import { calendarDateSchema, DAY_MS, getLocalDate, getUtcDate, MINUTE_MS } from '../../values/time';
import { parseTimeCell } from './time-cell';

export type DateOrder = 'monthFirst' | 'dayFirst';

interface LocalDateTime {
  date: string;
  minuteOfDay: number | null;
}

type DateParts = [year?: string, month?: string, day?: string, remainder?: string];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2}|[a-z]{3,9})[-/.](\d{1,2})(?!\d)(.*)$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_LAST_PATTERN = /^(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?![\d:])(.*)$/;
const MONTH_NAME_FIRST_PATTERN =
  /^([a-z]{3,9})[-/.\s]*(\d{1,2})(?:st|nd|rd|th)?[-/,\s]+(\d{4}|\d{2})(?![\d:])(.*)$/;
const MONTH_NAME_SECOND_PATTERN =
  /^(\d{1,2})(?:st|nd|rd|th)?[-/.\s]*([a-z]{3,9})[-/.,\s]*(\d{4}|\d{2})(?![\d:])(.*)$/;
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,](\d+))?$/;
const TIME_PREFIX_PATTERN = /^[,\s]*(t|at\s+)?/;
const UTC_SUFFIX_PATTERN = /\s?(z|utc|gmt|\+00:?00)$/;
const OFFSET_SUFFIX_PATTERN = /\s?([+-]\d{2}:?\d{2}|(ak|[ecmph])[sd]t)$/;

/** Day 0 of the date serial numbers in Excel and Google Sheets. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Returns the orders in which a date such as `3/7/26` has a valid month, and none for other forms. */
export function listPossibleDateOrders(cell: string): DateOrder[] {
  const [, first, second] =
    YEAR_LAST_PATTERN.exec(cell.toLowerCase().replace(WEEKDAY_PATTERN, '')) ?? [];
  const dateOrders: DateOrder[] = [];
  if (Number(first) <= 12) dateOrders.push('monthFirst');
  if (Number(second) <= 12) dateOrders.push('dayFirst');
  return dateOrders;
}

function splitDateParts(text: string, dateOrder: DateOrder): DateParts {
  const yearFirstMatch = YEAR_FIRST_PATTERN.exec(text) ?? COMPACT_PATTERN.exec(text);
  if (yearFirstMatch) {
    const [, year, month, day, remainder] = yearFirstMatch;
    return [year, month, day, remainder];
  }
  const numericMatch = YEAR_LAST_PATTERN.exec(text);
  const monthNameFirstMatch = MONTH_NAME_FIRST_PATTERN.exec(text);
  const [, first, second, year, remainder] =
    numericMatch ?? monthNameFirstMatch ?? MONTH_NAME_SECOND_PATTERN.exec(text) ?? [];
  const isMonthFirst = numericMatch ? dateOrder === 'monthFirst' : monthNameFirstMatch !== null;
  return isMonthFirst ? [year, first, second, remainder] : [year, second, first, remainder];
}

/** `month` is a number, a name or the start of a name. The result may be an invalid date. */
function formatDateParts(year: string, month: string, day: string): string {
  const monthNumber = Number(month) || MONTH_NAMES.findIndex((name) => name.startsWith(month)) + 1;
  return `${year.padStart(4, '20')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function combineDateAndTime(date: string, timeText: string): LocalDateTime | null {
  if (timeText === '') return { date, minuteOfDay: null };
  const minuteOfDay = parseTimeCell(
    timeText.replace(UTC_SUFFIX_PATTERN, '').replace(OFFSET_SUFFIX_PATTERN, ''),
  );
  if (minuteOfDay === null) return null;
  // Spreadsheets and databases append midnight to a date that has no time.
  if (minuteOfDay === 0) return { date, minuteOfDay: null };
  if (!UTC_SUFFIX_PATTERN.test(timeText)) return { date, minuteOfDay };
  const time = new Date(Date.parse(date) + minuteOfDay * MINUTE_MS);
  return { date: getLocalDate(time), minuteOfDay: time.getHours() * 60 + time.getMinutes() };
}

/** Parses a date with an optional time. A time marked as UTC is converted to the device's zone. */
export function parseDateCell(cell: string, dateOrder: DateOrder): LocalDateTime | null {
  const [, serialDays, serialFraction = '0'] = SERIAL_PATTERN.exec(cell) ?? [];
  if (serialDays !== undefined) {
    const date = getUtcDate(new Date(SERIAL_EPOCH_MS + Number(serialDays) * DAY_MS));
    const minuteOfDay = Math.round(Number(`0.${serialFraction}`) * 1440) % 1440;
    return { date, minuteOfDay: minuteOfDay || null };
  }

  const text = cell.toLowerCase().replace(WEEKDAY_PATTERN, '');
  const [year = '', month = '', day = '', remainder = ''] = splitDateParts(text, dateOrder);
  if (year === '') return null;
  const date = formatDateParts(year, month, day);
  if (!calendarDateSchema.safeParse(date).success) return null;
  return combineDateAndTime(date, remainder.replace(TIME_PREFIX_PATTERN, ''));
}

export function isDateCell(cell: string): boolean {
  return (parseDateCell(cell, 'monthFirst') ?? parseDateCell(cell, 'dayFirst')) !== null;
}
