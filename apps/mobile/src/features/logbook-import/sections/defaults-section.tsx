import {
  STANDARD_DEFAULTS,
  type ImportDefaults,
} from '@drone-pilot/domain/logbook-import/parse-options';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../forms/choice-field';
import type { Option } from '../../../ui/controls/options';
import { Section } from '../../../ui/layout/section';
import { DRONE_TYPE_OPTIONS } from '../../../components/fleet/drone-type-display';
import { OPERATION_TYPE_OPTIONS } from '../../log-entry/operation-section';
import type { PreviewSectionProps } from './preview-section-props';

const PIC_FIELD_OPTIONS: Option<ImportDefaults['picField']>[] = [
  { value: 'remotePicMinutes', label: 'Remote PIC' },
  { value: 'picMinutes', label: 'PIC' },
  { value: null, label: 'Neither' },
];

const DEFAULT_FIELDS = [
  { name: 'picField', label: 'Also count the flight time as', options: PIC_FIELD_OPTIONS },
  { name: 'operationType', label: 'Operation type', options: OPERATION_TYPE_OPTIONS },
  { name: 'droneType', label: 'Drone type', options: DRONE_TYPE_OPTIONS },
] as const;

export function DefaultsSection({ preview, choices, onChange }: PreviewSectionProps): ReactNode {
  const defaults = { ...STANDARD_DEFAULTS, ...choices.defaults };
  const fields = DEFAULT_FIELDS.filter(({ name }) => preview.appliedDefaultNames.includes(name));
  if (fields.length === 0 || preview.newEntries.length === 0) return null;
  return (
    <Section title="Where the file doesn't say" isPadded>
      {fields.map(({ name, label, options }) => (
        <ChoiceField<string | null>
          key={name}
          label={label}
          options={options}
          value={defaults[name]}
          onChange={(value) => onChange({ defaults: { ...defaults, [name]: value } })}
        />
      ))}
    </Section>
  );
}
