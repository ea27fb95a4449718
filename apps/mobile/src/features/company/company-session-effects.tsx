import { useEffect, type ReactNode } from 'react';
import { usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE } from '../../session/stored-company-status';
import { useUserSession } from '../../session/user-session';
import { getOwnedCompanyId, useServerCompanyStatus } from './company-status';
import { usePendingInviteRedirect } from './invite/pending-invite';
import { getOwnerQueryKey } from './owner/owner-queries';

/** Stores the status for offline use, drops a company's data when access ends and opens an invite. */
export function CompanySessionEffects(): ReactNode {
  const { queryClient } = useUserSession();
  const status = useServerCompanyStatus().data;
  const [, saveStatus] = usePreference(COMPANY_STATUS_PREFERENCE);
  const ownedCompanyId = getOwnedCompanyId(status);

  useEffect(() => {
    if (status) saveStatus(status);
  }, [status, saveStatus]);

  useEffect(() => {
    if (ownedCompanyId === null) return undefined;
    return () => queryClient.removeQueries({ queryKey: getOwnerQueryKey(ownedCompanyId) });
  }, [ownedCompanyId, queryClient]);

  usePendingInviteRedirect();
  return null;
}
