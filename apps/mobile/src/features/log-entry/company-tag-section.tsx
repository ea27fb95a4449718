import { describeTagVisibility } from '@drone-pilot/domain/company/company-tag';
import { useState, type ReactNode } from 'react';
import { isNonNullish, unique } from 'remeda';
import { ChoiceField } from '../../forms/choice-field';
import { Section } from '../../ui/layout/section';
import type { LogSectionProps } from './log-section-props';
import { useCompanyStatus } from '../company/company-status';

/** Offers the active company. An entry's existing tag stays a choice after the membership has ended. */
export function CompanyTagSection({ form }: LogSectionProps): ReactNode {
  const status = useCompanyStatus().data ?? null;
  const [initialCompanyId] = useState(form.values.companyId);
  const companyIds = unique(
    [initialCompanyId, status?.activeCompany?.id, form.values.companyId].filter(isNonNullish),
  );
  if (companyIds.length === 0) return null;

  const knownCompanies = status ? [status.activeCompany, ...status.formerCompanies] : [];
  const companyOptions = companyIds.map((id) => ({
    value: id,
    label: knownCompanies.find((company) => company?.id === id)?.name ?? 'Existing tag',
  }));
  return (
    <Section title="Company" isPadded>
      <ChoiceField
        label="Company tag"
        hint={describeTagVisibility(status, form.values)}
        options={[{ value: null, label: 'Personal' }, ...companyOptions]}
        {...form.getFieldProps('companyId')}
      />
    </Section>
  );
}
