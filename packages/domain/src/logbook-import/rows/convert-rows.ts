import type { FlightLogFields } from '../../logbook/flight-log';
import { idSchema } from '../../values/id';
import { FIELD_SCHEMAS } from '../../sync/record-types';
import { FUTURE_DATE_MESSAGE } from '../../values/time';
import { processInBatches, type BatchOptions } from '../../scheduling/batches';
import type { ImportProblem } from '../import-problem';
import type { ImportedEntry, ParseOptions, ParseResult } from '../parse-options';
import type { ImportAnswers } from '../questions/import-question';
import type { SourceRow, SourceTable } from '../source-table';
import { createEntryIdGenerator } from './entry-id';
import { createFieldSources } from './field-sources';
import { readFields } from './row-fields';
import { createRowReader, type RowReader, type ValueCache } from './row-reader';
import { readTakeoff } from './row-takeoff';

/** A time slice cannot end within a batch, and conversion is the slowest work for each row. */
const BATCH_SIZE = 10;

const ID_FIELDS = ['id', 'droneId', 'checklistRunId', 'companyId'] as const;

const EXTRA_CELLS_MESSAGE =
  'This row has more cells than the header. Put quotation marks around text that contains the separator, with no space before the first one.';

function validateFields(
  reader: RowReader,
  fields: FlightLogFields,
  currentDate: string,
): FlightLogFields | null {
  if (fields.date > currentDate) reader.reportProblem('date', FUTURE_DATE_MESSAGE);
  for (const field of ID_FIELDS) {
    const id = reader.cells[field]?.toLowerCase();
    if (id === undefined || idSchema.safeParse(id).success) continue;
    reader.reportProblem(field, "This isn't an ID from this app. Clear the cell.");
  }
  // An unreadable cell would cause further, misleading issues, such as PIC time above a total of 0.
  if (reader.problems.length > 0) return null;

  const result = FIELD_SCHEMAS.log.safeParse(fields);
  for (const { path, message } of result.error?.issues ?? []) {
    reader.reportProblem(path[0] as keyof FlightLogFields, message);
  }
  return result.data ?? null;
}

/** Converts each of `rows` to either one entry or at least one error. */
export async function convertRows(
  table: SourceTable,
  rows: SourceRow[],
  answers: ImportAnswers,
  options: ParseOptions,
  batchOptions: BatchOptions,
): Promise<Pick<ParseResult, 'entries' | 'errors' | 'appliedDefaultNames'>> {
  const sources = createFieldSources(table, answers, options);
  const generateEntryId = createEntryIdGenerator();
  const valueCache: ValueCache = {};
  const entries: ImportedEntry[] = [];
  const errors: ImportProblem[] = [];

  function readEntry(reader: RowReader): ImportedEntry | null {
    const takeoff = readTakeoff(reader, answers.dateOrder);
    if (!takeoff) return null;
    const date = table.format.getLocalDate?.(takeoff) ?? takeoff.date;
    const input = readFields(reader, { ...takeoff, date }, entries.length, sources);
    const fields = validateFields(reader, input, options.currentDate);
    if (!fields) return null;
    const id = generateEntryId({ cells: reader.cells, takeoff, totalMinutes: fields.totalMinutes });
    return { id, ...fields };
  }

  function convertRow(row: SourceRow): void {
    if (row.hasExtraCells) {
      errors.push({ rowNumber: row.rowNumber, columnName: null, message: EXTRA_CELLS_MESSAGE });
      return;
    }
    const reader = createRowReader(table, row, valueCache);
    const entry = readEntry(reader);
    if (entry) entries.push(entry);
    else errors.push(...reader.problems);
  }

  await processInBatches(rows, (batch) => batch.forEach(convertRow), batchOptions, BATCH_SIZE);
  return { entries, errors, appliedDefaultNames: [...sources.appliedDefaultNames] };
}
