import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { renderRunDocument } from '@drone-pilot/domain/checklists/run-document';
import { getLocalDate } from '@drone-pilot/domain/values/time';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { SwitchField } from '../../../forms/switch-field';
import { useLocalMutation } from '../../../session/local-queries';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';

export interface RecordSharing {
  includesImsafeAnswers: boolean;
  setIncludesImsafeAnswers: (includesImsafeAnswers: boolean) => void;
  isSharing: boolean;
  shareRecord: () => void;
}

export function useRecordSharing(run: ChecklistRun): RecordSharing {
  const { documents } = useAppServices();
  const [includesImsafeAnswers, setIncludesImsafeAnswers] = useState(false);
  const sharing = useLocalMutation("Couldn't share the record", async (store) => {
    const previousRun = run.previousRunId
      ? await findRecord(store, 'run', run.previousRunId)
      : null;
    await documents.sharePdf(
      `preflight-${getLocalDate(new Date(run.startedAt))}.pdf`,
      renderRunDocument(run, { includesImsafeAnswers, previousRun }),
    );
  });
  return {
    includesImsafeAnswers,
    setIncludesImsafeAnswers,
    isSharing: sharing.isPending,
    shareRecord: sharing.mutate,
  };
}

export function ShareRecordSection({ sharing }: { sharing: RecordSharing }): ReactNode {
  return (
    <Section isPadded>
      <Button
        variant="secondary"
        icon={Share}
        label="Share record"
        isBusy={sharing.isSharing}
        onPress={sharing.shareRecord}
      />
      <SwitchField
        label="Include IMSAFE answers"
        hint="They are about your health. Without them, only the section's result is shared."
        value={sharing.includesImsafeAnswers}
        onChange={sharing.setIncludesImsafeAnswers}
      />
    </Section>
  );
}
