import { ANSWER_RESULT_LABELS } from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { CREW_ONLY_ITEM_KEYS } from '@drone-pilot/domain/checklists/run-steps';
import { isFailedAircraftItem } from '@drone-pilot/domain/maintenance/checklist-items';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { ANSWER_DISPLAY } from '../../../../components/checklist/answer-display';
import { Button } from '../../../../ui/controls/button';
import { Badge } from '../../../../ui/status/badge';
import { Text } from '../../../../ui/text';
import { DefectOffer } from '../../../maintenance/defect-offer';
import { useRunController, useRunState } from '../state/run-context';
import { ItemFindings } from './item-findings';
import { ItemNotices } from './item-notices';
import { StepRow } from './step-row';
import { CurrentStep, MAX_STEP_FONT_SCALE } from './step-scroll-view';

function CurrentItem({ item }: { item: ChecklistItem }): ReactNode {
  const { markSoloFlight } = useRunController();
  const note = useRunState(({ run, mode }) =>
    mode === 'editingNote' ? '' : run.answers[item.key]?.note,
  );
  return (
    <CurrentStep>
      <Text variant="title" maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}>
        {item.text}
        {item.regulation !== undefined && (
          <Text variant="code" color="textMuted">{`  ${item.regulation}`}</Text>
        )}
      </Text>
      {note ? <Text variant="caption">Note: {note}</Text> : null}
      <ItemNotices itemKey={item.key} />
      <ItemFindings itemKey={item.key} />
      {CREW_ONLY_ITEM_KEYS.includes(item.key) && (
        <Button variant="secondary" icon={User} label="Flying solo" onPress={markSoloFlight} />
      )}
    </CurrentStep>
  );
}

function CompactItem({ item }: { item: ChecklistItem }): ReactNode {
  const { runId, selectStep, flushUpdates } = useRunController();
  const droneId = useRunState(({ run }) => run.droneId);
  const offersDefect = useRunState(({ run }) => isFailedAircraftItem(run, item.key));
  const { result, note } = useRunState(({ run }) => run.answers[item.key]) ?? {};
  return (
    <StepRow
      stepKey={item.key}
      text={item.text}
      note={note}
      badge={result && <Badge label={ANSWER_RESULT_LABELS[result]} {...ANSWER_DISPLAY[result]} />}
    >
      {result === 'fail' && !note && (
        <Button
          variant="plain"
          icon={NotebookPen}
          label="Say what's wrong"
          accessibilityLabel={`Say what's wrong: ${item.text}`}
          onPress={() => selectStep(item.key, 'editingNote')}
        />
      )}
      {offersDefect && (
        <DefectOffer runId={runId} droneId={droneId} item={item} saveRun={flushUpdates} />
      )}
    </StepRow>
  );
}

export function ItemStep({ item }: { item: ChecklistItem }): ReactNode {
  const isCurrent = useRunState(({ currentStepKey }) => currentStepKey === item.key);
  return isCurrent ? <CurrentItem item={item} /> : <CompactItem item={item} />;
}
