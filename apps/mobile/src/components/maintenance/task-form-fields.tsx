import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { suggestItemKey } from '@drone-pilot/domain/maintenance/checklist-items';
import type { TaskFormValues } from '@drone-pilot/domain/maintenance/maintenance-forms';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../forms/date-field';
import { FieldRow, type FieldBinding } from '../../forms/field-frame';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';

type ItemPickerProps = FieldBinding<string | null> & { items: ChecklistItem[] };

/** One row that shows the chosen item, and expands to the list of items. */
function ItemPicker({ items, value, onChange }: ItemPickerProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectItem(key: string): void {
    onChange(key);
    setIsExpanded(false);
  }

  return (
    <Section title="Checklist">
      <ListRow
        title="When due, show it beside"
        subtitle={items.find(({ key }) => key === value)?.text ?? 'No item'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View role="radiogroup" aria-label="Checklist item">
          {items.map(({ key, text }) => (
            <ListRow
              key={key}
              title={text}
              isSelected={key === value}
              onPress={() => selectItem(key)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}

interface TaskFormFieldsProps {
  form: ValidatedForm<TaskFormValues>;
  /** The aircraft items of the drone's checklist. */
  checklistItems: ChecklistItem[];
  /** True once a service entry names the task. That entry then replaces the task's own start. */
  isServiced: boolean;
}

export function TaskFormFields({
  form,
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
      <Section title="Task" isPadded>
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
      <ItemPicker items={checklistItems} {...form.getFieldProps('checklistItemKey')} />
    </>
  );
}
