import { acknowledgementSchema } from '@drone-pilot/domain/api/acknowledgement';
import {
  supportMessageSchema,
  type SupportMessage,
} from '@drone-pilot/domain/account/support-message';
import { parseFormFields } from '@drone-pilot/domain/values/form';
import { deleteDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { useRef, useState } from 'react';
import { z } from 'zod';
import { useDraftWriter } from '../../forms/use-draft-writer';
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
  const { writeDraft, hasWriteFailed } = useDraftWriter(draft.key);
  const form = useValidatedForm({
    initialValues,
    parseValues: (values) => parseFormFields(supportMessageSchema, values),
    errorTitle: "Couldn't send your message",
    onValuesChange(values) {
      messageIdRef.current = undefined;
      void writeDraft(values.subject || values.body ? values : null);
    },
    async onSubmit(message) {
      messageIdRef.current ??= store.generateId();
      const request = { ...message, messageId: messageIdRef.current };
      // A failed draft write shows its own notice, and must not stop the message.
      await writeDraft(request);
      await apiClient.sendRequest('/support/messages', {
        method: 'POST',
        body: request,
        responseSchema: acknowledgementSchema,
      });
      await deleteDraft(store, draft.key);
      setIsSent(true);
    },
  });
  return { ...form, isSent, hasDraftWriteFailed: hasWriteFailed };
}
