import {
  CURRENCY_DAY_COUNT,
  parseMinimumForm,
  type CurrencyMinimum,
} from '@drone-pilot/domain/company/company-currency';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { mapValues } from 'remeda';
import { FieldRow } from '../../../forms/field-frame';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { QueryContent } from '../../../ui/status/query-content';
import { Text } from '../../../ui/text';
import { OnlineButton } from '../company-action-button';
import { ConnectionNotice } from '../connection-notice';
import { useCompanyAction } from '../use-company-action';
import { OwnerGuard } from './owner-guard';
import { useCompanyOverview } from './owner-queries';

function MinimumForm({
  companyId,
  minimum,
}: {
  companyId: string;
  minimum: CurrencyMinimum;
}): ReactNode {
  const save = useCompanyAction("Couldn't save", (sendCommand, body: CurrencyMinimum) =>
    sendCommand('PUT', `/companies/${companyId}/currency-minimum`, body),
  );
  const form = useValidatedForm({
    initialValues: mapValues(minimum, (value) => String(value ?? '')),
    parseValues: parseMinimumForm,
    onSubmit: (fields) => Promise.resolve(save.mutate(fields, { onSuccess: () => router.back() })),
  });
  return (
    <Screen
      title="Minimum flying"
      footer={<OnlineButton label="Save" isBusy={save.isPending} onPress={form.submitForm} />}
    >
      <ConnectionNotice />
      <Section title={`In ${CURRENCY_DAY_COUNT} days`} detail="Optional" isPadded>
        <FieldRow>
          <TextField
            label="Flights"
            inputMode="numeric"
            returnKeyType="next"
            {...form.getFieldProps('minimumFlightCount')}
          />
          <TextField
            label="Hours"
            inputMode="numeric"
            returnKeyType="done"
            {...form.getFieldProps('minimumHours')}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          A pilot with fewer company flights or hours appears under Needs attention. Part 107 sets
          no minimum, so use your own or your insurer&apos;s.
        </Text>
      </Section>
    </Screen>
  );
}

function MinimumLoader({ companyId }: { companyId: string }): ReactNode {
  return (
    <QueryContent query={useCompanyOverview(companyId)}>
      {({ currency }) => <MinimumForm companyId={companyId} minimum={currency.minimum} />}
    </QueryContent>
  );
}

export function CurrencyMinimumScreen(): ReactNode {
  return <OwnerGuard>{(companyId) => <MinimumLoader companyId={companyId} />}</OwnerGuard>;
}
