import type { ReactNode } from 'react';
import { Notice, type Action } from '../../ui/status/notice';
import { useLastSyncTime } from './use-sync-state';

/** A warning that ends with the time of the last successful sync. */
export function SyncProblemNotice({
  message,
  action,
}: {
  message: string;
  action: Action;
}): ReactNode {
  const lastSyncTime = useLastSyncTime();
  const fullMessage = lastSyncTime ? `${message} Last synced ${lastSyncTime}.` : message;
  return <Notice tone="warning" message={fullMessage} action={action} />;
}
