import { describeRunVisibility } from '@drone-pilot/domain/company/company-run';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE } from '../../session/stored-company-status';
import { Notice } from '../../ui/status/notice';

/** Says that the owner sees a run. It renders nothing if `companyId` is null, or for the owner. */
export function CompanyRunNotice({ companyId }: { companyId: string | null }): ReactNode {
  const company = useCompanyCopy().data?.company;
  const [{ data: status }] = usePreference(COMPANY_STATUS_PREFERENCE);
  const isOwner = status?.activeCompany?.id === companyId && status.activeCompany.isOwner;
  if (companyId === null || isOwner) return null;
  const companyName = company?.id === companyId ? company.name : 'the company';
  return <Notice tone="accent" icon={Users} message={describeRunVisibility(companyName)} />;
}
