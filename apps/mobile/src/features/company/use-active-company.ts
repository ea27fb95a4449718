import type { Company } from '@drone-pilot/domain/company/company';
import { companyStatusSchema } from '@drone-pilot/domain/company/company-protocol';
import { usePreference } from '../../session/local-queries';

/** The last status from the server. Unlike a persisted query, it does not expire while offline. */
export const COMPANY_STATUS_PREFERENCE = { key: 'company-status', schema: companyStatusSchema };

/** Works offline. Returns null without an active membership, and undefined until the store is read. */
export function useActiveCompany(): Company | null | undefined {
  const [statusQuery] = usePreference(COMPANY_STATUS_PREFERENCE);
  return statusQuery.isPending ? undefined : (statusQuery.data?.activeCompany ?? null);
}
