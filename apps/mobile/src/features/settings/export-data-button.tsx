import { getLocalDate } from '@drone-pilot/domain/values/time';
import { exportAllData } from '@drone-pilot/local-store/data-export/data-export';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { useLocalMutation } from '../../session/local-queries';
import { useUserSession } from '../../session/user-session';
import { Button } from '../../ui/controls/button';
import { syncBeforeExport } from '../logbook/sync-before-export';

export function ExportDataButton(): ReactNode {
  const { clock, documents } = useAppServices();
  const session = useUserSession();
  const dataExport = useLocalMutation("Couldn't export", async (store) => {
    if (!(await syncBeforeExport(session))) return;
    const fileName = `drone-pilot-data-${getLocalDate(clock.getCurrentTime())}.json`;
    await documents.shareJson(fileName, await exportAllData(store));
  });
  return (
    <Button
      variant="secondary"
      icon={Download}
      label="Export all my data"
      isBusy={dataExport.isPending}
      onPress={dataExport.mutate}
    />
  );
}
