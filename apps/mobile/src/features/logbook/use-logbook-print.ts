import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import {
  MAX_PRINTED_ENTRY_COUNT,
  renderLogbookDocument,
} from '@drone-pilot/domain/logbook/printable-logbook';
import { formatCount } from '@drone-pilot/domain/values/text';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { listAllLogs } from '@drone-pilot/local-store/repositories/log-repository';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAppServices } from '../../app-services';
import { showAlert } from '../../platform/dialogs';
import { useLocalMutation } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { useProfile } from '../profile/profile-context';
import { syncBeforeExport } from '../../session/sync-before-export';

const LIMIT_MESSAGE = `One PDF holds up to ${formatCount(MAX_PRINTED_ENTRY_COUNT, 'entry', 'entries')}. Choose a date range and print it in parts.`;

/** Shares the real and simulator entries that match a filter as a PDF. */
export function useLogbookPrint(): UseMutationResult<void, Error, LocalLogbookFilter> {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  const profile = useProfile();
  return useLocalMutation("Couldn't create the PDF", async (store, filter: LocalLogbookFilter) => {
    if (!(await syncBeforeExport(session))) return;
    const entries = await listAllLogs(store, filter, MAX_PRINTED_ENTRY_COUNT);
    if (!entries) return showAlert('Too many entries to print', LIMIT_MESSAGE);
    if (entries.length === 0) {
      return showAlert('Nothing to print', 'Log a flight or remove a filter first.');
    }
    const currentDate = getLocalDate(clock.getCurrentTime());
    const html = renderLogbookDocument({ profile, entries, filter, currentDate });
    await documents.sharePdf(`logbook-${currentDate}.pdf`, html);
  });
}
