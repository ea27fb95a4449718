import { RECORD_TYPES } from '@drone-pilot/domain/sync/record-types';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { countUnsyncedChanges } from '@drone-pilot/local-store/sync/pending-changes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useLocalQuery } from '../../session/local-queries';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { layoutStyles, SPACING } from '../../ui/theme';
import { RejectedRecordNotices } from './rejected-record-notices';
import { SyncProblemNotice } from './sync-problem-notice';
import { useIsFirstDownloadIncomplete } from './use-first-download';
import { isSyncFailing, useLastSyncTime, useSyncState } from './use-sync-state';

/** Shows waiting and rejected changes and a failing sync. It renders nothing when all is synced. */
export function SyncStatusLine(): ReactNode {
  const syncState = useSyncState();
  const lastSyncTime = useLastSyncTime();
  const isOnline = useIsOnline();
  const isFirstDownloadIncomplete = useIsFirstDownloadIncomplete();
  const countsQuery = useLocalQuery(
    [...RECORD_TYPES, 'syncStatus'],
    ['unsynced-counts'],
    countUnsyncedChanges,
    { keepsPreviousData: true },
  );
  const { pendingCount = 0, rejectedCount = 0 } = countsQuery.data ?? {};

  const isFailing = isSyncFailing(syncState);
  const isSignInExpired = syncState.status === 'unauthenticated';
  const isWaiting = pendingCount > 0 || isFirstDownloadIncomplete || isFailing;
  if (!isWaiting && !isSignInExpired && rejectedCount === 0) return null;
  return (
    <View style={styles.container}>
      {isWaiting && (
        <View style={layoutStyles.row}>
          <Icon icon={isOnline ? RefreshCw : CloudOff} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted" style={layoutStyles.fill}>
            {joinDetails([
              isFirstDownloadIncomplete && 'Logbook not fully downloaded',
              pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to sync`,
              isOnline ? isFailing && 'Sync failed, retrying' : 'Offline',
            ])}
          </Text>
        </View>
      )}
      {isFailing && lastSyncTime !== null && (
        <Text variant="caption" color="textMuted">
          Last synced {lastSyncTime}
        </Text>
      )}
      {isSignInExpired && <SyncProblemNotice />}
      {rejectedCount > 0 && <RejectedRecordNotices rejectedCount={rejectedCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
