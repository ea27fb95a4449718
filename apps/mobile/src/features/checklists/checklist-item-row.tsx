import {
  ANSWER_RESULT_LABELS,
  ANSWER_RESULTS,
  MAX_ANSWER_NOTE_LENGTH,
  type ChecklistAnswer,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../forms/text-field';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, RADIUS, SPACING, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ANSWER_DISPLAY } from './answer-display';
import type { RunActions } from './use-run-actions';

interface ChecklistItemRowProps {
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
  isMitigationRequired: boolean;
  actions: RunActions;
}

function AnswerButtons({
  item,
  answer,
  actions,
}: Omit<ChecklistItemRowProps, 'isMitigationRequired'>): ReactNode {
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

export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  answer,
  isMitigationRequired,
  actions,
}: ChecklistItemRowProps): ReactNode {
  const styles = useStyles();
  // The stored note arrives asynchronously and trimmed, so the field shows the typed text instead.
  const [typedNote, setTypedNote] = useState<string | null>(null);
  const note = typedNote ?? answer?.note ?? '';
  const isNoteVisible = typedNote !== null || note !== '' || isMitigationRequired;

  function handleNoteChange(text: string): void {
    setTypedNote(text);
    actions.saveNote(item.key, text);
  }

  return (
    <View style={styles.row}>
      <Text>
        {item.text}
        {item.regulation !== undefined && (
          <Text variant="code" color="textMuted">{`  ${item.regulation}`}</Text>
        )}
      </Text>
      <View style={layoutStyles.row}>
        <AnswerButtons item={item} answer={answer} actions={actions} />
        <IconButton
          icon={NotebookPen}
          label={`Add note: ${item.text}`}
          isDisabled={isNoteVisible}
          onPress={() => setTypedNote('')}
        />
      </View>
      {isNoteVisible && (
        <TextField
          label={isMitigationRequired ? 'Mitigation' : 'Note'}
          hint={
            isMitigationRequired
              ? 'The risk is high. Pass with a note on how you reduce it, or fail this item.'
              : undefined
          }
          value={note}
          onChange={handleNoteChange}
          autoFocus={typedNote === ''}
          maxLength={MAX_ANSWER_NOTE_LENGTH}
          multiline
        />
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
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
