import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { addToMonth, formatMonth, getMonth } from '@drone-pilot/domain/logbook/months';
import { listMonthlyTimes } from '@drone-pilot/local-store/repositories/log-statistics';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalQuery } from '../../session/local-queries';
import { IconButton } from '../../ui/controls/button';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { useCurrentDate } from '../../ui/use-current-time';
import { FILTER_TOPICS } from './logbook-queries';
import { MonthBars } from './month-bars';

const MONTH_COUNT = 12;

interface MonthlyHoursChartProps {
  filter: LocalLogbookFilter;
  isSimulator: boolean;
}

/** Starts with the 12 months up to the end of the filter's date range, or else up to today. */
export function MonthlyHoursChart({ filter, isSimulator }: MonthlyHoursChartProps): ReactNode {
  const currentDate = useCurrentDate();
  const [monthOffset, setMonthOffset] = useState(0);
  const endDate = filter.endDate ?? currentDate;
  const lastMonth = addToMonth(getMonth(endDate), monthOffset);
  const parameters = { filter, isSimulator, lastMonth, monthCount: MONTH_COUNT };
  const query = useLocalQuery(
    FILTER_TOPICS,
    ['monthly-times', parameters],
    (store) => listMonthlyTimes(store, parameters),
    { keepsPreviousData: true },
  );
  return (
    <Section title={isSimulator ? 'Sim hours per month' : 'Flight hours per month'}>
      <View style={layoutStyles.row}>
        <IconButton
          icon={ChevronLeft}
          label="Earlier months"
          onPress={() => setMonthOffset(monthOffset - MONTH_COUNT)}
        />
        <Text variant="label" style={{ flex: 1, textAlign: 'center' }}>
          {formatMonth(addToMonth(lastMonth, 1 - MONTH_COUNT))} – {formatMonth(lastMonth)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Later months"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + MONTH_COUNT)}
        />
      </View>
      <QueryContent query={query}>{(months) => <MonthBars months={months} />}</QueryContent>
    </Section>
  );
}
