import { useEffect, type ReactNode } from 'react';
import { useLocalMutation, usePreference } from '../../session/local-queries';
import { COMPANY_STATUS_PREFERENCE } from '../../session/stored-company-status';
import { useUserSession } from '../../session/user-session';
import { useCompanyCopySync } from './company-copy-sync';
import { getOwnedCompanyId, useServerCompanyStatus } from './company-status';
import { usePendingInviteRedirect } from './invite/pending-invite';
import { getOwnerQueryKey } from './owner/owner-queries';
import { deleteCompanyDrafts } from './forms/use-company-draft';

/** Stores company data for offline use, drops it when access ends, and opens an invite. */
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

  const deleteDrafts = useLocalMutation(
    "Couldn't remove company drafts",
    deleteCompanyDrafts,
  ).mutate;
  const ownsNoCompany = status !== undefined && ownedCompanyId === null;
  useEffect(() => {
    if (ownsNoCompany) deleteDrafts();
  }, [ownsNoCompany, deleteDrafts]);

  useCompanyCopySync();
  usePendingInviteRedirect();
  return null;
}
