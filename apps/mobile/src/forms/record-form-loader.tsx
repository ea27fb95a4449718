import type { RecordType } from '@drone-pilot/domain/sync/record-types';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import type { LocalRecord } from '@drone-pilot/local-store/records/record-tables';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../ui/layout/not-found-screen';
import { useLocalQuery } from '../session/local-queries';
import { QueryContent } from '../ui/status/query-content';
import { OrphanedDraftScreen } from './orphaned-draft-screen';
import { useFormDraft, type FormDraft } from './use-record-form';

interface RecordFormLoaderProps<Type extends RecordType> {
  recordType: Type;
  /** Undefined for a new record, in which case `children` receives null. */
  recordId: string | undefined;
  draftKey: string;
  children: (record: LocalRecord<Type> | null, draft: FormDraft) => ReactNode;
}

/** Reads a record and its draft once, so that a sync cannot close or reset the open form. */
export function RecordFormLoader<Type extends RecordType>({
  recordType,
  recordId,
  draftKey,
  children,
}: RecordFormLoaderProps<Type>): ReactNode {
  const draftQuery = useFormDraft(draftKey);
  const recordQuery = useLocalQuery([], ['form-record', recordType, recordId], async (store) =>
    recordId ? findRecord(store, recordType, recordId) : null,
  );

  function renderContent(record: LocalRecord<Type> | null, draft: FormDraft): ReactNode {
    if (record || !recordId) return children(record, draft);
    return draft.storedValues === null ? (
      <NotFoundScreen />
    ) : (
      <OrphanedDraftScreen draftKey={draft.key} />
    );
  }

  return (
    <QueryContent query={recordQuery}>
      {(record) => (
        <QueryContent query={draftQuery}>{(draft) => renderContent(record, draft)}</QueryContent>
      )}
    </QueryContent>
  );
}
