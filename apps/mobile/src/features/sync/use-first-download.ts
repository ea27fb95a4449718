import { getPreferenceTopic } from '@drone-pilot/local-store/repositories/preference-repository';
import { isFirstDownloadComplete } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { LAST_SYNC_PREFERENCE } from '@drone-pilot/local-store/sync/sync-scheduler';
import { useLocalQuery } from '../../session/local-queries';
import { useSyncState } from './use-sync-state';

/**
 * Returns true while this device may hold only a part of the account's records, and undefined until
 * the store is read.
 */
export function useIsFirstDownloadIncomplete(): boolean | undefined {
  // The last page of a pull can be empty and emit no store event, but each successful sync stores
  // its time. The key has the sync status, because a sync that fails can have reset the download.
  const topics = [getPreferenceTopic(LAST_SYNC_PREFERENCE)];
  const key = ['first-download', useSyncState().status];
  return useLocalQuery(topics, key, async (store) => !(await isFirstDownloadComplete(store)), {
    keepsPreviousData: true,
  }).data;
}
