import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import type { LocalFlightLog } from '@drone-pilot/local-store/repositories/log-repository';
import type { ReactElement, ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { PagedList } from '../../ui/layout/paged-list';
import { LocalLogRow } from './local-log-row';
import { useLogPages } from './logbook-queries';

interface LogListProps {
  filter: LocalLogbookFilter;
  isSimulator: boolean;
  header: ReactElement;
  emptyState: ReactNode;
}

function renderRow(entry: LocalFlightLog): ReactElement {
  return <LocalLogRow entry={entry} />;
}

/** The pilot's own entries. It holds their query, so that a new page renders only the list. */
export function LogList({ filter, isSimulator, ...listProps }: LogListProps): ReactNode {
  const { syncScheduler } = useUserSession();
  return (
    <PagedList
      {...listProps}
      query={useLogPages(filter, isSimulator)}
      renderRow={renderRow}
      onRefresh={syncScheduler.requestSync}
    />
  );
}
