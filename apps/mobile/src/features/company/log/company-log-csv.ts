import {
  COMPANY_LOG_CSV_COLUMNS,
  companyLogPageSchema,
  MAX_COMPANY_LOG_PAGE_SIZE,
  type CompanyLogFilter,
  type CompanyLogPage,
} from '@drone-pilot/domain/company/company-log';
import { formatCsvHeader, formatCsvRows } from '@drone-pilot/domain/logbook/csv-export';
import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import type { ApiClient } from '../../../api/api-client';

/** Yields the header, the real entries and then the simulator entries, one downloaded page at a time. */
export async function* iterateCompanyLogCsv(
  sendRequest: ApiClient['sendRequest'],
  filter: CompanyLogFilter,
): AsyncGenerator<string> {
  yield formatCsvHeader(COMPANY_LOG_CSV_COLUMNS);
  for (const isSimulator of [false, true]) {
    let cursor: string | undefined;
    do {
      const page: CompanyLogPage = await sendRequest('/log', {
        query: { ...filter, isSimulator, cursor, limit: MAX_COMPANY_LOG_PAGE_SIZE },
        responseSchema: companyLogPageSchema,
        timeoutMs: MINUTE_MS,
      });
      yield formatCsvRows(COMPANY_LOG_CSV_COLUMNS, page.rows);
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }
}
