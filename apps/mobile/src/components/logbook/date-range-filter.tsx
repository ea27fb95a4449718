import { listDateRangePresets } from '@drone-pilot/domain/logbook/date-range-presets';
import type { LogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/controls/chip';
import { SPACING } from '../../ui/theme';
import { useCurrentDate } from '../../ui/use-current-time';
import { DateBoundField } from './date-bound-field';

interface DateRangeFilterProps<Filter> {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** Edits `startDate` and `endDate` of `filter`. Like FilterChips, it has its own side padding. */
export function DateRangeFilter<Filter extends LogbookFilter>({
  filter,
  onChange,
}: DateRangeFilterProps<Filter>): ReactNode {
  const presets = listDateRangePresets(useCurrentDate());
  const { startDate, endDate } = filter;
  const isReversed = startDate !== undefined && endDate !== undefined && endDate < startDate;
  return (
    <View role="group" aria-label="Date range" style={styles.container}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {presets.map(({ label, ...range }) => {
          const isSelected = range.startDate === startDate && range.endDate === endDate;
          const nextRange = isSelected ? { startDate: undefined, endDate: undefined } : range;
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, ...nextRange })}
            />
          );
        })}
      </ScrollView>
      {/* One field per line, because the inline iOS calendar needs the full width. */}
      <View style={styles.content}>
        <DateBoundField
          label="From"
          value={startDate}
          onChange={(date) => onChange({ ...filter, startDate: date })}
        />
        <DateBoundField
          label="To"
          error={isReversed ? "The end date can't be before the start date." : undefined}
          value={endDate}
          onChange={(date) => onChange({ ...filter, endDate: date })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
