import { forEachObj } from 'remeda';
import type { FlightLogFields } from '../../logbook/flight-log';
import { FIELD_SCHEMAS } from '../../sync/record-types';
import { FUTURE_DATE_MESSAGE } from '../../values/time';
import { processInBatches, type BatchOptions } from '../../scheduling/batches';
import type { ImportField } from '../import-fields';
import { quoteCell, type ImportProblem } from '../import-problem';
import type { ImportedEntry, ParseOptions, ParseResult } from '../parse-options';
import type { ImportAnswers } from '../questions/import-question';
import { getColumnName, type SourceRow, type SourceTable } from '../source-table';
import { createEntryIdGenerator } from './entry-id';
import { createFieldSources } from './field-sources';
import { readEntryTimes } from './row-durations';
import { readFields } from './row-fields';
import { createRowReader, type RowReader, type ValueCache } from './row-reader';
import { readIsSimulator } from './row-simulator';
import { readTakeoff } from './row-takeoff';

/** A time slice cannot end within a batch, and conversion is the slowest work for each row. */
const BATCH_SIZE = 10;

const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the header. Put quotation marks around text that contains the separator, with no space before the first one.';

function validateFields(
  reader: RowReader,
  fields: FlightLogFields,
  currentDate: string,
): FlightLogFields | null {
  if (fields.date > currentDate) reader.reportProblem('date', FUTURE_DATE_MESSAGE);
  // An unreadable cell would cause further, misleading issues, such as PIC time above a total of 0.
  if (reader.problems.length > 0) return null;

  const result = FIELD_SCHEMAS.log.safeParse(fields);
  for (const { path, message } of result.error?.issues ?? []) {
    reader.reportProblem(path[0] as ImportField, message);
  }
  return result.data ?? null;
}

type Conversion = Pick<
  ParseResult,
  'entries' | 'errors' | 'unreadableCells' | 'taggedEntryCount' | 'appliedDefaultNames'
>;

/** Converts each of `rows` to a flight, a simulator session or both, or to at least one error. */
export async function convertRows(
  table: SourceTable,
  rows: SourceRow[],
  answers: ImportAnswers,
  options: ParseOptions,
  batchOptions: BatchOptions,
): Promise<Conversion> {
  const sources = createFieldSources(table, answers, options);
  const generateEntryId = createEntryIdGenerator();
  const valueCache: ValueCache = {};
  const entries: ImportedEntry[] = [];
  const errors: ImportProblem[] = [];
  const unreadableCells: ImportProblem[] = [];
  let taggedEntryCount = 0;

  function readEntries(reader: RowReader): ImportedEntry[] {
    const takeoff = readTakeoff(reader, answers.dateOrder);
    if (!takeoff) return [];
    const date = table.format.getLocalDate?.(takeoff) ?? takeoff.date;
    const isSimulator = readIsSimulator(reader, answers);
    const entryTimes = readEntryTimes(reader, sources.durationSettings, isSimulator);
    const entryFields = entryTimes.flatMap((times) => {
      const input = readFields(reader, { ...takeoff, date }, times, entries.length, sources);
      return validateFields(reader, input, options.currentDate) ?? [];
    });
    if (reader.problems.length > 0) return [];
    return entryFields.map((fields) => ({
      id: generateEntryId({ cells: reader.cells, takeoff, totalMinutes: fields.totalMinutes }),
      ...fields,
    }));
  }

  function convertRow(row: SourceRow): void {
    if (row.hasExtraCells) {
      errors.push({ rowNumber: row.rowNumber, columnName: null, message: EXTRA_CELLS_MESSAGE });
      return;
    }
    const reader = createRowReader(table, row, valueCache);
    const rowEntries = readEntries(reader);
    errors.push(...reader.problems);
    if (rowEntries.length === 0) return;

    entries.push(...rowEntries);
    if (row.cells.companyId !== undefined) taggedEntryCount += rowEntries.length;
    forEachObj(reader.unreadableCells, (cell, field) => {
      const message = `${quoteCell(cell)} isn't a value this app knows, so it goes in the notes.`;
      unreadableCells.push({
        rowNumber: row.rowNumber,
        columnName: getColumnName(table, field),
        message,
      });
    });
  }

  await processInBatches(rows, (batch) => batch.forEach(convertRow), batchOptions, BATCH_SIZE);
  return {
    entries,
    errors,
    unreadableCells,
    taggedEntryCount,
    appliedDefaultNames: [...sources.appliedDefaultNames],
  };
}
