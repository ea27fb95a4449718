import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { listFailedAircraftItems } from '@drone-pilot/domain/maintenance/checklist-items';
import type { DefectFields } from '@drone-pilot/domain/maintenance/defect';
import {
  createDefectForm,
  parseDefectForm,
} from '@drone-pilot/domain/maintenance/maintenance-forms';
import { describeDefectDifferences } from '@drone-pilot/domain/maintenance/version-differences';
import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { DefectFormFields } from '../../components/maintenance/defect-form-fields';
import { EarlierVersionsSection } from '../../forms/earlier-versions-section';
import { DeleteRecordButton } from '../../forms/record-buttons';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm } from '../../forms/use-record-form';
import { useRecord } from '../../session/local-queries';
import { QueryContent } from '../../ui/status/query-content';
import { MaintenanceFormLoader, type MaintenanceFormProps } from './maintenance-form-loader';

interface DefectFormProps extends MaintenanceFormProps<'defect'> {
  run: ChecklistRun | null;
  itemKey: string | undefined;
}

function DefectForm({ record, draft, aircraft, run, itemKey }: DefectFormProps): ReactNode {
  const { clock } = useAppServices();
  const item = run && listFailedAircraftItems(run).find(({ key }) => key === itemKey);
  const failedCheck = item ? { runId: run.id, item } : undefined;
  const form = useRecordForm<'defect', DefectFields>({
    recordType: 'defect',
    recordId: record?.id,
    draft,
    initialValues:
      record ?? createDefectForm(aircraft.reference, clock.getCurrentTime(), failedCheck),
    convertFields: (fields) => fields,
    parseValues: (values) => parseDefectForm(values, clock.getCurrentTime()),
    onCommit: router.back,
  });
  return (
    <RecordFormScreen title={record ? 'Edit defect' : 'New defect'} form={form}>
      <DefectFormFields form={form} />
      {record && (
        <>
          <EarlierVersionsSection
            recordType="defect"
            entryId={record.id}
            form={form}
            convertFields={(fields) => fields}
            describeDifferences={describeDefectDifferences}
          />
          <DeleteRecordButton
            form={form}
            recordName="defect"
            message={`If it was repaired, log the service instead. You can restore it from Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days.`}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

/** Edits the defect `id`, or adds one to the drone `droneId`, from the item `itemKey` of `runId`. */
export function DefectScreen(): ReactNode {
  const { runId, itemKey } = useLocalSearchParams<{ runId?: string; itemKey?: string }>();
  return (
    <QueryContent query={useRecord('run', runId)}>
      {(run) => (
        <MaintenanceFormLoader recordType="defect" prefillKey={runId && `${runId}:${itemKey}`}>
          {(props) => <DefectForm {...props} run={run} itemKey={itemKey} />}
        </MaintenanceFormLoader>
      )}
    </QueryContent>
  );
}
