import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '../../api/connectivity';
import { useUserSession } from '../../session/user-session';
import { Notice } from '../../ui/status/notice';
import { ProgressBar } from '../../ui/status/progress-bar';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { ExpiredSignInNotice } from './expired-sign-in-notice';
import { SyncProblemNotice } from './sync-problem-notice';
import { useIsFirstDownloadIncomplete } from './use-first-download';
import { isSyncFailing, useSyncState } from './use-sync-state';

function DownloadProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <Section isPadded>
      <View style={layoutStyles.row}>
        <Text variant="label" style={layoutStyles.fill}>
          Downloading your logbook…
        </Text>
        <Text variant="code" color="textMuted">
          {Math.round(fraction * 100)}%
        </Text>
      </View>
      <ProgressBar fraction={fraction} label="Logbook download" />
    </Section>
  );
}

/** Shows an expired sign-in, an unfinished first download, or a sync that fails despite a signal. */
export function SyncBanner(): ReactNode {
  const { syncScheduler } = useUserSession();
  const syncState = useSyncState();
  const isFirstDownloadIncomplete = useIsFirstDownloadIncomplete();
  const isOnline = useIsOnline();
  const requestSync = (): void => void syncScheduler.requestSync();

  if (syncState.status === 'unauthenticated') return <ExpiredSignInNotice />;
  if (!isFirstDownloadIncomplete && isOnline && isSyncFailing(syncState)) {
    return (
      <SyncProblemNotice
        message="Couldn't sync, so flights and totals may be out of date."
        action={{ label: 'Sync now', onPress: requestSync }}
      />
    );
  }
  if (syncState.status === 'idle' || !isFirstDownloadIncomplete) return null;
  if (syncState.status === 'syncing') {
    return <DownloadProgress fraction={syncState.downloadFraction ?? 0} />;
  }
  return (
    <Notice
      tone="warning"
      message="Your logbook hasn't finished downloading, so flights and totals may be missing."
      action={{ label: 'Resume', onPress: requestSync }}
    />
  );
}
