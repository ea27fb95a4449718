import { usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE } from '../../session/stored-company-status';

/** Returns the function that names the company of a tag. It reads the device only. */
export function useCompanyNames(): (companyId: string) => string {
  const [{ data: status }] = usePreference(COMPANY_STATUS_PREFERENCE);
  return (companyId) => {
    if (!status) return 'Company';
    const companies = [status.activeCompany, ...status.formerCompanies];
    return companies.find((company) => company?.id === companyId)?.name ?? 'Former company';
  };
}
