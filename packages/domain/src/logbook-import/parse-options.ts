import type { Battery } from '../batteries/battery';
import type { FlightLogFields } from '../logbook/flight-log';
import type { BatchOptions } from '../scheduling/batches';
import type { ColumnMapping } from './import-fields';
import type { ImportProblem } from './import-problem';
import type { ImportAnswers, ImportQuestions } from './questions/import-question';
import type { FleetDrone } from './rows/fleet-matcher';
import type { SourceTable } from './source-table';

/** The values for what a file lacks. */
export interface ImportDefaults extends Pick<
  FlightLogFields,
  'droneType' | 'operationType' | 'certificateNumber'
> {
  /** The field that receives the whole flight time. With null, the entries have no PIC time. */
  picField: 'picMinutes' | 'remotePicMinutes' | null;
}

export const STANDARD_DEFAULTS: ImportDefaults = {
  droneType: 'multirotor',
  operationType: 'part107',
  certificateNumber: '',
  picField: null,
};

/** What the pilot decides in the preview. */
export interface ImportChoices {
  /** Replaces the detected mapping. */
  columnMapping?: ColumnMapping;
  answers?: Partial<ImportAnswers>;
  defaults?: Partial<ImportDefaults>;
  /** The elements of `aircraftLabels` that are drones. */
  droneLabels?: string[];
  /** The elements of `pilotNames` whose rows are imported. */
  selectedPilotNames?: string[];
  /** Unless this is true, no entry has a `companyId`, which shares it with that company. */
  keepsCompanyTags?: boolean;
}

export interface ParseOptions extends ImportChoices, BatchOptions {
  /** Today in the device's time zone, YYYY-MM-DD. A later flight date is an error. */
  currentDate: string;
  fleet?: FleetDrone[];
  batteries?: Battery[];
}

/** The same flight has the same `id` in every import. */
export type ImportedEntry = FlightLogFields & { id: string };

export interface ParseResult {
  entries: ImportedEntry[];
  errors: ImportProblem[];
  /** False if no row was converted, because `errors` refuse the file or ask for a choice. */
  isComplete: boolean;
  /** The non-empty rows that are not drone flights, such as titles and totals. */
  skippedRows: ImportProblem[];
  /** The optional cells of `entries` that could not be read. Their text is in the notes. */
  unreadableCells: ImportProblem[];
  /** The number of rows that took a missing date or a ditto mark's value from the row above. */
  filledRowCount: number;
  /** The number of `entries` whose row has a company tag, whether or not it is kept. */
  taggedEntryCount: number;
  /** Null if the file is refused. `errors` then holds the reason. */
  table: SourceTable | null;
  /** Null if parsing stopped before it examined the values. */
  questions: ImportQuestions | null;
  /** The aircraft of a logbook with crewed flights. Empty for any other file. */
  aircraftLabels: string[];
  /** The pilots of a file with several. Empty for any other file. */
  pilotNames: string[];
  /** The defaults that at least one row needs. */
  appliedDefaultNames: (keyof ImportDefaults)[];
}
