import { getLocalDate } from '@drone-pilot/domain/values/time';
import { exportAllData } from '@drone-pilot/local-store/data-export/data-export';
import type { UseMutationResult } from '@tanstack/react-query';
import { useAppServices } from '../../app-services';
import { useLocalMutation } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { syncBeforeExport } from '../../session/sync-before-export';

/** Shares every record of the account as one JSON file. */
export function useDataExport(): UseMutationResult<void, Error, void> {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  return useLocalMutation("Couldn't export", async (store) => {
    if (!(await syncBeforeExport(session))) return;
    const fileName = `drone-pilot-data-${getLocalDate(clock.getCurrentTime())}.json`;
    await documents.shareJson(fileName, await exportAllData(store));
  });
}
