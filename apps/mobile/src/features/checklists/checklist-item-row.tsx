import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import { MAX_ANSWER_NOTE_LENGTH } from '@drone-pilot/domain/checklists/checklist-run';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../forms/text-field';
import { IconButton } from '../../ui/button';
import { Text } from '../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../ui/theme';
import { ItemFindings } from '../briefing/item-findings';
import { AnswerButtons, type AnswerButtonsProps } from './answer-buttons';

interface ChecklistItemRowProps extends AnswerButtonsProps {
  briefing: Briefing | null;
  isMitigationRequired: boolean;
}

export const ChecklistItemRow = memo(function ChecklistItemRow({
  item,
  answer,
  briefing,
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
      {briefing && <ItemFindings briefing={briefing} itemKey={item.key} />}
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
}));
