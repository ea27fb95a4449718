import { parseDateCell, type DateOrder } from '../cells/date-cell';
import { parseCoordinateCell, parsePositionCell } from '../cells/number-cell';
import { parseTimeCell } from '../cells/time-cell';
import type { Takeoff } from '../formats/import-format';
import type { RowReader } from './row-reader';

export function readMinuteOfDay(reader: RowReader, field: 'startTime' | 'endTime'): number | null {
  return reader.readValue(field, parseTimeCell, 'a time of day like 13:45 or 1:45 PM');
}

function readCoordinates({ cells, readValue }: RowReader): Pick<Takeoff, 'lat' | 'lon'> {
  const { lat, lon } = readValue(
    'position',
    parsePositionCell,
    'a position like 37.62, -122.38',
  ) ?? {
    lat: readValue('lat', parseCoordinateCell, 'a latitude like 37.62'),
    lon: readValue('lon', parseCoordinateCell, 'a longitude like -122.38'),
  };
  // A drone records 0, 0 without a GPS fix. An exported entry, which has an ID, is kept as it is.
  const lacksGpsFix = lat === 0 && lon === 0 && cells.id === undefined;
  return lacksGpsFix ? { lat: null, lon: null } : { lat, lon };
}

/** Reads when and where the flight started. Returns null, with a problem, without a valid date. */
export function readTakeoff(reader: RowReader, dateOrder: DateOrder): Takeoff | null {
  const dateTime = reader.readValue(
    'date',
    (cell) => parseDateCell(cell, dateOrder),
    'a date like 2026-03-07 or Mar 7, 2026',
  );
  if (!dateTime) {
    reader.reportProblem('date', 'The date is missing.');
    return null;
  }
  const minuteOfDay = readMinuteOfDay(reader, 'startTime') ?? dateTime.minuteOfDay;
  return { date: dateTime.date, minuteOfDay, ...readCoordinates(reader) };
}
