import type { CompanyLogFilter } from '@drone-pilot/domain/company/company-log';
import { describeFilter } from '@drone-pilot/domain/logbook/describe-filter';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/controls/button';
import { QueryContent } from '../../../ui/status/query-content';
import { layoutStyles, SPACING } from '../../../ui/theme';
import { DateRangeFilter } from '../../../components/logbook/date-range-filter';
import { FilterChips } from '../../../components/logbook/filter-chips';
import { useCompanyFilterOptions, useCompanyLogTotals } from './company-log-queries';
import { PilotHoursList } from './pilot-hours-list';

type Panel = 'pilots' | 'dates';

interface CompanyLogFiltersProps {
  companyId: string;
  filter: CompanyLogFilter;
  onChange: (filter: CompanyLogFilter) => void;
  /** Shown above the filters. */
  children: ReactNode;
}

export function CompanyLogFilters({
  companyId,
  filter,
  onChange,
  children,
}: CompanyLogFiltersProps): ReactNode {
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const totalsQuery = useCompanyLogTotals(companyId, filter);
  const filterOptions = useCompanyFilterOptions(companyId).data;
  // The unfiltered totals keep the pilot's name available while those of `filter` load.
  const pilots = useCompanyLogTotals(companyId, {}).data?.pilots;
  const selectedPilot = pilots?.find((pilot) => pilot.id === filter.pilotId);
  const { startDate, endDate } = filter;

  function togglePanel(panel: Panel): void {
    setOpenPanel(panel === openPanel ? null : panel);
  }

  function selectPilot(pilotId: string | undefined): void {
    onChange({ ...filter, pilotId });
    setOpenPanel(null);
  }

  return (
    <>
      <View style={styles.controls}>
        {children}
        <View style={layoutStyles.wrappingRow}>
          <Button
            variant="secondary"
            style={styles.toggle}
            label={selectedPilot?.name ?? 'Hours per pilot'}
            icon={openPanel === 'pilots' ? ChevronUp : Users}
            onPress={() => togglePanel('pilots')}
          />
          <Button
            variant="secondary"
            style={styles.toggle}
            label={describeFilter({ startDate, endDate }) || 'All dates'}
            icon={openPanel === 'dates' ? ChevronUp : Calendar}
            onPress={() => togglePanel('dates')}
          />
        </View>
        {openPanel === 'pilots' && (
          <QueryContent query={totalsQuery}>
            {(logTotals) => (
              <PilotHoursList
                logTotals={logTotals}
                selectedPilotId={filter.pilotId}
                onSelect={selectPilot}
              />
            )}
          </QueryContent>
        )}
      </View>
      {openPanel === 'dates' && <DateRangeFilter filter={filter} onChange={onChange} />}
      {filterOptions && <FilterChips options={filterOptions} filter={filter} onChange={onChange} />}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { flexGrow: 1, maxWidth: '100%' },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
});
