import { hasStatusCode } from '@drone-pilot/domain/api/api-error';
import {
  companyOverviewSchema,
  type CompanyOverview,
} from '@drone-pilot/domain/company/company-overview';
import {
  companyDetailsSchema,
  type CompanyDetails,
} from '@drone-pilot/domain/company/company-protocol';
import { getLocalDate, MINUTE_MS, SECOND_MS } from '@drone-pilot/domain/values/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiClient } from '../../../api/api-client';
import { useAppServices } from '../../../app-services';
import { useUserSession } from '../../../session/user-session';
import { COMPANY_STATUS_QUERY_KEY } from '../company-status';

/** New requests appear while the owner has the screen open. */
const DETAILS_POLLING_INTERVAL_MS = 15 * SECOND_MS;

/** The key prefix of all data about other pilots. None of it is persisted on the device. */
export function getOwnerQueryKey(companyId: string, ...parts: unknown[]): unknown[] {
  return ['owned-company', companyId, ...parts];
}

/** Returns `sendRequest` for paths below the company. A 403 rechecks whether access has ended. */
export function useCompanyRequest(companyId: string): ApiClient['sendRequest'] {
  const { apiClient, queryClient } = useUserSession();
  return async (path, request) => {
    try {
      return await apiClient.sendRequest(`/companies/${companyId}${path}`, request);
    } catch (error) {
      if (hasStatusCode(error, 403)) {
        await queryClient.invalidateQueries({ queryKey: COMPANY_STATUS_QUERY_KEY });
      }
      throw error;
    }
  };
}

export function useCompanyDetails(companyId: string): UseQueryResult<CompanyDetails> {
  const sendRequest = useCompanyRequest(companyId);
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'details'),
    queryFn: () => sendRequest('', { responseSchema: companyDetailsSchema }),
    refetchInterval: DETAILS_POLLING_INTERVAL_MS,
  });
}

export function useCompanyOverview(companyId: string): UseQueryResult<CompanyOverview> {
  const { clock } = useAppServices();
  const sendRequest = useCompanyRequest(companyId);
  return useQuery({
    queryKey: getOwnerQueryKey(companyId, 'overview'),
    queryFn: () =>
      sendRequest('/overview', {
        query: { currentDate: getLocalDate(clock.getCurrentTime()) },
        responseSchema: companyOverviewSchema,
      }),
    refetchInterval: MINUTE_MS,
  });
}
