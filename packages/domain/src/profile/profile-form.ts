import { parseFormFields, type FormResult } from '../values/form';
import { FUTURE_DATE_MESSAGE } from '../values/time';
import { profileFieldsSchema, type ProfileFields } from './profile';

export type ProfileFormValues = ProfileFields & { certificateNumber: string };

export function createProfileForm(displayName: string): ProfileFormValues {
  return {
    displayName,
    certificateNumber: '',
    pilotCategory: 'part107',
    trainingDate: null,
    windUnit: null,
  };
}

export function convertProfileToForm(profile: ProfileFields): ProfileFormValues {
  return { ...profile, certificateNumber: profile.certificateNumber ?? '' };
}

/** `currentDate` is today's date in the device's time zone. */
export function parseProfileForm(
  values: ProfileFormValues,
  currentDate: string,
): FormResult<ProfileFields> {
  const isTrainingInFuture = values.trainingDate !== null && values.trainingDate > currentDate;
  return parseFormFields(
    profileFieldsSchema,
    { ...values, certificateNumber: values.certificateNumber.trim() || null },
    isTrainingInFuture ? { trainingDate: FUTURE_DATE_MESSAGE } : {},
  );
}
