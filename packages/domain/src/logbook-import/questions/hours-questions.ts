// The questions that decide which cells count as flight time and which as simulator time.
import { only, unique } from 'remeda';
import { parseSimulatorCell } from '../cells/choice-cells';
import { parseDurationCell, type DurationUnits } from '../cells/duration-cell';
import { parseNumberCell } from '../cells/number-cell';
import { isPlaceholderCell } from '../cells/placeholder-cell';
import { getDurationFormat } from './duration-questions';
import type { ImportQuestions } from './import-question';
import { sampleColumn, type QuestionSource } from './sample-column';

/** Asks whether "Hours" beside "Minutes" is part of the flight time. It may be billed hours. */
export async function findWholeHoursQuestion(
  source: QuestionSource,
): Promise<ImportQuestions['wholeHours']> {
  const { sample } = await sampleColumn(
    source,
    'wholeHours',
    (cell) => parseNumberCell(cell) || null,
  );
  return sample ? { sample, suggestedAnswer: 'added' } : null;
}

/** Asks whether a row's flight time includes its simulator time. Equal times suggest that it does. */
export async function findSimulatorTimeQuestion(
  source: QuestionSource,
  units: DurationUnits,
): Promise<ImportQuestions['simulatorTime']> {
  const flightFormat = getDurationFormat(source.table, 'totalMinutes', units);
  const simulatorFormat = getDurationFormat(source.table, 'simulatorMinutes', units);
  const { values, sample } = await sampleColumn(source, 'simulatorMinutes', (cell, cells) => {
    const simulatorMinutes = parseDurationCell(cell, simulatorFormat);
    if (!simulatorMinutes) return null;
    // The start and end times of a row with simulator time are usually those of the session.
    if (source.table.columnMapping.totalMinutes === undefined && cells.endTime) return 'included';
    const flightMinutes = parseDurationCell(cells.totalMinutes ?? '0', flightFormat);
    if (!flightMinutes) return null;
    return flightMinutes === simulatorMinutes ? 'included' : 'separate';
  });
  return sample ? { sample, suggestedAnswer: only(unique(values)) ?? null } : null;
}

/** Asks about a word in the Simulator column that is neither yes nor no, such as a product name. */
export async function findFlightKindQuestion(
  source: QuestionSource,
): Promise<ImportQuestions['unknownFlightKind']> {
  const { sample } = await sampleColumn(source, 'isSimulator', (cell) =>
    parseSimulatorCell(cell) === null && !isPlaceholderCell(cell) ? cell : null,
  );
  return sample ? { sample, suggestedAnswer: 'real' } : null;
}
