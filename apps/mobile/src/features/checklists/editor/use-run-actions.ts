import type {
  AnswerResult,
  ChecklistRunFields,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { RiskRating } from '@drone-pilot/domain/checklists/risk';
import { setRiskRating, updateAnswer } from '@drone-pilot/domain/checklists/run-transitions';
import { deleteRecord } from '@drone-pilot/local-store/records/record-repository';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useAppServices } from '../../../app-services';
import { confirmAction } from '../../../platform/dialogs';
import { playHaptic } from '../../../platform/haptics';
import { useLocalMutation } from '../../../session/local-queries';
import { useRunUpdate } from './use-run-update';

export type SiteTexts = Pick<ChecklistRunFields, 'siteName' | 'authorizationReference'>;

/** Each action is written to the local store at once. */
export interface RunActions {
  saveResult: (itemKey: string, result: AnswerResult) => void;
  saveNote: (itemKey: string, note: string) => void;
  saveRiskRating: (rating: RiskRating) => void;
  saveSiteTexts: (texts: Partial<SiteTexts>) => void;
  confirmDiscard: () => void;
}

const DISCARD_CONFIRMATION = {
  title: 'Discard this checklist?',
  message: 'Its answers and notes will be removed.',
  confirmLabel: 'Discard',
};

/** The returned object is stable, so an answer re-renders only its own memoized row. */
export function useRunActions(runId: string, metarSnapshot: string | null): RunActions {
  const { clock } = useAppServices();
  const updateRun = useRunUpdate(runId, metarSnapshot);
  const { mutate: confirmDiscard } = useLocalMutation(
    "Couldn't discard the checklist",
    async (store) => {
      if (!(await confirmAction(DISCARD_CONFIRMATION))) return;
      await deleteRecord(store, 'run', runId);
      router.back();
    },
  );

  return useMemo(
    () => ({
      saveResult(itemKey, result) {
        playHaptic(result === 'fail' ? 'warning' : 'selection');
        const answeredAt = clock.getCurrentTime().toISOString();
        updateRun((run) => updateAnswer(run, itemKey, { result, answeredAt }));
      },
      saveNote: (itemKey, note) => updateRun((run) => updateAnswer(run, itemKey, { note })),
      saveRiskRating(rating) {
        playHaptic('selection');
        updateRun((run) => setRiskRating(run, rating));
      },
      saveSiteTexts: (texts) => updateRun((run) => ({ ...run, ...texts })),
      confirmDiscard,
    }),
    [clock, updateRun, confirmDiscard],
  );
}
