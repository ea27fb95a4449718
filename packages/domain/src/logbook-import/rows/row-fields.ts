import { parseISO } from 'date-fns/parseISO';
import { entries } from 'remeda';
import type { Battery } from '../../batteries/battery';
import {
  flightLogFieldsSchema,
  type FlightLogFields,
  type OperationType,
} from '../../logbook/flight-log';
import { MINUTE_MS } from '../../values/time';
import { parseNightCell, parseOperationTypeCell, parseSimulatorWord } from '../cells/choice-cells';
import { isDateCell } from '../cells/date-cell';
import { parseIdCell } from '../cells/id-cell';
import { parseNumberCell, restrictParser } from '../cells/number-cell';
import { formatMinuteOfDay } from '../cells/time-cell';
import type { Takeoff } from '../formats/import-format';
import type { CellsByField } from '../import-fields';
import type { ImportDefaults } from '../parse-options';
import { getColumnName, type SourceTable } from '../source-table';
import type { FleetMatcher } from './fleet-matcher';
import { readAircraft } from './row-aircraft';
import { readBatteryUses } from './row-batteries';
import type { EntryTimes } from './row-durations';
import type { RowReader } from './row-reader';

const parseFlightCount = restrictParser(parseNumberCell, flightLogFieldsSchema.shape.flightCount);
const parseCrewSize = restrictParser(parseNumberCell, flightLogFieldsSchema.shape.crewSize);

export interface FieldSources {
  table: SourceTable;
  keepsCompanyTags: boolean;
  unifyModelSpelling: (model: string) => string;
  matchDrone: FleetMatcher;
  batteries: Battery[];
  getDefault: <Name extends keyof ImportDefaults>(name: Name) => ImportDefaults[Name];
}

function joinNotes({ cells, unreadableCells }: RowReader, table: SourceTable): string {
  const { title = '', description, notes } = cells;
  const unreadableLines = entries(unreadableCells).map(
    ([field, cell]) => `${getColumnName(table, field)}: ${cell}`,
  );
  // A title that is only a date adds nothing to the entry.
  return [title && !isDateCell(title) && title, description, notes, ...unreadableLines]
    .filter(Boolean)
    .join('\n');
}

/** The column may also hold "Simulator" or "Real", which `readIsSimulator` reads. */
function readOperationType({ readOptionalValue }: RowReader): OperationType | null {
  const value = readOptionalValue(
    'operationType',
    (cell) => parseOperationTypeCell(cell) ?? parseSimulatorWord(cell),
  );
  return typeof value === 'boolean' ? null : value;
}

/** Returns the ISO 8601 `cell` as `toISOString` formats it, or null if it is invalid. */
function normalizeTimestamp(cell: string): string | null {
  if (new Date(cell).toJSON() === cell) return cell;
  const time = parseISO(cell);
  return Number.isNaN(time.getTime()) ? null : time.toISOString();
}

/** `createdAt` orders the entries of one date: by start time, then by position in the file. */
function getCreatedAt(cells: CellsByField, takeoff: Takeoff, entryIndex: number): string {
  const exportedTimestamp = cells.createdAt && normalizeTimestamp(cells.createdAt);
  if (exportedTimestamp) return exportedTimestamp;
  const takeoffMs = Date.parse(takeoff.date) + (takeoff.minuteOfDay ?? 0) * MINUTE_MS;
  return new Date(takeoffMs + (entryIndex % MINUTE_MS)).toISOString();
}

/** Reads the fields of an entry. They are not validated against their ranges. */
export function readFields(
  reader: RowReader,
  takeoff: Takeoff,
  times: EntryTimes,
  entryIndex: number,
  { table, keepsCompanyTags, unifyModelSpelling, matchDrone, batteries, getDefault }: FieldSources,
): FlightLogFields {
  const { cells, readOptionalValue, readShortText } = reader;
  const { totalMinutes, picMinutes, remotePicMinutes, isSimulator } = times;
  const { droneId, droneModel, droneType, registration } = readAircraft(
    reader,
    matchDrone,
    unifyModelSpelling,
  );
  return {
    date: takeoff.date,
    startTime: takeoff.minuteOfDay === null ? null : formatMinuteOfDay(takeoff.minuteOfDay),
    locationName: readShortText('locationName') ?? '',
    lat: takeoff.lat,
    lon: takeoff.lon,
    droneId,
    droneModel,
    droneType: droneType ?? getDefault('droneType'),
    registration,
    totalMinutes,
    picMinutes,
    remotePicMinutes,
    flightCount: readOptionalValue('flightCount', parseFlightCount) ?? 1,
    operationType: readOperationType(reader) ?? getDefault('operationType'),
    certificateNumber: readShortText('certificateNumber') ?? getDefault('certificateNumber'),
    crewSize: readOptionalValue('crewSize', parseCrewSize) ?? 1,
    isSimulator,
    isNight: readOptionalValue('isNight', parseNightCell) ?? false,
    jobReference: readShortText('jobReference') ?? '',
    authorizationReference: readShortText('authorizationReference') ?? '',
    companyId: keepsCompanyTags ? parseIdCell(cells.companyId) : null,
    checklistRunId: parseIdCell(cells.checklistRunId),
    createdAt: getCreatedAt(cells, takeoff, entryIndex),
    batteryUses: readBatteryUses(reader, batteries),
    // Last, because the reads above collect the unreadable cells.
    notes: joinNotes(reader, table),
  };
}
