import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { OptionalDateTimeField } from '../../forms/date-field';
import { SwitchField } from '../../forms/switch-field';
import { IdentifierField } from '../../forms/text-field';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import type { LogSectionProps } from './log-section-props';

/** One row until the pilot opens it or one of its fields has a value. It then stays open. */
export function OptionalDetailsSection({ form }: LogSectionProps): ReactNode {
  const { startTime, isNight, jobReference, authorizationReference } = form.values;
  const hasValue = [startTime, isNight, jobReference, authorizationReference].some(Boolean);
  const [isOpen, setIsOpen] = useState(hasValue);
  if (hasValue && !isOpen) setIsOpen(true);

  if (!isOpen) {
    return (
      <Section>
        <ListRow
          icon={Plus}
          title="More details"
          subtitle="Start time, night, job and authorization"
          onPress={() => setIsOpen(true)}
        />
      </Section>
    );
  }
  return (
    <Section title="More details" detail="Optional" isPadded>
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
    </Section>
  );
}
