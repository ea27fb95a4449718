import { authorizationSchema, type Authorization } from '../briefing/authorization';
import { createWindow } from '../briefing/flight-window';
import { parseFormFields, parseWholeNumber, type FormResult } from '../values/form';
import type { Position } from '../values/position';
import { convertWindowToForm, parseWindowForm, type WindowFormValues } from './window-form';

export interface AuthorizationFormValues {
  reference: string;
  heightFt: string;
  window: WindowFormValues;
  position: Position;
}

/** Starts at `currentTime`. The height and the end have no default: only the approval gives them. */
export function createAuthorizationForm(
  reference: string,
  position: Position,
  currentTime: Date,
): AuthorizationFormValues {
  const window = convertWindowToForm(createWindow(currentTime.toISOString(), 0), position);
  return { reference, heightFt: '', window: { ...window, endTime: null }, position };
}

export function convertAuthorizationToForm(authorization: Authorization): AuthorizationFormValues {
  const { heightFt, window, position } = authorization;
  return {
    ...authorization,
    heightFt: String(heightFt),
    window: convertWindowToForm(window, position),
  };
}

export function parseAuthorizationForm(values: AuthorizationFormValues): FormResult<Authorization> {
  const windowResult = parseWindowForm(values.window, values.position);
  const window = windowResult.isValid ? windowResult.fields : null;
  const windowErrors = windowResult.isValid
    ? { window: "Choose the authorization's date and times." }
    : windowResult.fieldErrors;
  return parseFormFields(
    authorizationSchema,
    { ...values, heightFt: parseWholeNumber(values.heightFt), window },
    window ? {} : windowErrors,
  );
}
