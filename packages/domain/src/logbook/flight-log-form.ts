import { parseDurationMinutes } from '../values/duration';
import {
  parseFormFields,
  parseWholeNumber,
  type FieldErrors,
  type FormResult,
} from '../values/form';
import { FUTURE_DATE_MESSAGE } from '../values/time';
import { flightLogFieldsSchema, type FlightLogFields } from './flight-log';
import { getFormBatteryUses, type FormBatteries } from './form-batteries';

export const PIC_FIELD_NAMES = ['picMinutes', 'remotePicMinutes'] as const;
export type PicFieldName = (typeof PIC_FIELD_NAMES)[number];

export const DURATION_FIELD_NAMES = ['totalMinutes', ...PIC_FIELD_NAMES] as const;
type NumericFieldName = (typeof DURATION_FIELD_NAMES)[number] | 'flightCount' | 'crewSize';

/** The fields of an entry, with the numeric ones as the pilot typed them. */
export type FlightLogFormValues = Omit<FlightLogFields, NumericFieldName> &
  Record<NumericFieldName, string> &
  FormBatteries;

export function convertFlightLogToForm(entry: FlightLogFields): FlightLogFormValues {
  return {
    ...entry,
    totalMinutes: String(entry.totalMinutes),
    picMinutes: String(entry.picMinutes || ''),
    remotePicMinutes: String(entry.remotePicMinutes || ''),
    flightCount: String(entry.flightCount),
    crewSize: String(entry.crewSize),
    batteryTotals: { flightCount: entry.flightCount, totalMinutes: entry.totalMinutes },
  };
}

/** Returns 0 for blank `text` and null for `text` that is not a duration. */
function parseDurationField(text: string): number | null {
  return text.trim() === '' ? 0 : parseDurationMinutes(text);
}

/** `currentDate` is today's date in the device's time zone. */
export function parseFlightLogForm(
  values: FlightLogFormValues,
  currentDate: string,
): FormResult<FlightLogFields> {
  const formErrors: FieldErrors = {};
  if (values.date > currentDate) formErrors.date = FUTURE_DATE_MESSAGE;
  for (const fieldName of DURATION_FIELD_NAMES) {
    if (parseDurationField(values[fieldName]) === null) {
      formErrors[fieldName] = 'Enter a time like 90, 1:30 or 1.5h.';
    }
  }

  const input = {
    ...values,
    totalMinutes: parseDurationField(values.totalMinutes),
    picMinutes: parseDurationField(values.picMinutes),
    remotePicMinutes: parseDurationField(values.remotePicMinutes),
    flightCount: parseWholeNumber(values.flightCount),
    crewSize: parseWholeNumber(values.crewSize),
    batteryUses: values.isSimulator ? [] : getFormBatteryUses(values),
  };
  return parseFormFields(flightLogFieldsSchema, input, formErrors);
}

/** True if PIC and remote PIC time are each valid but their sum, the PIC total, exceeds the total. */
export function isPicTimeCountedTwice(values: FlightLogFormValues): boolean {
  const totalMinutes = parseDurationField(values.totalMinutes) ?? 0;
  const picMinutes = parseDurationField(values.picMinutes) ?? 0;
  const remotePicMinutes = parseDurationField(values.remotePicMinutes) ?? 0;
  return (
    Math.max(picMinutes, remotePicMinutes) <= totalMinutes &&
    picMinutes + remotePicMinutes > totalMinutes
  );
}
