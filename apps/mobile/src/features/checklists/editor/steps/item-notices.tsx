import { RISK_ACCEPTANCE_ITEM_KEY } from '@drone-pilot/domain/checklists/risk';
import { isMitigationMissing } from '@drone-pilot/domain/checklists/run-progress';
import { listItemAlerts } from '@drone-pilot/domain/maintenance/checklist-items';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { AlertNotices } from '../../../../components/maintenance/aircraft-alerts';
import { useRecord } from '../../../../session/local-queries';
import { Notice } from '../../../../ui/status/notice';
import { useRunState } from '../state/run-context';
import { useRunAlerts } from '../state/use-run-alerts';

/** What the pilot should know about the item `itemKey` before answering it. */
export function ItemNotices({ itemKey }: { itemKey: string }): ReactNode {
  const alerts = listItemAlerts(useRunAlerts(), itemKey);
  const previousRunId = useRunState(({ run }) => run.previousRunId);
  const previousAnswer = useRecord('run', previousRunId).data?.answers[itemKey];
  const hasExpired = useRunState(({ run }) => {
    const answer = run.answers[itemKey];
    return answer?.result === null && answer.answeredAt !== null;
  });
  const lacksMitigation = useRunState(
    ({ run }) => itemKey === RISK_ACCEPTANCE_ITEM_KEY && isMitigationMissing(run),
  );
  return (
    <>
      <AlertNotices alerts={alerts} />
      {previousAnswer?.result === 'fail' && (
        <Notice tone="warning" message={`This failed before. ${previousAnswer.note}`.trim()} />
      )}
      {hasExpired && (
        <Notice
          tone="neutral"
          icon={RotateCcw}
          message="Asked again: your answer is from another time or place."
        />
      )}
      {lacksMitigation && (
        <Notice
          tone="warning"
          message="The risk is high. Pass with a note on how you reduce it, or fail this item."
        />
      )}
    </>
  );
}
