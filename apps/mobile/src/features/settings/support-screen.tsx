import { MAX_SUPPORT_BODY_LENGTH } from '@drone-pilot/domain/account/support-message';
import { formatCount } from '@drone-pilot/domain/values/text';
import { router } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { TextField } from '../../forms/text-field';
import { useFormDraft, type FormDraft } from '../../forms/use-record-form';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { EmptyState } from '../../ui/status/empty-state';
import { Notice } from '../../ui/status/notice';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { useSupportForm } from './use-support-form';

const TITLE = 'Contact support';
const DRAFT_KEY = 'support';
const BODY_LIMIT_LABEL = formatCount(MAX_SUPPORT_BODY_LENGTH, 'character');

function SupportForm({ draft }: { draft: FormDraft }): ReactNode {
  const { account } = useUserSession();
  const form = useSupportForm(draft);
  const replyNote = `We'll reply to ${account.email}.`;

  if (form.isSent) {
    return (
      <Screen title={TITLE} footer={<Button label="Done" onPress={router.back} />}>
        <EmptyState icon={MailCheck} title="Message sent" message={replyNote} />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      footer={
        <Button label="Send" icon={Send} isBusy={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <OfflineNotice message="What you type is kept here, so you can send it once you have a signal." />
      {form.hasDraftWriteFailed && (
        <Notice tone="danger" message="Couldn't keep a draft. Send before you leave this screen." />
      )}
      <Section title="How can we help?" isPadded>
        <TextField label="Subject" returnKeyType="next" {...form.getFieldProps('subject')} />
        <TextField
          label="Message"
          hint={`${form.values.body.length.toLocaleString('en-US')} of ${BODY_LIMIT_LABEL}`}
          multiline
          {...form.getFieldProps('body')}
        />
      </Section>
      <Text variant="caption" color="textMuted">
        {replyNote}
      </Text>
    </Screen>
  );
}

export function SupportScreen(): ReactNode {
  return (
    <QueryContent query={useFormDraft(DRAFT_KEY)}>
      {(draft) => <SupportForm draft={draft} />}
    </QueryContent>
  );
}
