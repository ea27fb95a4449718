import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { getRunDate } from '@drone-pilot/domain/checklists/run-details';
import {
  renderRunDocument,
  type RunDocumentOptions,
} from '@drone-pilot/domain/checklists/run-document';
import { renderClientReport } from '@drone-pilot/domain/client-report/client-report';
import type { LocalStore } from '@drone-pilot/local-store/local-store';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { listRunEntries } from '@drone-pilot/local-store/repositories/run-repository';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../../app-services';
import { SwitchField } from '../../../forms/switch-field';
import { useLocalMutation } from '../../../session/local-queries';
import { Button } from '../../../ui/controls/button';
import { Section } from '../../../ui/layout/section';
import { loadDiagram } from './load-diagram';

export interface RecordSharing {
  includesImsafeAnswers: boolean;
  setIncludesImsafeAnswers: (includesImsafeAnswers: boolean) => void;
  /** Whether the full record follows the client report. */
  appendsRecord: boolean;
  setAppendsRecord: (appendsRecord: boolean) => void;
  isSharing: boolean;
  shareRecord: () => void;
  shareReport: () => void;
}

export function useRecordSharing(run: ChecklistRun): RecordSharing {
  const services = useAppServices();
  const [includesImsafeAnswers, setIncludesImsafeAnswers] = useState(false);
  const [appendsRecord, setAppendsRecord] = useState(false);
  const date = getRunDate(run, run.startedAt);

  async function loadRecordOptions(store: LocalStore): Promise<RunDocumentOptions> {
    const previousRun = run.previousRunId
      ? await findRecord(store, 'run', run.previousRunId)
      : null;
    return { includesImsafeAnswers, previousRun };
  }

  const recordSharing = useLocalMutation("Couldn't share the record", async (store) => {
    const document = renderRunDocument(run, await loadRecordOptions(store));
    await services.documents.sharePdf(`preflight-${date}.pdf`, document);
  });
  const reportSharing = useLocalMutation("Couldn't share the report", async (store) => {
    const document = renderClientReport({
      run,
      entries: await listRunEntries(store, run.id),
      diagram: run.briefing && (await loadDiagram(services, run.briefing)),
      recordOptions: appendsRecord ? await loadRecordOptions(store) : null,
    });
    await services.documents.sharePdf(`flight-report-${date}.pdf`, document);
  });
  return {
    includesImsafeAnswers,
    setIncludesImsafeAnswers,
    appendsRecord,
    setAppendsRecord,
    isSharing: recordSharing.isPending || reportSharing.isPending,
    shareRecord: recordSharing.mutate,
    shareReport: reportSharing.mutate,
  };
}

export function ShareRecordSection({ sharing }: { sharing: RecordSharing }): ReactNode {
  return (
    <Section isPadded>
      <Button
        variant="secondary"
        icon={Share}
        label="Share one-page report"
        isBusy={sharing.isSharing}
        onPress={sharing.shareReport}
      />
      <SwitchField
        label="Add the full record to the report"
        value={sharing.appendsRecord}
        onChange={sharing.setAppendsRecord}
      />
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
