import { listClearableDefects } from '@drone-pilot/domain/maintenance/aircraft-status';
import {
  createServiceEntryForm,
  parseServiceEntryForm,
} from '@drone-pilot/domain/maintenance/maintenance-forms';
import type { ServiceEntryFields } from '@drone-pilot/domain/maintenance/service-entry';
import { describeServiceDifferences } from '@drone-pilot/domain/maintenance/version-differences';
import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import {
  ServiceFormFields,
  ServiceFormSummary,
} from '../../components/maintenance/service-form-fields';
import { EarlierVersionsSection } from '../../forms/earlier-versions-section';
import { DeleteRecordButton } from '../../forms/record-buttons';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm } from '../../forms/use-record-form';
import { useProfile } from '../profile/profile-context';
import { MaintenanceFormLoader, type MaintenanceFormProps } from './maintenance-form-loader';

function ServiceEntryForm({
  record,
  draft,
  aircraft,
}: MaintenanceFormProps<'serviceEntry'>): ReactNode {
  const { clock } = useAppServices();
  const { displayName } = useProfile();
  const form = useRecordForm<'serviceEntry', ServiceEntryFields>({
    recordType: 'serviceEntry',
    recordId: record?.id,
    draft,
    initialValues:
      record ?? createServiceEntryForm(aircraft.reference, displayName, clock.getCurrentTime()),
    convertFields: (fields) => fields,
    parseValues: (values) => parseServiceEntryForm(values, clock.getCurrentTime()),
    onCommit: router.back,
  });
  const defects = listClearableDefects(aircraft, record);
  return (
    <RecordFormScreen
      title={record ? 'Edit service entry' : 'New service entry'}
      form={form}
      summary={<ServiceFormSummary form={form} defects={defects} />}
    >
      <ServiceFormFields form={form} tasks={aircraft.tasks} defects={defects} />
      {record && (
        <>
          <EarlierVersionsSection
            recordType="serviceEntry"
            entryId={record.id}
            form={form}
            convertFields={(fields) => fields}
            describeDifferences={describeServiceDifferences}
          />
          <DeleteRecordButton
            form={form}
            recordName="service entry"
            message={`Its tasks and defects count as not done again. You can restore it from Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days.`}
          />
        </>
      )}
    </RecordFormScreen>
  );
}

/** Edits the service entry `id`, or adds one to the drone `droneId`. */
export function ServiceEntryScreen(): ReactNode {
  return (
    <MaintenanceFormLoader recordType="serviceEntry">
      {(props) => <ServiceEntryForm {...props} />}
    </MaintenanceFormLoader>
  );
}
