import { usePathname, useLocalSearchParams } from 'expo-router';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { DeleteRecordButton } from '../../../forms/record-buttons';
import { RecordFormScreen } from '../../../forms/record-form-screen';
import { useFormDraft, type FormDraft, type RecordForm } from '../../../forms/use-record-form';
import { QueryContent } from '../../../ui/status/query-content';
import { ConnectionNotice } from '../connection-notice';
import { OwnerGuard } from '../owner/owner-guard';
import { COMPANY_DRAFT_KEY_PREFIX } from './use-company-draft';

/** What `useCompanyRecordForm` needs from the route and the device. */
export interface CompanyFormSource {
  companyId: string;
  recordId: string | undefined;
  draft: FormDraft;
}

/** Reads the draft of the route's record `id`, or of a new record for the aircraft `droneId`. */
export function CompanyFormLoader({
  children,
}: {
  children: (source: CompanyFormSource) => ReactNode;
}): ReactNode {
  const { id, droneId } = useLocalSearchParams<{ id?: string; droneId?: string }>();
  // The pathname changes while the form is closing, or is below another modal.
  const [pathname] = useState(usePathname());
  const draftQuery = useFormDraft(
    `${COMPANY_DRAFT_KEY_PREFIX}${pathname}:${id ?? droneId ?? 'new'}`,
  );
  return (
    <OwnerGuard>
      {(companyId) => (
        <QueryContent query={draftQuery}>
          {(draft) => children({ companyId, recordId: id, draft })}
        </QueryContent>
      )}
    </OwnerGuard>
  );
}

interface CompanyFormScreenProps<Values> extends PropsWithChildren {
  /** Such as "task". */
  recordName: string;
  source: CompanyFormSource;
  form: RecordForm<Values>;
  summary?: ReactNode;
  deletionMessage: string;
}

export function CompanyFormScreen<Values>({
  recordName,
  source,
  form,
  summary,
  deletionMessage,
  children,
}: CompanyFormScreenProps<Values>): ReactNode {
  const isNewRecord = source.recordId === undefined;
  const isOnline = useIsOnline();
  return (
    <RecordFormScreen
      title={`${isNewRecord ? 'New' : 'Edit'} ${recordName}`}
      form={form}
      summary={summary}
    >
      <ConnectionNotice />
      {children}
      {!isNewRecord && (
        <DeleteRecordButton
          form={form}
          recordName={recordName}
          message={deletionMessage}
          isDisabled={!isOnline}
        />
      )}
    </RecordFormScreen>
  );
}
