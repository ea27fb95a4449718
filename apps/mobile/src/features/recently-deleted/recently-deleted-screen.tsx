import { DELETED_ENTRY_RETENTION_DAYS } from '@drone-pilot/domain/records/deletion-retention';
import { listDeletedEntries } from '@drone-pilot/local-store/records/earlier-version-repository';
import { saveRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLocalMutation, useLocalPages, useLocalQuery } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { SegmentedTabs } from '../../ui/controls/segmented-tabs';
import { EmptyState } from '../../ui/status/empty-state';
import { Notice } from '../../ui/status/notice';
import { OfflineNotice } from '../../ui/status/offline-notice';
import { PagedList } from '../../ui/layout/paged-list';
import { ScreenFrame } from '../../ui/layout/screen-frame';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';
import { FirstDownloadGate } from '../sync/first-download-gate';
import {
  getDeletedEntryDisplay,
  RESTORABLE_TYPES,
  type RestorableEntry,
} from './deleted-entry-display';
import { DeletedEntryRow } from './deleted-entry-row';

const TAB_OPTIONS = [
  { value: false, label: 'Deleted' },
  { value: true, label: 'Undone imports' },
];

export function RecentlyDeletedScreen(): ReactNode {
  const { syncScheduler } = useUserSession();
  const [isUndoneImport, setIsUndoneImport] = useState(false);
  const entriesQuery = useLocalPages(
    [...RESTORABLE_TYPES],
    ['deleted-entries', isUndoneImport],
    (store, range) => listDeletedEntries(store, RESTORABLE_TYPES, { ...range, isUndoneImport }),
  );
  const { data: hasUndoneImports } = useLocalQuery(
    ['log'],
    ['has-undone-imports'],
    async (store) => {
      const entries = await listDeletedEntries(store, 'log', { limit: 1, isUndoneImport: true });
      return entries.length > 0;
    },
  );
  const restoration = useLocalMutation(
    "Couldn't restore the entry",
    (store, entry: RestorableEntry) => saveRecord(store, entry.recordType, entry.id, entry.fields),
  );

  const header = (
    <View style={layoutStyles.listHeader}>
      <Text variant="caption" color="textMuted">
        You can restore a deleted entry for {DELETED_ENTRY_RETENTION_DAYS} days. After that it is
        erased for good.
      </Text>
      <OfflineNotice message="Entries deleted on another device appear after the next sync." />
    </View>
  );
  const tabs = (hasUndoneImports || isUndoneImport) && (
    <SegmentedTabs options={TAB_OPTIONS} value={isUndoneImport} onChange={setIsUndoneImport} />
  );
  const restoredEntry = restoration.isSuccess && getDeletedEntryDisplay(restoration.variables);
  const footer = restoredEntry && (
    <Notice
      tone="success"
      message={restoredEntry.restoredMessage}
      action={{ label: 'Open', onPress: () => router.push(restoredEntry.href) }}
    />
  );
  return (
    <ScreenFrame title="Recently deleted" topBar={tabs} footer={footer}>
      <PagedList
        query={entriesQuery}
        header={header}
        renderRow={(entry) => (
          <DeletedEntryRow entry={entry} onRestore={() => restoration.mutate(entry)} />
        )}
        emptyState={
          <FirstDownloadGate>
            <EmptyState icon={Trash} title="No recently deleted entries" />
          </FirstDownloadGate>
        }
        onRefresh={syncScheduler.requestSync}
      />
    </ScreenFrame>
  );
}
