import { keys, omit, omitBy } from 'remeda';
import { getMatchKey } from './cells/match-key';
import { canHoldField } from './column-content';
import type { ImportFormat } from './formats/import-format';
import type { ColumnMapping, ImportField } from './import-fields';
import { quoteCell, type ImportProblem } from './import-problem';
import { isCumulativeTotal, isMonotonicTotal } from './running-total';
import type { TableColumn } from './table-layout';

/** These fields take a column that no other field can hold, so that its words reach the notes. */
const FALLBACK_FIELDS = ['operationType', 'droneType'] as const;

/** Assigns each column to at most one field, by its header and its sample cells. */
export function detectColumnMapping(columns: TableColumn[], format: ImportFormat): ColumnMapping {
  const mapping: ColumnMapping = {};
  // "Date (mm/dd/yy)" also matches "Date".
  let candidates = columns.map((column) => ({
    column,
    matchKeys: [column.name, column.name.split('(')[0] ?? ''].map(getMatchKey),
  }));
  let totalColumn: TableColumn | undefined;

  function mapField(field: ImportField, canHold: (column: TableColumn) => boolean): void {
    const match = (format.headersByField[field] ?? [])
      .map(getMatchKey)
      .flatMap((matchKey) => candidates.filter(({ matchKeys }) => matchKeys.includes(matchKey)))
      .find(({ column }) => canHold(column));
    if (!match || field in mapping) return;
    mapping[field] = match.column.index;
    if (field === 'totalMinutes') totalColumn = match.column;
    candidates = candidates.filter((candidate) => candidate !== match);
  }

  for (const field of keys(format.headersByField)) {
    mapField(field, (column) => canHoldField(column, field, columns, totalColumn));
  }
  for (const field of FALLBACK_FIELDS) mapField(field, () => true);
  const unmappedColumns = candidates.map(({ column }) => column);
  return totalColumn && isCumulativeTotal(totalColumn, unmappedColumns)
    ? omit(mapping, ['totalMinutes'])
    : mapping;
}

/** Moves the column `columnIndex` to `field`. A null `columnIndex` leaves `field` without a column. */
export function assignColumn(
  mapping: ColumnMapping,
  field: ImportField,
  columnIndex: number | null,
): ColumnMapping {
  const otherFields = omitBy(mapping, (index, key) => key === field || index === columnIndex);
  return columnIndex === null ? otherFields : { ...otherFields, [field]: columnIndex };
}

/** Explains why `mapping` lacks a required column. */
export function describeMissingColumn(
  columns: TableColumn[],
  mapping: ColumnMapping,
): ImportProblem {
  const runningTotalName = columns.find(
    (column) => isMonotonicTotal(column) || isCumulativeTotal(column, columns),
  )?.name;
  let message = "Couldn't find a flight time column. Choose the one with each flight's duration.";
  if (mapping.date === undefined) {
    message = "Couldn't find a date column. Choose the one with each flight's date.";
  } else if (runningTotalName !== undefined) {
    message = `${quoteCell(runningTotalName)} looks like a running total. Choose the column with each flight's own time.`;
  }
  return { rowNumber: null, columnName: null, message };
}
