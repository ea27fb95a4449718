import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { deleteDraft, listDraftKeys } from '@drone-pilot/local-store/repositories/draft-repository';
import { useEffect, useState } from 'react';
import { isEmptyish } from 'remeda';
import { z } from 'zod';
import { useDraftWriter } from '../../../forms/use-draft-writer';
import type { FormDraft, RecordForm } from '../../../forms/use-record-form';
import { useUserSession } from '../../../session/user-session';

export const COMPANY_DRAFT_KEY_PREFIX = 'company-record:';

/** Any other property is a changed form value. */
const draftSchema = z
  .looseObject({ recordId: z.string().optional(), isSubmitted: z.boolean().optional() })
  .catch({});

export async function deleteCompanyDrafts(store: LocalStore): Promise<void> {
  for (const key of await listDraftKeys(store, COMPANY_DRAFT_KEY_PREFIX))
    await deleteDraft(store, key);
}

export interface CompanyDraftOptions {
  draft: FormDraft;
  /** Undefined for a new record. */
  recordId: string | undefined;
  /** The records of the form's type that the device has downloaded. */
  existingRecords: { id: string }[];
}

interface CompanyDraft {
  recordId: string;
  restoredChanges: object;
  status: RecordForm<object>['draftStatus'];
  saveChanges: (changes: object) => void;
  saveSubmission: (changes: object) => void;
  discardChanges: () => void;
}

/**
 * The draft of a company form. It keeps the ID of a new record, so that saving it again after a
 * lost response replaces that record instead of creating a second one.
 */
export function useCompanyDraft({
  draft,
  recordId,
  existingRecords,
}: CompanyDraftOptions): CompanyDraft {
  const { store } = useUserSession();
  const { recordId: storedId, isSubmitted, ...changes } = draftSchema.parse(draft.storedValues);
  // Once the owner sees that the record was created, the form is for another one.
  const isCreated = !recordId && existingRecords.some(({ id }) => id === storedId);
  const [isObsolete] = useState(isCreated && isSubmitted === true);
  const [isRestored, setIsRestored] = useState(!isObsolete && !isEmptyish(changes));
  const [newRecordId, setNewRecordId] = useState(() =>
    isRestored && storedId && !isCreated ? storedId : store.generateId(),
  );
  const { writeDraft, hasWriteFailed } = useDraftWriter(draft.key);
  useEffect(() => {
    if (isObsolete) void writeDraft(null);
  }, [isObsolete, writeDraft]);

  const id = recordId ?? newRecordId;

  function writeChanges(nextChanges: object, state: { isSubmitted: boolean }): void {
    const values = { ...nextChanges, ...state, recordId: id };
    void writeDraft(isEmptyish(nextChanges) ? null : values);
  }

  const restoreStatus = isRestored ? 'restored' : 'none';
  return {
    recordId: id,
    restoredChanges: isRestored ? changes : {},
    status: hasWriteFailed ? 'writeFailed' : restoreStatus,
    saveChanges: (nextChanges) => writeChanges(nextChanges, { isSubmitted: false }),
    saveSubmission: (nextChanges) => writeChanges(nextChanges, { isSubmitted: true }),
    discardChanges() {
      void writeDraft(null);
      setIsRestored(false);
      setNewRecordId(store.generateId());
    },
  };
}
