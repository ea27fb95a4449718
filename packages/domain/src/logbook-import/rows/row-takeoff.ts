import { latitudeSchema, longitudeSchema } from '../../values/position';
import { parseDateCell, type DateOrder } from '../cells/date-cell';
import { parseCoordinateCell, parsePositionCell, restrictParser } from '../cells/number-cell';
import { parseTimeCell } from '../cells/time-cell';
import type { Takeoff } from '../formats/import-format';
import type { RowReader } from './row-reader';

const parseLatitude = restrictParser(parseCoordinateCell, latitudeSchema);
const parseLongitude = restrictParser(parseCoordinateCell, longitudeSchema);

function readCoordinates({ cells, readOptionalValue }: RowReader): Pick<Takeoff, 'lat' | 'lon'> {
  const { lat, lon } = readOptionalValue('position', parsePositionCell) ?? {
    lat: readOptionalValue('lat', parseLatitude),
    lon: readOptionalValue('lon', parseLongitude),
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
  const minuteOfDay = reader.readOptionalValue('startTime', parseTimeCell) ?? dateTime.minuteOfDay;
  return { date: dateTime.date, minuteOfDay, ...readCoordinates(reader) };
}
