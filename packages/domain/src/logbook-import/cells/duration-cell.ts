import { MAX_TOTAL_MINUTES } from '../../logbook/flight-log';
import { parseNumberCell } from './number-cell';

export type DurationUnit = 'hours' | 'minutes' | 'seconds';

/** The unit of the first part of `12:34`: 'hours' for h:mm and 'minutes' for m:ss. */
export type ClockUnit = Exclude<DurationUnit, 'seconds'>;

/** The units of the cells that do not state their own. */
export interface DurationUnits {
  numberUnit: DurationUnit;
  clockUnit: ClockUnit;
}

/** How to read the cells of one duration column. */
export interface DurationFormat extends DurationUnits {
  /** The result of `hasPaddedClocks` for the column. */
  isPadded?: boolean;
}

const SECONDS_PER_UNIT: Record<DurationUnit, number> = { hours: 3600, minutes: 60, seconds: 1 };

/** Few flights are this long, so from 3:00:00 up a cell may be padded in any column. */
const MIN_AMBIGUOUS_HOURS = 3;

/** A spreadsheet pads a typed 23:50 to 23:50:00. */
const TWO_PART_CLOCK_PATTERN = /^(\d*):([0-5]\d)(:00)?$/;
const THREE_PART_CLOCK_PATTERN = /^(\d+):([0-5]\d):([0-5]\d)(?:[.,]\d+)?$/;
const LABELED_PARTS_PATTERN =
  /^(?:([\d.,]+)h(?:ours?|rs?)?)?(?:([\d.,]+)m(?:inutes?|ins?)?)?(?:([\d.,]+)s(?:econds?|ecs?)?)?$/;
/** `1h30` and `12m30` omit the unit of their last part, and `1:30h` is h:mm. */
const IMPLIED_MINUTES_PATTERN = /^(\d+)h(?:ours?|rs?)?([0-5]?\d)$/;
const IMPLIED_SECONDS_PATTERN = /^(\d+)m(?:inutes?|ins?)?([0-5]?\d)$/;
const CLOCK_IN_HOURS_PATTERN = /^(\d+):([0-5]\d)h(?:ours?|rs?)?$/;
const CLOCK_IN_MINUTES_PATTERN = /^\d+:[0-5]\d\s*m/i;
/** `1 312`, `1,312.5` or `1.312,5`: the first separator cannot be a decimal one. */
const GROUPED_NUMBER_PATTERN = /^\d{1,2}(\s\d{3}([.,]\d+)?|,\d{3}\.\d+|\.\d{3},\d+)$/;
const SINGLE_SEPARATOR_PATTERN = /^([1-9]\d?)[.,](\d{3})$/;

/** Parses `12:30` or `12:30:00` to 12.5, in the unit of its first part. */
export function parseTwoPartClock(cell: string, isPadded = false): number | null {
  const [, first, second, zeroSeconds] = TWO_PART_CLOCK_PATTERN.exec(cell) ?? [];
  const hasThreeParts = zeroSeconds && !isPadded && Number(first) < MIN_AMBIGUOUS_HOURS;
  return second === undefined || hasThreeParts ? null : Number(first) + Number(second) / 60;
}

/** True if the column's cells such as `2:30:00` may be a typed 2:30 that a spreadsheet padded. */
export function hasPaddedClocks(header: string, cells: string[]): boolean {
  const clockCells = cells.filter((cell) => /^\d+:/.test(cell));
  const otherCells = clockCells.filter((cell) => !/:\d\d:00$/.test(cell));
  if (otherCells.length === clockCells.length) return false;
  // 1:05:00 is h:mm:ss beside 0:12:34, and also beside 45:10 unless the header says mm:ss.
  const isInMinutes = parseHeaderUnits(header).clockUnit === 'minutes';
  return otherCells.every((cell) => isInMinutes && TWO_PART_CLOCK_PATTERN.test(cell));
}

/** True for `1,200` or `1.200` minutes: both 1.2 and 1200 are valid flight times. */
export function hasAmbiguousSeparator(text: string, unit: DurationUnit): boolean {
  const [, thousands, remainder] = SINGLE_SEPARATOR_PATTERN.exec(text) ?? [];
  if (thousands === undefined) return false;
  return Number(thousands + remainder) * SECONDS_PER_UNIT[unit] <= MAX_TOTAL_MINUTES * 60;
}

