import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';
import { useTextOnlyTfrs } from '../airspace-queries';

export const TFR_LIST_TITLE = 'TFRs not on the map';

export function TfrListLink(): ReactNode {
  const tfrCount = useTextOnlyTfrs().data?.length ?? 0;
  return (
    <ListRow
      icon={FileText}
      title={TFR_LIST_TITLE}
      subtitle={
        tfrCount > 0 ? `${tfrCount} without an outline could apply to your flight` : undefined
      }
      onPress={() => router.push('/tfrs')}
    />
  );
}
