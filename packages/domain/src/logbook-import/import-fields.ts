import type { BatteryCellName } from '../batteries/battery-cells';

/** The fields that the pilot can assign to a column, in display order. */
export const IMPORT_FIELD_LABELS = {
  date: 'Date',
  totalMinutes: 'Flight time',
  locationName: 'Location',
  droneModel: 'Drone model',
  picMinutes: 'PIC time',
  remotePicMinutes: 'Remote PIC time',
  simulatorMinutes: 'Simulator time',
  notes: 'Notes',
  startTime: 'Start time',
  endTime: 'End time',
  wholeHours: 'Hours, added to the flight time',
  flightCount: 'Number of flights',
  operationType: 'Operation type',
  droneType: 'Drone type',
  droneName: 'Drone nickname',
  droneSerial: 'Drone serial number',
  registration: 'Registration',
  pilotName: "Pilot's name",
  certificateNumber: 'Certificate number',
  crewSize: 'Crew size',
  isSimulator: 'Simulator',
  isNight: 'Night',
  lat: 'Latitude',
  lon: 'Longitude',
  position: 'Latitude and longitude in one cell',
  jobReference: 'Job or case reference',
  authorizationReference: 'Authorization reference',
  title: 'Title, added to the notes',
  description: 'Description, added to the notes',
};

export type AssignableField = keyof typeof IMPORT_FIELD_LABELS;

/** Only the app's own export has these. */
type RecordField =
  'id' | 'droneId' | 'checklistRunId' | 'companyId' | 'createdAt' | BatteryCellName;

export type ImportField = AssignableField | RecordField;

/** The column index of each field that the file has. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

/** The trimmed, non-empty cells of one row. */
export type CellsByField = Partial<Record<ImportField, string>>;

export const DURATION_FIELDS = [
  'totalMinutes',
  'picMinutes',
  'remotePicMinutes',
  'simulatorMinutes',
] as const;
export type DurationField = (typeof DURATION_FIELDS)[number];

/** An entry needs a date, and either a flight time or a start and an end time. */
export function hasRequiredColumns(mapping: ColumnMapping): boolean {
  const hasTimeRange = mapping.startTime !== undefined && mapping.endTime !== undefined;
  return mapping.date !== undefined && (mapping.totalMinutes !== undefined || hasTimeRange);
}
