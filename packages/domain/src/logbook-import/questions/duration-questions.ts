import { entries, median, only } from 'remeda';
import { processInBatches, type YieldControl } from '../../scheduling/batches';
import {
  parseHeaderUnits,
  parseTwoPartClock,
  type ClockUnit,
  type DurationUnit,
  type DurationUnits,
} from '../cells/duration-cell';
import { parseNumberCell } from '../cells/number-cell';
import { DURATION_FIELDS, type DurationField } from '../import-fields';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';
import type { ImportQuestion, SampleCell } from './import-question';

/** The range of the median entry of a drone logbook. A median in two ranges is ambiguous. */
const MEDIAN_RANGES: Record<DurationUnit, [minimum: number, maximum: number]> = {
  hours: [0, 8],
  minutes: [1, 480],
  seconds: [150, Infinity],
};

/** A median from 2:00 to 24:00 is plausible both as h:mm and as m:ss. */
const AMBIGUOUS_CLOCK_RANGE = { minimum: 2, maximum: 24 };

const MAX_SAMPLE_COUNT = 1000;

/** Returns the units that the header of `field` or the format states. */
export function getStatedUnits(table: SourceTable, field: DurationField): Partial<DurationUnits> {
  return { ...table.format.durationUnits, ...parseHeaderUnits(getColumnName(table, field) ?? '') };
}

/** Collects positive amounts from the columns that do not state the unit `unitName`. */
async function collectAmounts(
  table: SourceTable,
  rows: SourceRow[],
  unitName: keyof DurationUnits,
  yieldControl?: YieldControl,
): Promise<{ amounts: number[]; sample?: SampleCell }> {
  const parseAmount = unitName === 'numberUnit' ? parseNumberCell : parseTwoPartClock;
  const amounts: number[] = [];
  let sample: SampleCell | undefined;
  for (const field of DURATION_FIELDS) {
    const columnName = getColumnName(table, field);
    if (columnName === null || getStatedUnits(table, field)[unitName]) continue;
    await processInBatches(
      rows,
      (batch) => {
        if (amounts.length >= MAX_SAMPLE_COUNT) return;
        for (const { rowNumber, cells } of batch) {
          const cell = cells[field] ?? '';
          const amount = parseAmount(cell) ?? 0;
          if (amount <= 0) continue;
          amounts.push(amount);
          sample ??= { rowNumber, columnName, cell };
        }
      },
      { yieldControl },
    );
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

function suggestClockUnit(amounts: number[]): ClockUnit | null {
  const medianAmount = median(amounts) ?? 0;
  if (medianAmount < AMBIGUOUS_CLOCK_RANGE.minimum) return 'hours';
  return medianAmount > AMBIGUOUS_CLOCK_RANGE.maximum ? 'minutes' : null;
}

/** Asks for the unit of a number such as 25 below a header that states none. */
export async function findNumberUnitQuestion(
  table: SourceTable,
  rows: SourceRow[],
  yieldControl?: YieldControl,
): Promise<ImportQuestion<DurationUnit> | null> {
  const { amounts, sample } = await collectAmounts(table, rows, 'numberUnit', yieldControl);
  const totalUnit = getStatedUnits(table, 'totalMinutes').numberUnit;
  return sample ? { sample, suggestedAnswer: suggestNumberUnit(amounts, totalUnit) } : null;
}

/** Asks whether a duration such as 12:34 is h:mm or m:ss. */
export async function findClockUnitQuestion(
  table: SourceTable,
  rows: SourceRow[],
  yieldControl?: YieldControl,
): Promise<ImportQuestion<ClockUnit> | null> {
  const { amounts, sample } = await collectAmounts(table, rows, 'clockUnit', yieldControl);
  return sample ? { sample, suggestedAnswer: suggestClockUnit(amounts) } : null;
}