/** True for `0:45 min`, which pilots write both for 45 minutes and for 45 seconds. */
export function isClockLabeledAsMinutes(cell: string): boolean {
  return CLOCK_IN_MINUTES_PATTERN.test(cell);
}

/** Returns NaN if `text` is not a number. */
function convertToSeconds(text: string, unit: DurationUnit): number {
  const isAmbiguous = hasAmbiguousSeparator(text, unit);
  // A US spreadsheet writes a typical flight as 1,312 seconds, and no flight lasts 1.312.
  const isGrouped =
    GROUPED_NUMBER_PATTERN.test(text) || (isAmbiguous && unit === 'seconds' && /^\d,/.test(text));
  if (isAmbiguous && !isGrouped) return NaN;
  const amount = parseNumberCell(isGrouped ? text.replace(/\D/, '') : text) ?? NaN;
  return amount * SECONDS_PER_UNIT[unit];
}

/** Rewrites `1 hr. and 30 min` as `1hr30min`, and `1h30` as `1h30m`. */
function normalizeLabeledParts(cell: string): string {
  return cell
    .toLowerCase()
    .replace(/\s*([a-z]+)[.,:]?\s*(?:(?:and|&|,)\s+)?/g, '$1')
    .replace(IMPLIED_MINUTES_PATTERN, '$1h$2m')
    .replace(CLOCK_IN_HOURS_PATTERN, '$1h$2m')
    .replace(IMPLIED_SECONDS_PATTERN, '$1m$2s');
}

/** Parses a `cell` that states its own units, such as `0:12:34` or `1h 30m`, to seconds or NaN. */
export function parseExplicitSeconds(cell: string): number {
  const match =
    THREE_PART_CLOCK_PATTERN.exec(cell) ?? LABELED_PARTS_PATTERN.exec(normalizeLabeledParts(cell));
  if (!match) return NaN;
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return (
    convertToSeconds(hours, 'hours') +
    convertToSeconds(minutes, 'minutes') +
    convertToSeconds(seconds, 'seconds')
  );
}

/** Returns NaN if `cell` is not a duration. */
function parseSeconds(cell: string, { numberUnit, clockUnit, isPadded }: DurationFormat): number {
  if (!/[:hms]/i.test(cell)) return convertToSeconds(cell, numberUnit);
  const clockAmount = parseTwoPartClock(cell, isPadded);
  if (clockAmount === null) return parseExplicitSeconds(cell);
  return Math.round(clockAmount * SECONDS_PER_UNIT[clockUnit]);
}

/**
 * Parses `25`, `0,4`, `1:30`, `0:12:34`, `1.5 h`, `1h30` or `12m 34s` to the nearest whole minute.
 * A duration above zero gives at least 1.
 */
export function parseDurationCell(cell: string, format: DurationFormat): number | null {
  const seconds = parseSeconds(cell, format);
  if (!Number.isFinite(seconds) || seconds < 0) return null;
  return seconds === 0 ? 0 : Math.max(1, Math.round(seconds / 60));
}

/** Returns the units that a header such as "Duration (min)" or "Time (mm:ss)" states. */
export function parseHeaderUnits(header: string): Partial<DurationUnits> {
  const words = header.toLowerCase().replace(/[^a-z]+/g, ' ');
  if (/\bhh? mm\b/.test(words)) return { clockUnit: 'hours' };
  if (/\b(mm? ss|mins? secs?)\b/.test(words)) return { clockUnit: 'minutes' };
  const hasHours = /(hours?|hrs?|\bh)\b/.test(words);
  const hasMinutes = /(minutes?|mins?|\bm)\b/.test(words);
  if (hasHours) return { clockUnit: 'hours', numberUnit: hasMinutes ? undefined : 'hours' };
  if (hasMinutes) return { numberUnit: 'minutes' };
  return /(seconds?|secs?|\bs)\b/.test(words) ? { numberUnit: 'seconds' } : {};
}
