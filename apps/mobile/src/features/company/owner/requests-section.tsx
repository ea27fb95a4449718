import type { CompanyDetails, CompanyPilot } from '@drone-pilot/domain/company/company-protocol';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldRow } from '../../../forms/field-frame';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { MIN_TOUCH_SIZE, SPACING } from '../../../ui/theme';
import { CompanyActionButton } from '../company-action-button';

function RequestRow({
  company,
  pilot,
}: {
  company: CompanyDetails;
  pilot: CompanyPilot;
}): ReactNode {
  const pilotPath = `/companies/${company.id}/pilots/${pilot.id}`;
  return (
    <ListRow
      title={pilot.name}
      subtitle={joinDetails([
        pilot.email,
        pilot.certificateNumber && `Certificate ${pilot.certificateNumber}`,
      ])}
    >
      <View style={{ marginTop: SPACING.sm }}>
        <FieldRow>
          <CompanyActionButton
            label="Decline"
            accessibilityLabel={`Decline ${pilot.name}`}
            variant="secondary"
            errorTitle="Couldn't decline"
            runAction={(sendCommand) => sendCommand('POST', `${pilotPath}/decline`)}
          />
          <CompanyActionButton
            label="Approve"
            accessibilityLabel={`Approve ${pilot.name}`}
            isDisabled={company.planStatus !== 'active'}
            errorTitle="Couldn't approve"
            runAction={(sendCommand) => sendCommand('POST', `${pilotPath}/approve`)}
            style={{ minHeight: MIN_TOUCH_SIZE }}
          />
        </FieldRow>
      </View>
    </ListRow>
  );
}

export function RequestsSection({ company }: { company: CompanyDetails }): ReactNode {
  if (company.requests.length === 0) return null;
  return (
    <Section title="Pending requests" detail={String(company.requests.length)}>
      {company.requests.map((pilot) => (
        <RequestRow key={pilot.id} company={company} pilot={pilot} />
      ))}
    </Section>
  );
}
