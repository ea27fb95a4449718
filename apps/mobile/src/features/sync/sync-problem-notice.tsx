import type { ReactNode } from 'react';
import { Notice } from '../../ui/status/notice';
import { useSyncProblem } from './use-sync-problem';

export function SyncProblemNotice(): ReactNode {
  const problem = useSyncProblem();
  return problem && <Notice tone="warning" {...problem} />;
}
