import type { ReactNode } from 'react';
import type { FieldBinding } from '../../forms/field-frame';
import { SwitchField } from '../../forms/switch-field';
import { Section } from '../../ui/layout/section';
import { useProfile } from '../profile/profile-context';
import { useCompanyStatus } from './company-status';
import { useCompanyAction } from './use-company-action';

/** It renders nothing for a recreational pilot who has no training date to share. */
export function TrainingConsentSection(props: FieldBinding<boolean>): ReactNode {
  const { pilotCategory, trainingDate } = useProfile();
  if (pilotCategory === 'recreational' && trainingDate === null) return null;
  return (
    <Section isPadded>
      <SwitchField
        label="Share my training date"
        hint="The owner's member list and the insurer's report then show when your Part 107 training lapses. You can change this at any time."
        {...props}
      />
    </Section>
  );
}

/** Changes the consent of an active member. */
export function MemberConsentSection({ companyId }: { companyId: string }): ReactNode {
  const isShared = useCompanyStatus().data?.activeCompany?.sharesTrainingDate ?? false;
  const change = useCompanyAction(
    "Couldn't change this",
    (sendCommand, sharesTrainingDate: boolean) =>
      sendCommand('PUT', `/companies/${companyId}/training-consent`, { sharesTrainingDate }),
  );
  return (
    <TrainingConsentSection
      value={change.isPending ? change.variables : isShared}
      onChange={(sharesTrainingDate) => change.mutate(sharesTrainingDate)}
    />
  );
}
