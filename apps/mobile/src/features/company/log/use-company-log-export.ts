import {
  COMPANY_LOG_CSV_COLUMNS,
  companyLogPageSchema,
  MAX_COMPANY_LOG_PAGE_SIZE,
  type CompanyLogFilter,
  type CompanyLogPage,
} from '@drone-pilot/domain/company/company-log';
import { formatCsvHeader, formatCsvRows } from '@drone-pilot/domain/logbook/csv-export';
import { getLocalDate, MINUTE_MS } from '@drone-pilot/domain/values/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../api/api-client';
import { useAppServices } from '../../../app-services';
import { useOwnerRequest } from '../owner/owner-queries';

async function downloadLogCsv(
  sendRequest: ApiClient['sendRequest'],
  filter: CompanyLogFilter,
): Promise<string> {
  const chunks = [formatCsvHeader(COMPANY_LOG_CSV_COLUMNS)];
  for (const isSimulator of [false, true]) {
    let cursor: string | undefined;
    do {
      const page: CompanyLogPage = await sendRequest('/log', {
        query: {
          ...filter,
          isSimulator,
          cursor,
          limit: MAX_COMPANY_LOG_PAGE_SIZE,
        },
        responseSchema: companyLogPageSchema,
        timeoutMs: MINUTE_MS,
      });
      chunks.push(formatCsvRows(COMPANY_LOG_CSV_COLUMNS, page.rows));
      cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined);
  }
  return chunks.join('');
}

/** Shares the real and then the simulator entries that match a filter as one CSV file. */
export function useCompanyLogExport(
  companyId: string,
): UseMutationResult<void, Error, CompanyLogFilter> {
  const { clock, documents } = useAppServices();
  const sendRequest = useOwnerRequest(companyId);
  return useMutation({
    meta: { errorTitle: "Couldn't export" },
    async mutationFn(filter) {
      const fileName = `company-log-${getLocalDate(clock.getCurrentTime())}.csv`;
      await documents.shareCsv(fileName, await downloadLogCsv(sendRequest, filter));
    },
  });
}
