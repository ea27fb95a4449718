import {
  CURRENCY_DAY_COUNT,
  describeMinimum,
  describeUsage,
  formatLastFlight,
  getTrainingStatus,
  isBelowMinimum,
  type CompanyCurrency,
} from '@drone-pilot/domain/company/company-currency';
import { formatCalendarDate } from '@drone-pilot/domain/values/time';
import type { ReactNode } from 'react';
import { capitalize } from 'remeda';
import { DetailRow } from '../../../ui/layout/detail-row';
import { Section } from '../../../ui/layout/section';
import { SectionBlock } from '../../../ui/layout/section-block';
import { Text } from '../../../ui/text';

interface CurrencySectionProps {
  currency: CompanyCurrency;
  pilotId: string;
}

export function CurrencySection({ currency, pilotId }: CurrencySectionProps): ReactNode {
  const { pilots, minimum, currentDate, endDate } = currency;
  const pilot = pilots.find(({ id }) => id === pilotId);
  if (!pilot) return null;

  const minimumText = describeMinimum(minimum);
  const resultText = isBelowMinimum(pilot.recentUsage, minimum) ? 'Below' : 'Meets';
  return (
    <Section title="Currency" detail={`To ${formatCalendarDate(endDate)}`}>
      <DetailRow label="Training" value={capitalize(getTrainingStatus(pilot, currentDate).text)} />
      <DetailRow label="Last flight" value={formatLastFlight(pilot)} />
      <DetailRow label={`${CURRENCY_DAY_COUNT} days`} value={describeUsage(pilot.recentUsage)} />
      <DetailRow label="Minimum" value={minimumText && `${resultText} ${minimumText}`} />
      <SectionBlock>
        <Text variant="caption" color="textMuted">
          Only real flights tagged to the company count. Each pilot chooses on their Company screen
          whether to share their training date.
        </Text>
      </SectionBlock>
    </Section>
  );
}
