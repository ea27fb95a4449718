import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { isFirstDownloadComplete } from '@drone-pilot/local-store/sync/sync-checkpoint';
import { confirmAction } from '../../platform/dialogs';

const PARTIAL_EXPORT_CONFIRMATION = {
  title: 'Flights may be missing',
  message:
    "Your logbook hasn't finished downloading. The file will have only the flights that are on this device so far.",
  confirmLabel: 'Export anyway',
  isDestructive: false,
};

/** Resolves to true if `store` has the whole logbook, or if the pilot accepts a partial file. */
export async function confirmPartialExport(store: LocalStore): Promise<boolean> {
  return (await isFirstDownloadComplete(store)) || confirmAction(PARTIAL_EXPORT_CONFIRMATION);
}
