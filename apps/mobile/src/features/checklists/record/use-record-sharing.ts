import type { ChecklistRun } from '@drone-pilot/domain/checklists/checklist-run';
import { getRunDate } from '@drone-pilot/domain/checklists/run-details';
import { renderRunDocument } from '@drone-pilot/domain/checklists/run-document';
import { renderClientReport } from '@drone-pilot/domain/client-report/client-report';
import { findRecord } from '@drone-pilot/local-store/records/record-repository';
import { listRunEntries } from '@drone-pilot/local-store/repositories/run-repository';
import { useState } from 'react';
import { useIsOnline } from '../../../api/connectivity';
import { useAppServices } from '../../../app-services';
import { useLocalMutation } from '../../../session/local-queries';
import { syncBeforeExport } from '../../../session/sync-before-export';
import { useUserSession } from '../../../session/user-session';
import { loadDiagram } from './load-diagram';

/** The client report, the full record, or the report followed by the record. */
export type DocumentKind = 'report' | 'record' | 'both';

export interface RecordSharing {
  documentKind: DocumentKind;
  setDocumentKind: (documentKind: DocumentKind) => void;
  includesImsafeAnswers: boolean;
  setIncludesImsafeAnswers: (includesImsafeAnswers: boolean) => void;
  isSharing: boolean;
  shareDocument: () => void;
}

export function useRecordSharing(run: ChecklistRun): RecordSharing {
  const services = useAppServices();
  const session = useUserSession();
  const isOnline = useIsOnline();
  const [documentKind, setDocumentKind] = useState<DocumentKind>(run.job ? 'report' : 'record');
  const [includesImsafeAnswers, setIncludesImsafeAnswers] = useState(false);

  const sharing = useLocalMutation("Couldn't share the PDF", async (store) => {
    const date = getRunDate(run, run.startedAt);
    const previousRun = run.previousRunId
      ? await findRecord(store, 'run', run.previousRunId)
      : null;
    const recordOptions = { includesImsafeAnswers, previousRun };
    if (documentKind === 'record') {
      const record = renderRunDocument(run, recordOptions);
      await services.documents.sharePdf(`preflight-${date}.pdf`, record);
      return;
    }

    // The report lists log entries. At a site with no signal, it is shared without a confirmation.
    if (isOnline && !(await syncBeforeExport(session))) return;
    const report = renderClientReport({
      run,
      entries: await listRunEntries(store, run.id),
      diagram: run.briefing && (await loadDiagram(services, run.briefing)),
      recordOptions: documentKind === 'both' ? recordOptions : null,
    });
    await services.documents.sharePdf(`flight-report-${date}.pdf`, report);
  });
  return {
    documentKind,
    setDocumentKind,
    includesImsafeAnswers,
    setIncludesImsafeAnswers,
    isSharing: sharing.isPending,
    shareDocument: sharing.mutate,
  };
}
