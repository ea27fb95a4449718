import type { ImportFormat } from './import-format';
import { SPREADSHEET_FORMAT } from './spreadsheet';

const CREWED_FLIGHT_HEADERS = [
  ...['SIC', 'Dual Received', 'Approaches', 'Cross Country', 'X-Country'],
  ...['Actual Instrument', 'Simulated Instrument'],
];

/** Any other logbook with a column that only crewed flights need. */
export const CREWED_LOGBOOK_FORMAT: ImportFormat = {
  name: 'Crewed aircraft logbook',
  signatures: CREWED_FLIGHT_HEADERS.map((header) => [header]),
  headersByField: SPREADSHEET_FORMAT.headersByField,
  hasCrewedFlights: true,
};
