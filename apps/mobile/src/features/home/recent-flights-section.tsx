import {
  listRecentLogs,
  type LocalFlightLog,
} from '@drone-pilot/local-store/repositories/log-repository';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { ListRow } from '../../ui/layout/list-row';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { openLogEntry } from '../log-entry/log-entry-route';
import { LocalLogRow } from '../logbook/local-log-row';
import { FirstDownloadGate } from '../sync/first-download-gate';

const RECENT_FLIGHT_COUNT = 3;

function LogAgainRow({ entry }: { entry: LocalFlightLog }): ReactNode {
  return (
    <ListRow
      icon={Repeat}
      title="Log again"
      subtitle="Copies your last entry to today"
      onPress={() => openLogEntry({ repeatedEntryId: entry.id })}
    />
  );
}

export function RecentFlightsSection(): ReactNode {
  const query = useLocalQuery(['log'], ['recent-logs'], (store) =>
    listRecentLogs(store, RECENT_FLIGHT_COUNT),
  );
  return (
    <Section title="Last flights">
      <QueryContent query={query}>
        {(entries) =>
          entries[0] === undefined ? (
            <FirstDownloadGate>
              <ListRow
                icon={Plus}
                title="Log your first flight"
                subtitle="Or start with a checklist and log it afterward."
                onPress={() => openLogEntry({})}
              />
            </FirstDownloadGate>
          ) : (
            <>
              <LogAgainRow entry={entries[0]} />
              {entries.map((entry) => (
                <LocalLogRow key={entry.id} entry={entry} />
              ))}
            </>
          )
        }
      </QueryContent>
    </Section>
  );
}
