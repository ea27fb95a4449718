import { firstBy, unique } from 'remeda';
import type { YieldControl } from '../scheduling/batches';
import { isDateCell } from './cells/date-cell';
import { getMatchKey } from './cells/match-key';
import { hasContent, parseCsvChunk, type CsvDialect } from './csv-chunks';
import {
  EMPTY_FILE_MESSAGE,
  MAX_COLUMN_COUNT,
  TOO_MANY_COLUMNS_MESSAGE,
  UNSUPPORTED_FILE_MESSAGE,
} from './files/file-limits';
import { collectKnownHeaderKeys } from './formats/detect-format';
import { ImportFileError } from './import-problem';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_NUMBER = 300;
const SAMPLE_ROW_COUNT = 200;

export interface TableColumn {
  index: number;
  /** The header, or "Column 3" if it is empty. */
  name: string;
  /** The non-empty cells of the first rows. */
  sampleCells: string[];
}

export interface TableLayout {
  dialect: CsvDialect;
  /** From 1. It is 0 for a file without a header row. */
  headerRowNumber: number;
  /** The number of cells in the header row, including empty ones. */
  cellCount: number;
  /** The columns that have a header or a sample cell. */
  columns: TableColumn[];
}

interface HeaderScore {
  knownHeaderCount: number;
  textCellCount: number;
}

interface HeaderCandidate extends HeaderScore {
  dialect: CsvDialect;
  rows: string[][];
  rowIndex: number;
}

function scoreHeaderRow(cells: string[], knownHeaderKeys: Set<string>): HeaderScore {
  const textCells = cells.filter((cell) => /^\s*[^\s\d.+-]/.test(cell));
  const knownKeys = textCells.map(getMatchKey).filter((key) => knownHeaderKeys.has(key));
  // Known words also occur in titles and in data, as in "3/7/26,Drone,Night".
  const isHeaderRow = knownKeys.length > 1 && !cells.some(isDateCell);
  const knownHeaderCount = isHeaderRow ? unique(knownKeys).length : 0;
  return { knownHeaderCount, textCellCount: textCells.length };
}

async function listHeaderCandidates(
  csvText: string,
  yieldControl?: YieldControl,
): Promise<HeaderCandidate[]> {
  const knownHeaderKeys = collectKnownHeaderKeys();
  const newline = /\r{0,2}\n|\r/.exec(csvText)?.[0] === '\r' ? '\r' : '\n';
  const maxRowCount = MAX_HEADER_ROW_NUMBER + SAMPLE_ROW_COUNT;
  const candidates: HeaderCandidate[] = [];
  for (const delimiter of DELIMITERS) {
    await yieldControl?.();
    const dialect: CsvDialect = { delimiter, newline };
    const rows = parseCsvChunk(csvText, 0, dialect, maxRowCount).map((row) => row.cells);
    for (const [rowIndex, cells] of rows.slice(0, MAX_HEADER_ROW_NUMBER).entries()) {
      if (!hasContent(cells.slice(1))) continue;
      candidates.push({ dialect, rows, rowIndex, ...scoreHeaderRow(cells, knownHeaderKeys) });
    }
  }
  return candidates;
}

function describeColumns(headers: string[], sampleRows: string[][]): TableColumn[] {
  const columns = headers.flatMap((header, index) => {
    const sampleCells = sampleRows.map((cells) => cells[index]?.trim() ?? '').filter(Boolean);
    if (header === '' && sampleCells.length === 0) return [];
    return { index, name: header || `Column ${index + 1}`, sampleCells };
  });
  if (columns.length <= MAX_COLUMN_COUNT) return columns;
  throw new ImportFileError(TOO_MANY_COLUMNS_MESSAGE);
}

/** Finds the delimiter and the header row: the pair with the most known headers, or the most text. */
export async function detectTableLayout(
  csvText: string,
  yieldControl?: YieldControl,
): Promise<TableLayout> {
  if (!/[^\s,;]/.test(csvText)) throw new ImportFileError(EMPTY_FILE_MESSAGE);
  const candidate = firstBy(
    await listHeaderCandidates(csvText, yieldControl),
    [({ knownHeaderCount }) => knownHeaderCount, 'desc'],
    [({ textCellCount }) => textCellCount, 'desc'],
  );
  const cells = candidate?.rows[candidate.rowIndex]?.map((cell) => cell.trim()) ?? [];
  if (!candidate || cells.join().includes('\0'))
    throw new ImportFileError(UNSUPPORTED_FILE_MESSAGE);

  const isDataRow = candidate.knownHeaderCount === 0 && cells.some(isDateCell);
  const headerRowNumber = isDataRow ? 0 : candidate.rowIndex + 1;
  const sampleRows = candidate.rows.slice(headerRowNumber, headerRowNumber + SAMPLE_ROW_COUNT);
  const columns = describeColumns(isDataRow ? cells.map(() => '') : cells, sampleRows);
  return { dialect: candidate.dialect, headerRowNumber, cellCount: cells.length, columns };
}
