import { formatCompanyCode, type Company } from '@drone-pilot/domain/company/company';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { CompanyActionButton, OnlineButton } from '../company-action-button';
import { CompanyFrame } from '../company-frame';
import { PrivacySection } from '../privacy-section';

function SentRequestRow({ company }: { company: Company }): ReactNode {
  return (
    <ListRow
      title={company.name}
      subtitle="Waiting for approval"
      trailing={
        <CompanyActionButton
          label="Withdraw"
          accessibilityLabel={`Withdraw request to ${company.name}`}
          variant="secondary"
          errorTitle="Couldn't withdraw the request"
          runAction={(sendCommand) =>
            sendCommand('DELETE', `/companies/${company.id}/join-request`)
          }
        />
      }
    >
      <Text variant="caption" color="textMuted">
        Code {formatCompanyCode(company)}
      </Text>
    </ListRow>
  );
}

export function NoCompanyView({
  requestedCompanies,
}: {
  requestedCompanies: Company[];
}): ReactNode {
  return (
    <CompanyFrame
      footer={
        <View style={layoutStyles.wrappingRow}>
          <OnlineButton
            label="Create"
            variant="secondary"
            icon={Plus}
            onPress={() => router.push('/create-company')}
            style={layoutStyles.fill}
          />
          <OnlineButton
            label="Join"
            icon={Search}
            onPress={() => router.push('/join-company')}
            style={layoutStyles.fill}
          />
        </View>
      }
    >
      {requestedCompanies.length > 0 && (
        <Section title="Your requests">
          {requestedCompanies.map((company) => (
            <SentRequestRow key={company.id} company={company} />
          ))}
        </Section>
      )}
      <Section isPadded>
        <Text role="heading" variant="title">
          Fly as a team
        </Text>
        <Text>
          Join your company for free, or create one to approve pilots and see their company flights
          in one log.
        </Text>
        <Text variant="caption" color="textMuted">
          Creating a company needs a plan from our website. Personal features are always free.
        </Text>
      </Section>
      <PrivacySection />
    </CompanyFrame>
  );
}
