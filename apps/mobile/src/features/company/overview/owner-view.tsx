import type { Company } from '@drone-pilot/domain/company/company';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { TwoColumns } from '../../../ui/wide-layout';
import { QueryContent } from '../../../ui/status/query-content';
import { Text } from '../../../ui/text';
import { CompanyActionButton, OnlineButton } from '../company-action-button';
import { CompanyFrame } from '../company-frame';
import { CompanyHeading } from '../company-heading';
import { OperationsSection } from '../operations-section';
import { InviteSection } from '../owner/invite-section';
import { useCompanyDetails, useCompanyOverview } from '../owner/owner-queries';
import { PlanNotice, PlanSection } from '../owner/plan-section';
import { RequestsSection } from '../owner/requests-section';
import { MemberConsentSection } from '../training-consent';
import { MembersSection } from './members-section';
import { CompanyAttentionSection, MonthSection } from './overview-sections';

function DeleteCompanyButton({ company }: { company: Company }): ReactNode {
  return (
    <CompanyActionButton
      label="Delete company"
      variant="destructive"
      icon={Trash}
      errorTitle="Couldn't delete the company"
      confirmation={{
        title: `Delete ${company.name}?`,
        message:
          "The company log and all memberships end, and this can't be undone. Every pilot keeps their own flights. Export the log and cancel the plan on our website first.",
        confirmLabel: 'Delete',
      }}
      runAction={(sendCommand) => sendCommand('DELETE', `/companies/${company.id}`)}
    />
  );
}

export function OwnerView({ company }: { company: Company }): ReactNode {
  const detailsQuery = useCompanyDetails(company.id);
  const overviewQuery = useCompanyOverview(company.id);
  const overview = overviewQuery.data;
  const isOnline = useIsOnline();
  const heading = <CompanyHeading caption="Owner" name={company.name} />;

  // The device stores the fleet and the checklist items, and nothing about other pilots.
  if (!isOnline && !detailsQuery.data) {
    return (
      <CompanyFrame topBar={heading}>
        <OperationsSection hasOwnerRows={false} />
      </CompanyFrame>
    );
  }
  return (
    <CompanyFrame
      queries={[detailsQuery, overviewQuery]}
      topBar={heading}
      footer={
        <OnlineButton
          label="Company log"
          icon={BookOpen}
          onPress={() => router.push('/company/log')}
        />
      }
    >
      <QueryContent query={detailsQuery}>
        {(details) => (
          <>
            <PlanNotice company={details} />
            <TwoColumns
              left={
                <>
                  <RequestsSection company={details} />
                  <QueryContent query={overviewQuery}>
                    {(loadedOverview) => <CompanyAttentionSection overview={loadedOverview} />}
                  </QueryContent>
                </>
              }
              right={
                <>
                  {overview && <MonthSection monthUsage={overview.monthUsage} />}
                  <OperationsSection hasOwnerRows />
                </>
              }
            />
            {overview && <MembersSection company={details} currency={overview.currency} />}
            <TwoColumns
              left={
                <>
                  <InviteSection company={details} />
                  <MemberConsentSection companyId={company.id} />
                </>
              }
              right={
                <>
                  <PlanSection company={details} />
                  <Text variant="caption" color="textMuted">
                    To leave, first choose a member and make them the owner, or delete the company.
                  </Text>
                  <DeleteCompanyButton company={company} />
                </>
              }
            />
          </>
        )}
      </QueryContent>
    </CompanyFrame>
  );
}
