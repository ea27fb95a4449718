import {
  findTimedEntry,
  TIMER_DRAFT_KEY,
  TIMER_FORM_DRAFT_KEY,
} from '@drone-pilot/local-store/repositories/flight-timer-repository';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormDraft } from '../../forms/use-record-form';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { useLocalQuery } from '../../session/local-queries';
import { QueryContent } from '../../ui/status/query-content';
import { LogEntryForm } from './log-entry-form';

/** Returns to Home, and opens the record of the run `runId` over it, ready to be shared. */
function closeTimer(runId: string | null): void {
  router.dismissTo('/');
  if (runId) router.push(`/runs/${runId}`);
}

/** The entry of the flight timer. Saving ends the timer, and closing the form leaves it as it is. */
export function TimedEntryForm(): ReactNode {
  const draftQuery = useFormDraft(TIMER_FORM_DRAFT_KEY);
  const entryQuery = useLocalQuery([], ['timed-entry'], findTimedEntry);
  return (
    <QueryContent query={entryQuery}>
      {(timedEntry) =>
        timedEntry ? (
          <QueryContent query={draftQuery}>
            {(draft) => (
              <LogEntryForm
                entry={null}
                draft={draft}
                sourceDraftKey={TIMER_DRAFT_KEY}
                initialValues={timedEntry}
                onCommit={() => closeTimer(timedEntry.checklistRunId)}
              />
            )}
          </QueryContent>
        ) : (
          <NotFoundScreen />
        )
      }
    </QueryContent>
  );
}
