import { deleteDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useLocalMutation } from '../session/local-queries';
import { EmptyState } from '../ui/status/empty-state';
import { Screen } from '../ui/layout/screen';

/** Replaces the form of a record that was deleted while its draft `draftKey` existed. */
export function OrphanedDraftScreen({ draftKey }: { draftKey: string }): ReactNode {
  const deletion = useLocalMutation("Couldn't discard", async (store) => {
    await deleteDraft(store, draftKey);
    router.back();
  });
  return (
    <Screen title="Unsaved changes">
      <EmptyState
        icon={Trash}
        title="What you were editing has been deleted"
        message="If it's a log entry, restore it from Recently deleted to carry on with your changes."
        action={{ label: 'Discard changes', onPress: () => deletion.mutate() }}
      />
    </Screen>
  );
}
