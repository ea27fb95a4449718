import type { CompanyRecordType } from '@drone-pilot/domain/company/company-record';
import type { FieldsByRecordType } from '@drone-pilot/domain/sync/record-types';
import type { FormResult } from '@drone-pilot/domain/values/form';
import { deleteDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { router } from 'expo-router';
import { useState } from 'react';
import { isDeepEqual } from 'remeda';
import type { RecordForm } from '../../../forms/use-record-form';
import { useValidatedForm, type ValidatedForm } from '../../../forms/use-validated-form';
import { confirmAction } from '../../../platform/dialogs';
import { useUserSession } from '../../../session/user-session';
import { useCompanyAction } from '../use-company-action';
import { useCompanyDraft, type CompanyDraftOptions } from './use-company-draft';

interface CompanyRecordFormOptions<
  Type extends CompanyRecordType,
  Values,
> extends CompanyDraftOptions {
  companyId: string;
  recordType: Type;
  initialValues: Values;
  parseValues: (values: Values, currentTime: Date) => FormResult<FieldsByRecordType[Type]>;
  onDelete?: () => void;
}

/** A form that saves to the server. The changed values are a draft on the device until it does. */
export function useCompanyRecordForm<Type extends CompanyRecordType, Values extends object>({
  companyId,
  recordType,
  initialValues,
  parseValues,
  onDelete = router.back,
  ...draftOptions
}: CompanyRecordFormOptions<Type, Values>): RecordForm<Values> {
  const { store } = useUserSession();
  const draft = useCompanyDraft(draftOptions);
  const [pristineValues] = useState(initialValues);

  function selectChanges(values: Values): object {
    return Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) => !isDeepEqual(value, pristineValues[name as keyof Values]),
      ),
    );
  }

  const write = useCompanyAction(
    "Couldn't save this change",
    async (sendCommand, fields: object | null) => {
      const path = `/companies/${companyId}/records/${recordType}/${draft.recordId}`;
      await (fields ? sendCommand('PUT', path, fields) : sendCommand('DELETE', path));
      await deleteDraft(store, draftOptions.draft.key);
    },
  );
  const form: ValidatedForm<Values> = useValidatedForm({
    initialValues: { ...pristineValues, ...draft.restoredChanges },
    parseValues: (values: Values) => parseValues(values, store.clock.getCurrentTime()),
    onSubmit(fields) {
      draft.saveSubmission(selectChanges(form.values));
      return Promise.resolve(write.mutate(fields, { onSuccess: () => router.back() }));
    },
    onValuesChange: (values) => draft.saveChanges(selectChanges(values)),
  });

  return {
    ...form,
    isSubmitting: write.isPending,
    draftStatus: draft.status,
    discardDraft() {
      form.resetValues(pristineValues);
      draft.discardChanges();
    },
    async confirmDeletion(confirmation) {
      if (await confirmAction(confirmation)) write.mutate(null, { onSuccess: () => onDelete() });
    },
  };
}
