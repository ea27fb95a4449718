import type { FlightLogFields } from '../../logbook/flight-log';
import { parseBooleanWord } from '../cells/choice-cells';
import {
  hasAmbiguousSeparator,
  isClockLabeledAsMinutes,
  parseDurationCell,
  type DurationFormat,
} from '../cells/duration-cell';
import { parseNumberCell } from '../cells/number-cell';
import { parseTimeCell } from '../cells/time-cell';
import type { DurationField } from '../import-fields';
import type { ImportAnswers } from '../questions/import-question';
import type { RowReader } from './row-reader';

/** A longer interval across midnight is more likely a time without its PM, as in 11:30 to 1:15. */
const MAX_OVERNIGHT_MINUTES = 360;

/** A longer interval is more likely a start time without its PM, as in 1:00 to 2:30 PM. */
const MAX_SAME_DAY_MINUTES = 720;

const EXPECTED_TIME_OF_DAY = 'a time of day like 13:45 or 1:45 PM';

/** The fields of an entry that count toward the totals. */
export type EntryTimes = Pick<
  FlightLogFields,
  'totalMinutes' | 'picMinutes' | 'remotePicMinutes' | 'isSimulator'
>;

export interface DurationSettings {
  answers: ImportAnswers;
  formatsByField: Record<DurationField, DurationFormat>;
  /** If false, the flight time is the interval from the start time to the end time. */
  hasTotalColumn: boolean;
  /** The field that receives the whole flight time, in a file without PIC time. */
  creditedField: DurationField | null;
}

function describeExpectedDuration({ numberUnit }: DurationFormat, cell = ''): string {
  if (hasAmbiguousSeparator(cell, numberUnit)) {
    return 'clear, because its separator could mark decimals or thousands. Write it like 1.2 or 1200';
  }
  return isClockLabeledAsMinutes(cell)
    ? 'clear, because it could be hours and minutes, or minutes and seconds. Write it like 1h 30m or 1m 30s'
    : 'a time like 25, 1:30, 1h 30m or 1.5 h';
}

function readElapsedMinutes(reader: RowReader): number | null {
  const startMinute = reader.readValue('startTime', parseTimeCell, EXPECTED_TIME_OF_DAY);
  const endMinute = reader.readValue('endTime', parseTimeCell, EXPECTED_TIME_OF_DAY);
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

function readRecordedMinutes(
  { cells, readValue }: RowReader,
  settings: DurationSettings,
): number | null {
  const format = settings.formatsByField.totalMinutes;
  const minutes = readValue(
    'totalMinutes',
    (cell) => parseDurationCell(cell, format),
    describeExpectedDuration(format, cells.totalMinutes),
  );
  if (settings.answers.wholeHours === 'ignored') return minutes;
  const hours = readValue('wholeHours', parseNumberCell, 'a number of hours');
  return hours === null ? minutes : Math.round(hours * 60) + (minutes ?? 0);
}

/** "Yes" in a PIC or simulator time column stands for the whole flight time. */
function readOptionalMinutes(
  { readOptionalValue }: RowReader,
  settings: DurationSettings,
  field: DurationField,
  totalMinutes: number,
): number {
  if (field === settings.creditedField) return totalMinutes;
  const value = readOptionalValue(
    field,
    (cell) => parseDurationCell(cell, settings.formatsByField[field]) ?? parseBooleanWord(cell),
  );
  return value === true ? totalMinutes : value || 0;
}

/** Divides a row with both a flight time and a simulator time. The PIC time is the flight's. */
function splitTimes(
  times: EntryTimes,
  simulatorMinutes: number,
  { simulatorTime }: ImportAnswers,
): EntryTimes[] {
  const totalMinutes = times.totalMinutes - (simulatorTime === 'included' ? simulatorMinutes : 0);
  if (totalMinutes <= 0) return [{ ...times, totalMinutes: simulatorMinutes, isSimulator: true }];
  return [
    {
      totalMinutes,
      picMinutes: Math.min(times.picMinutes, totalMinutes),
      remotePicMinutes: Math.min(times.remotePicMinutes, totalMinutes),
      isSimulator: times.isSimulator,
    },
    { totalMinutes: simulatorMinutes, picMinutes: 0, remotePicMinutes: 0, isSimulator: true },
  ];
}

/** Returns the times of a flight, of a simulator session, or of both. */
export function readEntryTimes(
  reader: RowReader,
  settings: DurationSettings,
  isSimulator: boolean,
): EntryTimes[] {
  const flightMinutes = settings.hasTotalColumn
    ? readRecordedMinutes(reader, settings)
    : readElapsedMinutes(reader);
  const simulatorMinutes = readOptionalMinutes(
    reader,
    settings,
    'simulatorMinutes',
    flightMinutes ?? 0,
  );
  const totalMinutes = flightMinutes || simulatorMinutes;
  if (totalMinutes === 0) {
    reader.reportProblem(
      settings.hasTotalColumn ? 'totalMinutes' : 'endTime',
      flightMinutes === null ? 'The flight time is missing.' : 'The flight time is zero.',
    );
  }
  const times = {
    totalMinutes,
    picMinutes: readOptionalMinutes(reader, settings, 'picMinutes', totalMinutes),
    remotePicMinutes: readOptionalMinutes(reader, settings, 'remotePicMinutes', totalMinutes),
    isSimulator: isSimulator || !flightMinutes,
  };
  return flightMinutes && simulatorMinutes
    ? splitTimes(times, simulatorMinutes, settings.answers)
    : [times];
}
