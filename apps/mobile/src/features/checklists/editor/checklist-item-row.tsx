import type { Briefing } from '@drone-pilot/domain/briefing/briefing';
import {
  ANSWER_RESULTS,
  MAX_ANSWER_NOTE_LENGTH,
  type ChecklistAnswer,
} from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../forms/text-field';
import { IconButton } from '../../../ui/controls/button';
import { Text } from '../../../ui/text';
import { createThemedStyles, layoutStyles, SPACING } from '../../../ui/theme';
import { ItemFindings } from '../../briefing/item-findings';
import { AnswerButton } from '../../../components/checklist/answer-button';
import type { RunActions } from './use-run-actions';

interface ChecklistItemRowProps {
  item: ChecklistItem;
  answer: ChecklistAnswer | undefined;
  actions: RunActions;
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
        <View
          role="radiogroup"
          aria-label={item.text}
          style={[layoutStyles.fill, layoutStyles.wrappingRow]}
        >
          {ANSWER_RESULTS.map((result) => (
            <AnswerButton
              key={result}
              result={result}
              itemText={item.text}
              isSelected={answer?.result === result}
              onPress={() => actions.saveResult(item.key, result)}
              style={{ flexBasis: 60, flexGrow: result === 'pass' ? 6 : 1 }}
            />
          ))}
        </View>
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
