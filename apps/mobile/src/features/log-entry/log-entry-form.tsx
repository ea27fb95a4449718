import {
  convertFlightLogToForm,
  parseFlightLogForm,
  type FlightLogFormValues,
  type PicFieldName,
} from '@drone-pilot/domain/logbook/flight-log-form';
import { describeLogDifferences } from '@drone-pilot/domain/logbook/log-differences';
import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import type { LocalFlightLog } from '@drone-pilot/local-store/repositories/log-repository';
import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { EarlierVersionsSection } from '../../forms/earlier-versions-section';
import { DeleteRecordButton } from '../../forms/record-buttons';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { EntryIncidentsSection } from '../incidents/entry-incidents-section';
import { CompanyTagSection } from './company-tag-section';
import { AircraftSection } from './aircraft-section';
import { FlightSection } from './flight-section';
import { LinkedRunSection } from './linked-run-section';
import { OperationSection } from './operation-section';
import { OptionalDetailsSection } from './optional-details-section';
import { SaveSummary } from './save-summary';
import { TimeSection } from './time-section';

interface LogEntryFormProps {
  /** Null for a new entry. */
  entry: LocalFlightLog | null;
  draft: FormDraft;
  sourceDraftKey?: string;
  initialValues: FlightLogFormValues;
  defaultPicFieldName?: PicFieldName;
  onCommit: () => void;
}

export function LogEntryForm({
  entry,
  defaultPicFieldName,
  ...formOptions
}: LogEntryFormProps): ReactNode {
  const { clock } = useAppServices();
  const form = useRecordForm({
    ...formOptions,
    recordType: 'log',
    recordId: entry?.id,
    convertFields: convertFlightLogToForm,
    parseValues: (values) => parseFlightLogForm(values, getLocalDate(clock.getCurrentTime())),
  });
  const { initialValues } = formOptions;
  // The site of a run was recorded for this flight. Any other prefilled site is an earlier one's.
  const copiedValues = entry || initialValues.checklistRunId ? null : initialValues;
  return (
    <RecordFormScreen
      // The sections remember the values that they opened with, so discarding a draft remounts them.
      key={String(form.draftStatus === 'restored')}
      title={entry ? 'Edit entry' : 'New entry'}
      form={form}
      summary={<SaveSummary form={form} isNewEntry={!entry} />}
    >
      {entry?.syncStatus === 'rejected' && (
        <Notice
          tone="danger"
          message={`This entry is only on this device. ${entry.rejectionReason} Correct it and save.`}
        />
      )}
      <FlightSection form={form} copiedValues={copiedValues} />
      <TimeSection form={form} defaultPicFieldName={defaultPicFieldName} />
      <AircraftSection form={form} />
      <OperationSection form={form} />
      <OptionalDetailsSection form={form} />
      <CompanyTagSection form={form} />
      <LinkedRunSection runId={form.values.checklistRunId} />
      {entry && !entry.isSimulator && <EntryIncidentsSection logId={entry.id} />}
      {entry && (
        <EarlierVersionsSection
          recordType="log"
          entryId={entry.id}
          form={form}
          convertFields={convertFlightLogToForm}
          describeDifferences={describeLogDifferences}
        />
      )}
      {entry && (
        <>
          <Button
            variant="secondary"
            icon={Repeat}
            label="Log this again today"
            onPress={() =>
              router.replace({ pathname: '/log-entry', params: { repeatedEntryId: entry.id } })
            }
          />
          <DeleteRecordButton
            form={form}
            recordName="entry"
            message={`You can restore it from Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days.`}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
