import type { LocalFlightLog } from '@drone-pilot/local-store/repositories/log-repository';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { LogRow } from '../../../components/logbook/log-row';
import { ListRow } from '../../../ui/layout/list-row';
import { Section } from '../../../ui/layout/section';
import { openLogEntry } from '../../log-entry/log-entry-route';

export function LoggedFlightsSection({
  runId,
  entries,
}: {
  runId: string;
  entries: LocalFlightLog[];
}): ReactNode {
  return (
    <Section title="In your logbook">
      {entries.map((entry) => (
        <LogRow key={entry.id} entry={entry} onPress={() => openLogEntry({ id: entry.id })} />
      ))}
      <ListRow icon={Plus} title="Log another flight" onPress={() => openLogEntry({ runId })} />
    </Section>
  );
}
