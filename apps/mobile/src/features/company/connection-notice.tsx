import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { describeError } from '../../api/describe-error';
import { getRecoveryAction } from '../../api/error-recovery';
import { Notice } from '../../ui/status/notice';
import { OfflineNotice } from '../../ui/status/offline-notice';

interface ConnectionNoticeProps {
  /** The queries whose data the screen shows. */
  queries?: { data: unknown; error: Error | null; refetch: () => Promise<unknown> }[];
}

/** Says why company actions are disabled, or that the data on the screen may be out of date. */
export function ConnectionNotice({ queries = [] }: ConnectionNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice message="Company actions and updates need a signal." />;

  const staleQuery = queries.find((query) => query.error && query.data !== undefined);
  if (!staleQuery) return null;
  return (
    <Notice
      tone="warning"
      message={`This may be incomplete or out of date. ${describeError(staleQuery.error)}`}
      action={getRecoveryAction(
        staleQuery.error,
        () => queries.forEach((query) => void query.refetch()),
        'Refresh',
      )}
    />
  );
}
