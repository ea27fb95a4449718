import type { ImportFormat } from './import-format';

/** Each row is one sample of a single flight. */
export const AIRDATA_TELEMETRY_FORMAT: ImportFormat = {
  name: 'AirData telemetry',
  signatures: [['time(millisecond)', 'datetime(utc)']],
  headersByField: {},
  refusalMessage:
    "This is AirData's telemetry for a single flight, not a logbook. In AirData, export your flight list as CSV, with one row for each flight, and choose that file.",
};
