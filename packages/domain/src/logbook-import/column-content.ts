import { isEmpty, sum } from 'remeda';
import {
  parseBooleanWord,
  parseDroneTypeCell,
  parseOperationTypeCell,
  parseSimulatorCell,
  parseSimulatorWord,
} from './cells/choice-cells';
import { parseHeaderUnits } from './cells/duration-cell';
import { getMatchKey } from './cells/match-key';
import { parseNumberCell } from './cells/number-cell';
import { parseTimeCell } from './cells/time-cell';
import type { ImportField } from './import-fields';
import { isMonotonicTotal } from './running-total';
import type { TableColumn } from './table-layout';

function isPicTimeCell(cell: string): boolean {
  return /^[-\d.,:#]/.test(cell) || parseBooleanWord(cell) !== null;
}

/** For the headers with several meanings: "PIC" may hold names, and "Type" anything. */
const CELL_PREDICATES: Partial<Record<ImportField, (cell: string) => boolean>> = {
  picMinutes: isPicTimeCell,
  remotePicMinutes: isPicTimeCell,
  pilotName: (cell) => !isPicTimeCell(cell),
  droneType: (cell) => parseDroneTypeCell(cell) !== null,
  operationType: (cell) => parseOperationTypeCell(cell) !== null,
  startTime: (cell) => parseTimeCell(cell) !== null,
  endTime: (cell) => parseTimeCell(cell) !== null,
};

/** Returns "duration" for both "Duration (h)" and "Duration (min)". */
function removeUnit(header: string): string {
  return getMatchKey(header).replace(/(hours?|hrs?|h|minutes?|mins?|m)$/, '');
}

function parseNumbers({ sampleCells }: TableColumn): number[] {
  return sampleCells.flatMap((cell) => parseNumberCell(cell) ?? []);
}

/** True for a pair such as "Hours,Minutes" that holds 1 and 15 for 75 minutes, not 1.25 and 75. */
function isSplitDuration(hoursColumn: TableColumn, minutesColumn: TableColumn): boolean {
  const isPair =
    hoursColumn.index + 1 === minutesColumn.index &&
    ['', removeUnit(hoursColumn.name)].includes(removeUnit(minutesColumn.name)) &&
    parseHeaderUnits(hoursColumn.name).numberUnit === 'hours' &&
    parseHeaderUnits(minutesColumn.name).numberUnit === 'minutes';
  const hours = parseNumbers(hoursColumn);
  const hasEqualDuration = sum(hours) * 60 === sum(parseNumbers(minutesColumn));
  return isPair && hours.length > 0 && hours.every(Number.isInteger) && !hasEqualDuration;
}

/** A "Sim" column holds either times or flags, such as Yes or 1. */
function containsSimulatorTime({ name, sampleCells }: TableColumn): boolean {
  if (/time/i.test(name) || !isEmpty(parseHeaderUnits(name))) return true;
  return sampleCells.some((cell) => /^[\d.:]/.test(cell) && parseSimulatorCell(cell) === null);
}

/** Judges by the sample cells. `totalColumn` is the flight time column, if one is mapped. */
export function canHoldField(
  column: TableColumn,
  field: ImportField,
  allColumns: TableColumn[],
  totalColumn?: TableColumn,
): boolean {
  if (field === 'wholeHours') return !!totalColumn && isSplitDuration(column, totalColumn);
  if (field === 'simulatorMinutes') return containsSimulatorTime(column);
  if (field === 'totalMinutes') {
    return !isMonotonicTotal(column) && !allColumns.some((other) => isSplitDuration(column, other));
  }
  if (field === 'isSimulator' && /type/i.test(column.name)) {
    return column.sampleCells.some(parseSimulatorWord);
  }
  const isValidCell = CELL_PREDICATES[field];
  return !isValidCell || column.sampleCells.length === 0 || column.sampleCells.some(isValidCell);
}
