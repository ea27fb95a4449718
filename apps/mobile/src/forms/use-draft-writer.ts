import { deleteDraft, saveDraft } from '@drone-pilot/local-store/repositories/draft-repository';
import { useCallback, useState } from 'react';
import { useUserSession } from '../session/user-session';

interface DraftWriter {
  /** Null `values` delete the draft. It never rejects. */
  writeDraft: (values: object | null) => Promise<void>;
  /** True if the latest write failed. */
  hasWriteFailed: boolean;
}

/** Writes the draft `key`. With `useMutation`, each keystroke would render a form two more times. */
export function useDraftWriter(key: string): DraftWriter {
  const { store } = useUserSession();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);
  const writeDraft = useCallback(
    (values: object | null) =>
      (values ? saveDraft(store, key, values) : deleteDraft(store, key)).then(
        () => setHasWriteFailed(false),
        () => setHasWriteFailed(true),
      ),
    [store, key],
  );
  return { writeDraft, hasWriteFailed };
}
