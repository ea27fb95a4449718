import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { findRunDefect } from '@drone-pilot/local-store/repositories/maintenance-repository';
import { router } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useLocalMutation, useLocalQuery, useRecord } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';

interface DefectOfferProps {
  runId: string;
  droneId: string | null;
  /** A failed aircraft item of the run. */
  item: ChecklistItem;
  /** Awaited before the form opens, since the form reads the stored run. */
  saveRun?: () => Promise<unknown>;
}

/** Opens a new defect for a failed item of a fleet drone, or the one that was recorded for it. */
export function DefectOffer({ runId, droneId, item, saveRun }: DefectOfferProps): ReactNode {
  const drone = useRecord('drone', droneId).data;
  const defect = useLocalQuery(['defect'], ['run-defect', runId, item.key], (store) =>
    findRunDefect(store, runId, item.key),
  ).data;
  const navigation = useLocalMutation("Couldn't open the defect", async () => {
    await saveRun?.();
    const params = defect ? { id: defect.id } : { droneId, runId, itemKey: item.key };
    router.push({ pathname: '/defect', params });
  });
  if (!drone || defect === undefined) return null;

  const label = defect ? 'View recorded defect' : 'Record defect and ground';
  return (
    <Button
      variant="plain"
      icon={Wrench}
      label={label}
      accessibilityLabel={`${label}: ${item.text}`}
      isBusy={navigation.isPending}
      onPress={navigation.mutate}
    />
  );
}
