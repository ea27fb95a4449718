import type { CompanyPilot } from '@drone-pilot/domain/company/company-protocol';
import { formatLocalTimestamp, getLocalDate } from '@drone-pilot/domain/values/time';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { DetailRow } from '../../../ui/layout/detail-row';
import { EmptyState } from '../../../ui/status/empty-state';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { CompanyActionButton } from '../company-action-button';
import { ConnectionNotice } from '../connection-notice';
import type { SendCommand } from '../use-company-action';
import { CurrencySection } from './currency-section';
import { OwnerGuard } from './owner-guard';
import { useCompanyDetails, useCompanyOverview } from './owner-queries';

interface MemberProps {
  companyId: string;
  member: CompanyPilot;
}

function MemberDetails({ companyId, member }: MemberProps): ReactNode {
  return (
    <>
      <Section title="Pilot">
        <DetailRow label="Name" value={member.name} />
        <DetailRow label="Email" value={member.email} />
        <DetailRow label="Certificate" value={member.certificateNumber} />
        <DetailRow
          label="Joined"
          value={member.decidedAt && formatLocalTimestamp(member.decidedAt)}
        />
      </Section>
      <QueryContent query={useCompanyOverview(companyId)}>
        {({ currency }) => <CurrencySection currency={currency} pilotId={member.id} />}
      </QueryContent>
    </>
  );
}

function MemberActions({ companyId, member }: MemberProps): ReactNode {
  const { clock } = useAppServices();

  async function transferOwnership(sendCommand: SendCommand): Promise<void> {
    await sendCommand('PUT', `/companies/${companyId}/owner`, { pilotId: member.id });
    router.dismissTo('/company');
  }

  async function removeMember(sendCommand: SendCommand): Promise<void> {
    const leaveDate = getLocalDate(clock.getCurrentTime());
    await sendCommand('POST', `/companies/${companyId}/pilots/${member.id}/remove`, { leaveDate });
    router.dismissTo('/company');
  }

  return (
    <>
      <CompanyActionButton
        label="Transfer ownership"
        variant="secondary"
        icon={KeyRound}
        errorTitle="Couldn't transfer ownership"
        confirmation={{
          title: `Make ${member.name} the owner?`,
          message:
            'You stay a member, and lose the company log and team management. Change who pays for the plan on our website.',
          confirmLabel: 'Transfer',
        }}
        runAction={transferOwnership}
      />
      <CompanyActionButton
        label="Remove from company"
        variant="destructive"
        icon={UserMinus}
        errorTitle="Couldn't remove this pilot"
        confirmation={{
          title: `Remove ${member.name}?`,
          message:
            "They're told of this. You keep seeing their tagged flights dated today or earlier, but they can still edit, untag or delete them. Export the log first if you need a record.",
          confirmLabel: 'Remove',
        }}
        runAction={removeMember}
      />
    </>
  );
}

function MemberLoader({ companyId }: { companyId: string }): ReactNode {
  const { pilotId } = useLocalSearchParams();
  const detailsQuery = useCompanyDetails(companyId);
  const member = detailsQuery.data?.members.find(({ id }) => id === pilotId);
  return (
    <Screen title="Member">
      <ConnectionNotice queries={[detailsQuery]} />
      <QueryContent query={detailsQuery}>
        {({ ownerId }) =>
          member ? (
            <>
              <MemberDetails companyId={companyId} member={member} />
              {member.id !== ownerId && <MemberActions companyId={companyId} member={member} />}
            </>
          ) : (
            <EmptyState icon={UserMinus} title="This pilot is no longer a member" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function MemberScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <MemberLoader companyId={companyId} />}</OwnerGuard>;
}
