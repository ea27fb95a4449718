import type { DateOrder } from '../cells/date-cell';
import type { DurationUnits } from '../cells/duration-cell';

/** How to read the cells that have more than one meaning. */
export interface ImportAnswers extends DurationUnits {
  dateOrder: DateOrder;
  /** Whether a column of hours is added to the column of minutes beside it. */
  wholeHours: 'added' | 'ignored';
  /** Whether the flight time of a row includes its simulator time. */
  simulatorTime: 'included' | 'separate';
  /** The meaning of a word in the Simulator column that is neither yes nor no. */
  unknownFlightKind: 'simulator' | 'real';
}

export interface SampleCell {
  rowNumber: number;
  columnName: string | null;
  cell: string;
}

export interface ImportQuestion<Answer> {
  /** A cell whose meaning depends on the answer. */
  sample: SampleCell;
  /** The answer that the file suggests. If it is null, the import needs the pilot's answer. */
  suggestedAnswer: Answer | null;
}

/** A question is null if the file does not raise it. */
export type ImportQuestions = {
  [Name in keyof ImportAnswers]: ImportQuestion<ImportAnswers[Name]> | null;
};
