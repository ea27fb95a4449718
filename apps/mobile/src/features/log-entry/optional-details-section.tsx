import type { ReactNode } from 'react';
import { OptionalDateTimeField } from '../../forms/date-field';
import { OptionalSection } from '../../forms/optional-section';
import { SwitchField } from '../../forms/switch-field';
import { IdentifierField } from '../../forms/text-field';
import type { LogSectionProps } from './log-section-props';

export function OptionalDetailsSection({ form }: LogSectionProps): ReactNode {
  const { startTime, isNight, jobReference, authorizationReference } = form.values;
  const hasValue = [startTime, isNight, jobReference, authorizationReference].some(Boolean);
  return (
    <OptionalSection
      title="More details"
      subtitle="Start time, night, job and authorization"
      hasValue={hasValue}
    >
      <OptionalDateTimeField mode="time" label="Start time" {...form.getFieldProps('startTime')} />
      <SwitchField label="Night flight" {...form.getFieldProps('isNight')} />
      <IdentifierField
        label="Job or case reference"
        returnKeyType="next"
        {...form.getFieldProps('jobReference')}
      />
      <IdentifierField
        label="Authorization reference"
        hint="LAANC or waiver number"
        returnKeyType="done"
        {...form.getFieldProps('authorizationReference')}
      />
    </OptionalSection>
  );
}
