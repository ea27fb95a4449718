import type { FieldsByRecordType, RecordType } from '@drone-pilot/domain/sync/record-types';
import type { FormResult } from '@drone-pilot/domain/values/form';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import {
  commitDraft,
  commitDraftUpdate,
  findDraft,
} from '@drone-pilot/local-store/repositories/draft-repository';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { isDeepEqual, isEmptyish, isPlainObject } from 'remeda';
import { confirmAction, showAlert, type Confirmation } from '../platform/dialogs';
import { useLocalMutation, useLocalQuery } from '../session/local-queries';
import { useUserSession } from '../session/user-session';
import { useDraftWriter } from './use-draft-writer';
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
  /** Set it for a new record whose `recordId` is fixed. */
  isNewRecord?: boolean;
  draft: FormDraft;
  /** Another draft, the source of `initialValues`, that saving the record deletes. */
  sourceDraftKey?: string;
  /** The values to show when there is no draft. */
  initialValues: Values;
  convertFields: (fields: FieldsByRecordType[Type]) => Values;
  parseValues: (values: Values) => FormResult<FieldsByRecordType[Type]>;
  /** Lists further records that the save of a new record creates in the same transaction. */
  listAdditionalRecords?: (
    fields: FieldsByRecordType[Type],
    values: Values,
  ) => FieldsByRecordType[Type][];
  /** Awaited before each save, which is stamped with the result. The default is the current time. */
  getEditTime?: () => Promise<Date>;
  /** Called after the record is saved. */
  onCommit?: () => void;
  /** Called after the record is deleted. The default is `onCommit`. */
  onDelete?: () => void;
}

export interface RecordForm<Values> extends ValidatedForm<Values> {
  draftStatus: 'none' | 'restored' | 'writeFailed';
  discardDraft: () => void;
  /** Deletes the record and its draft if the pilot accepts `confirmation`. */
  confirmDeletion: (confirmation: Confirmation) => Promise<void>;
}

/**
 * Returns `changes` after `update`. The fields of one update, such as a fleet drone's ID, model and
 * registration, count as changed together, so that a merge never combines parts of two choices.
 */
function accumulateChanges(changes: object, update: object, pristineValues: object): object {
  if (!isDeepEqual({ ...pristineValues, ...update }, pristineValues))
    return { ...changes, ...update };
  return Object.fromEntries(Object.entries(changes).filter(([name]) => !(name in update)));
}

/**
 * A form for a synced record. Each change is stored as a draft, so it survives a killed app. Sync
 * can change the record meanwhile, so a save writes only the changed fields onto the stored record.
 */
export function useRecordForm<Type extends RecordType, Values extends object>({
  recordType,
  recordId,
  isNewRecord = recordId === undefined,
  draft,
  sourceDraftKey,
  initialValues,
  convertFields,
  parseValues,
  listAdditionalRecords,
  getEditTime,
  onCommit,
  onDelete = onCommit,
}: RecordFormOptions<Type, Values>): RecordForm<Values> {
  type Fields = FieldsByRecordType[Type];
  const { store } = useUserSession();
  const [id] = useState(() => recordId ?? store.generateId());
  const [pristineValues, setPristineValues] = useState(initialValues);
  const [isDraftRestored, setIsDraftRestored] = useState(draft.storedValues !== null);
  const { writeDraft, hasWriteFailed } = useDraftWriter(draft.key);
  const draftValues = isPlainObject(draft.storedValues) ? draft.storedValues : {};
  const changesRef = useRef<object>(draftValues);

  function showInvalidMerge(storedFields: Fields): void {
    const storedValues = convertFields(storedFields);
    setPristineValues(storedValues);
    form.setValues({ ...storedValues, ...changesRef.current });
    showAlert(
      'Changed on another device',
      "Those changes don't fit with yours. The form now shows both. Correct it and save again.",
    );
  }

  async function saveFields(fields: Fields, overrides: Partial<Values>): Promise<void> {
    const editTime = await getEditTime?.();
    const editStore = editTime ? { ...store, clock: { getCurrentTime: () => editTime } } : store;
    const changes = { ...changesRef.current, ...overrides };
    const mergeChanges = (storedFields: Fields): FormResult<Fields> =>
      parseValues({ ...convertFields(storedFields), ...changes });

    const record = await findRecord(store, recordType, id);
    if (record) {
      if (!mergeChanges(record).isValid) return showInvalidMerge(record);
      await commitDraftUpdate(editStore, draft.key, recordType, id, (storedFields) => {
        const result = mergeChanges(storedFields);
        if (!result.isValid) throw new Error(`${recordType} ${id} changed during the save`);
        return result.fields;
      });
    } else if (isNewRecord || !isEmptyish(changes)) {
      const additionalEdits = (listAdditionalRecords?.(fields, form.values) ?? []).map(
        (additionalFields) => ({ id: store.generateId(), fields: additionalFields }),
      );
      const edits = [{ id, fields }, ...additionalEdits];
      // An edit also recreates a record that another device deleted while the form was open.
      await commitDraft(editStore, draft.key, recordType, edits, sourceDraftKey);
    }
    onCommit?.();
  }

  const deletion = useLocalMutation("Couldn't delete", async () => {
    await commitDraft(store, draft.key, recordType, { id, fields: null });
    onDelete?.();
  });

  function clearChanges(): void {
    changesRef.current = {};
    void writeDraft(null);
  }

  const form: ValidatedForm<Values> = useValidatedForm<Values, Fields>({
    initialValues: { ...pristineValues, ...draftValues },
    parseValues,
    onSubmit: saveFields,
    onValuesChange(values, update) {
      if (isDeepEqual(values, pristineValues)) return clearChanges();
      changesRef.current = accumulateChanges(changesRef.current, update, pristineValues);
      void writeDraft(recordId ? changesRef.current : values);
    },
  });

  const restoreStatus = isDraftRestored ? 'restored' : 'none';
  return {
    ...form,
    draftStatus: hasWriteFailed ? 'writeFailed' : restoreStatus,
    discardDraft() {
      form.resetValues(pristineValues);
      clearChanges();
      setIsDraftRestored(false);
    },
    async confirmDeletion(confirmation) {
      if (await confirmAction(confirmation)) deletion.mutate();
    },
  };
}
