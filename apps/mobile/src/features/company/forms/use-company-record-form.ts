import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { FieldsByRecordType } from '@drone-pilot/domain/sync/record-types';
import type { FormResult } from '@drone-pilot/domain/values/form';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import {
  deleteDraft,
  listDraftKeys,
  saveDraft,
} from '@drone-pilot/local-store/repositories/draft-repository';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { isDeepEqual, isPlainObject } from 'remeda';
import type { FormDraft, RecordForm } from '../../../forms/use-record-form';
import { useValidatedForm } from '../../../forms/use-validated-form';
import { confirmAction } from '../../../platform/dialogs';
import { useUserSession } from '../../../session/user-session';
import { useCompanyAction } from '../use-company-action';

export const COMPANY_DRAFT_KEY_PREFIX = 'company-record:';

export async function deleteCompanyDrafts(store: LocalStore): Promise<void> {
  for (const key of await listDraftKeys(store, COMPANY_DRAFT_KEY_PREFIX))
    await deleteDraft(store, key);
}

interface CompanyRecordFormOptions<Type extends CompanyRecordType, Values> {
  companyId: string;
  draft: FormDraft;
  recordType: Type;
  /** Undefined for a new record. */
  recordId: string | undefined;
  initialValues: Values;
  parseValues: (values: Values, currentTime: Date) => FormResult<FieldsByRecordType[Type]>;
  onDelete?: () => void;
}

/** A form that saves to the server. The changed values are a draft on the device until it does. */
export function useCompanyRecordForm<Type extends CompanyRecordType, Values extends object>({
  companyId,
  draft,
  recordType,
  recordId,
  initialValues,
  parseValues,
  onDelete = router.back,
}: CompanyRecordFormOptions<Type, Values>): RecordForm<Values> {
  const { store } = useUserSession();
  const [id] = useState(() => recordId ?? store.generateId());
  const [pristineValues] = useState(initialValues);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.storedValues !== null);

  const draftWrite = useMutation({
    mutationFn(values: Values) {
      const changes = Object.entries(values).filter(
        ([name, value]) => !isDeepEqual(value, pristineValues[name as keyof Values]),
      );
      return changes.length > 0
        ? saveDraft(store, draft.key, Object.fromEntries(changes))
        : deleteDraft(store, draft.key);
    },
  });
  const write = useCompanyAction(
    "Couldn't save this change",
    async (sendCommand, fields: object | null) => {
      const path = `/companies/${companyId}/records/${recordType}/${id}`;
      await (fields ? sendCommand('PUT', path, fields) : sendCommand('DELETE', path));
      await deleteDraft(store, draft.key);
    },
  );
  const form = useValidatedForm({
    initialValues: {
      ...pristineValues,
      ...(isPlainObject(draft.storedValues) && draft.storedValues),
    },
    parseValues: (values: Values) => parseValues(values, store.clock.getCurrentTime()),
    onSubmit: (fields) => Promise.resolve(write.mutate(fields, { onSuccess: () => router.back() })),
    onValuesChange: (values) => draftWrite.mutate(values),
  });

  const restoreStatus = isDraftRestored ? 'restored' : 'none';
  return {
    ...form,
    isSubmitting: write.isPending,
    draftStatus: draftWrite.isError ? 'writeFailed' : restoreStatus,
    discardDraft() {
      form.resetValues(pristineValues);
      draftWrite.mutate(pristineValues);
      setIsDraftRestored(false);
    },
    async confirmDeletion(confirmation) {
      if (await confirmAction(confirmation)) write.mutate(null, { onSuccess: () => onDelete() });
    },
  };
}
