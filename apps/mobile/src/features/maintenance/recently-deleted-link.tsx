import { listDeletedEntries } from '@drone-pilot/local-store/records/earlier-version-repository';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocalQuery } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';

const HISTORY_TYPES = ['serviceEntry', 'defect', 'incident'] as const;

/** Shown while a deleted service entry, defect or incident is restorable. */
export function RecentlyDeletedLink(): ReactNode {
  const entries = useLocalQuery([...HISTORY_TYPES], ['deleted-history'], (store) =>
    listDeletedEntries(store, HISTORY_TYPES, { limit: 1 }),
  ).data;
  if (!entries?.length) return null;
  return (
    <Button
      variant="plain"
      icon={Trash}
      label="Recently deleted"
      onPress={() => router.push('/recently-deleted')}
    />
  );
}
