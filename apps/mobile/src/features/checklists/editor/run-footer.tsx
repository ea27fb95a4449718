import {
  countAnswers,
  listFailedItems,
  listItems,
} from '@drone-pilot/domain/checklists/run-progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../ui/status/progress-bar';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { AnswerBar } from './answer-bar';
import { NoteEditor } from './note-editor';
import { useRunState } from './state/run-context';
import { CompleteButton } from './steps/complete-button';

function RunProgress(): ReactNode {
  const answerCount = useRunState(({ run }) => countAnswers(run).answerCount);
  const itemCount = useRunState(({ run }) => listItems(run).length);
  const failureCount = useRunState(({ run }) => listFailedItems(run).length);
  return (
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
  );
}

/** The controls of the current step, which stay in one position for the whole run. */
export function RunFooter(): ReactNode {
  const isEditingNote = useRunState(({ mode }) => mode === 'editingNote');
  const isFinished = useRunState(({ currentStepKey }) => currentStepKey === null);
  const item = useRunState(({ run, currentStepKey }) =>
    listItems(run).find(({ key }) => key === currentStepKey),
  );
  if (item && isEditingNote) return <NoteEditor key={item.key} item={item} />;
  return (
    <>
      <RunProgress />
      {/* With the key, a tap that was queued behind a slow frame cannot reach the next item. */}
      {item && <AnswerBar key={item.key} item={item} />}
      {isFinished && <CompleteButton />}
    </>
  );
}
