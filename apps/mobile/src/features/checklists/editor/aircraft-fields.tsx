import { MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import type { RunTexts } from '@drone-pilot/local-store/repositories/run-lifecycle';
import type { ReactNode } from 'react';
import { FieldRow } from '../../../forms/field-frame';
import { IdentifierField, TextField } from '../../../forms/text-field';

export type AircraftTexts = Pick<RunTexts, 'droneModel' | 'registration'>;

interface AircraftFieldsProps {
  texts: AircraftTexts;
  onChange: (update: Partial<AircraftTexts>) => void;
}

/** Names an aircraft that is not in the fleet. */
export function AircraftFields({ texts, onChange }: AircraftFieldsProps): ReactNode {
  return (
    <FieldRow>
      <TextField
        label="Drone model"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        value={texts.droneModel}
        onChange={(droneModel) => onChange({ droneModel })}
      />
      <IdentifierField
        label="Registration"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
        value={texts.registration}
        onChange={(registration) => onChange({ registration })}
      />
    </FieldRow>
  );
}
