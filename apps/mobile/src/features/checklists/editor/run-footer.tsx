import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import {
  countAnswers,
  findCompletionBlocker,
  listFailedItems,
  type CompletionBlocker,
} from '@drone-pilot/domain/checklists/run-progress';
import { attachSite, completeRun } from '@drone-pilot/domain/checklists/run-transitions';
import { updateRecord } from '@drone-pilot/local-store/records/record-repository';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalMutation } from '../../../session/local-queries';
import { Button } from '../../../ui/controls/button';
import { ProgressBar } from '../../../ui/status/progress-bar';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import type { RunSite } from './use-run-site';

const BLOCKER_LABELS: Record<CompletionBlocker['reason'], string> = {
  unansweredItem: 'Next unanswered',
  missingRiskRating: 'Rate the risk',
  missingMitigationNote: 'Add mitigation',
};

interface RunFooterProps {
  run: ChecklistRun;
  runSite: RunSite;
  onShowBlocker: (blocker: CompletionBlocker) => void;
}

export function RunFooter({ run, runSite, onShowBlocker }: RunFooterProps): ReactNode {
  const { answerCount, itemCount } = countAnswers(run);
  const failureCount = listFailedItems(run).length;
  const blocker = findCompletionBlocker(run);
  // Unlike an answer, the completion shows only after it is stored.
  const completion = useLocalMutation("Couldn't complete the checklist", (store) =>
    updateRecord(store, 'run', run.id, (fields) =>
      completeRun(attachSite(fields, runSite), store.clock.getCurrentTime()),
    ),
  );
  // A completed run never changes, so it waits for a site that is about to be known.
  const isWaitingForSite = blocker === null && runSite.isLoading;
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
          isBusy={isWaitingForSite || completion.isPending || completion.isSuccess}
          onPress={completion.mutate}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
