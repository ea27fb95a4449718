import { formatCalendarDate, getLocalDate } from '@drone-pilot/domain/values/time';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import type { AttentionItem } from '../../ui/status/attention-row';
import { Notice } from '../../ui/status/notice';
import { useCompanyStatus } from './company-status';
import { useCompanyAction } from './use-company-action';

/** Lists each decline, removal, transfer and company deletion until the pilot dismisses it. */
export function useCompanyNoticeItems(): AttentionItem[] {
  const isOnline = useIsOnline();
  const notices = useCompanyStatus().data?.notices ?? [];
  const dismissal = useCompanyAction("Couldn't dismiss this", (sendCommand, companyId: string) =>
    sendCommand('DELETE', `/companies/${companyId}/notice`),
  );
  return notices.map(({ companyId, message, createdAt }) => ({
    key: `company-notice-${companyId}`,
    tone: 'accent',
    icon: Users,
    title: `${formatCalendarDate(getLocalDate(new Date(createdAt)))}: ${message}`,
    action: isOnline ? { label: 'Dismiss', onPress: () => dismissal.mutate(companyId) } : undefined,
  }));
}

export function CompanyNotices(): ReactNode {
  return useCompanyNoticeItems().map(({ key, tone, icon, title, action }) => (
    <Notice key={key} tone={tone} icon={icon} message={title} action={action} />
  ));
}
