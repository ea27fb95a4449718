import {
  companyStatusSchema,
  type CompanyStatus,
} from '@drone-pilot/domain/company/company-protocol';
import { SECOND_MS } from '@drone-pilot/domain/values/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE, reportKnownLeaves } from '../../session/stored-company-status';
import { useUserSession } from '../../session/user-session';

export const COMPANY_STATUS_QUERY_KEY = ['company-status'];

const POLLING_INTERVAL_MS = 3 * SECOND_MS;

interface CompanyStatusResult {
  data: CompanyStatus | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function getOwnedCompanyId(status: CompanyStatus | undefined): string | null {
  return status?.activeCompany?.isOwner ? status.activeCompany.id : null;
}

function isAwaitingServer({ checkout, requestedCompanies }: CompanyStatus): boolean {
  return checkout !== null || requestedCompanies.length > 0;
}

/** With `isPolling`, the query rechecks while a payment or an approval is outstanding. */
export function useServerCompanyStatus({ isPolling = false } = {}): UseQueryResult<CompanyStatus> {
  const { apiClient, store } = useUserSession();
  return useQuery({
    queryKey: COMPANY_STATUS_QUERY_KEY,
    async queryFn() {
      await reportKnownLeaves(store, apiClient);
      return apiClient.sendRequest('/companies/status', { responseSchema: companyStatusSchema });
    },
    refetchInterval: ({ state }) =>
      isPolling && state.data && isAwaitingServer(state.data) ? POLLING_INTERVAL_MS : false,
  });
}

/** The server's status, or the one stored on the device until the server has answered. */
export function useCompanyStatus({ isPolling = false } = {}): CompanyStatusResult {
  const { data, error, refetch } = useServerCompanyStatus({ isPolling });
  const [storedQuery] = usePreference(COMPANY_STATUS_PREFERENCE);
  return { data: data ?? storedQuery.data ?? undefined, error, refetch };
}
