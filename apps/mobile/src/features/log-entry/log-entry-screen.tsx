import { convertFlightLogToForm } from '@drone-pilot/domain/logbook/flight-log-form';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { LogEntryForm } from './log-entry-form';
import { getLogDraftKey, logEntryParamsSchema } from './log-entry-route';
import { NewEntryForm } from './new-entry-form';
import { TimedEntryForm } from './timed-entry-form';

export function LogEntryScreen(): ReactNode {
  const params = logEntryParamsSchema.parse(useLocalSearchParams());
  if (params.kind === 'timer') return <TimedEntryForm />;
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
