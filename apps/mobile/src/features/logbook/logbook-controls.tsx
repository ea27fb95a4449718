import { describeFilter } from '@drone-pilot/domain/logbook/describe-filter';
import {
  isFilterActive,
  type FilterOptions,
  type LocalLogbookFilter,
} from '@drone-pilot/domain/logbook/logbook-filter';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Funnel from 'lucide-react-native/icons/funnel';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { Notice } from '../../ui/status/notice';
import { createThemedStyles, RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { DateRangeFilter } from '../../components/logbook/date-range-filter';
import { FilterChips } from '../../components/logbook/filter-chips';
import { CompanyTagChips } from './company-tag-chips';
import { SearchField } from './search-field';

interface PanelToggleProps {
  icon: IconComponent;
  label: string;
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

function PanelToggle({ icon, label, isOpen, onChange }: PanelToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isOpen}
      onPress={() => onChange(!isOpen)}
      style={[styles.toggle, isOpen && styles.openToggle]}
    >
      <Icon icon={icon} color={isOpen ? 'onFill' : 'accent'} size={22} />
    </Touchable>
  );
}

interface LogbookControlsProps {
  options: FilterOptions;
  filter: LocalLogbookFilter;
  onChange: (filter: LocalLogbookFilter) => void;
  /** Mounted only while its panel is open. */
  chart: ReactNode;
}

/** The search field, the filters and the chart above the list. */
export function LogbookControls({
  options,
  filter,
  onChange,
  chart,
}: LogbookControlsProps): ReactNode {
  const styles = useStyles();
  const [isDateRangeOpen, setIsDateRangeOpen] = useState(false);
  const [isChartOpen, setIsChartOpen] = useState(false);
  return (
    <>
      <View style={styles.toolbar}>
        <SearchField
          value={filter.searchText ?? ''}
          onChange={(searchText) => onChange({ ...filter, searchText })}
        />
        <PanelToggle
          icon={CalendarRange}
          label="Filter by date"
          isOpen={isDateRangeOpen}
          onChange={setIsDateRangeOpen}
        />
        <PanelToggle
          icon={ChartColumn}
          label="Hours per month"
          isOpen={isChartOpen}
          onChange={setIsChartOpen}
        />
      </View>
      {isDateRangeOpen && <DateRangeFilter filter={filter} onChange={onChange} />}
      <FilterChips options={options} filter={filter} onChange={onChange}>
        <CompanyTagChips
          value={filter.companyTag}
          onChange={(companyTag) => onChange({ ...filter, companyTag })}
        />
      </FilterChips>
      {isFilterActive(filter) && (
        <View style={styles.panel}>
          <Notice
            tone="accent"
            icon={Funnel}
            message={describeFilter(filter)}
            action={{ label: 'Show all', onPress: () => onChange({}) }}
          />
        </View>
      )}
      {isChartOpen && <View style={styles.panel}>{chart}</View>}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: 10 },
  toggle: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  openToggle: { borderColor: colors.accent, backgroundColor: colors.accent },
  panel: { paddingHorizontal: SPACING.md, paddingBottom: 10 },
}));
