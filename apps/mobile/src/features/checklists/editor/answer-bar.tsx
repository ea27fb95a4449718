import type { AnswerResult } from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AnswerButton } from '../../../components/checklist/answer-button';
import { playHaptic } from '../../../platform/haptics';
import { IconButton } from '../../../ui/controls/button';
import { layoutStyles, SPACING } from '../../../ui/theme';
import { useRunController, useRunState } from './state/run-context';

/** Answers `item`. Pass spans the width, so that either thumb reaches it. */
export function AnswerBar({ item }: { item: ChecklistItem }): ReactNode {
  const { answerItem, selectStep } = useRunController();
  const selectedResult = useRunState(({ run }) => run.answers[item.key]?.result);

  function renderButton(result: AnswerResult, style: ViewStyle): ReactNode {
    return (
      <AnswerButton
        result={result}
        itemText={item.text}
        isSelected={result === selectedResult}
        isPrimary={result === 'pass' && !selectedResult}
        onPress={() => {
          playHaptic(result === 'fail' ? 'warning' : 'selection');
          answerItem(item.key, result);
        }}
        style={style}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label="Answer" style={styles.bar}>
      <View style={layoutStyles.row}>
        {renderButton('fail', layoutStyles.fill)}
        {renderButton('na', layoutStyles.fill)}
        <IconButton
          icon={NotebookPen}
          label={`Note: ${item.text}`}
          onPress={() => selectStep(item.key, 'editingNote')}
        />
      </View>
      {renderButton('pass', styles.passButton)}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { gap: SPACING.sm }, passButton: { minHeight: 56 } });
