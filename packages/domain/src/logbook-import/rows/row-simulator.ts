import { parseSimulatorCell } from '../cells/choice-cells';
import type { ImportAnswers } from '../questions/import-question';
import type { RowReader } from './row-reader';

/** The columns in which a pilot who has no Simulator column writes "Sim" or "DJI Simulator". */
const DESCRIPTIVE_FIELDS = ['operationType', 'droneType', 'droneModel', 'locationName'] as const;
const SIMULATOR_NAME_PATTERN = /\bsim(ulator|ulated|ulation)?( flight)?\)?$/i;

export function readIsSimulator(reader: RowReader, answers: ImportAnswers): boolean {
  const isSimulator = reader.readOptionalValue('isSimulator', parseSimulatorCell);
  if (isSimulator !== null) return isSimulator;
  if (reader.unreadableCells.isSimulator) return answers.unknownFlightKind === 'simulator';
  return DESCRIPTIVE_FIELDS.some((field) => SIMULATOR_NAME_PATTERN.test(reader.cells[field] ?? ''));
}
