import { parseBooleanWord } from '../cells/choice-cells';
import {
  hasAmbiguousSeparator,
  isClockLabeledAsMinutes,
  parseDurationCell,
  type DurationUnits,
} from '../cells/duration-cell';
import { parseNumberCell } from '../cells/number-cell';
import type { DurationField } from '../import-fields';
import type { RowReader } from './row-reader';
import { readMinuteOfDay } from './row-takeoff';

/** A longer interval across midnight is more likely a time without its PM, as in 11:30 to 1:15. */
const MAX_OVERNIGHT_MINUTES = 360;

/** A longer interval is more likely a start time without its PM, as in 1:00 to 2:30 PM. */
const MAX_SAME_DAY_MINUTES = 720;

export interface DurationSettings {
  unitsByField: Record<DurationField, DurationUnits>;
  /** If false, the flight time is the interval from the start time to the end time. */
  hasTotalColumn: boolean;
  /** The field that receives the whole flight time, in a file without PIC time. */
  creditedField: DurationField | null;
}

function describeExpectedDuration(units: DurationUnits, cell = ''): string {
  if (hasAmbiguousSeparator(cell, units.numberUnit)) {
    return 'clear, because its separator could mark decimals or thousands. Write it like 1.2 or 1200';
  }
  return isClockLabeledAsMinutes(cell)
    ? 'clear, because it could be hours and minutes, or minutes and seconds. Write it like 1h 30m or 1m 30s'
    : 'a time like 25, 1:30, 1h 30m or 1.5 h';
}

function readElapsedMinutes(reader: RowReader): number | null {
  const startMinute = readMinuteOfDay(reader, 'startTime');
  const endMinute = readMinuteOfDay(reader, 'endTime');
  if (startMinute === null || endMinute === null) return null;
  if (endMinute - startMinute > MAX_SAME_DAY_MINUTES) {
    reader.reportProblem(
      'startTime',
      'This is over 12 hours before the end time. Check AM and PM.',
    );
  }
  if (endMinute >= startMinute) return endMinute - startMinute;
  const overnightMinutes = endMinute + 24 * 60 - startMinute;
  if (overnightMinutes > MAX_OVERNIGHT_MINUTES) {
    reader.reportProblem('endTime', 'The end time is before the start time.');
  }
  return overnightMinutes;
}

function readRecordedMinutes({ cells, readValue }: RowReader, units: DurationUnits): number | null {
  const expectedValue = describeExpectedDuration(units, cells.totalMinutes);
  const minutes = readValue(
    'totalMinutes',
    (cell) => parseDurationCell(cell, units),
    expectedValue,
  );
  const hours = readValue('wholeHours', parseNumberCell, 'a number of hours');
  return hours === null ? minutes : Math.round(hours * 60) + (minutes ?? 0);
}

function readTotalMinutes(reader: RowReader, settings: DurationSettings): number {
  const minutes = settings.hasTotalColumn
    ? readRecordedMinutes(reader, settings.unitsByField.totalMinutes)
    : readElapsedMinutes(reader);
  const field = settings.hasTotalColumn ? 'totalMinutes' : 'endTime';
  if (minutes === null) reader.reportProblem(field, 'The flight time is missing.');
  if (minutes === 0) reader.reportProblem(field, 'The flight time is zero.');
  return minutes ?? 0;
}

/** "Yes" in a PIC column stands for the whole flight. */
function readPicMinutes(
  { cells, readValue }: RowReader,
  settings: DurationSettings,
  field: DurationField,
  totalMinutes: number,
): number {
  if (field === settings.creditedField) return totalMinutes;
  const units = settings.unitsByField[field];
  const value = readValue(
    field,
    (cell) => parseDurationCell(cell, units) ?? parseBooleanWord(cell),
    describeExpectedDuration(units, cells[field]),
  );
  return value === true ? totalMinutes : value || 0;
}

export function readDurations(
  reader: RowReader,
  settings: DurationSettings,
): Record<DurationField, number> {
  const totalMinutes = readTotalMinutes(reader, settings);
  return {
    totalMinutes,
    picMinutes: readPicMinutes(reader, settings, 'picMinutes', totalMinutes),
    remotePicMinutes: readPicMinutes(reader, settings, 'remotePicMinutes', totalMinutes),
  };
}
