import { ANSWER_RESULT_LABELS } from '@drone-pilot/domain/checklists/checklist-run';
import { answerSwapCheckItem } from '@drone-pilot/domain/flight-timer/flight-timer';
import {
  getSwapCheckStatus,
  SWAP_CHECK_ITEMS,
  type SwapCheckAnswers,
  type SwapCheckResult,
} from '@drone-pilot/domain/flight-timer/swap-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ANSWER_DISPLAY } from '../checklists/answer-display';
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
  const colors = useColors();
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
          <Text style={layoutStyles.fill}>{text}</Text>
          {RESULTS.map((result) => {
            const { tone, icon } = ANSWER_DISPLAY[result];
            const isSelected = answers[key] === result;
            const selectedStyle = { backgroundColor: colors[tone], borderColor: colors[tone] };
            return (
              <Touchable
                key={result}
                role="radio"
                aria-label={`${ANSWER_RESULT_LABELS[result]}: ${text}`}
                aria-checked={isSelected}
                onPress={() => saveAnswer(key, result)}
                style={[styles.answer, isSelected && selectedStyle]}
              >
                {isSelected && <Icon icon={icon} color="onFill" size={16} />}
                <Text
                  variant="label"
                  color={isSelected ? 'onFill' : 'text'}
                  maxFontSizeMultiplier={1.4}
                >
                  {ANSWER_RESULT_LABELS[result]}
                </Text>
              </Touchable>
            );
          })}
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
  answer: {
    alignItems: 'center',
    minWidth: 56,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
  },
}));
