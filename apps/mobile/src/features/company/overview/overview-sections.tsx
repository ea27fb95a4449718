import type { CompanyOverview } from '@drone-pilot/domain/company/company-overview';
import { formatHours } from '@drone-pilot/domain/values/duration';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../../ui/layout/list-row';
import { PagedRows } from '../../../ui/layout/paged-rows';
import { Section } from '../../../ui/layout/section';
import { SectionBlock } from '../../../ui/layout/section-block';
import { AttentionRow } from '../../../ui/status/attention-row';
import { UnknownNotice } from '../../../ui/status/unknown-notice';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { describeUnknownExpiries, listAttentionItems } from './attention-items';

const INITIAL_ROW_COUNT = 7;

export function CompanyAttentionSection({ overview }: { overview: CompanyOverview }): ReactNode {
  const items = listAttentionItems(overview);
  const unknownText = describeUnknownExpiries(overview);
  return (
    <Section title="Needs attention" detail={String(items.length)}>
      {items.length === 0 && (
        <ListRow
          title="Nothing found"
          subtitle="Lapsing training and registrations, due or grounded drones and No-go checklists appear here."
        />
      )}
      <PagedRows
        items={items}
        initialRowCount={INITIAL_ROW_COUNT}
        renderItem={(item) => <AttentionRow key={item.key} item={item} />}
      />
      {unknownText !== null && (
        <SectionBlock>
          <UnknownNotice message={unknownText} />
        </SectionBlock>
      )}
    </Section>
  );
}

export function MonthSection({ monthUsage }: Pick<CompanyOverview, 'monthUsage'>): ReactNode {
  const figures = [
    { label: 'Hours', value: formatHours(monthUsage.totalMinutes) },
    { label: 'Flights', value: monthUsage.flightCount },
    { label: 'Pilots flying', value: monthUsage.pilotCount },
  ];
  return (
    <Section title="This month" isPadded>
      <View style={layoutStyles.wrappingRow}>
        {figures.map(({ label, value }) => (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={{ flexGrow: 1 }}
          >
            <Text variant="overline" color="textMuted">
              {label}
            </Text>
            <Text variant="largeFigure">{value}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
