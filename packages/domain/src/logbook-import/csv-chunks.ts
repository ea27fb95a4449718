import Papa from 'papaparse';

/** In UTF-16 code units. It is also the maximum length of one row. */
const CHUNK_LENGTH = 64 * 1024;

export interface CsvDialect {
  delimiter: string;
  /** '\n' also reads CRLF, and a mix of both, because cells are trimmed. */
  newline: '\n' | '\r';
}

interface CsvRow {
  /** Not trimmed. */
  cells: string[];
  hasInvalidQuotes: boolean;
  /** The offset in the text at which the next row starts. */
  endOffset: number;
}

/**
 * Parses up to `maxRowCount` complete rows in the chunk of `csvText` that starts at `startOffset`.
 * Papa Parse's own `chunkSize` takes a substring of all the remaining text for each chunk, which is
 * quadratic on an engine that copies substrings.
 */
export function parseCsvChunk(
  csvText: string,
  startOffset: number,
  dialect: CsvDialect,
  maxRowCount: number,
): CsvRow[] {
  const chunk = csvText.slice(startOffset, startOffset + CHUNK_LENGTH);
  const isLastChunk = startOffset + CHUNK_LENGTH >= csvText.length;
  // Papa Parse removes a leading byte order mark, and its cursor does not count it.
  const baseOffset = chunk.startsWith(Papa.BYTE_ORDER_MARK) ? startOffset + 1 : startOffset;
  const rows: CsvRow[] = [];
  Papa.parse<string[]>(isLastChunk ? chunk + dialect.newline : chunk, {
    ...dialect,
    // The fast mode splits the whole chunk into lines, whatever `maxRowCount` is.
    fastMode: false,
    step({ data, errors, meta }, parser) {
      const endOffset = baseOffset + meta.cursor;
      rows.push({ cells: data, hasInvalidQuotes: errors.length > 0, endOffset });
      if (rows.length > maxRowCount) parser.abort();
    },
  });
  // The last row is empty, incomplete or beyond `maxRowCount`.
  return rows.slice(0, -1);
}

export function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}
