import {
  isPicTimeCountedTwice,
  PIC_FIELD_NAMES,
  type PicFieldName,
} from '@drone-pilot/domain/logbook/flight-log-form';
import { useState, type ReactNode } from 'react';
import { difference, fromKeys } from 'remeda';
import { FieldRow } from '../../forms/field-frame';
import { TextField, type TextFieldProps } from '../../forms/text-field';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { Section } from '../../ui/layout/section';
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

interface TimeSectionProps extends LogSectionProps {
  /** The field that the app fills with the total, until the pilot types either PIC time. */
  defaultPicFieldName?: PicFieldName;
}

export function TimeSection({ form, defaultPicFieldName }: TimeSectionProps): ReactNode {
  const { totalMinutes, picMinutes, remotePicMinutes } = form.values;
  // A PIC time that covers the whole flight follows the total until the pilot types in it.
  const [linkedFieldNames, setLinkedFieldNames] = useState(() =>
    PIC_FIELD_NAMES.filter(
      (name) =>
        form.values[name] === totalMinutes && (totalMinutes !== '' || name === defaultPicFieldName),
    ),
  );

  function changeTotal(text: string): void {
    const fieldNames = linkedFieldNames.filter((name) => form.values[name] === totalMinutes);
    form.updateValues({ totalMinutes: text, ...fromKeys(fieldNames, () => text) });
  }

  function changePicTime(fieldName: PicFieldName, text: string): void {
    const filledFieldNames = linkedFieldNames.filter((name) => name === defaultPicFieldName);
    setLinkedFieldNames(difference(linkedFieldNames, [fieldName, ...filledFieldNames]));
    form.updateValues({ ...fromKeys(filledFieldNames, () => ''), [fieldName]: text });
  }

  function linkRemotePicTime(): void {
    setLinkedFieldNames(['remotePicMinutes']);
    form.updateValues({ remotePicMinutes: totalMinutes });
  }

  return (
    <Section title="Time" isPadded>
      <FieldRow>
        <DurationField
          label="Total flight time"
          hint="90, 1:30 or 1.5h"
          {...form.getFieldProps('totalMinutes')}
          onChange={changeTotal}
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
        <DurationField
          label="PIC time"
          {...form.getFieldProps('picMinutes')}
          onChange={(text) => changePicTime('picMinutes', text)}
        />
        <DurationField
          label="Remote PIC time"
          {...form.getFieldProps('remotePicMinutes')}
          onChange={(text) => changePicTime('remotePicMinutes', text)}
        />
      </FieldRow>
      {totalMinutes !== '' && picMinutes === '' && remotePicMinutes === '' && (
        <Button
          variant="secondary"
          label="I was remote PIC throughout"
          onPress={linkRemotePicTime}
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
