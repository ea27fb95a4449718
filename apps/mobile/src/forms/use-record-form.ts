import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import type { FormResult } from '@drone-pilot/domain/values/form';
import {
  commitDraft,
  deleteDraft,
  findDraft,
  saveDraft,
} from '@drone-pilot/local-store/repositories/draft-repository';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isDeepEqual, isPlainObject } from 'remeda';
import { confirmAction, type Confirmation } from '../platform/dialogs';
import { useLocalMutation, useLocalQuery } from '../session/local-queries';
import { useUserSession } from '../session/user-session';
import { useValidatedForm, type ValidatedForm } from './use-validated-form';

export interface FormDraft {
  key: string;
  /** The form values that were stored under `key`, or null. */
  storedValues: unknown;
}

/** Reads the draft `key` once, when its form opens. */
export function useFormDraft(key: string): UseQueryResult<FormDraft> {
  return useLocalQuery([], ['form-draft', key], async (store) => ({
    key,
    storedValues: await findDraft(store, key),
  }));
}

interface RecordFormOptions<Type extends RecordType, Values> {
  recordType: Type;
  /** Undefined for a new record. */
  recordId: string | undefined;
  draft: FormDraft;
  /** Another draft, the source of `initialValues`, that saving the record deletes. */
  sourceDraftKey?: string;
  /** The values to show when there is no draft. */
  initialValues: Values;
  parseValues: (values: Values) => FormResult<FieldsByRecordType[Type]>;
  /** Called after the record is saved or deleted. */
  onCommit?: () => void;
}

export interface RecordForm<Values> extends ValidatedForm<Values> {
  draftStatus: 'none' | 'restored' | 'writeFailed';
  discardDraft: () => void;
  /** Deletes the record and its draft if the pilot accepts `confirmation`. */
  confirmDeletion: (confirmation: Confirmation) => Promise<void>;
}

function pickChangedValues<Values extends object>(values: Values, pristineValues: Values): object {
  const changedEntries = Object.entries(values).filter(
    ([name, value]) => !isDeepEqual(value, pristineValues[name as keyof Values]),
  );
  return Object.fromEntries(changedEntries);
}

/** A form for a synced record. Each change is stored as a draft, so it survives a killed app. */
export function useRecordForm<Type extends RecordType, Values extends object>({
  recordType,
  recordId,
  draft,
  sourceDraftKey,
  initialValues,
  parseValues,
  onCommit,
}: RecordFormOptions<Type, Values>): RecordForm<Values> {
  const { store } = useUserSession();
  const [id] = useState(() => recordId ?? store.generateId());
  const [pristineValues] = useState(initialValues);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.storedValues !== null);

  async function commitFields(fields: FieldsByRecordType[Type] | null): Promise<void> {
    await commitDraft(store, draft.key, recordType, { id, fields }, sourceDraftKey);
    onCommit?.();
  }

  const deletion = useLocalMutation("Couldn't delete", () => commitFields(null));
  const draftWrite = useMutation({
    mutationFn(values: Values) {
      if (isDeepEqual(values, pristineValues)) return deleteDraft(store, draft.key);
      // Sync can change the other fields of an existing record before the draft is restored.
      const draftValues = recordId ? pickChangedValues(values, pristineValues) : values;
      return saveDraft(store, draft.key, draftValues);
    },
  });
  const form = useValidatedForm({
    initialValues: isPlainObject(draft.storedValues)
      ? { ...pristineValues, ...draft.storedValues }
      : pristineValues,
    parseValues,
    onSubmit: commitFields,
    onValuesChange: draftWrite.mutate,
  });

  const restoreStatus = isDraftRestored ? 'restored' : 'none';
  return {
    ...form,
    draftStatus: draftWrite.isError ? 'writeFailed' : restoreStatus,
    discardDraft() {
      form.resetValues(pristineValues);
      draftWrite.mutate(pristineValues);
      setIsDraftRestored(false);
    },
    async confirmDeletion(confirmation) {
      if (await confirmAction(confirmation)) deletion.mutate();
    },
  };
}
