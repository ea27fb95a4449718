import { companyFleetSchema, type CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import { MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { COMPANY_COPY_PREFERENCE } from '@drone-pilot/local-store/repositories/company-copy';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAppServices } from '../../app-services';
import { usePreference } from '../../session/local-queries';
import { useCompanyStatus } from './company-status';
import { useCompanyRequest } from './owner/owner-queries';

export const COMPANY_FLEET_QUERY_KEY = ['company-fleet'];

const REFRESH_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Downloads the fleet of the pilot's company. Screens read the result with `useCompanyCopy`. */
export function useCompanyFleetDownload(): UseQueryResult<CompanyCopy> {
  const { clock } = useAppServices();
  const companyId = useCompanyStatus().data?.activeCompany?.id ?? '';
  const sendRequest = useCompanyRequest(companyId);
  return useQuery({
    queryKey: [...COMPANY_FLEET_QUERY_KEY, companyId],
    queryFn: async () => ({
      ...(await sendRequest('/fleet', { responseSchema: companyFleetSchema })),
      receivedAt: clock.getCurrentTime().toISOString(),
    }),
    enabled: companyId !== '',
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
    gcTime: 0,
  });
}

/** Stores each download on the device, and erases the copy when the membership has ended. */
export function useCompanyCopySync(): void {
  const status = useCompanyStatus().data;
  const downloadedCopy = useCompanyFleetDownload().data;
  const [{ data: storedCopy }, saveCopy] = usePreference(COMPANY_COPY_PREFERENCE);
  const isObsolete = status && storedCopy && storedCopy.company.id !== status.activeCompany?.id;

  useEffect(() => {
    if (downloadedCopy) saveCopy(downloadedCopy);
    else if (isObsolete) saveCopy(null);
  }, [downloadedCopy, isObsolete, saveCopy]);
}
