import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../ui/layout/not-found-screen';
import { QueryContent } from '../../ui/status/query-content';
import { RunEditor } from './editor/run-editor';
import { RunRecord } from './record/run-record';
import { useRunSnapshot } from './run-queries';

/** The run `id`: editable while it is in progress, and read-only once it is completed. */
export function RunScreen({ isLinked = false }: { isLinked?: boolean }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryContent query={useRunSnapshot(id)}>
      {(run) => {
        if (!run) return <NotFoundScreen />;
        if (run.outcome === 'inProgress') return <RunEditor key={run.id} initialRun={run} />;
        return <RunRecord key={run.id} run={run} isLinked={isLinked} />;
      }}
    </QueryContent>
  );
}

/** The run `id` as opened from its log entry, without the offer to log it again. */
export function LinkedRunScreen(): ReactNode {
  return <RunScreen isLinked />;
}
