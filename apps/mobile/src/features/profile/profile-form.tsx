import {
  getWindUnit,
  PILOT_CATEGORIES,
  PILOT_CATEGORY_LABELS,
  PROFILE_ID,
} from '@drone-pilot/domain/profile/profile';
import {
  convertProfileToForm,
  parseProfileForm,
  type ProfileFormValues,
} from '@drone-pilot/domain/profile/profile-form';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { WIND_UNIT_LABELS, WIND_UNITS } from '@drone-pilot/domain/values/wind-speed';
import type { PropsWithChildren, ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { ChoiceField } from '../../forms/choice-field';
import { OptionalDateTimeField } from '../../forms/date-field';
import { RecordFormScreen } from '../../forms/record-form-screen';
import { IdentifierField, TextField } from '../../forms/text-field';
import { useRecordForm, type FormDraft } from '../../forms/use-record-form';
import { createOptions } from '../../ui/controls/options';
import { Section } from '../../ui/layout/section';

export const PROFILE_DRAFT_KEY = 'profile';

const CATEGORY_OPTIONS = createOptions(PILOT_CATEGORIES, PILOT_CATEGORY_LABELS);
const WIND_UNIT_OPTIONS = createOptions(WIND_UNITS, WIND_UNIT_LABELS);

interface ProfileFormProps extends PropsWithChildren {
  title: string;
  initialValues: ProfileFormValues;
  draft: FormDraft;
  isNewRecord?: boolean;
  getEditTime?: () => Promise<Date>;
  onCommit?: () => void;
}

export function ProfileForm({ title, children, ...formOptions }: ProfileFormProps): ReactNode {
  const { clock } = useAppServices();
  const form = useRecordForm({
    ...formOptions,
    recordType: 'profile',
    recordId: PROFILE_ID,
    convertFields: convertProfileToForm,
    parseValues: (values) => parseProfileForm(values, getLocalDate(clock.getCurrentTime())),
  });
  return (
    <RecordFormScreen title={title} form={form}>
      <Section title="Pilot" isPadded>
        <TextField
          label="Display name"
          hint="Shown on your checklist records."
          autoCapitalize="words"
          autoComplete="name"
          returnKeyType="next"
          {...form.getFieldProps('displayName')}
        />
        <ChoiceField
          label="Pilot category"
          options={CATEGORY_OPTIONS}
          {...form.getFieldProps('pilotCategory')}
        />
        <IdentifierField
          label="Remote pilot certificate number"
          hint="Optional. Filled in on each new log entry."
          returnKeyType="done"
          {...form.getFieldProps('certificateNumber')}
        />
        {(form.values.pilotCategory === 'part107' || form.values.trainingDate !== null) && (
          <OptionalDateTimeField
            mode="date"
            label="Last test or recurrent training"
            hint="Optional. Part 107 asks for one every 24 calendar months."
            {...form.getFieldProps('trainingDate')}
          />
        )}
        <ChoiceField
          label="Wind speed"
          options={WIND_UNIT_OPTIONS}
          {...form.getFieldProps('windUnit')}
          value={getWindUnit(form.values)}
        />
      </Section>
      {children}
    </RecordFormScreen>
  );
}
