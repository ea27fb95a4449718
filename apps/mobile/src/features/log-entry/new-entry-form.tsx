import {
  createFlightLogForm,
  getRepeatPrefill,
  getRunPrefill,
} from '@drone-pilot/domain/logbook/flight-log-prefill';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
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
    }),
  );
  if (activeCompany === undefined) return <LoadingIndicator />;

  return (
    <QueryContent query={sourcesQuery}>
      {({ run, repeatedEntry }) => (
        <LogEntryForm
          entry={null}
          draft={draft}
          initialValues={{
            ...createFlightLogForm(profile, clock.getCurrentTime()),
            isSimulator: params.kind === 'simulator',
            ...(run && getRunPrefill(run)),
            ...(repeatedEntry && getRepeatPrefill(repeatedEntry, activeCompany?.id ?? null)),
          }}
          onCommit={run ? () => router.dismissTo('/logbook') : router.back}
        />
      )}
    </QueryContent>
  );
}
