import {
  convertIncidentToForm,
  createIncidentForm,
} from '@drone-pilot/domain/incidents/incident-form';
import { getDroneDetails } from '@drone-pilot/domain/logbook/fleet-link';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { useLocalQuery } from '../../session/local-queries';
import { QueryContent } from '../../ui/status/query-content';
import { IncidentForm } from './incident-form';
import { getIncidentDraftKey, type IncidentFormParams } from './incident-route';

export function EditIncidentScreen(): ReactNode {
  const params = useLocalSearchParams<IncidentFormParams>();
  const { id, logId, droneId } = params;
  const prefillQuery = useLocalQuery([], ['incident-prefill', logId, droneId], async (store) => {
    const entry = logId ? await findRecord(store, 'log', logId) : null;
    const drone = droneId ? await findRecord(store, 'drone', droneId) : null;
    return {
      ...createIncidentForm(entry, store.clock.getCurrentTime()),
      ...(drone && getDroneDetails(drone)),
    };
  });
  return (
    <QueryContent query={prefillQuery}>
      {(prefill) => (
        <RecordFormLoader
          recordType="incident"
          recordId={id}
          draftKey={getIncidentDraftKey(params)}
        >
          {(incident, draft) => (
            <IncidentForm
              recordId={id}
              draft={draft}
              initialValues={incident ? convertIncidentToForm(incident) : prefill}
            />
          )}
        </RecordFormLoader>
      )}
    </QueryContent>
  );
}
