import { MAX_ANSWER_NOTE_LENGTH } from '@drone-pilot/domain/checklists/checklist-run';
import type { ChecklistItem } from '@drone-pilot/domain/checklists/checklist-template';
import { RISK_ACCEPTANCE_ITEM_KEY } from '@drone-pilot/domain/checklists/risk';
import { isMitigationNoteRequired } from '@drone-pilot/domain/checklists/run-progress';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TextField } from '../../../forms/text-field';
import { Button } from '../../../ui/controls/button';
import { layoutStyles } from '../../../ui/theme';
import { useRunController, useRunState } from './state/run-context';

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
      // The keyboard can cover the item in the list.
      hint={isMitigation ? 'How do you reduce the risk?' : item.text}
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
  );
}
