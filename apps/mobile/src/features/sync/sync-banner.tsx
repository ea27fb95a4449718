import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../ui/status/progress-bar';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { SyncProblemNotice } from './sync-problem-notice';
import { useIsFirstDownloadIncomplete } from './use-first-download';
import { useSyncState } from './use-sync-state';

/** Renders nothing unless the first download is running. */
export function FirstDownloadProgress(): ReactNode {
  const syncState = useSyncState();
  const isFirstDownloadIncomplete = useIsFirstDownloadIncomplete();
  if (!isFirstDownloadIncomplete || syncState.status !== 'syncing') return null;

  const fraction = syncState.downloadFraction ?? 0;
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

export function SyncBanner(): ReactNode {
  return (
    <>
      <SyncProblemNotice />
      <FirstDownloadProgress />
    </>
  );
}
