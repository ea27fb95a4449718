import type { AircraftReference } from '../fleet/aircraft-reference';
import {
  parseFormFields,
  parseOptionalWholeNumber,
  type FieldErrors,
  type FormResult,
} from '../values/form';
import { MAX_SHORT_TEXT_LENGTH } from '../values/text';
import { FUTURE_DATE_MESSAGE, getLocalDate } from '../values/time';
import type { FailedCheck } from './aircraft-history';
import { DEFAULT_ITEM_KEY } from './checklist-items';
import { defectFieldsSchema, type DefectFields } from './defect';
import { maintenanceTaskFieldsSchema, type MaintenanceTaskFields } from './maintenance-task';
import { serviceEntryFieldsSchema, type ServiceEntryFields } from './service-entry';

type IntervalFieldName = 'intervalHours' | 'intervalFlights' | 'intervalMonths';
export type TaskFormValues = Omit<MaintenanceTaskFields, IntervalFieldName> &
  Record<IntervalFieldName, string>;

function rejectFutureDate(fieldName: string, date: string, currentTime: Date): FieldErrors {
  return date > getLocalDate(currentTime) ? { [fieldName]: FUTURE_DATE_MESSAGE } : {};
}

export function createTaskForm(droneId: string, currentTime: Date): TaskFormValues {
  return {
    droneId,
    name: '',
    intervalHours: '',
    intervalFlights: '',
    intervalMonths: '',
    startDate: getLocalDate(currentTime),
    countsFromNew: false,
    checklistItemKey: DEFAULT_ITEM_KEY,
    createdAt: currentTime.toISOString(),
  };
}

export function convertTaskToForm(task: MaintenanceTaskFields): TaskFormValues {
  return {
    ...task,
    intervalHours: String(task.intervalHours ?? ''),
    intervalFlights: String(task.intervalFlights ?? ''),
    intervalMonths: String(task.intervalMonths ?? ''),
  };
}

export function parseTaskForm(
  values: TaskFormValues,
  currentTime: Date,
): FormResult<MaintenanceTaskFields> {
  const input = {
    ...values,
    intervalHours: parseOptionalWholeNumber(values.intervalHours),
    intervalFlights: parseOptionalWholeNumber(values.intervalFlights),
    intervalMonths: parseOptionalWholeNumber(values.intervalMonths),
  };
  const dateErrors = rejectFutureDate('startDate', values.startDate, currentTime);
  return parseFormFields(maintenanceTaskFieldsSchema, input, dateErrors);
}

export function createServiceEntryForm(
  aircraft: AircraftReference,
  performedBy: string,
  currentTime: Date,
): ServiceEntryFields {
  return {
    ...aircraft,
    date: getLocalDate(currentTime),
    work: '',
    parts: '',
    performedBy,
    taskIds: [],
    defectIds: [],
    createdAt: currentTime.toISOString(),
  };
}

export function parseServiceEntryForm(
  values: ServiceEntryFields,
  currentTime: Date,
): FormResult<ServiceEntryFields> {
  const dateErrors = rejectFutureDate('date', values.date, currentTime);
  return parseFormFields(serviceEntryFieldsSchema, values, dateErrors);
}

/** `failedCheck` is the checklist item in which the defect was found. */
export function createDefectForm(
  aircraft: AircraftReference,
  currentTime: Date,
  failedCheck?: Pick<FailedCheck, 'runId' | 'item'>,
): DefectFields {
  const item = failedCheck?.item;
  const description = item ? item.note || `Failed: ${item.text}` : '';
  return {
    ...aircraft,
    date: getLocalDate(currentTime),
    description: description.slice(0, MAX_SHORT_TEXT_LENGTH),
    isGrounding: true,
    checklistRunId: failedCheck?.runId ?? null,
    checklistItemKey: item?.key ?? null,
    createdAt: currentTime.toISOString(),
  };
}

export function parseDefectForm(values: DefectFields, currentTime: Date): FormResult<DefectFields> {
  const dateErrors = rejectFutureDate('date', values.date, currentTime);
  return parseFormFields(defectFieldsSchema, values, dateErrors);
}
