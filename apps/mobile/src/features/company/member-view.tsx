import type { Company } from '@drone-pilot/domain/company/company';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useUserSession } from '../../session/user-session';
import { CompanyActionButton } from './company-action-button';
import { CompanyFrame } from './company-frame';
import { CompanyHeading } from './company-heading';
import { OperationsSection } from './operations-section';
import { PrivacySection } from './privacy-section';
import { MemberConsentSection } from './training-consent';
import type { SendCommand } from './use-company-action';

export function MemberView({ company }: { company: Company }): ReactNode {
  const { clock } = useAppServices();
  const { syncScheduler } = useUserSession();

  async function leaveCompany(sendCommand: SendCommand): Promise<void> {
    // Notes that sync after the leave are withheld from the company.
    await syncScheduler.requestSync();
    const leaveDate = getLocalDate(clock.getCurrentTime());
    await sendCommand('POST', `/companies/${company.id}/leave`, { leaveDate });
  }

  return (
    <CompanyFrame topBar={<CompanyHeading caption="Member" name={company.name} />}>
      <OperationsSection hasOwnerRows={false} />
      <MemberConsentSection companyId={company.id} />
      <PrivacySection />
      <CompanyActionButton
        label="Leave"
        variant="destructive"
        icon={LogOut}
        errorTitle="Couldn't leave"
        confirmation={{
          title: `Leave ${company.name}?`,
          message:
            'All your flights stay in your logbook. The company keeps seeing the tagged ones dated today or earlier.',
          confirmLabel: 'Leave',
        }}
        runAction={leaveCompany}
      />
    </CompanyFrame>
  );
}
