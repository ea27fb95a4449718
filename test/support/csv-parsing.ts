import { parseLogbookCsv } from '@drone-pilot/domain/logbook-import/parse-logbook-csv';
import type { ParseOptions } from '@drone-pilot/domain/logbook-import/parse-options';
import { TEST_TIMESTAMP } from './test-clock';

/** Parses the file that consists of `lines`, on the date of TEST_TIMESTAMP. */
export function parseCsvLines(lines: string[], options: Partial<ParseOptions> = {}) {
  return parseLogbookCsv(lines.join('\n'), {
    currentDate: TEST_TIMESTAMP.slice(0, 10),
    ...options,
  });
}
