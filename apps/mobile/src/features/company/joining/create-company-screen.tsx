import {
  checkoutSchema,
  companyNameRequestSchema,
} from '@drone-pilot/domain/company/company-protocol';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { useUserSession } from '../../../session/user-session';
import { Notice } from '../../../ui/status/notice';
import { Screen } from '../../../ui/layout/screen';
import { Section } from '../../../ui/layout/section';
import { OnlineButton } from '../company-action-button';
import { useCompanyStatus } from '../company-status';
import { ConnectionNotice } from '../connection-notice';
import { useCompanyAction } from '../use-company-action';

export function CreateCompanyScreen(): ReactNode {
  const { apiClient } = useUserSession();
  const requestCount = useCompanyStatus().data?.requestedCompanies.length ?? 0;
  const checkoutAction = useCompanyAction(
    "Couldn't start the checkout",
    async (_sendCommand, body: { name: string }) => {
      const { url } = await apiClient.sendRequest('/companies/checkout', {
        method: 'PUT',
        body,
        responseSchema: checkoutSchema,
      });
      await Linking.openURL(url);
    },
  );
  const form = useValidatedForm({
    initialValues: { name: '' },
    parseValues: (values) => parseFormFields(companyNameRequestSchema, values),
    onSubmit: (fields) =>
      Promise.resolve(
        checkoutAction.mutate(fields, { onSuccess: () => router.dismissTo('/company') }),
      ),
  });

  return (
    <Screen
      title="Create a company"
      footer={
        <OnlineButton
          label="Continue to checkout"
          icon={ExternalLink}
          isBusy={checkoutAction.isPending}
          onPress={form.submitForm}
        />
      }
    >
      <ConnectionNotice />
      <Section title="Company" isPadded>
        <TextField
          label="Company name"
          hint="Pilots search for this name to join you."
          autoFocus
          autoCapitalize="words"
          autoComplete="organization"
          returnKeyType="done"
          {...form.getFieldProps('name')}
        />
      </Section>
      <Notice
        tone="accent"
        message="You pay for the plan on our website. Come back here afterward to invite your pilots."
      />
      {requestCount > 0 && (
        <Notice
          tone="warning"
          message="Continuing withdraws your requests to join other companies."
        />
      )}
    </Screen>
  );
}
