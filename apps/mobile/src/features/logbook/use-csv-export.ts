import type { LocalLogbookFilter } from '@drone-pilot/domain/logbook/logbook-filter';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { exportLogbookCsv } from '@drone-pilot/local-store/repositories/log-export';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAppServices } from '../../app-services';
import { useLocalMutation } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { syncBeforeExport } from '../../session/sync-before-export';

/** Shares the entries that match a filter as a CSV file. `{}` exports the whole logbook. */
export function useCsvExport(): UseMutationResult<void, Error, LocalLogbookFilter> {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  return useLocalMutation("Couldn't export", async (store, filter: LocalLogbookFilter) => {
    if (!(await syncBeforeExport(session))) return;
    const fileName = `logbook-${getLocalDate(clock.getCurrentTime())}.csv`;
    await documents.shareCsv(fileName, await exportLogbookCsv(store, filter));
  });
}
