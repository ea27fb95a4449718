import { parseFormFields, parseWholeNumber, type FormResult } from '../values/form';
import { droneFieldsSchema, type DroneFields } from './drone';

type TextFieldName = 'serial' | 'weightGrams' | 'maxWindKt';
export type DroneFormValues = Omit<DroneFields, TextFieldName> & Record<TextFieldName, string>;

export const EMPTY_DRONE_FORM: DroneFormValues = {
  nickname: '',
  model: '',
  type: 'multirotor',
  registration: '',
  serial: '',
  weightGrams: '',
  retired: false,
  maxWindKt: '',
  registrationExpiryDate: null,
};

export function convertDroneToForm(drone: DroneFields): DroneFormValues {
  return {
    ...drone,
    serial: drone.serial ?? '',
    weightGrams: String(drone.weightGrams),
    maxWindKt: String(drone.maxWindKt ?? ''),
  };
}

export function parseDroneForm(values: DroneFormValues): FormResult<DroneFields> {
  return parseFormFields(droneFieldsSchema, {
    ...values,
    serial: values.serial.trim() || null,
    weightGrams: parseWholeNumber(values.weightGrams),
    maxWindKt: values.maxWindKt.trim() ? parseWholeNumber(values.maxWindKt) : null,
  });
}
