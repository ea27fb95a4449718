import { isSameSite } from '@drone-pilot/domain/briefing/authorization';
import {
  parseAuthorizationForm,
  type AuthorizationFormValues,
} from '@drone-pilot/domain/jobs/authorization-form';
import type { Position } from '@drone-pilot/domain/values/position';
import { MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import type { ReactNode } from 'react';
import { IdentifierField, TextField } from '../../forms/text-field';
import { Button } from '../../ui/controls/button';
import { Notice } from '../../ui/status/notice';
import { WindowFields } from './window-fields';

const WINDOW_LABELS = {
  date: 'Valid on',
  startTime: 'Valid from',
  endTime: 'Valid until',
  endDate: 'Last day, if it spans several',
};

interface AuthorizationFieldsProps {
  values: AuthorizationFormValues;
  /** The site of the job or run, which can differ from that of `values`. Null if unknown. */
  sitePosition: Position | null;
  showsErrors: boolean;
  /** Null removes the authorization. */
  onChange: (values: AuthorizationFormValues | null) => void;
}

export function AuthorizationFields({
  values,
  sitePosition,
  showsErrors,
  onChange,
}: AuthorizationFieldsProps): ReactNode {
  const result = parseAuthorizationForm(values);
  const errors = showsErrors && !result.isValid ? result.fieldErrors : {};
  return (
    <>
      {sitePosition && !isSameSite(values.position, sitePosition) && (
        <Notice
          tone="warning"
          message="This authorization was entered for another site, so it doesn't count here."
          action={{
            label: 'It covers this site',
            onPress: () => onChange({ ...values, position: sitePosition }),
          }}
        />
      )}
      <IdentifierField
        label="Authorization reference"
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="next"
        value={values.reference}
        error={errors.reference}
        onChange={(reference) => onChange({ ...values, reference })}
      />
      <TextField
        label="Approved height (ft)"
        hint="Above the ground"
        inputMode="numeric"
        returnKeyType="done"
        value={values.heightFt}
        error={errors.heightFt}
        onChange={(heightFt) => onChange({ ...values, heightFt })}
      />
      <WindowFields
        labels={WINDOW_LABELS}
        position={values.position}
        value={values.window}
        error={errors.window}
        onChange={(window) => onChange({ ...values, window })}
      />
      <Button variant="plain" label="Remove authorization" onPress={() => onChange(null)} />
    </>
  );
}
