import { times } from 'remeda';
import {
  parseFormFields,
  parseOptionalWholeNumber,
  parseWholeNumber,
  type FormResult,
} from '../values/form';
import { batteryFieldsSchema, type BatteryFields } from './battery';

const MAX_QUANTITY = 50;

type TextFieldName = 'serial' | 'startingCycleCount' | 'usageLimit';

/** `quantity` is the number of batteries that the form adds. */
type BatteryFormValues = Omit<BatteryFields, TextFieldName> &
  Record<TextFieldName | 'quantity', string>;

export const EMPTY_BATTERY_FORM: BatteryFormValues = {
  name: '',
  quantity: '1',
  droneIds: [],
  serial: '',
  startingCycleCount: '',
  usageLimit: '',
  retired: false,
};

export function convertBatteryToForm(battery: BatteryFields): BatteryFormValues {
  return {
    ...battery,
    quantity: '1',
    serial: battery.serial ?? '',
    startingCycleCount: String(battery.startingCycleCount),
    usageLimit: String(battery.usageLimit ?? ''),
  };
}

/**
 * Lists the name of each battery of the form, or none if `quantity` is invalid. Several batteries
 * are numbered, starting after the greatest number that `existingNames` has for the same name.
 */
export function listBatteryNames(values: BatteryFormValues, existingNames: string[]): string[] {
  const name = values.name.trim();
  const quantity = parseWholeNumber(values.quantity);
  if (!(quantity >= 1 && quantity <= MAX_QUANTITY)) return [];
  if (quantity === 1 || name === '') return [name];

  const prefix = `${name} `;
  const usedNumbers = existingNames
    .filter((existingName) => existingName.toLowerCase().startsWith(prefix.toLowerCase()))
    .map((existingName) => parseWholeNumber(existingName.slice(prefix.length)) || 0);
  const firstNumber = Math.max(0, ...usedNumbers) + 1;
  return times(quantity, (index) => prefix + String(firstNumber + index));
}

/** Parses the first battery of the form. The others differ from it only in their name. */
export function parseBatteryForm(
  values: BatteryFormValues,
  existingNames: string[],
): FormResult<BatteryFields> {
  const names = listBatteryNames(values, existingNames);
  const input = {
    ...values,
    name: names[0] ?? values.name,
    serial: (names.length === 1 && values.serial.trim()) || null,
    startingCycleCount: parseOptionalWholeNumber(values.startingCycleCount) ?? 0,
    usageLimit: parseOptionalWholeNumber(values.usageLimit),
  };
  return parseFormFields(
    batteryFieldsSchema,
    input,
    names.length === 0 ? { quantity: `Enter a number from 1 to ${MAX_QUANTITY}.` } : {},
  );
}
