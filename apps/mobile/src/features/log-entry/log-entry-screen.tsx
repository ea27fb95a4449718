import { convertFlightLogToForm } from '@drone-pilot/domain/logbook/flight-log-form';
import { findFlightTimer } from '@drone-pilot/local-store/repositories/flight-timer-repository';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { RecordFormLoader } from '../../forms/record-form-loader';
import { useLocalQuery } from '../../session/local-queries';
import { QueryContent } from '../../ui/status/query-content';
import { LogEntryForm } from './log-entry-form';
import { getLogDraftKey, logEntryParamsSchema, type LogEntryParams } from './log-entry-route';
import { NewEntryForm } from './new-entry-form';
import { TimedEntryForm } from './timed-entry-form';

function ManualEntryForm({ params }: { params: LogEntryParams }): ReactNode {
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

/** If the flights of the run were timed, a second entry would count them twice. */
function RunEntryForm({ params }: { params: LogEntryParams }): ReactNode {
  const timerQuery = useLocalQuery([], ['initial-flight-timer'], findFlightTimer);
  return (
    <QueryContent query={timerQuery}>
      {(timer) =>
        timer?.takeoffAt === null && timer.entry.checklistRunId === params.runId ? (
          <TimedEntryForm />
        ) : (
          <ManualEntryForm params={params} />
        )
      }
    </QueryContent>
  );
}

export function LogEntryScreen(): ReactNode {
  const params = logEntryParamsSchema.parse(useLocalSearchParams());
  if (params.kind === 'timer') return <TimedEntryForm />;
  return params.runId ? <RunEntryForm params={params} /> : <ManualEntryForm params={params} />;
}
