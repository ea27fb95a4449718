import {
  DAMAGE_ANSWER_LABELS,
  DAMAGE_ANSWERS,
  type IncidentFormValues,
} from '@drone-pilot/domain/incidents/incident-form';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../forms/choice-field';
import { SwitchField } from '../../forms/switch-field';
import { TextField } from '../../forms/text-field';
import type { ValidatedForm } from '../../forms/use-validated-form';
import { createOptions } from '../../ui/controls/options';
import { Section } from '../../ui/layout/section';

const DAMAGE_OPTIONS = createOptions(DAMAGE_ANSWERS, DAMAGE_ANSWER_LABELS);

/** The injuries and the damage, which decide whether a report is required. */
export function HarmSections({ form }: { form: ValidatedForm<IncidentFormValues> }): ReactNode {
  return (
    <>
      <Section title="Injuries" isPadded>
        <SwitchField
          label="Someone was seriously injured"
          hint="Such as an injury that needs a hospital stay"
          {...form.getFieldProps('hasSeriousInjury')}
        />
        <SwitchField
          label="Someone lost consciousness"
          hint="However briefly"
          {...form.getFieldProps('hasLossOfConsciousness')}
        />
        <TextField
          label="Who was hurt, and how"
          hint="Optional"
          multiline
          {...form.getFieldProps('injuryDetails')}
        />
      </Section>
      <Section title="Damage" isPadded>
        <ChoiceField
          label="Damage to property other than the drone"
          options={DAMAGE_OPTIONS}
          {...form.getFieldProps('damageAnswer')}
        />
        {form.values.damageAnswer === 'known' && (
          <TextField
            label="Cost ($)"
            hint="The repair, with materials and labor, or the market value of a total loss"
            inputMode="decimal"
            returnKeyType="next"
            {...form.getFieldProps('propertyDamageUsd')}
          />
        )}
        <TextField
          label="What was damaged"
          hint="Optional. Include the drone."
          multiline
          {...form.getFieldProps('damageDetails')}
        />
      </Section>
    </>
  );
}
