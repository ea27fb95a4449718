import { hasRequiredColumns } from '@drone-pilot/domain/logbook-import/import-fields';
import type { ImportChoices } from '@drone-pilot/domain/logbook-import/parse-options';
import { useState, type ReactNode } from 'react';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { TotalsBar } from '../../components/logbook/totals-bar';
import { useProfile } from '../profile/profile-context';
import { ColumnMappingStep } from './column-mapping-step';
import { DefaultsSection } from './defaults-section';
import { DroneSelectionSection } from './drone-selection-section';
import { FileSection } from './file-section';
import { FirstEntriesSection } from './first-entries-section';
import { ImportFooter } from './import-footer';
import { ProblemsSection } from './problems-section';
import { QuestionsSection } from './questions-section';
import { SummarySection } from './summary-section';
import { useImportPreview, type ImportFile } from './use-import-preview';

interface PreviewStepProps {
  file: ImportFile;
  onImported: (addedCount: number) => void;
  onCancel: () => void;
}

export function PreviewStep({ file, onImported, onCancel }: PreviewStepProps): ReactNode {
  const { pilotCategory, certificateNumber } = useProfile();
  const [choices, setChoices] = useState<ImportChoices>({
    defaults: { operationType: pilotCategory, certificateNumber: certificateNumber ?? '' },
  });
  const [isEditingColumns, setIsEditingColumns] = useState(false);
  const { query, progress } = useImportPreview(file, choices);

  function updateChoices(changedChoices: ImportChoices): void {
    setChoices({ ...choices, ...changedChoices });
  }

  const table = query.data?.table;
  const lacksColumns = !!table && !hasRequiredColumns(choices.columnMapping ?? table.columnMapping);
  if (table && (isEditingColumns || lacksColumns)) {
    return (
      <ColumnMappingStep
        columns={table.layout.columns}
        initialMapping={choices.columnMapping ?? table.columnMapping}
        reason={lacksColumns ? query.data?.errors[0]?.message : undefined}
        onSubmit={(columnMapping) => {
          // The answers concern the previous columns.
          updateChoices({ columnMapping, answers: {} });
          setIsEditingColumns(false);
        }}
        onCancel={lacksColumns ? onCancel : () => setIsEditingColumns(false)}
      />
    );
  }

  return (
    <Screen
      title="Import preview"
      topBar={<TotalsBar totals={query.data?.isComplete ? query.data.totals : undefined} />}
      footer={
        <ImportFooter
          fileName={file.name}
          entries={query.data?.newEntries ?? []}
          parseProgress={query.isFetching ? progress : null}
          onImported={onImported}
          onCancel={onCancel}
        />
      }
    >
      <QueryContent query={query}>
        {(preview) => (
          <>
            <SummarySection preview={preview} />
            <DroneSelectionSection preview={preview} choices={choices} onChange={updateChoices} />
            <QuestionsSection preview={preview} choices={choices} onChange={updateChoices} />
            {preview.isComplete && <ProblemsSection title="Problems" problems={preview.errors} />}
            <DefaultsSection preview={preview} choices={choices} onChange={updateChoices} />
            <FirstEntriesSection entries={preview.newEntries} />
            <ProblemsSection title="Skipped rows" problems={preview.skippedRows} />
            <FileSection
              fileName={file.name}
              table={preview.table}
              onEditColumns={() => setIsEditingColumns(true)}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
