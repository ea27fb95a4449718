import { SECTION_KEYS, SECTION_TITLES } from '@drone-pilot/domain/checklists/checklist-template';
import type { CustomItemFields } from '@drone-pilot/domain/checklists/custom-item';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { createOptions } from '../../ui/controls/options';
import { Section } from '../../ui/layout/section';
import { DRONE_TYPE_OPTIONS } from '../fleet/drone-type-display';

const SECTION_OPTIONS = createOptions(SECTION_KEYS, SECTION_TITLES);

export function CustomItemFormFields({
  form,
}: {
  form: ValidatedForm<CustomItemFields>;
}): ReactNode {
  return (
    <Section isPadded>
      <TextField label="What to check" multiline {...form.getFieldProps('text')} />
      <ChoiceField
        label="Drone type"
        options={DRONE_TYPE_OPTIONS}
        {...form.getFieldProps('aircraftType')}
      />
      <ChoiceField
        label="Section"
        options={SECTION_OPTIONS}
        {...form.getFieldProps('sectionKey')}
      />
    </Section>
  );
}
