import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import {
  supportMessageSchema,
  type SupportMessage,
} from '@drone-pilot/domain/account/support-message';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { deleteDraft, saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { z } from 'zod';
import type { FormDraft } from '../../forms/use-record-form';
import { useValidatedForm, type ValidatedForm } from '../../forms/use-validated-form';
import { useUserSession } from '../../session/user-session';

const draftSchema = z
  .object({ subject: z.string(), body: z.string() })
  .catch({ subject: '', body: '' });

interface SupportForm extends ValidatedForm<SupportMessage> {
  isSent: boolean;
  hasDraftWriteFailed: boolean;
}

/** Each change is stored in `draft` until the server has accepted the message. */
export function useSupportForm(draft: FormDraft): SupportForm {
  const { store, apiClient } = useUserSession();
  const [isSent, setIsSent] = useState(false);
  const draftWrite = useMutation({
    mutationFn: (values: SupportMessage) =>
      values.subject || values.body
        ? saveDraft(store, draft.key, values)
        : deleteDraft(store, draft.key),
  });
  const form = useValidatedForm({
    initialValues: draftSchema.parse(draft.storedValues),
    parseValues: (values) => parseFormFields(supportMessageSchema, values),
    errorTitle: "Couldn't send your message",
    onValuesChange: (values) => draftWrite.mutate(values),
    async onSubmit(message) {
      await apiClient.sendRequest('/support/messages', {
        method: 'POST',
        body: message,
        responseSchema: acknowledgementSchema,
      });
      await deleteDraft(store, draft.key);
      setIsSent(true);
    },
  });
  return { ...form, isSent, hasDraftWriteFailed: draftWrite.isError };
}
