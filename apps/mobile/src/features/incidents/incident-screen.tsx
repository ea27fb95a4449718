import type { Incident } from '@drone-pilot/domain/incidents/incident';
import { listIncidentDetails } from '@drone-pilot/domain/incidents/incident-details';
import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { commitDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { confirmAction } from '../../platform/dialogs';
import { useLocalMutation, useRecord } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { DetailRow } from '../../ui/layout/detail-row';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { QueryContent } from '../../ui/status/query-content';
import { getIncidentDraftKey, openIncidentForm } from './incident-route';
import { ReportSection } from './report-section';

const DELETE_CONFIRMATION = {
  title: 'Delete this incident?',
  message: `You can restore it from Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days.`,
  confirmLabel: 'Delete',
};

function IncidentRecord({ incident }: { incident: Incident }): ReactNode {
  const { id } = incident;
  const deletion = useLocalMutation("Couldn't delete", async (store) => {
    if (!(await confirmAction(DELETE_CONFIRMATION))) return;
    await commitDraft(store, getIncidentDraftKey({ id }), 'incident', { id, fields: null });
    router.back();
  });
  return (
    <Screen
      title="Incident"
      footer={
        <Button label="Edit incident" icon={Pencil} onPress={() => openIncidentForm({ id })} />
      }
    >
      <ReportSection incident={incident} />
      <Section title="Record" detail="Private to you">
        {listIncidentDetails(incident).map((detail) => (
          <DetailRow key={detail.label} {...detail} />
        ))}
      </Section>
      <Button
        variant="destructive"
        icon={Trash}
        label="Delete incident"
        isBusy={deletion.isPending}
        onPress={deletion.mutate}
      />
    </Screen>
  );
}

export function IncidentScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <QueryContent query={useRecord('incident', id)}>
      {(incident) => (incident ? <IncidentRecord incident={incident} /> : <NotFoundScreen />)}
    </QueryContent>
  );
}
