import { MAX_ANSWER_NOTE_LENGTH } from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { RISK_ACCEPTANCE_ITEM_KEY } from '@drone-pilot/domain/checklists/risk';
import { isMitigationNoteRequired } from '@drone-pilot/domain/checklists/run-progress';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../forms/text-field';
import { Button } from '../../../ui/controls/button';
import { Text } from '../../../ui/text';
import { layoutStyles } from '../../../ui/theme';
import { useRunController, useRunState } from './state/run-context';
import { MAX_STEP_FONT_SCALE } from './steps/step-scroll-view';

function NoteField({ item }: { item: ChecklistItem }): ReactNode {
  const { getState, setNote } = useRunController();
  const isMitigation = useRunState(
    ({ run }) => item.key === RISK_ACCEPTANCE_ITEM_KEY && isMitigationNoteRequired(run),
  );
  // The stored note is trimmed, so the field shows the typed text.
  const [text, setText] = useState(getState().run.answers[item.key]?.note ?? '');
  return (
    <TextField
      label={isMitigation ? 'Mitigation' : 'Note'}
      hint={isMitigation ? 'How do you reduce the risk?' : undefined}
      value={text}
      onChange={(nextText) => {
        setText(nextText);
        setNote(item.key, nextText);
      }}
      maxLength={MAX_ANSWER_NOTE_LENGTH}
      numberOfLines={3}
      multiline
      autoFocus
    />
  );
}

export function NoteEditor({ item }: { item: ChecklistItem }): ReactNode {
  const { flushUpdates, selectOpenStep } = useRunController();
  return (
    <>
      {/* The keyboard can cover the item in the list. */}
      <Text
        variant="caption"
        color="textMuted"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_STEP_FONT_SCALE}
      >
        {item.text}
      </Text>
      <View style={layoutStyles.row}>
        <View style={layoutStyles.fill}>
          <NoteField item={item} />
        </View>
        <Button
          label="Done"
          onPress={() => {
            void flushUpdates();
            selectOpenStep();
          }}
        />
      </View>
    </>
  );
}
