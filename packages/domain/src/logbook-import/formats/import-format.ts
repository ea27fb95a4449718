import type { FlightLogFields } from '../../logbook/flight-log';
import type { DurationUnits } from '../cells/duration-cell';
import type { ImportField } from '../import-fields';

/** Headers are compared by match key. For each field, the first listed header that fits is used. */
export type HeadersByField = Partial<Record<ImportField, string[]>>;

export interface Takeoff extends Pick<FlightLogFields, 'date' | 'lat' | 'lon'> {
  minuteOfDay: number | null;
}

export interface ImportFormat {
  /** Shown to the pilot. */
  name: string;
  /** A file has this format if its header row contains every header of one of these lists. */
  signatures: string[][];
  headersByField: HeadersByField;
  /** Applies to the duration columns whose header states no unit. */
  durationUnits?: DurationUnits;
  /** If true, only the rows of aircraft that the pilot marks as drones are imported. */
  hasCrewedFlights?: boolean;
  /** If set, the file is refused with this message. */
  refusalMessage?: string;
  /** Replaces the default Unicode normalization of each cell. */
  decodeCell?: (cell: string) => string;
  /** Returns the local date of `takeoff`, for a format whose date column is not local. */
  getLocalDate?: (takeoff: Takeoff) => string;
}
