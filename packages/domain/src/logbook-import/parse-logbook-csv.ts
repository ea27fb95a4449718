import type { BatchOptions } from '../scheduling/batches';
import { describeMissingColumn, detectColumnMapping } from './column-mapping';
import { assertFileSize } from './files/file-limits';
import { detectFormat } from './formats/detect-format';
import { hasRequiredColumns } from './import-fields';
import { ImportFileError } from './import-problem';
import type { ParseOptions, ParseResult } from './parse-options';
import { resolveQuestions } from './questions/resolve-questions';
import { convertRows } from './rows/convert-rows';
import { fillDownRows } from './rows/fill-down';
import { selectRows } from './rows/row-selection';
import { readSourceRows, type SourceRow, type SourceTable } from './source-table';
import { detectTableLayout } from './table-layout';

/** The approximate share of the running time that precedes the conversion of the rows. */
const READING_FRACTION = 0.2;

function createResult(overrides: Partial<ParseResult>): ParseResult {
  return {
    entries: [],
    errors: [],
    isComplete: false,
    skippedRows: [],
    unreadableCells: [],
    filledRowCount: 0,
    taggedEntryCount: 0,
    table: null,
    questions: null,
    aircraftLabels: [],
    pilotNames: [],
    appliedDefaultNames: [],
    ...overrides,
  };
}

/** Maps the progress of one phase to the range from `start` to `end`. */
function createPhaseOptions(
  { onProgress, yieldControl }: BatchOptions,
  start: number,
  end: number,
): BatchOptions {
  return { yieldControl, onProgress: (fraction) => onProgress?.(start + fraction * (end - start)) };
}

async function detectTable(csvText: string, options: ParseOptions): Promise<SourceTable> {
  // Each UTF-16 code unit takes at least one byte in the file.
  assertFileSize(csvText.length);
  const layout = await detectTableLayout(csvText, options.yieldControl);
  const format = detectFormat(layout.columns.map((column) => column.name));
  if (format.refusalMessage) throw new ImportFileError(format.refusalMessage);
  const columnMapping = options.columnMapping ?? detectColumnMapping(layout.columns, format);
  return { layout, format, columnMapping };
}

async function parseFlightRows(
  table: SourceTable,
  rows: SourceRow[],
  options: ParseOptions,
): Promise<Partial<ParseResult>> {
  const source = { table, rows, yieldControl: options.yieldControl };
  const { questions, answers, errors } = await resolveQuestions(source, options.answers);
  if (errors.length > 0) return { questions, errors };
  const phaseOptions = createPhaseOptions(options, READING_FRACTION, 1);
  const conversion = await convertRows(table, rows, answers, options, phaseOptions);
  return { ...conversion, questions, isComplete: true };
}

async function parseTable(
  csvText: string,
  table: SourceTable,
  options: ParseOptions,
): Promise<Partial<ParseResult>> {
  if (!hasRequiredColumns(table.columnMapping)) {
    return { errors: [describeMissingColumn(table.layout.columns, table.columnMapping)] };
  }
  const phaseOptions = createPhaseOptions(options, 0, READING_FRACTION);
  const { rows, skippedRows } = await readSourceRows(csvText, table, phaseOptions);
  if (rows.length === 0) throw new ImportFileError('This file has no flights below its header.');
  await fillDownRows(rows, options.yieldControl);

  const selection = await selectRows(table, rows, options);
  const { aircraftLabels, pilotNames, problem } = selection;
  if (problem) return { aircraftLabels, pilotNames, errors: [problem] };
  return {
    aircraftLabels,
    pilotNames,
    skippedRows: skippedRows.concat(selection.skippedRows),
    filledRowCount: selection.rows.filter((row) => row.isFilledDown).length,
    ...(await parseFlightRows(table, selection.rows, options)),
  };
}

/**
 * Converts a logbook in any supported CSV format to valid entries. It awaits `yieldControl` between
 * batches of rows. Invalid content is reported in `errors`, not thrown.
 */
export async function parseLogbookCsv(
  csvText: string,
  options: ParseOptions,
): Promise<ParseResult> {
  try {
    const table = await detectTable(csvText, options);
    return createResult({ table, ...(await parseTable(csvText, table, options)) });
  } catch (error) {
    if (error instanceof ImportFileError) return createResult({ errors: [error.problem] });
    throw error;
  }
}
