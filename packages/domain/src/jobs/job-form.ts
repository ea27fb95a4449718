import { isSameSite } from '../briefing/authorization';
import type { Place } from '../search/place';
import { parseFormFields, type FormResult } from '../values/form';
import type { Position } from '../values/position';
import {
  convertAuthorizationToForm,
  parseAuthorizationForm,
  type AuthorizationFormValues,
} from './authorization-form';
import { getSiteName, JOB_DEFAULTS, jobFieldsSchema, type JobFields } from './job';
import {
  convertWindowToForm,
  EMPTY_WINDOW_FORM,
  parseWindowForm,
  type WindowFormValues,
} from './window-form';

export interface JobFormValues extends Omit<JobFields, 'position' | 'window' | 'authorization'> {
  position: Position | null;
  window: WindowFormValues;
  authorization: AuthorizationFormValues | null;
}

export const EMPTY_JOB_FORM: JobFormValues = {
  ...JOB_DEFAULTS,
  position: null,
  window: EMPTY_WINDOW_FORM,
  authorization: null,
};

export function convertJobToForm(job: JobFields): JobFormValues {
  const { name, position, address, droneId, clientReference, notes, authorization } = job;
  return {
    name,
    position,
    address,
    window: convertWindowToForm(job.window, position),
    droneId,
    clientReference,
    notes,
    authorization: authorization && convertAuthorizationToForm(authorization),
  };
}

/** Copies `job` without its authorization and date. The kept times make the form ask for a date. */
export function createRepeatedJobForm(job: JobFields): JobFormValues {
  const values = convertJobToForm(job);
  return {
    ...values,
    window: { ...values.window, date: null, endDate: null },
    authorization: null,
  };
}

/** Returns the update that moves the job to `site`. The address of another site is replaced. */
export function getSiteUpdate(values: JobFormValues, site: Place): Partial<JobFormValues> {
  const { position } = site;
  const keptAddress = values.position && isSameSite(values.position, position) && values.address;
  return { position, address: keptAddress || getSiteName(site) };
}

export function parseJobForm(values: JobFormValues): FormResult<JobFields> {
  if (!values.position) return { isValid: false, fieldErrors: { position: 'Pick the site.' } };

  const window = parseWindowForm(values.window, values.position);
  if (!window.isValid) return window;

  const authorization = values.authorization && parseAuthorizationForm(values.authorization);
  if (authorization?.isValid === false) {
    return {
      isValid: false,
      fieldErrors: { authorization: 'Complete or remove the authorization.' },
    };
  }
  return parseFormFields(jobFieldsSchema, {
    ...values,
    window: window.fields,
    authorization: authorization?.fields ?? null,
  });
}
