import { entries, median, only } from 'remeda';
import {
  hasPaddedClocks,
  parseHeaderUnits,
  parseTwoPartClock,
  type ClockUnit,
  type DurationFormat,
  type DurationUnit,
  type DurationUnits,
} from '../cells/duration-cell';
import { parseNumberCell } from '../cells/number-cell';
import { DURATION_FIELDS, type DurationField } from '../import-fields';
import { findColumn, getColumnName, type SourceTable } from '../source-table';
import type { ImportQuestion, SampleCell } from './import-question';
import { sampleColumn, type QuestionSource } from './sample-column';

/** The range of the median entry of a drone logbook. A median in two ranges is ambiguous. */
const MEDIAN_RANGES: Record<DurationUnit, [minimum: number, maximum: number]> = {
  hours: [0, 8],
  minutes: [1, 480],
  seconds: [150, Infinity],
};

/** A median from 2:00 to 24:00 is plausible both as h:mm and as m:ss. */
const AMBIGUOUS_CLOCK_RANGE = { minimum: 2, maximum: 24 };

/** Returns the units that the header of `field` or the format states. */
function getStatedUnits(table: SourceTable, field: DurationField): Partial<DurationUnits> {
  return { ...table.format.durationUnits, ...parseHeaderUnits(getColumnName(table, field) ?? '') };
}

function isPaddedColumn(table: SourceTable, field: DurationField): boolean {
  const column = findColumn(table, field);
  return !!column && hasPaddedClocks(column.name, column.sampleCells);
}

/** Under "mm:ss", a padded 0:45:00 is 45 seconds if 0:45 was typed, and otherwise 45 minutes. */
function getCertainUnits(table: SourceTable, field: DurationField): Partial<DurationUnits> {
  const { numberUnit, clockUnit } = getStatedUnits(table, field);
  const isUncertain = clockUnit === 'minutes' && isPaddedColumn(table, field);
  return { numberUnit, clockUnit: isUncertain ? undefined : clockUnit };
}

/** `answers` supplies the units that are not certain. */
export function getDurationFormat(
  table: SourceTable,
  field: DurationField,
  answers: DurationUnits,
): DurationFormat {
  const { numberUnit = answers.numberUnit, clockUnit = answers.clockUnit } = getCertainUnits(
    table,
    field,
  );
  return { numberUnit, clockUnit, isPadded: isPaddedColumn(table, field) };
}

/** Collects positive amounts from the columns whose unit `unitName` is not certain. */
async function collectAmounts(
  source: QuestionSource,
  unitName: keyof DurationUnits,
): Promise<{ amounts: number[]; sample?: SampleCell }> {
  const amounts: number[] = [];
  let sample: SampleCell | undefined;
  for (const field of DURATION_FIELDS) {
    if (getCertainUnits(source.table, field)[unitName]) continue;
    const isPadded = isPaddedColumn(source.table, field);
    const column = await sampleColumn(source, field, (cell) => {
      const amount =
        unitName === 'numberUnit' ? parseNumberCell(cell) : parseTwoPartClock(cell, isPadded);
      return amount !== null && amount > 0 ? amount : null;
    });
    amounts.push(...column.values);
    sample ??= column.sample;
  }
  return { amounts, sample };
}

/** `totalUnit` is the stated unit of the flight time. PIC time usually has the same one. */
function suggestNumberUnit(amounts: number[], totalUnit?: DurationUnit): DurationUnit | null {
  const medianAmount = median(amounts) ?? 0;
  const plausibleUnits = entries(MEDIAN_RANGES)
    .filter(([, [minimum, maximum]]) => medianAmount >= minimum && medianAmount <= maximum)
    .map(([unit]) => unit);
  const mayBeDecimalHours = plausibleUnits.includes('hours') && !amounts.every(Number.isInteger);
  if (totalUnit === 'hours' || (totalUnit && !mayBeDecimalHours)) return totalUnit;
  return only(plausibleUnits) ?? null;
}

/** `totalUnits` are the stated units of the flight time. */
function suggestClockUnit(amounts: number[], totalUnits: Partial<DurationUnits>): ClockUnit | null {
  const medianAmount = median(amounts) ?? 0;
  // No logbook consists mostly of flights of less than a minute.
  if (totalUnits.clockUnit === 'minutes') {
    return amounts.length > 1 && medianAmount < 1 ? null : 'minutes';
  }
  if (medianAmount < AMBIGUOUS_CLOCK_RANGE.minimum) return 'hours';
  if (totalUnits.numberUnit === 'minutes') return 'minutes';
  return medianAmount > AMBIGUOUS_CLOCK_RANGE.maximum ? 'minutes' : null;
}

/** Asks for the unit of a number such as 25 below a header that states none. */
export async function findNumberUnitQuestion(
  source: QuestionSource,
): Promise<ImportQuestion<DurationUnit> | null> {
  const { amounts, sample } = await collectAmounts(source, 'numberUnit');
  const totalUnit = getStatedUnits(source.table, 'totalMinutes').numberUnit;
  return sample ? { sample, suggestedAnswer: suggestNumberUnit(amounts, totalUnit) } : null;
}

/** Asks whether a duration such as 12:34 is h:mm or m:ss. */
export async function findClockUnitQuestion(
  source: QuestionSource,
): Promise<ImportQuestion<ClockUnit> | null> {
  const { amounts, sample } = await collectAmounts(source, 'clockUnit');
  const totalUnits = getStatedUnits(source.table, 'totalMinutes');
  return sample ? { sample, suggestedAnswer: suggestClockUnit(amounts, totalUnits) } : null;
}
