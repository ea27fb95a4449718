import { parseSimulatorCell, parseSimulatorWord } from '../cells/choice-cells';
import type { ImportAnswers } from '../questions/import-question';
import type { RowReader } from './row-reader';

/** The columns in which a pilot who has no Simulator column writes "Simulator". */
const DESCRIPTIVE_FIELDS = ['operationType', 'droneType', 'droneModel', 'locationName'] as const;

export function readIsSimulator(reader: RowReader, answers: ImportAnswers): boolean {
  const isSimulator = reader.readOptionalValue('isSimulator', parseSimulatorCell);
  if (isSimulator !== null) return isSimulator;
  if (reader.unreadableCells.isSimulator) return answers.unknownFlightKind === 'simulator';
  return DESCRIPTIVE_FIELDS.some((field) => parseSimulatorWord(reader.cells[field] ?? ''));
}
