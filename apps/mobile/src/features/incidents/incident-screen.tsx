import type { Incident } from '@drone-pilot/domain/incidents/incident';
import { listIncidentDetails } from '@drone-pilot/domain/incidents/incident-details';
import { renderIncidentDocument } from '@drone-pilot/domain/incidents/incident-document';
import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { getIncidentRelations } from '@drone-pilot/local-store/incidents/incident-repository';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { commitDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { confirmAction } from '../../platform/dialogs';
import { useLocalMutation, useRecord } from '../../session/local-queries';
import { syncBeforeExport } from '../../session/sync-before-export';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { DoubleTapGuard } from '../../ui/controls/double-tap-guard';
import { DetailRow } from '../../ui/layout/detail-row';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { QueryContent } from '../../ui/status/query-content';
import { Text } from '../../ui/text';
import { useProfile } from '../profile/profile-context';
import { getIncidentDraftKey, openIncidentForm } from './incident-route';
import { ReportSection } from './report-section';

const DELETE_CONFIRMATION = {
  title: 'Delete this incident?',
  message: `You can restore it from Recently deleted for ${DELETED_ENTRY_RETENTION_DAYS} days.`,
  confirmLabel: 'Delete',
};

function ShareSection({ incident }: { incident: Incident }): ReactNode {
  const { documents } = useAppServices();
  const session = useUserSession();
  const profile = useProfile();
  const sharing = useLocalMutation("Couldn't share the record", async (store) => {
    if (!(await syncBeforeExport(session))) return;
    const syncedIncident = (await findRecord(store, 'incident', incident.id)) ?? incident;
    const relations = await getIncidentRelations(store, syncedIncident);
    const currentDate = getLocalDate(store.clock.getCurrentTime());
    await documents.sharePdf(
      `incident-${syncedIncident.date}.pdf`,
      renderIncidentDocument({ ...relations, incident: syncedIncident, profile, currentDate }),
    );
  });
  return (
    <Section isPadded>
      <Button
        variant="secondary"
        icon={Share}
        label="Share as PDF"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <Text variant="caption" color="textMuted">
        {
          "With its log entry, checklist record and the drone's history. IMSAFE answers are left out."
        }
      </Text>
    </Section>
  );
}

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
      <ShareSection incident={incident} />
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
    <>
      <QueryContent query={useRecord('incident', id)}>
        {(incident) => (incident ? <IncidentRecord incident={incident} /> : <NotFoundScreen />)}
      </QueryContent>
      <DoubleTapGuard />
    </>
  );
}
