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
import { ExpiredSignInNotice } from './expired-sign-in-notice';
import { RejectedRecordNotices } from './rejected-record-notices';
import { useIsFirstDownloadIncomplete } from './use-first-download';
import { useSyncState } from './use-sync-state';

/** Shows what is waiting to sync and what was rejected. It renders nothing when all is synced. */
export function SyncStatusLine(): ReactNode {
  const { status } = useSyncState();
  const isOnline = useIsOnline();
  const isFirstDownloadIncomplete = useIsFirstDownloadIncomplete();
  const countsQuery = useLocalQuery([...RECORD_TYPES], ['unsynced-counts'], countUnsyncedChanges);
  const { pendingCount = 0, rejectedCount = 0 } = countsQuery.data ?? {};

  const isWaiting = pendingCount > 0 || isFirstDownloadIncomplete;
  if (!isWaiting && rejectedCount === 0) return null;
  return (
    <View style={styles.container}>
      {isWaiting && (
        <View style={layoutStyles.row}>
          <Icon icon={isOnline ? RefreshCw : CloudOff} color="textMuted" size={16} />
          <Text variant="caption" color="textMuted" style={layoutStyles.fill}>
            {joinDetails([
              isFirstDownloadIncomplete && 'Logbook not fully downloaded',
              pendingCount > 0 && `${formatCount(pendingCount, 'change')} waiting to sync`,
              isOnline ? status === 'failed' && 'Last try failed, retrying' : 'Offline',
            ])}
          </Text>
        </View>
      )}
      {status === 'unauthenticated' && <ExpiredSignInNotice />}
      {rejectedCount > 0 && <RejectedRecordNotices rejectedCount={rejectedCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
