import { isFirstDownloadComplete } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { useLocalQuery } from '../../session/local-queries';
import { useSyncState } from './use-sync-state';

/**
 * Returns true while this device may hold only a part of the account's records, and undefined until
 * the store is read.
 */
export function useIsFirstDownloadIncomplete(): boolean | undefined {
  // The last page of a pull can be empty and emit no store event, so the key has the sync status.
  const key = ['first-download', useSyncState().status];
  return useLocalQuery([], key, async (store) => !(await isFirstDownloadComplete(store)), {
    keepsPreviousData: true,
  }).data;
}
