import {
  companyNameSchema,
  companySchema,
  formatCompanyCode,
  MAX_COMPANY_NAME_LENGTH,
  type Company,
} from '@drone-pilot/domain/company/company';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { TextField } from '../../../forms/text-field';
import { useUserSession } from '../../../session/user-session';
import { EmptyState } from '../../../ui/status/empty-state';
import { ListRow } from '../../../ui/layout/list-row';
import { Notice } from '../../../ui/status/notice';
import { QueryContent } from '../../../ui/status/query-content';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { ConnectionNotice } from '../connection-notice';
import { REQUEST_DISCLOSURE } from '../privacy-section';
import { TrainingConsentSection } from '../training-consent';
import { RequestToJoinButton } from './request-to-join-button';

interface ConsentProps {
  sharesTrainingDate: boolean;
}

function CompanyList({
  companies,
  sharesTrainingDate,
}: ConsentProps & { companies: Company[] }): ReactNode {
  if (companies.length === 0) {
    return (
      <EmptyState
        icon={SearchX}
        title="No company has that name"
        message="Check the spelling, or ask the owner for an invite link."
      />
    );
  }
  return (
    <>
      <Notice
        tone="neutral"
        message="Anyone can pick any company name. Check the code with your company's owner before you send a request."
      />
      <Section title="Companies">
        {companies.map((company) => (
          <ListRow
            key={company.id}
            title={company.name}
            subtitle={`Code ${formatCompanyCode(company)}`}
            trailing={
              <RequestToJoinButton
                label="Request"
                accessibilityLabel={`Request to join ${company.name}`}
                variant="secondary"
                company={company}
                sharesTrainingDate={sharesTrainingDate}
                resourcePath={`/companies/${company.id}`}
              />
            }
          />
        ))}
      </Section>
    </>
  );
}

function SearchResults({ name, sharesTrainingDate }: ConsentProps & { name: string }): ReactNode {
  const { apiClient } = useUserSession();
  const searchQuery = useQuery({
    queryKey: ['company-search', name],
    queryFn: () =>
      apiClient.sendRequest('/companies/search', {
        query: { name },
        responseSchema: companySchema.array(),
      }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryContent query={searchQuery}>
      {(companies) => <CompanyList companies={companies} sharesTrainingDate={sharesTrainingDate} />}
    </QueryContent>
  );
}

export function JoinCompanyScreen(): ReactNode {
  const isOnline = useIsOnline();
  const [searchText, setSearchText] = useState('');
  const [sharesTrainingDate, setSharesTrainingDate] = useState(false);
  const name = companyNameSchema.safeParse(searchText).data;
  return (
    <Screen title="Join a company">
      <ConnectionNotice />
      <Section isPadded>
        <TextField
          label="Company name"
          hint={REQUEST_DISCLOSURE}
          autoFocus
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_COMPANY_NAME_LENGTH}
          value={searchText}
          onChange={setSearchText}
        />
      </Section>
      <TrainingConsentSection value={sharesTrainingDate} onChange={setSharesTrainingDate} />
      {isOnline && name !== undefined && (
        <SearchResults name={name} sharesTrainingDate={sharesTrainingDate} />
      )}
    </Screen>
  );
}
