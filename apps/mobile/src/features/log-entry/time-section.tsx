import { isPicTimeCountedTwice } from '@drone-pilot/domain/logbook/flight-log-form';
import type { ReactNode } from 'react';
import { FieldRow } from '../../forms/field-frame';
import { TextField, type TextFieldProps } from '../../forms/text-field';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import type { LogSectionProps } from './log-section-props';

/** A number pad lacks the ":" and "h" of a duration. Android falls back to its full keyboard. */
function DurationField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      {...props}
    />
  );
}

export function TimeSection({ form }: LogSectionProps): ReactNode {
  const { totalMinutes, picMinutes, remotePicMinutes } = form.values;
  return (
    <Section title="Time" isPadded>
      <FieldRow>
        <DurationField
          label="Total flight time"
          hint="90, 1:30 or 1.5h"
          {...form.getFieldProps('totalMinutes')}
        />
        <TextField
          label="Number of flights"
          inputMode="numeric"
          returnKeyType="next"
          selectTextOnFocus
          {...form.getFieldProps('flightCount')}
        />
      </FieldRow>
      <FieldRow>
        <DurationField label="PIC time" {...form.getFieldProps('picMinutes')} />
        <DurationField label="Remote PIC time" {...form.getFieldProps('remotePicMinutes')} />
      </FieldRow>
      {totalMinutes !== '' && picMinutes === '' && remotePicMinutes === '' && (
        <Button
          variant="secondary"
          label="I was remote PIC throughout"
          onPress={() => form.updateValues({ remotePicMinutes: totalMinutes })}
        />
      )}
      {isPicTimeCountedTwice(form.values) && (
        <Notice
          tone="warning"
          message="PIC and remote PIC time add up to more than the flight. Your PIC total counts both, so enter each minute in only one."
        />
      )}
    </Section>
  );
}
