import { parseISO } from 'date-fns/parseISO';
import type { FlightLogFields } from '../../logbook/flight-log';
import { MINUTE_MS } from '../../values/time';
import { parseNightCell, parseOperationTypeCell, parseSimulatorCell } from '../cells/choice-cells';
import { isDateCell } from '../cells/date-cell';
import { parseNumberCell } from '../cells/number-cell';
import { formatMinuteOfDay } from '../cells/time-cell';
import type { Takeoff } from '../formats/import-format';
import type { CellsByField } from '../import-fields';
import type { ImportDefaults } from '../parse-options';
import type { FleetMatcher } from './fleet-matcher';
import { readAircraft } from './row-aircraft';
import { readDurations, type DurationSettings } from './row-durations';
import type { RowReader } from './row-reader';

export interface FieldSources {
  durationSettings: DurationSettings;
  matchDrone: FleetMatcher;
  getDefault: <Name extends keyof ImportDefaults>(name: Name) => ImportDefaults[Name];
}

function joinNotes({ title = '', description, notes }: CellsByField): string {
  // A title that is only a date adds nothing to the entry.
  return [title && !isDateCell(title) && title, description, notes].filter(Boolean).join('\n');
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
  entryIndex: number,
  { durationSettings, matchDrone, getDefault }: FieldSources,
): FlightLogFields {
  const { cells, readValue } = reader;
  const { totalMinutes, picMinutes, remotePicMinutes } = readDurations(reader, durationSettings);
  const { droneId, droneModel, droneType, registration } = readAircraft(reader, matchDrone);
  const operationType = readValue(
    'operationType',
    parseOperationTypeCell,
    'Part 107, Recreational, Public COA, Training or Other',
  );
  return {
    date: takeoff.date,
    startTime: takeoff.minuteOfDay === null ? null : formatMinuteOfDay(takeoff.minuteOfDay),
    locationName: cells.locationName ?? '',
    lat: takeoff.lat,
    lon: takeoff.lon,
    droneId,
    droneModel,
    droneType: droneType ?? getDefault('droneType'),
    registration,
    totalMinutes,
    picMinutes,
    remotePicMinutes,
    flightCount: readValue('flightCount', parseNumberCell, 'a number') ?? 1,
    operationType: operationType ?? getDefault('operationType'),
    certificateNumber: cells.certificateNumber ?? getDefault('certificateNumber'),
    crewSize: readValue('crewSize', parseNumberCell, 'a number') ?? 1,
    isSimulator:
      readValue('isSimulator', parseSimulatorCell, 'Simulator, Real, Yes or No') ?? false,
    isNight: readValue('isNight', parseNightCell, 'Yes or No') ?? false,
    jobReference: cells.jobReference ?? '',
    authorizationReference: cells.authorizationReference ?? '',
    notes: joinNotes(cells),
    companyId: cells.companyId?.toLowerCase() ?? null,
    checklistRunId: cells.checklistRunId?.toLowerCase() ?? null,
    createdAt: getCreatedAt(cells, takeoff, entryIndex),
  };
}
