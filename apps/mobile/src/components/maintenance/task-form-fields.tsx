import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { suggestItemKey } from '@drone-pilot/domain/maintenance/checklist-items';
import type { TaskFormValues } from '@drone-pilot/domain/maintenance/maintenance-forms';
import type { ReactNode } from 'react';
import { DateField } from '../../forms/date-field';
import { FieldRow } from '../../forms/field-frame';
import { SelectRow } from '../../forms/select-row';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';

interface TaskFormFieldsProps {
  form: ValidatedForm<TaskFormValues>;
  droneNickname: string;
  /** The aircraft items of the drone's checklist. */
  checklistItems: ChecklistItem[];
  /** True once a service entry names the task. That entry then replaces the task's own start. */
  isServiced: boolean;
}

export function TaskFormFields({
  form,
  droneNickname,
  checklistItems,
  isServiced,
}: TaskFormFieldsProps): ReactNode {
  const { values } = form;

  /** The checklist item follows the name until the pilot chooses another. */
  function changeName(name: string): void {
    const isSuggested = values.checklistItemKey === suggestItemKey(values.name, checklistItems);
    const checklistItemKey = suggestItemKey(name, checklistItems);
    form.updateValues(isSuggested ? { name, checklistItemKey } : { name });
  }

  return (
    <>
      <Section title="Task" detail={droneNickname} isPadded>
        <TextField
          label="What to do"
          placeholder="Such as: Replace propellers"
          returnKeyType="next"
          {...form.getFieldProps('name')}
          onChange={changeName}
        />
      </Section>
      <Section title="Due every" detail="Whichever is first" isPadded>
        <FieldRow>
          <TextField
            label="Flight hours"
            inputMode="numeric"
            returnKeyType="next"
            {...form.getFieldProps('intervalHours')}
          />
          <TextField
            label="Flights"
            inputMode="numeric"
            returnKeyType="next"
            {...form.getFieldProps('intervalFlights')}
          />
          <TextField
            label="Months"
            inputMode="numeric"
            returnKeyType="done"
            {...form.getFieldProps('intervalMonths')}
          />
        </FieldRow>
        <Text variant="caption" color="textMuted">
          Fill in one or more. The FAA sets no intervals, so use the manual or your own.
        </Text>
      </Section>
      {!isServiced && (
        <Section title="Start" isPadded>
          <SwitchField
            label="Never done on this drone"
            hint="Counts all of its hours and flights."
            {...form.getFieldProps('countsFromNew')}
          />
          <DateField
            label={values.countsFromNew ? 'Count months from' : 'Last done'}
            {...form.getFieldProps('startDate')}
          />
        </Section>
      )}
      <Section title="Checklist">
        <SelectRow
          label="When due, show it beside"
          options={checklistItems.map(({ key, text }) => ({ value: key, label: text }))}
          {...form.getFieldProps('checklistItemKey')}
        />
      </Section>
    </>
  );
}
