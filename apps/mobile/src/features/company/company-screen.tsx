import type { ReactNode } from 'react';
import { WideLayout } from '../../ui/wide-layout';
import { QueryContent } from '../../ui/status/query-content';
import { CompanyFrame } from './company-frame';
import { useCompanyStatus } from './company-status';
import { CheckoutView } from './joining/checkout-view';
import { NoCompanyView } from './joining/no-company-view';
import { MemberView } from './member-view';
import { OwnerView } from './overview/owner-view';

export function CompanyScreen(): ReactNode {
  const statusQuery = useCompanyStatus();
  if (!statusQuery.data) {
    return (
      <CompanyFrame>
        <QueryContent query={statusQuery}>{() => null}</QueryContent>
      </CompanyFrame>
    );
  }

  const { activeCompany, checkout, requestedCompanies } = statusQuery.data;
  if (activeCompany?.isOwner)
    return (
      <WideLayout>
        <OwnerView company={activeCompany} />
      </WideLayout>
    );
  if (activeCompany) return <MemberView company={activeCompany} />;
  if (checkout) return <CheckoutView checkout={checkout} />;
  return <NoCompanyView requestedCompanies={requestedCompanies} />;
}
