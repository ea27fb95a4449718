import type { FormResult } from '@drone-pilot/domain/values/form';
import { useForm, useStore } from '@tanstack/react-form';
import { useState } from 'react';
import { showErrorAlert } from '../platform/error-alert';
import type { FieldBinding } from './field-frame';

export interface ValidatedFormOptions<Values, Fields> {
  /** Read on the first render only. */
  initialValues: Values;
  /** The form's rules, from `domain`. */
  parseValues: (values: Values) => FormResult<Fields>;
  /** If it rejects, an alert titled `errorTitle` appears and the form keeps its values. */
  onSubmit: (fields: Fields, overrides: Partial<Values>) => Promise<void>;
  errorTitle?: string;
  onValuesChange?: (values: Values, update: Partial<Values>) => void;
}

export interface ValidatedForm<Values> {
  values: Values;
  isSubmitting: boolean;
  /** Errors appear after the first submission attempt, and from then on follow each change. */
  firstError: string | undefined;
  getFieldProps: <Name extends keyof Values & string>(name: Name) => FieldBinding<Values[Name]>;
  updateValues: (update: Partial<Values>) => void;
  /** Sets values that are not the user's input, so `onValuesChange` is not called. */
  setValues: (values: Partial<Values>) => void;
  resetValues: (values: Values) => void;
  submitForm: () => void;
  /** Submits with `overrides` applied. They apply to this attempt only. */
  submitWithOverrides: (overrides: Partial<Values>) => void;
}

export function useValidatedForm<Values extends object, Fields>({
  initialValues,
  parseValues,
  onSubmit,
  errorTitle = "Couldn't save",
  onValuesChange,
}: ValidatedFormOptions<Values, Fields>): ValidatedForm<Values> {
  const [defaultValues, setDefaultValues] = useState(initialValues);
  const [focusRequest, setFocusRequest] = useState({ id: 0, fieldName: '' });

  const form = useForm({
    defaultValues,
    onSubmitMeta: {},
    async onSubmit({ value, meta: overrides }) {
      const result = parseValues({ ...value, ...overrides });
      if (result.isValid) return onSubmit(result.fields, overrides);
      const [fieldName = ''] = Object.keys(result.fieldErrors);
      setFocusRequest(({ id }) => ({ id: id + 1, fieldName }));
    },
  });
  // Each selector is as narrow as possible, because a change renders every field.
  const values = useStore(form.store, (state) => state.values);
  const isSubmitting = useStore(form.store, (state) => state.isSubmitting);
  const hasErrors = useStore(
    form.store,
    (state) => state.submissionAttempts > 0 && !parseValues(state.values).isValid,
  );
  const result = hasErrors ? parseValues(values) : null;
  const fieldErrors = result?.isValid === false ? result.fieldErrors : {};

  function setValues(update: object): void {
    // TanStack Form cannot resolve the value type of a field of a generic `Values`.
    for (const [name, value] of Object.entries(update)) form.setFieldValue(name, value as never);
  }

  function updateValues(update: object): void {
    setValues(update);
    onValuesChange?.(form.state.values, update);
  }

  function submitWithOverrides(overrides: Partial<Values>): void {
    if (form.state.isSubmitting) return;
    form.handleSubmit(overrides).catch((error: unknown) => showErrorAlert(errorTitle, error));
  }

  return {
    values,
    isSubmitting,
    firstError: Object.values(fieldErrors)[0],
    getFieldProps: (name) => ({
      value: values[name],
      onChange: (value) => updateValues({ [name]: value }),
      error: fieldErrors[name],
      focusRequestId: focusRequest.fieldName === name ? focusRequest.id : 0,
    }),
    updateValues,
    setValues,
    resetValues(nextValues) {
      setDefaultValues(nextValues);
      form.reset(nextValues);
    },
    submitForm: () => submitWithOverrides({}),
    submitWithOverrides,
  };
}
