import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppServices } from '../../../app-services';
import { syncBeforeExport } from '../../../session/sync-before-export';
import { useUserSession } from '../../../session/user-session';
import { useCompanyRequest } from '../owner/owner-queries';
import { iterateCompanyLogCsv } from './company-log-csv';

/** Shares the real and then the simulator entries that match a filter as one CSV file. */
export function useCompanyLogExport(
  companyId: string,
): UseMutationResult<void, Error, CompanyLogFilter> {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  const sendRequest = useCompanyRequest(companyId);
  return useMutation({
    meta: { errorTitle: "Couldn't export" },
    async mutationFn(filter) {
      if (!(await syncBeforeExport(session))) return;
      const fileName = `company-log-${getLocalDate(clock.getCurrentTime())}.csv`;
      await documents.shareCsvChunks(fileName, iterateCompanyLogCsv(sendRequest, filter));
    },
  });
}
