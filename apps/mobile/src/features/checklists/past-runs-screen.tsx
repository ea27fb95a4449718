import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { useUserSession } from '../../session/user-session';
import { EmptyState } from '../../ui/status/empty-state';
import { PagedList } from '../../ui/layout/paged-list';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { useCompletedRuns } from './run-queries';
import { RunRow } from '../../components/checklist/run-row';

export function PastRunsScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  return (
    <ScreenFrame title="Past checklists">
      <PagedList
        query={useCompletedRuns()}
        renderRow={(run) => <RunRow run={run} />}
        emptyState={
          <EmptyState
            icon={ClipboardList}
            title="No completed checklists yet"
            message="Each checklist you complete is kept here as a record."
          />
        }
        onRefresh={syncScheduler.requestSync}
      />
    </ScreenFrame>
  );
}
