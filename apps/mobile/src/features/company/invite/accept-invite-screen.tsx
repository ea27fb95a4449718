import { hasErrorCode } from '@drone-pilot/domain/api/api-error';
import { companySchema, type Company } from '@drone-pilot/domain/company/company';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useUserSession } from '../../../session/user-session';
import { Notice } from '../../../ui/status/notice';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { CompanyHeading } from '../company-heading';
import { useCompanyStatus } from '../company-status';
import { ConnectionNotice } from '../connection-notice';
import { RequestToJoinButton } from '../joining/request-to-join-button';
import { PrivacySection, REQUEST_DISCLOSURE } from '../privacy-section';
import { TrainingConsentSection } from '../training-consent';
import { InvalidInvite } from './invalid-invite';
import { OpenInAppButton } from './open-in-app-button';
import { useInviteToken } from './use-invite-token';

function describeInvite(company: Company, activeCompany: Company | null): string {
  if (!activeCompany) return `The owner approves each new member. ${REQUEST_DISCLOSURE}`;
  return activeCompany.id === company.id
    ? "You're already a member of this company."
    : `You can belong to one company at a time. Leave ${activeCompany.name} first, then open this invite again.`;
}

export function AcceptInviteScreen(): ReactNode {
  const { apiClient } = useUserSession();
  const activeCompany = useCompanyStatus().data?.activeCompany ?? null;
  const token = useInviteToken();
  const [sharesTrainingDate, setSharesTrainingDate] = useState(false);
  const invitePath = `/companies/invites/${token}`;
  const inviteQuery = useQuery({
    queryKey: ['company-invite', token],
    queryFn: () => apiClient.sendRequest(invitePath, { responseSchema: companySchema }),
    enabled: token !== undefined,
  });

  if (token === undefined || hasErrorCode(inviteQuery.error, 'company_not_found')) {
    return (
      <Screen title="Invite">
        <InvalidInvite exitPath="/company" />
      </Screen>
    );
  }
  const company = inviteQuery.data;
  return (
    <Screen
      title="Invite"
      topBar={company && <CompanyHeading caption="You're invited to join" name={company.name} />}
      footer={
        company && (
          <RequestToJoinButton
            label="Request to join"
            company={company}
            resourcePath={invitePath}
            sharesTrainingDate={sharesTrainingDate}
            isDisabled={activeCompany !== null}
          />
        )
      }
    >
      <ConnectionNotice />
      <QueryContent query={inviteQuery}>
        {(invitingCompany) => (
          <>
            <Notice tone="accent" message={describeInvite(invitingCompany, activeCompany)} />
            {activeCompany === null && (
              <TrainingConsentSection value={sharesTrainingDate} onChange={setSharesTrainingDate} />
            )}
            <PrivacySection />
            <OpenInAppButton token={token} />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
