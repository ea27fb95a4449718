import type { CompanyCopy } from '@drone-pilot/domain/company/company-fleet';
import type { ReactNode } from 'react';
import { useCompanyCopy } from '../../session/company-copy-queries';
import { Screen } from '../../ui/layout/screen';
import { QueryContent } from '../../ui/status/query-content';
import { useCompanyFleetDownload } from './company-copy-sync';
import { getOwnedCompanyId, useCompanyStatus } from './company-status';
import { NoAccessState } from './owner/owner-guard';

export interface CompanyCopyProps {
  copy: CompanyCopy;
  isOwner: boolean;
  /** True for the owner of a company with an active plan. */
  isEditable: boolean;
}

/** Renders a screen that every member can open offline, from the device's copy. */
export function MemberGuard({
  children,
}: {
  children: (props: CompanyCopyProps) => ReactNode;
}): ReactNode {
  const status = useCompanyStatus().data;
  const downloadQuery = useCompanyFleetDownload();
  const storedCopy = useCompanyCopy().data;
  const copy = downloadQuery.data ?? storedCopy;
  const isOwner = getOwnedCompanyId(status) !== null;
  if (copy) return children({ copy, isOwner, isEditable: isOwner && copy.planLapseDate === null });
  return (
    <Screen title="Company">
      {status?.activeCompany === null ? (
        <NoAccessState message="Only the company's members can see this." />
      ) : (
        <QueryContent query={downloadQuery}>{() => null}</QueryContent>
      )}
    </Screen>
  );
}
