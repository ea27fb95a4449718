import type { Tfr } from '@drone-pilot/domain/airspace/tfr';
import type { Position } from '@drone-pilot/domain/values/position';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/layout/list-row';

export const TFR_LIST_TITLE = 'TFRs not on the map';

interface TfrListLinkProps {
  textOnlyTfrs: Tfr[] | undefined;
  /** The list starts with the notices nearest to it. */
  position?: Position;
}

export function TfrListLink({ textOnlyTfrs, position }: TfrListLinkProps): ReactNode {
  const tfrCount = textOnlyTfrs?.length ?? 0;
  return (
    <ListRow
      icon={FileText}
      title={TFR_LIST_TITLE}
      subtitle={
        tfrCount > 0 ? `${tfrCount} without an outline could apply to your flight` : undefined
      }
      onPress={() => router.push({ pathname: '/tfrs', params: position })}
    />
  );
}
