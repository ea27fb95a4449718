import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  countAnswers,
  findCompletionBlocker,
  listFailedItems,
  type CompletionBlocker,
} from '@drone-pilot/domain/checklists/run-progress';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { layoutStyles } from '../../ui/theme';

const BLOCKER_LABELS: Record<CompletionBlocker['reason'], string> = {
  unansweredItem: 'Next unanswered',
  missingRiskRating: 'Rate the risk',
  missingMitigationNote: 'Add mitigation',
};

interface RunFooterProps {
  run: ChecklistRun;
  onShowBlocker: (blocker: CompletionBlocker) => void;
  onComplete: () => void;
}

export function RunFooter({ run, onShowBlocker, onComplete }: RunFooterProps): ReactNode {
  const { answerCount, itemCount } = countAnswers(run);
  const failureCount = listFailedItems(run).length;
  const blocker = findCompletionBlocker(run);
  return (
    <>
      <View style={layoutStyles.row}>
        <Text variant="code">
          {answerCount} of {itemCount}
        </Text>
        <View style={layoutStyles.fill}>
          <ProgressBar label="Items answered" fraction={answerCount / itemCount} />
        </View>
        {failureCount > 0 && (
          <Text variant="label" color="danger">
            {failureCount} failed
          </Text>
        )}
      </View>
      <View style={layoutStyles.wrappingRow}>
        {blocker && (
          <Button
            variant="secondary"
            label={BLOCKER_LABELS[blocker.reason]}
            onPress={() => onShowBlocker(blocker)}
            style={styles.button}
          />
        )}
        <Button
          label="Complete"
          isDisabled={blocker !== null}
          onPress={onComplete}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
