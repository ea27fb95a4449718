import { PLAN_STATUS_LABELS, type PlanStatus } from '@drone-pilot/domain/company/company';
import type { CompanyDetails } from '@drone-pilot/domain/company/company-protocol';
import { formatCalendarDate, getLocalDate } from '@drone-pilot/domain/values/time';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Badge } from '../../../ui/status/badge';
import { ListRow } from '../../../ui/layout/list-row';
import { Notice } from '../../../ui/status/notice';
import { Section } from '../../../ui/layout/section';
import type { Tone } from '../../../ui/theme';
import { CompanyActionButton } from '../company-action-button';

const PLAN_TONES: Record<PlanStatus, Tone> = {
  active: 'success',
  pastDue: 'warning',
  cancelled: 'danger',
};

export function PlanNotice({ company }: { company: CompanyDetails }): ReactNode {
  const { planStatus, planLapseDate } = company;
  if (planLapseDate === null) return null;
  const statusText = PLAN_STATUS_LABELS[planStatus].toLowerCase();
  return (
    <Notice
      tone="warning"
      message={`Your plan is ${statusText}. You can still read and export flights up to ${formatCalendarDate(planLapseDate)}. To see later ones, approve pilots or change anything else, renew it with Manage plan on the Company screen.`}
    />
  );
}

export function PlanSection({ company }: { company: CompanyDetails }): ReactNode {
  const { planStatus, planRenewsAt, planUrl } = company;
  const renewalText =
    planStatus === 'active' && planRenewsAt
      ? `Renews ${formatCalendarDate(getLocalDate(new Date(planRenewsAt)))}`
      : undefined;
  return (
    <Section title="Plan">
      <ListRow
        title="Company plan"
        subtitle={renewalText}
        trailing={<Badge label={PLAN_STATUS_LABELS[planStatus]} tone={PLAN_TONES[planStatus]} />}
      />
      <CompanyActionButton
        label="Manage plan"
        variant="plain"
        icon={ExternalLink}
        errorTitle="Couldn't open the website"
        runAction={() => Linking.openURL(planUrl)}
      />
    </Section>
  );
}
