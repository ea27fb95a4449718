import { answerSwapCheckItem } from '@drone-pilot/domain/flight-timer/flight-timer';
import {
  getSwapCheckStatus,
  SWAP_CHECK_ITEMS,
  type SwapCheckAnswers,
  type SwapCheckResult,
} from '@drone-pilot/domain/checklists/swap-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowContent } from '../../ui/row-content';
import { Notice } from '../../ui/status/notice';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { AnswerButton } from '../../components/checklist/answer-button';
import { useTimerTransition } from './use-flight-timer';

const RESULTS: SwapCheckResult[] = ['pass', 'fail'];

/** The result of the battery swap check. It renders nothing while the check is incomplete. */
export function SwapCheckNotice({ answers }: { answers: SwapCheckAnswers }): ReactNode {
  const status = getSwapCheckStatus(answers);
  if (status === 'incomplete') return null;
  return status === 'passed' ? (
    <Notice tone="success" message="Battery swap check passed." />
  ) : (
    <Notice tone="danger" message="Battery swap check failed. Fix it before you take off." />
  );
}

export function SwapCheckSection({ answers }: { answers: SwapCheckAnswers }): ReactNode {
  const styles = useStyles();
  const applyTransition = useTimerTransition();

  function saveAnswer(itemKey: string, result: SwapCheckResult): void {
    applyTransition((timer, currentTime) =>
      answerSwapCheckItem(timer, itemKey, result, currentTime),
    );
  }

  return (
    <Section title="Battery swap check">
      {SWAP_CHECK_ITEMS.map(({ key, text }) => (
        <View key={key} role="radiogroup" aria-label={text} style={[layoutStyles.row, styles.row]}>
          <RowContent
            trailing={
              <View style={layoutStyles.row}>
                {RESULTS.map((result) => (
                  <AnswerButton
                    key={result}
                    result={result}
                    itemText={text}
                    isSelected={answers[key] === result}
                    onPress={() => saveAnswer(key, result)}
                    style={styles.answer}
                  />
                ))}
              </View>
            }
          >
            <Text>{text}</Text>
          </RowContent>
        </View>
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  answer: { minWidth: 68 },
}));
