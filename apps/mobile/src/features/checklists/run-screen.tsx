import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { useRecord } from '../../session/local-queries';
import { QueryContent } from '../../ui/status/query-content';
import { RecordFooter } from './record/record-footer';
import { RunEditor } from './editor/run-editor';
import { RunRecord } from './record/run-record';

function RunLoader({ children }: { children: (run: ChecklistRun) => ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryContent query={useRecord('run', id)}>
      {(run) => (run ? children(run) : <NotFoundScreen />)}
    </QueryContent>
  );
}

/** The run `id`: editable while it is in progress, and read-only once it is completed. */
export function RunScreen(): ReactNode {
  return (
    <RunLoader>
      {(run) =>
        run.outcome === 'inProgress' ? (
          <RunEditor key={run.id} run={run} />
        ) : (
          <RunRecord run={run} footer={<RecordFooter run={run} />} />
        )
      }
    </RunLoader>
  );
}

/** The run `id` as opened from its log entry, without the offer to log it again. */
export function LinkedRunScreen(): ReactNode {
  return <RunLoader>{(run) => <RunRecord run={run} />}</RunLoader>;
}
