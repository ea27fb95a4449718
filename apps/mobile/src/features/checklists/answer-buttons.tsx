import {
  ANSWER_RESULT_LABELS,
  ANSWER_RESULTS,
  type ChecklistAnswer,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ANSWER_DISPLAY } from './answer-display';
import type { RunActions } from './use-run-actions';

export interface AnswerButtonsProps {
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
  actions: RunActions;
}

export function AnswerButtons({ item, answer, actions }: AnswerButtonsProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={item.text}
      style={[layoutStyles.fill, layoutStyles.wrappingRow]}
    >
      {ANSWER_RESULTS.map((result) => {
        const { tone, icon } = ANSWER_DISPLAY[result];
        const isSelected = answer?.result === result;
        return (
          <Touchable
            key={result}
            role="radio"
            aria-label={`${ANSWER_RESULT_LABELS[result]}: ${item.text}`}
            aria-checked={isSelected}
            onPress={() => actions.saveResult(item.key, result)}
            style={[
              styles.answer,
              result === 'pass' && styles.passAnswer,
              isSelected && { backgroundColor: colors[tone], borderColor: colors[tone] },
            ]}
          >
            {isSelected && <Icon icon={icon} color="onFill" size={16} />}
            <Text
              variant="strong"
              color={isSelected ? 'onFill' : 'text'}
              maxFontSizeMultiplier={1.4}
            >
              {ANSWER_RESULT_LABELS[result]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: {
    flexGrow: 1,
    flexBasis: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
  },
  passAnswer: { flexGrow: 6 },
}));
