import { formatCalendarDate, getLocalDate } from '@drone-pilot/domain/values/time';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Notice } from '../../ui/status/notice';
import { useCompanyStatus } from './company-status';
import { useCompanyAction } from './use-company-action';

/** Shows each decline, removal, transfer and company deletion until the pilot dismisses it. */
export function CompanyNotices(): ReactNode {
  const isOnline = useIsOnline();
  const notices = useCompanyStatus().data?.notices;
  const dismissal = useCompanyAction("Couldn't dismiss this", (sendCommand, companyId: string) =>
    sendCommand('DELETE', `/companies/${companyId}/notice`),
  );
  return notices?.map(({ companyId, message, createdAt }) => (
    <Notice
      key={companyId}
      tone="accent"
      icon={Users}
      message={`${formatCalendarDate(getLocalDate(new Date(createdAt)))}: ${message}`}
      action={
        isOnline ? { label: 'Dismiss', onPress: () => dismissal.mutate(companyId) } : undefined
      }
    />
  ));
}
