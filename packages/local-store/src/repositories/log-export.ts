import {
  formatCsvHeader,
  formatCsvRows,
  LOGBOOK_CSV_COLUMNS,
} from '@drone-pilot/domain/logbook/csv-export';
import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { LocalStore } from '../local-store';
import { iterateLogPages } from './log-repository';

/** Returns the real and simulator entries that match `filter` as the text of a CSV file. */
export async function exportLogbookCsv(
  store: LocalStore,
  filter: LocalLogbookFilter,
): Promise<string> {
  const chunks = [formatCsvHeader(LOGBOOK_CSV_COLUMNS)];
  for await (const page of iterateLogPages(store, filter)) {
    chunks.push(formatCsvRows(LOGBOOK_CSV_COLUMNS, page));
  }
  return chunks.join('');
}
