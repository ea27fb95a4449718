import { isFirstDownloadComplete } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { confirmAction } from '../platform/dialogs';
import { attemptSync } from './attempt-sync';
import type { UserSession } from './user-session';

const DOWNLOAD_INCOMPLETE_MESSAGE =
  "Your logbook hasn't finished downloading. The file will have only the flights that are on this device so far.";
const SYNC_FAILED_MESSAGE =
  "Couldn't sync just now. The file will lack anything you logged or changed on another device since the last sync.";

/** Resolves to true if the sync succeeded, or if the pilot accepts a possibly incomplete file. */
export async function syncBeforeExport({ store, syncScheduler }: UserSession): Promise<boolean> {
  if (await attemptSync(syncScheduler)) return true;
  const isDownloaded = await isFirstDownloadComplete(store);
  return confirmAction({
    title: 'Flights may be missing',
    message: isDownloaded ? SYNC_FAILED_MESSAGE : DOWNLOAD_INCOMPLETE_MESSAGE,
    confirmLabel: 'Export anyway',
    isDestructive: false,
  });
}
