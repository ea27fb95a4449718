import { formatCount } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { SwitchField } from '../../../forms/switch-field';
import { Section } from '../../../ui/layout/section';
import type { PreviewSectionProps } from './preview-section-props';

export function CompanyTagsSection({ preview, choices, onChange }: PreviewSectionProps): ReactNode {
  const { taggedEntryCount, newEntries, likelyDuplicates } = preview;
  if (taggedEntryCount === 0 || newEntries.length + likelyDuplicates.length === 0) return null;
  return (
    <Section title="Sharing" isPadded>
      <SwitchField
        label="Keep company tags"
        hint={`${formatCount(taggedEntryCount, 'flight in this file has', 'flights in this file have')} a company tag. Keeping a tag shares its flight with that company. Otherwise the flight stays private.`}
        value={choices.keepsCompanyTags ?? false}
        onChange={(keepsCompanyTags) => onChange({ keepsCompanyTags })}
      />
    </Section>
  );
}
