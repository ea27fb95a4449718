import {
  isFilterActive,
  type LocalLogbookFilter,
} from '@drone-pilot/domain/logbook/logbook-filter';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useDebouncedText } from '../../forms/use-debounced-text';
import { Button, IconButton } from '../../ui/controls/button';
import { EmptyState } from '../../ui/status/empty-state';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { openLogEntry } from '../log-entry/log-entry-route';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { SyncStatusLine } from '../sync/sync-status-line';
import { FlightKindTabs } from '../../components/logbook/flight-kind-tabs';
import { ExportMenu } from './export-menu';
import { LogList } from './log-list';
import { LogbookControls } from './logbook-controls';
import { LogbookMenu } from './logbook-menu';
import { useFilterOptions, useLogbookTotals } from './logbook-queries';
import { MonthlyHoursChart } from './monthly-hours-chart';
import { NoMatchingFlights } from '../../components/logbook/no-matching-flights';
import { TotalsBar } from '../../components/logbook/totals-bar';
import { useCsvExport } from './use-csv-export';

/** A search reads every entry, so it starts only after a pause in typing. */
const SEARCH_DEBOUNCE_MS = 250;

type MenuName = 'export' | 'actions';

function FilteredTotals({ filter }: { filter: LocalLogbookFilter }): ReactNode {
  return <TotalsBar totals={useLogbookTotals(filter).data} />;
}

export function LogbookScreen(): ReactNode {
  const [isSimulator, setIsSimulator] = useState(false);
  const [openMenu, setOpenMenu] = useState<MenuName | null>(null);
  const [filter, setFilter] = useState<LocalLogbookFilter>({});
  const searchText = useDebouncedText(filter.searchText?.trim() ?? '', SEARCH_DEBOUNCE_MS);
  const appliedFilter = { ...filter, searchText };
  const filterOptions = useFilterOptions().data;
  const csvExport = useCsvExport();
  const isFiltered = isFilterActive(appliedFilter);
  if (openMenu === 'export' && !isFiltered) setOpenMenu(null);

  function toggleMenu(menuName: MenuName): void {
    setOpenMenu(openMenu === menuName ? null : menuName);
  }

  function exportCsv(exportedFilter: LocalLogbookFilter): void {
    setOpenMenu(null);
    csvExport.mutate(exportedFilter);
  }

  // Every entry has a drone type, so only an empty logbook has none to offer.
  const hasControls =
    filterOptions && (filterOptions.droneTypes.length > 0 || isFilterActive(filter));
  const header = (
    <>
      <SyncStatusLine />
      {hasControls && (
        <LogbookControls
          options={filterOptions}
          filter={filter}
          onChange={setFilter}
          chart={
            <MonthlyHoursChart
              key={filter.endDate}
              filter={appliedFilter}
              isSimulator={isSimulator}
            />
          }
        />
      )}
    </>
  );

  const emptyState = isFiltered ? (
    <NoMatchingFlights onRemoveFilters={() => setFilter({})} />
  ) : (
    <FirstDownloadGate>
      <EmptyState
        icon={BookOpen}
        title="No flights yet – tap + to log one"
        action={{ label: 'Import a logbook', onPress: () => router.push('/import') }}
      />
    </FirstDownloadGate>
  );

  return (
    <ScreenFrame
      title="Logbook"
      headerActions={
        <>
          <IconButton
            icon={Share}
            label="Export CSV"
            color="onBand"
            isDisabled={csvExport.isPending}
            onPress={() => (isFiltered ? toggleMenu('export') : exportCsv({}))}
          />
          <IconButton
            icon={openMenu === 'actions' ? ChevronUp : Ellipsis}
            label={openMenu === 'actions' ? 'Hide actions' : 'More actions'}
            color="onBand"
            onPress={() => toggleMenu('actions')}
          />
        </>
      }
      topBar={
        <>
          {openMenu === 'export' && <ExportMenu filter={appliedFilter} onSelect={exportCsv} />}
          {openMenu === 'actions' && (
            <LogbookMenu filter={appliedFilter} onClose={() => setOpenMenu(null)} />
          )}
          <FilteredTotals filter={appliedFilter} />
          <FlightKindTabs isSimulator={isSimulator} onChange={setIsSimulator} />
        </>
      }
      footer={
        <Button
          label="Log a flight"
          icon={Plus}
          onPress={() => openLogEntry(isSimulator ? { kind: 'simulator' } : {})}
        />
      }
    >
      <LogList
        filter={appliedFilter}
        isSimulator={isSimulator}
        header={header}
        emptyState={emptyState}
      />
    </ScreenFrame>
  );
}
