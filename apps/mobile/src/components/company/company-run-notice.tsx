import { describeRunVisibility } from '@drone-pilot/domain/company/company-run';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { Notice } from '../../ui/status/notice';

/** Says that the owner will see a run. It renders nothing if `companyId` is null. */
export function CompanyRunNotice({ companyId }: { companyId: string | null }): ReactNode {
  const company = useCompanyCopy().data?.company;
  if (companyId === null) return null;
  const companyName = company?.id === companyId ? company.name : 'the company';
  return <Notice tone="accent" icon={Users} message={describeRunVisibility(companyName)} />;
}
