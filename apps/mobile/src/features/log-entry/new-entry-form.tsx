import { getAircraftPrefill } from '@drone-pilot/domain/logbook/fleet-link';
import {
  createFlightLogForm,
  getPreferredPicFieldName,
  getRepeatPrefill,
  getRunPrefill,
  resumeEntryDraft,
} from '@drone-pilot/domain/logbook/flight-log-prefill';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { listFlyableDrones } from '@drone-pilot/local-store/repositories/company-copy';
import { findLastRealFlight } from '@drone-pilot/local-store/repositories/log-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { isPlainObject } from 'remeda';
import { useAppServices } from '../../app-services';
import type { FormDraft } from '../../forms/use-record-form';
import { useLocalQuery } from '../../session/local-queries';
import { LoadingIndicator, QueryContent } from '../../ui/status/query-content';
import { useActiveCompany } from '../company/use-active-company';
import { useProfile } from '../profile/profile-context';
import { LogEntryForm } from './log-entry-form';
import type { LogEntryParams } from './log-entry-route';

interface NewEntryFormProps {
  params: LogEntryParams;
  draft: FormDraft;
}

/** A blank entry, or one prefilled from a checklist run or from an earlier entry. */
export function NewEntryForm({ params, draft }: NewEntryFormProps): ReactNode {
  const { runId, repeatedEntryId } = params;
  const { clock } = useAppServices();
  const profile = useProfile();
  const activeCompany = useActiveCompany();
  const sourcesQuery = useLocalQuery(
    [],
    ['entry-sources', runId, repeatedEntryId],
    async (store) => ({
      run: runId ? await findRecord(store, 'run', runId) : null,
      repeatedEntry: repeatedEntryId ? await findRecord(store, 'log', repeatedEntryId) : null,
      lastEntry: await findLastRealFlight(store),
      drones: await listFlyableDrones(store),
    }),
  );
  if (activeCompany === undefined) return <LoadingIndicator />;

  return (
    <QueryContent query={sourcesQuery}>
      {({ run, repeatedEntry, lastEntry, drones }) => {
        const initialValues = {
          ...createFlightLogForm(profile, clock.getCurrentTime()),
          isSimulator: params.kind === 'simulator',
          // The run names the aircraft that was flown, so a retired drone loses only its link.
          ...(run && { ...getRunPrefill(run), droneId: getAircraftPrefill(run, drones).droneId }),
          ...(repeatedEntry && {
            ...getRepeatPrefill(repeatedEntry, activeCompany?.id ?? null),
            ...getAircraftPrefill(repeatedEntry, drones),
          }),
        };
        const storedValues = isPlainObject(draft.storedValues)
          ? resumeEntryDraft(draft.storedValues, initialValues, drones)
          : null;
        return (
          <LogEntryForm
            entry={null}
            draft={{ ...draft, storedValues }}
            initialValues={initialValues}
            defaultPicFieldName={run ? getPreferredPicFieldName(lastEntry) : undefined}
            onCommit={run ? () => router.dismissTo(`/runs/${run.id}`) : router.back}
          />
        );
      }}
    </QueryContent>
  );
}
