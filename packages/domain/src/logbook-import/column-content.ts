import { sum } from 'remeda';
import { parseBooleanWord, parseDroneTypeCell, parseOperationTypeCell } from './cells/choice-cells';
import { parseHeaderUnits } from './cells/duration-cell';
import { parseNumberCell } from './cells/number-cell';
import { parseTimeCell } from './cells/time-cell';
import type { ImportField } from './import-fields';
import { isMonotonicTotal } from './running-total';
import type { TableColumn } from './table-layout';

function isPicTimeCell(cell: string): boolean {
  return /^[-\d.,:#]/.test(cell) || parseBooleanWord(cell) !== null;
}

/** For the headers with several meanings: "PIC" or "Crew" may hold names, and "Type" anything. */
const CELL_PREDICATES: Partial<Record<ImportField, (cell: string) => boolean>> = {
  picMinutes: isPicTimeCell,
  remotePicMinutes: isPicTimeCell,
  crewSize: (cell) => parseNumberCell(cell) !== null,
  droneType: (cell) => parseDroneTypeCell(cell) !== null,
  operationType: (cell) => parseOperationTypeCell(cell) !== null,
  startTime: (cell) => parseTimeCell(cell) !== null,
  endTime: (cell) => parseTimeCell(cell) !== null,
};

/** True if the two columns hold 1 and 15 for 75 minutes, rather than 1.25 and 75. */
function isSplitDuration(
  hoursColumn: TableColumn,
  minutesColumn: TableColumn | undefined,
): boolean {
  if (!minutesColumn || parseHeaderUnits(minutesColumn.name).numberUnit !== 'minutes') return false;
  const parseNumbers = ({ sampleCells }: TableColumn): number[] =>
    sampleCells.flatMap((cell) => parseNumberCell(cell) ?? []);
  const hours = parseNumbers(hoursColumn);
  const hasEqualDuration = sum(hours) * 60 === sum(parseNumbers(minutesColumn));
  return hours.length > 0 && hours.every(Number.isInteger) && !hasEqualDuration;
}

/** Judges by the sample cells. `totalColumn` is the flight time column, if one is mapped. */
export function canHoldField(
  column: TableColumn,
  field: ImportField,
  totalColumn?: TableColumn,
): boolean {
  if (field === 'wholeHours') return isSplitDuration(column, totalColumn);
  if (field === 'totalMinutes') return !isMonotonicTotal(column);
  if (field === 'isSimulator' && /type/i.test(column.name)) {
    return column.sampleCells.some((cell) => /^sim/i.test(cell));
  }
  const isValidCell = CELL_PREDICATES[field];
  return !isValidCell || column.sampleCells.length === 0 || column.sampleCells.some(isValidCell);
}
