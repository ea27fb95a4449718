import { convertFlightLogToForm } from '@drone-pilot/domain/logbook/flight-log-form';
import { createFlightLogForm, getRunPrefill } from '@drone-pilot/domain/logbook/flight-log-prefill';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { RecordFormLoader } from '../../forms/record-form-loader';
import type { FormDraft } from '../../forms/use-record-form';
import { useRecord } from '../../session/local-queries';
import { QueryContent } from '../../ui/query-content';
import { useProfile } from '../profile/profile-context';
import { LogEntryForm } from './log-entry-form';
import { getLogDraftKey, logEntryParamsSchema, type LogEntryParams } from './log-entry-route';

function NewEntryForm({ params, draft }: { params: LogEntryParams; draft: FormDraft }): ReactNode {
  const { clock } = useAppServices();
  const profile = useProfile();
  return (
    <QueryContent query={useRecord('run', params.runId)}>
      {(run) => (
        <LogEntryForm
          entry={null}
          draft={draft}
          initialValues={{
            ...createFlightLogForm(profile, clock.getCurrentTime()),
            ...(run && getRunPrefill(run)),
            isSimulator: params.kind === 'simulator',
          }}
          onCommit={run ? () => router.dismissTo('/logbook') : router.back}
        />
      )}
    </QueryContent>
  );
}

export function LogEntryScreen(): ReactNode {
  const params = logEntryParamsSchema.parse(useLocalSearchParams());
  return (
    <RecordFormLoader recordType="log" recordId={params.id} draftKey={getLogDraftKey(params)}>
      {(entry, draft) =>
        entry ? (
          <LogEntryForm
            entry={entry}
            draft={draft}
            initialValues={convertFlightLogToForm(entry)}
            onCommit={router.back}
          />
        ) : (
          <NewEntryForm params={params} draft={draft} />
        )
      }
    </RecordFormLoader>
  );
}
