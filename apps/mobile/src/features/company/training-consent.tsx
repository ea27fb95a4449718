import type { ReactNode } from 'react';
import { SwitchField } from '../../forms/switch-field';
import { Section } from '../../ui/layout/section';
import { useCompanyStatus } from './company-status';
import { useCompanyAction } from './use-company-action';

interface TrainingConsentSwitchProps {
  value: boolean;
  onChange: (sharesTrainingDate: boolean) => void;
}

export function TrainingConsentSwitch(props: TrainingConsentSwitchProps): ReactNode {
  return (
    <SwitchField
      label="Share my training date"
      hint="The owner sees when your Part 107 training lapses, and it appears in the report for the company's insurer. You can change this at any time."
      {...props}
    />
  );
}

/** Changes the consent of an active member. */
export function TrainingConsentSection({ companyId }: { companyId: string }): ReactNode {
  const isShared = useCompanyStatus().data?.activeCompany?.sharesTrainingDate ?? false;
  const change = useCompanyAction(
    "Couldn't change this",
    (sendCommand, sharesTrainingDate: boolean) =>
      sendCommand('PUT', `/companies/${companyId}/training-consent`, { sharesTrainingDate }),
  );
  return (
    <Section title="Your training" isPadded>
      <TrainingConsentSwitch
        value={change.isPending ? change.variables : isShared}
        onChange={(sharesTrainingDate) => change.mutate(sharesTrainingDate)}
      />
    </Section>
  );
}
