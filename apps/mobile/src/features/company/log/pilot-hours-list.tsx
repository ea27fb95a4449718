import type { CompanyLogTotals } from '@drone-pilot/domain/company/company-log';
import type { LogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { formatHours } from '@drone-pilot/domain/values/duration';
import { joinDetails } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/text';

interface PilotHoursListProps {
  logTotals: CompanyLogTotals;
  selectedPilotId: string | undefined;
  onSelect: (pilotId: string | undefined) => void;
}

function describeHours({ picMinutes, simulatorMinutes }: LogbookTotals, isMember: boolean): string {
  return joinDetails([
    `PIC ${formatHours(picMinutes)}`,
    `Sim ${formatHours(simulatorMinutes)}`,
    !isMember && 'Past member',
  ]);
}

/** The hours of each pilot. Selecting a row filters the log by that pilot. */
export function PilotHoursList({
  logTotals,
  selectedPilotId,
  onSelect,
}: PilotHoursListProps): ReactNode {
  const allPilots = { id: undefined, name: 'All pilots', isMember: true, totals: logTotals.totals };
  return (
    <Section>
      <View role="radiogroup" aria-label="Pilot">
        {[allPilots, ...logTotals.pilots].map(({ id, name, isMember, totals }) => (
          <ListRow
            key={id ?? 'all'}
            title={name}
            subtitle={describeHours(totals, isMember)}
            trailing={<Text variant="figure">{formatHours(totals.flightMinutes)} h</Text>}
            isSelected={id === selectedPilotId}
            onPress={() => onSelect(id)}
          />
        ))}
      </View>
    </Section>
  );
}
