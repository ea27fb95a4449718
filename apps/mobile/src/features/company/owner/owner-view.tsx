import type { Company } from '@drone-pilot/domain/company/company';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { QueryContent } from '../../../ui/status/query-content';
import { Text } from '../../../ui/text';
import { CompanyActionButton, OnlineButton } from '../company-action-button';
import { CompanyFrame } from '../company-frame';
import { CompanyHeading } from '../company-heading';
import { InviteSection } from './invite-section';
import { MembersSection } from './members-section';
import { useCompanyDetails } from './owner-queries';
import { PlanNotice, PlanSection } from './plan-section';
import { RequestsSection } from './requests-section';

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
  return (
    <CompanyFrame
      queries={[detailsQuery]}
      topBar={<CompanyHeading caption="Owner" name={company.name} />}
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
            <RequestsSection company={details} />
            <InviteSection company={details} />
            <MembersSection company={details} />
            <PlanSection company={details} />
            <Text variant="caption" color="textMuted">
              To leave, first choose a member and make them the owner, or delete the company.
            </Text>
            <DeleteCompanyButton company={company} />
          </>
        )}
      </QueryContent>
    </CompanyFrame>
  );
}
