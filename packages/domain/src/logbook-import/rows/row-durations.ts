import { parseBooleanWord } from '../cells/choice-cells';
import {
  hasAmbiguousSeparator,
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

function describeExpectedDuration(cell: string | undefined, units: DurationUnits): string {
  return hasAmbiguousSeparator(cell ?? '', units.numberUnit)
    ? 'clear, because its separator could mark decimals or thousands. Write it like 1.2 or 1200'
    : 'a time like 25, 1:30 or 1.5 h';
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
  const expectedValue = describeExpectedDuration(cells.totalMinutes, units);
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

export function readDurations(
  reader: RowReader,
  settings: DurationSettings,
): Record<DurationField, number> {
  const totalMinutes = readTotalMinutes(reader, settings);

  /** "Yes" in a PIC column stands for the whole flight. */
  function parsePicCell(cell: string, field: DurationField): number | null {
    const minutes = parseDurationCell(cell, settings.unitsByField[field]);
    if (minutes !== null) return minutes;
    const isPic = parseBooleanWord(cell);
    if (isPic === null) return null;
    return isPic ? totalMinutes : 0;
  }

  function readPicMinutes(field: DurationField): number {
    if (field === settings.creditedField) return totalMinutes;
    const expectedValue = describeExpectedDuration(
      reader.cells[field],
      settings.unitsByField[field],
    );
    return reader.readValue(field, (cell) => parsePicCell(cell, field), expectedValue) ?? 0;
  }

  return {
    totalMinutes,
    picMinutes: readPicMinutes('picMinutes'),
    remotePicMinutes: readPicMinutes('remotePicMinutes'),
  };
}
