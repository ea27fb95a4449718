import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { EmptyState } from '../../ui/status/empty-state';
import { QueryContent } from '../../ui/status/query-content';
import { RecentlyDeletedLink } from '../maintenance/recently-deleted-link';
import { FirstDownloadGate } from '../sync/first-download-gate';
import { openIncidentForm } from './incident-route';
import { IncidentRows } from './incident-rows';
import { useIncidents } from './use-incidents';

export function IncidentsScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  return (
    <Screen
      title="Incidents"
      onRefresh={syncScheduler.requestSync}
      footer={<Button label="Record an incident" icon={Plus} onPress={openIncidentForm} />}
    >
      <QueryContent query={useIncidents()}>
        {(incidents) =>
          incidents.length === 0 ? (
            <FirstDownloadGate>
              <EmptyState
                icon={Siren}
                title="No incidents recorded"
                message="After a crash, an injury or damage, write down what happened and see whether the FAA needs a report. Only you can see it."
              />
            </FirstDownloadGate>
          ) : (
            <Section>
              <IncidentRows incidents={incidents} />
            </Section>
          )
        }
      </QueryContent>
      <RecentlyDeletedLink />
    </Screen>
  );
}
