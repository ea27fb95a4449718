import Papa from 'papaparse';
import { formatBatteryCell } from '../batteries/battery-cells';
import { DRONE_TYPE_LABELS } from '../fleet/drone';
import { OPERATION_TYPE_LABELS, type FlightLog } from './flight-log';
import type { SharedFlightLog } from './shared-flight-log';

export interface CsvColumn<Row> {
  header: string;
  getValue: (row: Row) => string | number | null;
}

/** Excel reads a file without this byte order mark in a legacy encoding. */
const UTF8_BOM = '\uFEFF';
const LINE_BREAK = '\r\n';

/**
 * Text that a spreadsheet would evaluate gets a leading apostrophe. Text that already has such
 * apostrophes gets one more, so that removing one always restores the original.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

/** The columns that a company's export also has. */
export const SHARED_CSV_COLUMNS: CsvColumn<SharedFlightLog>[] = [
  { header: 'Date', getValue: (entry) => entry.date },
  { header: 'Start Time', getValue: (entry) => entry.startTime },
  { header: 'Location', getValue: (entry) => entry.locationName },
  { header: 'Latitude', getValue: (entry) => entry.lat },
  { header: 'Longitude', getValue: (entry) => entry.lon },
  { header: 'Drone Model', getValue: (entry) => entry.droneModel },
  { header: 'Drone Type', getValue: (entry) => DRONE_TYPE_LABELS[entry.droneType] },
  { header: 'Registration', getValue: (entry) => entry.registration },
  { header: 'Total (min)', getValue: (entry) => entry.totalMinutes },
  { header: 'PIC (min)', getValue: (entry) => entry.picMinutes },
  { header: 'Remote PIC (min)', getValue: (entry) => entry.remotePicMinutes },
  { header: 'Flights', getValue: (entry) => entry.flightCount },
  { header: 'Operation Type', getValue: (entry) => OPERATION_TYPE_LABELS[entry.operationType] },
  { header: 'Certificate Number', getValue: (entry) => entry.certificateNumber },
  { header: 'Crew Size', getValue: (entry) => entry.crewSize },
  { header: 'Simulator', getValue: (entry) => formatBoolean(entry.isSimulator) },
  { header: 'Night', getValue: (entry) => formatBoolean(entry.isNight) },
  { header: 'Job Reference', getValue: (entry) => entry.jobReference },
  { header: 'Authorization Reference', getValue: (entry) => entry.authorizationReference },
  { header: 'Notes', getValue: (entry) => entry.notes },
  { header: 'Entry ID', getValue: (entry) => entry.id },
  { header: 'Drone ID', getValue: (entry) => entry.droneId },
  { header: 'Checklist Run ID', getValue: (entry) => entry.checklistRunId },
  { header: 'Company ID', getValue: (entry) => entry.companyId },
  { header: 'Created At', getValue: (entry) => entry.createdAt },
];

/** The column of a private field belongs here, after the shared ones. */
export const LOGBOOK_CSV_COLUMNS: CsvColumn<FlightLog>[] = [
  ...SHARED_CSV_COLUMNS,
  { header: 'Batteries', getValue: (entry) => formatBatteryCell(entry.batteryUses, 'name') },
  {
    header: 'Battery Flights',
    getValue: (entry) => formatBatteryCell(entry.batteryUses, 'flightCount'),
  },
  {
    header: 'Battery Minutes',
    getValue: (entry) => formatBatteryCell(entry.batteryUses, 'minutes'),
  },
  { header: 'Battery IDs', getValue: (entry) => formatBatteryCell(entry.batteryUses, 'batteryId') },
];

/** Formats the start of a CSV file: the byte order mark and the header line. */
export function formatCsvHeader<Row>(columns: CsvColumn<Row>[]): string {
  return UTF8_BOM + Papa.unparse([columns.map((column) => column.header)]) + LINE_BREAK;
}

/** Formats `rows` as terminated lines, so that the results for several pages can be concatenated. */
export function formatCsvRows<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  if (rows.length === 0) return '';
  const cells = rows.map((row) => columns.map((column) => column.getValue(row)));
  return Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN, newline: LINE_BREAK }) + LINE_BREAK;
}
