import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import { listAircraftItems } from '@drone-pilot/domain/maintenance/checklist-items';
import {
  convertTaskToForm,
  createTaskForm,
  parseTaskForm,
} from '@drone-pilot/domain/maintenance/maintenance-forms';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { TaskFormFields } from '../../components/maintenance/task-form-fields';
import { DeleteRecordButton } from '../../forms/record-buttons';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { useRecordForm } from '../../forms/use-record-form';
import { MaintenanceFormLoader, type MaintenanceFormProps } from './maintenance-form-loader';

function TaskForm({ record, draft, aircraft }: MaintenanceFormProps<'maintenanceTask'>): ReactNode {
  const { clock } = useAppServices();
  const { reference, drone, serviceEntries } = aircraft;
  const form = useRecordForm({
    recordType: 'maintenanceTask',
    recordId: record?.id,
    draft,
    initialValues: record
      ? convertTaskToForm(record)
      : createTaskForm(reference.droneId, clock.getCurrentTime()),
    convertFields: convertTaskToForm,
    parseValues: (values) => parseTaskForm(values, clock.getCurrentTime()),
    onCommit: router.back,
  });
  return (
    <RecordFormScreen title={record ? 'Edit task' : 'New task'} form={form}>
      <TaskFormFields
        form={form}
        droneNickname={reference.droneNickname}
        checklistItems={drone ? listAircraftItems(getBuiltInTemplate(drone.type).sections) : []}
        isServiced={
          record !== null && serviceEntries.some(({ taskIds }) => taskIds.includes(record.id))
        }
      />
      {record && (
        <DeleteRecordButton
          form={form}
          recordName="task"
          message="Its service entries stay in the history, but no longer list it as a task."
        />
      )}
    </RecordFormScreen>
  );
}

/** Edits the task `id`, or adds one to the drone `droneId`. */
export function TaskScreen(): ReactNode {
  return (
    <MaintenanceFormLoader recordType="maintenanceTask">
      {(props) => <TaskForm {...props} />}
    </MaintenanceFormLoader>
  );
}
