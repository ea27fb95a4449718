import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { renderRunDocument } from '@drone-pilot/domain/checklists/run-document';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { SwitchField } from '../../../forms/switch-field';
import { useLocalMutation } from '../../../session/local-queries';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';

export function ShareRecordSection({ run }: { run: ChecklistRun }): ReactNode {
  const { documents } = useAppServices();
  const [includesImsafeAnswers, setIncludesImsafeAnswers] = useState(false);
  const sharing = useLocalMutation("Couldn't share the record", () =>
    documents.sharePdf(
      `preflight-${getLocalDate(new Date(run.startedAt))}.pdf`,
      renderRunDocument(run, { includesImsafeAnswers }),
    ),
  );
  return (
    <Section isPadded>
      <Button
        variant="secondary"
        icon={Share}
        label="Share record"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <SwitchField
        label="Include IMSAFE answers"
        hint="They are about your health. Without them, only the section's result is shared."
        value={includesImsafeAnswers}
        onChange={setIncludesImsafeAnswers}
      />
    </Section>
  );
}
