import { parseDurationMinutes } from '../values/duration';
import {
  parseFormFields,
  parseOptionalWholeNumber,
  parseWholeNumber,
  type FormResult,
} from '../values/form';
import type { WindUnit } from '../values/wind-speed';
import { droneFieldsSchema, type DroneFields } from './drone';
import {
  convertLimitToKnots,
  getTypedLimitMph,
  getWindLimit,
  type WindLimitFields,
} from './wind-limit';

/** Only the field of the unit in which the limit was typed has text. */
type WindLimitValues = Record<keyof WindLimitFields, string>;

type TextFieldName =
  'serial' | 'weightGrams' | 'priorMinutes' | 'priorFlightCount' | keyof WindLimitValues;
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
  maxWindMph: '',
  registrationExpiryDate: null,
  priorMinutes: '',
  priorFlightCount: '',
};

export function createWindLimitValues(text: string, unit: WindUnit): WindLimitValues {
  return { maxWindKt: unit === 'kt' ? text : '', maxWindMph: unit === 'mph' ? text : '' };
}

function parseWindLimit(values: WindLimitValues): WindLimitFields {
  const maxWindMph = parseOptionalWholeNumber(values.maxWindMph);
  return maxWindMph === null
    ? { maxWindKt: parseOptionalWholeNumber(values.maxWindKt), maxWindMph }
    : { maxWindKt: convertLimitToKnots(maxWindMph), maxWindMph };
}

/** Returns the text that was typed in `unit`, or the converted limit of the other unit. */
export function getWindLimitText(values: WindLimitValues, unit: WindUnit): string {
  const typedText = unit === 'mph' ? values.maxWindMph : values.maxWindKt;
  return typedText || String(getWindLimit(parseWindLimit(values), unit) || '');
}

/** Parses hours such as `1,200`, `42.5` or `42:30` to minutes. Returns NaN for any other `text`. */
function parseHoursToMinutes(text: string): number {
  const hoursText = text.replace(/,(?=\d{3})/g, '').trim() || '0';
  return parseDurationMinutes(`${hoursText}h`) ?? parseDurationMinutes(hoursText) ?? NaN;
}

export function convertDroneToForm(drone: DroneFields): DroneFormValues {
  const unit = getTypedLimitMph(drone) === null ? 'kt' : 'mph';
  // Two decimals identify each whole minute.
  const priorHours = Number((drone.priorMinutes / 60).toFixed(2));
  return {
    ...drone,
    ...createWindLimitValues(String(getWindLimit(drone, unit) ?? ''), unit),
    serial: drone.serial ?? '',
    weightGrams: String(drone.weightGrams),
    priorMinutes: String(priorHours || ''),
    priorFlightCount: String(drone.priorFlightCount || ''),
  };
}

export function parseDroneForm(values: DroneFormValues): FormResult<DroneFields> {
  return parseFormFields(droneFieldsSchema, {
    ...values,
    ...parseWindLimit(values),
    serial: values.serial.trim() || null,
    weightGrams: parseWholeNumber(values.weightGrams),
    priorMinutes: parseHoursToMinutes(values.priorMinutes),
    priorFlightCount: parseOptionalWholeNumber(values.priorFlightCount) ?? 0,
  });
}
