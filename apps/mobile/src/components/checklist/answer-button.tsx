import {
  ANSWER_RESULT_LABELS,
  type AnswerResult,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/controls/touchable';
import { ANSWER_DISPLAY } from './answer-display';

interface AnswerButtonProps {
  result: AnswerResult;
  itemText: string;
  isSelected: boolean;
  /** The button is the main action of its screen. */
  isPrimary?: boolean;
  onPress: () => void;
  style: ViewStyle;
}

export function AnswerButton({
  result,
  itemText,
  isSelected,
  isPrimary = false,
  onPress,
  style,
}: AnswerButtonProps): ReactNode {
  const styles = useStyles();
  const { tone, icon } = ANSWER_DISPLAY[result];
  const toneColor = useColors()[tone];
  return (
    <Touchable
      role="radio"
      aria-label={`${ANSWER_RESULT_LABELS[result]}: ${itemText}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.button,
        style,
        isPrimary && styles.primary,
        isSelected && { backgroundColor: toneColor, borderColor: toneColor },
      ]}
    >
      {isSelected && <Icon icon={icon} color="onFill" size={16} />}
      <Text
        variant="strong"
        color={isSelected || isPrimary ? 'onFill' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {ANSWER_RESULT_LABELS[result]}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
  },
  primary: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
