import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/layout/list-row';
import { Section } from '../../ui/layout/section';
import { openIncidentForm } from './incident-route';
import { IncidentRows } from './incident-rows';
import { useIncidents } from './use-incidents';

/** The incidents of the log entry `logId`, and the way to add one. */
export function EntryIncidentsSection({ logId }: { logId: string }): ReactNode {
  const incidents = (useIncidents().data ?? []).filter((incident) => incident.logId === logId);
  return (
    <Section title={incidents.length > 0 ? 'Incidents' : undefined}>
      <IncidentRows incidents={incidents} />
      <ListRow
        icon={Siren}
        title="Record an incident"
        onPress={() => openIncidentForm({ logId })}
      />
    </Section>
  );
}
