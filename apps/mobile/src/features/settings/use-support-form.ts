import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import {
  supportMessageSchema,
  type SupportMessage,
  type SupportRequest,
} from '@drone-pilot/domain/account/support-message';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { deleteDraft, saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { z } from 'zod';
import type { FormDraft } from '../../forms/use-record-form';
import { useValidatedForm, type ValidatedForm } from '../../forms/use-validated-form';
import { useUserSession } from '../../session/user-session';

const draftSchema = z
  .object({ subject: z.string(), body: z.string(), messageId: z.string().optional() })
  .catch({ subject: '', body: '' });

interface SupportForm extends ValidatedForm<SupportMessage> {
  isSent: boolean;
  hasDraftWriteFailed: boolean;
}

/**
 * Each change is stored in `draft` until the server has accepted the message. The message ID changes
 * only with the text, so sending again after a lost response mails nothing twice.
 */
export function useSupportForm(draft: FormDraft): SupportForm {
  const { store, apiClient } = useUserSession();
  const [isSent, setIsSent] = useState(false);
  const { messageId: storedMessageId, ...initialValues } = draftSchema.parse(draft.storedValues);
  const messageIdRef = useRef(storedMessageId);
  const draftWrite = useMutation({
    mutationFn: (values: SupportRequest) =>
      values.subject || values.body
        ? saveDraft(store, draft.key, values)
        : deleteDraft(store, draft.key),
  });
  const form = useValidatedForm({
    initialValues,
    parseValues: (values) => parseFormFields(supportMessageSchema, values),
    errorTitle: "Couldn't send your message",
    onValuesChange(values) {
      messageIdRef.current = undefined;
      draftWrite.mutate(values);
    },
    async onSubmit(message) {
      messageIdRef.current ??= store.generateId();
      const request = { ...message, messageId: messageIdRef.current };
      // A failed draft write shows its own notice, and must not stop the message.
      await draftWrite.mutateAsync(request).catch(() => undefined);
      await apiClient.sendRequest('/support/messages', {
        method: 'POST',
        body: request,
        responseSchema: acknowledgementSchema,
      });
      await deleteDraft(store, draft.key);
      setIsSent(true);
    },
  });
  return { ...form, isSent, hasDraftWriteFailed: draftWrite.isError };
}
