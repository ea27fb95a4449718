import {
  convertAuthorizationToForm,
  createAuthorizationForm,
  type AuthorizationFormValues,
} from '@drone-pilot/domain/jobs/authorization-form';
import { MAX_SHORT_TEXT_LENGTH } from '@drone-pilot/domain/values/text';
import FileCheck from 'lucide-react-native/icons/file-check';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { AuthorizationFields } from '../../../components/authorization/authorization-fields';
import { IdentifierField } from '../../../forms/text-field';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';
import { Notice } from '../../../ui/status/notice';
import { useRunController, useRunState } from './state/run-context';

interface RunAuthorizationSectionProps {
  reference: string;
  onReferenceChange: (reference: string) => void;
}

/** A reference alone, such as that of a waiver, is recorded but does not change the status. */
export function RunAuthorizationSection({
  reference,
  onReferenceChange,
}: RunAuthorizationSectionProps): ReactNode {
  const { clock } = useAppServices();
  const controller = useRunController();
  const position = useRunState(({ site }) => site.briefing?.position ?? null);
  const hasAuthorization = useRunState(({ run }) => run.authorization !== null);
  const [values, setValues] = useState(() => {
    const { run, incompleteAuthorization } = controller.getState();
    return run.authorization
      ? convertAuthorizationToForm(run.authorization)
      : incompleteAuthorization;
  });

  function updateValues(nextValues: AuthorizationFormValues | null): void {
    setValues(nextValues);
    controller.setAuthorization(nextValues);
    onReferenceChange(nextValues?.reference ?? '');
  }

  return (
    <Section title="Authorization" isPadded>
      {values ? (
        <AuthorizationFields
          values={values}
          sitePosition={position}
          showsErrors={values.heightFt !== ''}
          onChange={updateValues}
        />
      ) : (
        <IdentifierField
          label="LAANC or waiver reference"
          hint="Optional. Shown on the record."
          maxLength={MAX_SHORT_TEXT_LENGTH}
          returnKeyType="done"
          value={reference}
          onChange={onReferenceChange}
        />
      )}
      {values && !hasAuthorization && (
        <Notice tone="neutral" message="It counts once it has a reference, a height and a time." />
      )}
      {!values && position && (
        <Button
          variant="secondary"
          icon={FileCheck}
          label="Add approved height and time"
          onPress={() =>
            setValues(createAuthorizationForm(reference, position, clock.getCurrentTime()))
          }
        />
      )}
    </Section>
  );
}
