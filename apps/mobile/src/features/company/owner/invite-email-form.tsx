import { inviteEmailRequestSchema } from '@drone-pilot/domain/company/company-protocol';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { TextField } from '../../../forms/text-field';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { Notice } from '../../../ui/status/notice';
import { OnlineButton } from '../company-action-button';
import { useCompanyAction } from '../use-company-action';

const EMPTY_VALUES = { email: '' };

export function InviteEmailForm({ companyId }: { companyId: string }): ReactNode {
  const inviteAction = useCompanyAction(
    "Couldn't send the invite",
    (sendCommand, body: { email: string }) =>
      sendCommand('POST', `/companies/${companyId}/invite-emails`, body),
  );
  const form = useValidatedForm({
    initialValues: EMPTY_VALUES,
    parseValues: (values) => parseFormFields(inviteEmailRequestSchema, values),
    onSubmit: (fields): Promise<void> =>
      Promise.resolve(
        inviteAction.mutate(fields, { onSuccess: () => form.resetValues(EMPTY_VALUES) }),
      ),
  });
  return (
    <>
      <TextField
        label="Invite by email"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        {...form.getFieldProps('email')}
      />
      <OnlineButton
        label="Send invite"
        variant="secondary"
        icon={Send}
        isBusy={inviteAction.isPending}
        onPress={form.submitForm}
      />
      {inviteAction.isSuccess && (
        <Notice
          tone="success"
          message={`An invite is on its way to ${inviteAction.variables.email}.`}
        />
      )}
    </>
  );
}
