import type { Company } from '@drone-pilot/domain/company/company';
import { usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE } from '../../session/stored-company-status';

/** Works offline. Returns null without an active membership, and undefined until the store is read. */
export function useActiveCompany(): Company | null | undefined {
  const [statusQuery] = usePreference(COMPANY_STATUS_PREFERENCE);
  return statusQuery.isPending ? undefined : (statusQuery.data?.activeCompany ?? null);
}
