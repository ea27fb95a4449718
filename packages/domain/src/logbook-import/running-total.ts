import { reverse } from 'remeda';
import { parseExplicitSeconds, parseHeaderUnits, parseTwoPartClock } from './cells/duration-cell';
import { parseNumberCell } from './cells/number-cell';
import type { TableColumn } from './table-layout';

const TOTAL_HEADER_PATTERN = /^total(?!.*duration)/i;

/** Fewer flight times than this are often in order by chance. */
const MIN_RUNNING_TOTAL_ROW_COUNT = 4;
const MAX_TYPICAL_FLIGHT_HOURS = 8;
const ROUNDING_TOLERANCE = 0.011;

/** Returns the number in `cell`, the hours of a duration such as `1h 30m`, or NaN. */
export function parseAmount(cell: string): number {
  return parseNumberCell(cell) ?? parseTwoPartClock(cell) ?? parseExplicitSeconds(cell) / 3600;
}

function parseAmounts({ sampleCells }: TableColumn): number[] {
  return sampleCells.map(parseAmount).filter((amount) => !Number.isNaN(amount));
}

function listDifferences(amounts: number[]): number[] {
  return amounts.slice(1).map((amount, index) => amount - (amounts[index] ?? 0));
}

function isCumulativeSum(totals: number[], amounts: number[]): boolean {
  const steps = listDifferences(totals);
  const matchingSteps = steps.filter(
    (step, index) => step > 0 && Math.abs(step - (amounts[index + 1] ?? 0)) < ROUNDING_TOLERANCE,
  );
  return matchingSteps.length > Math.max(1, steps.length / 2);
}

/** True for a "Total" column of hours whose sample cells are in ascending or descending order. */
export function isMonotonicTotal(column: TableColumn): boolean {
  const { numberUnit = 'hours' } = parseHeaderUnits(column.name);
  if (!TOTAL_HEADER_PATTERN.test(column.name) || numberUnit !== 'hours') return false;
  const hours = parseAmounts(column);
  const steps = listDifferences(hours);
  const isMonotonic = steps.every((step) => step >= 0) !== steps.every((step) => step <= 0);
  const exceedsOneFlight =
    /h(ou)?rs/i.test(column.name) && Math.max(...hours) > MAX_TYPICAL_FLIGHT_HOURS;
  return isMonotonic && (new Set(hours).size >= MIN_RUNNING_TOTAL_ROW_COUNT || exceedsOneFlight);
}

/**
 * True for a "Total" column that grows by the value of one of `otherColumns` in most sample rows.
 * Unlike `isMonotonicTotal`, it detects a total that restarts for each drone or year.
 */
export function isCumulativeTotal(column: TableColumn, otherColumns: TableColumn[]): boolean {
  if (!TOTAL_HEADER_PATTERN.test(column.name)) return false;
  const totals = parseAmounts(column);
  // The reversed order is that of a sheet with the newest flight first.
  return otherColumns
    .map(parseAmounts)
    .some(
      (amounts) =>
        isCumulativeSum(totals, amounts) || isCumulativeSum(reverse(totals), reverse(amounts)),
    );
}
