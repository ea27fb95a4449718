import { isFilterActive, type LogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { ScreenFrame } from '../../ui/screen-frame';
import { openLogEntry } from '../log-entry/log-entry-route';
import { FilterChips } from './filter-chips';
import { FlightKindTabs } from './flight-kind-tabs';
import { LocalLogRow } from './local-log-row';
import { useFilterOptions, useLogbookTotals, useLogPages } from './logbook-queries';
import { TotalsBar } from './totals-bar';
import { useCsvExport } from './use-csv-export';

export function LogbookScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  const [isSimulator, setIsSimulator] = useState(false);
  const [filter, setFilter] = useState<LogbookFilter>({});
  const pagesQuery = useLogPages(filter, isSimulator);
  const totals = useLogbookTotals(filter).data;
  const filterOptions = useFilterOptions().data;
  const csvExport = useCsvExport();

  const emptyState = isFilterActive(filter) ? (
    <EmptyState
      icon={SearchX}
      title="No flights match these filters"
      action={{ label: 'Remove filters', onPress: () => setFilter({}) }}
    />
  ) : (
    <EmptyState icon={BookOpen} title="No flights yet – tap + to log one" />
  );

  return (
    <ScreenFrame
      title="Logbook"
      headerActions={
        <IconButton
          icon={Share}
          label="Export CSV"
          color="onBand"
          isDisabled={csvExport.isPending}
          onPress={() => csvExport.mutate({})}
        />
      }
      topBar={
        <>
          <TotalsBar totals={totals} />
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
      <PagedList
        query={pagesQuery}
        header={
          filterOptions && (
            <FilterChips options={filterOptions} filter={filter} onChange={setFilter} />
          )
        }
        renderRow={(entry) => <LocalLogRow entry={entry} />}
        emptyState={emptyState}
        onRefresh={syncScheduler.requestSync}
      />
    </ScreenFrame>
  );
}
