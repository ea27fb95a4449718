// Each screen edits the record `id` of the company aircraft `droneId`, or adds one without `id`.
import { getBuiltInTemplate } from '@drone-pilot/domain/checklists/built-in-templates';
import type { CompanyAircraft } from '@drone-pilot/domain/company/company-fleet';
import { getAircraftReference } from '@drone-pilot/domain/fleet/aircraft-reference';
import { listClearableDefects } from '@drone-pilot/domain/maintenance/aircraft-status';
import { listAircraftItems } from '@drone-pilot/domain/maintenance/checklist-items';
import type { DefectFields } from '@drone-pilot/domain/maintenance/defect';
import {
  convertTaskToForm,
  createDefectForm,
  createServiceEntryForm,
  createTaskForm,
  parseDefectForm,
  parseServiceEntryForm,
  parseTaskForm,
} from '@drone-pilot/domain/maintenance/maintenance-forms';
import type { ServiceEntryFields } from '@drone-pilot/domain/maintenance/service-entry';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { DefectFormFields } from '../../components/maintenance/defect-form-fields';
import {
  ServiceFormFields,
  ServiceFormSummary,
} from '../../components/maintenance/service-form-fields';
import { TaskFormFields } from '../../components/maintenance/task-form-fields';
import { QueryContent } from '../../ui/status/query-content';
import {
  CompanyFormLoader,
  CompanyFormScreen,
  type CompanyFormSource,
} from '../company/forms/company-form-screen';
import { useCompanyRecordForm } from '../company/forms/use-company-record-form';
import { useProfile } from '../profile/profile-context';
import { useCompanyAircraft } from './use-company-aircraft';

interface FormProps {
  source: CompanyFormSource;
  aircraft: CompanyAircraft;
  currentTime: Date;
}

function TaskForm({ source, aircraft, currentTime }: FormProps): ReactNode {
  const { drone, tasks, serviceEntries } = aircraft;
  const task = tasks.find(({ id }) => id === source.recordId);
  const form = useCompanyRecordForm({
    ...source,
    recordType: 'maintenanceTask',
    existingRecords: tasks,
    initialValues: task ? convertTaskToForm(task) : createTaskForm(drone.id, currentTime),
    parseValues: parseTaskForm,
  });
  return (
    <CompanyFormScreen
      recordName="task"
      source={source}
      form={form}
      deletionMessage="Its service entries stay in the history."
    >
      <TaskFormFields
        form={form}
        droneNickname={drone.nickname}
        checklistItems={listAircraftItems(getBuiltInTemplate(drone.type).sections)}
        isServiced={serviceEntries.some(({ taskIds }) => task && taskIds.includes(task.id))}
      />
    </CompanyFormScreen>
  );
}

function DefectForm({ source, aircraft, currentTime }: FormProps): ReactNode {
  const form = useCompanyRecordForm<'defect', DefectFields>({
    ...source,
    recordType: 'defect',
    existingRecords: aircraft.defects,
    initialValues:
      aircraft.defects.find(({ id }) => id === source.recordId) ??
      createDefectForm(getAircraftReference(aircraft.drone), currentTime),
    parseValues: parseDefectForm,
  });
  return (
    <CompanyFormScreen
      recordName="defect"
      source={source}
      form={form}
      deletionMessage="This can't be undone. If it was repaired, log the service instead."
    >
      <DefectFormFields form={form} />
    </CompanyFormScreen>
  );
}

function ServiceEntryForm({ source, aircraft, currentTime }: FormProps): ReactNode {
  const { displayName } = useProfile();
  const entry = aircraft.serviceEntries.find(({ id }) => id === source.recordId) ?? null;
  const defects = listClearableDefects(aircraft, entry);
  const form = useCompanyRecordForm<'serviceEntry', ServiceEntryFields>({
    ...source,
    recordType: 'serviceEntry',
    existingRecords: aircraft.serviceEntries,
    initialValues:
      entry ??
      createServiceEntryForm(getAircraftReference(aircraft.drone), displayName, currentTime),
    parseValues: parseServiceEntryForm,
  });
  return (
    <CompanyFormScreen
      recordName="service entry"
      source={source}
      form={form}
      summary={<ServiceFormSummary form={form} defects={defects} />}
      deletionMessage="Its tasks and defects count as not done again. This can't be undone."
    >
      <ServiceFormFields form={form} tasks={aircraft.tasks} defects={defects} />
    </CompanyFormScreen>
  );
}

function AircraftLoader({
  source,
  Form,
}: {
  source: CompanyFormSource;
  Form: ComponentType<FormProps>;
}): ReactNode {
  const { clock } = useAppServices();
  const { droneId = '' } = useLocalSearchParams<{ droneId?: string }>();
  return (
    <QueryContent query={useCompanyAircraft(source.companyId, droneId)}>
      {(aircraft) => (
        <Form source={source} aircraft={aircraft} currentTime={clock.getCurrentTime()} />
      )}
    </QueryContent>
  );
}

function renderForm(Form: ComponentType<FormProps>): ReactNode {
  return (
    <CompanyFormLoader>
      {(source) => <AircraftLoader source={source} Form={Form} />}
    </CompanyFormLoader>
  );
}

export function CompanyTaskScreen(): ReactNode {
  return renderForm(TaskForm);
}

export function CompanyDefectScreen(): ReactNode {
  return renderForm(DefectForm);
}

export function CompanyServiceEntryScreen(): ReactNode {
  return renderForm(ServiceEntryForm);
}
