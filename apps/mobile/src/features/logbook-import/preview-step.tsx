import { hasRequiredColumns } from '@drone-pilot/domain/logbook-import/import-fields';
import type { ImportChoices } from '@drone-pilot/domain/logbook-import/parse-options';
import { computeLogbookTotals } from '@drone-pilot/domain/logbook/logbook-totals';
import { useMemo, useState, type ReactNode } from 'react';
import { QueryContent } from '../../ui/status/query-content';
import { Screen } from '../../ui/layout/screen';
import { TotalsBar } from '../../components/logbook/totals-bar';
import { useProfile } from '../profile/profile-context';
import { ColumnMappingStep } from './column-mapping-step';
import { ImportFooter } from './import-footer';
import { CompanyTagsSection } from './sections/company-tags-section';
import { DefaultsSection } from './sections/defaults-section';
import { FileSection } from './sections/file-section';
import { FirstEntriesSection } from './sections/first-entries-section';
import { LikelyDuplicatesSection } from './sections/likely-duplicates-section';
import { PicTimeNotice } from './sections/pic-time-notice';
import { ProblemsSection } from './sections/problems-section';
import { QuestionsSection } from './sections/questions-section';
import { RowSelectionSection } from './sections/row-selection-section';
import { SummarySection } from './sections/summary-section';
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
  const [includedDuplicateIds, setIncludedDuplicateIds] = useState(new Set<string>());
  const entriesToImport = useMemo(() => {
    const { newEntries = [], likelyDuplicates = [] } = query.data ?? {};
    return newEntries.concat(likelyDuplicates.filter(({ id }) => includedDuplicateIds.has(id)));
  }, [query.data, includedDuplicateIds]);
  const totals = useMemo(() => computeLogbookTotals(entriesToImport), [entriesToImport]);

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
      topBar={<TotalsBar totals={query.data?.isComplete ? totals : undefined} />}
      footer={
        <ImportFooter
          fileName={file.name}
          entries={entriesToImport}
          parseProgress={query.isFetching ? progress : null}
          onImported={onImported}
          onCancel={onCancel}
        />
      }
    >
      <QueryContent query={query}>
        {(preview) => (
          <>
            <RowSelectionSection
              title="Which are drones?"
              searchLabel="Find an aircraft"
              labels={preview.aircraftLabels}
              selectedLabels={choices.droneLabels}
              onChange={(droneLabels) => updateChoices({ droneLabels })}
            />
            <RowSelectionSection
              title="Which pilot are you?"
              searchLabel="Find your name"
              labels={preview.pilotNames}
              selectedLabels={choices.selectedPilotNames}
              onChange={(selectedPilotNames) => updateChoices({ selectedPilotNames })}
            />
            <SummarySection preview={preview} />
            <PicTimeNotice entries={entriesToImport} />
            <QuestionsSection preview={preview} choices={choices} onChange={updateChoices} />
            <LikelyDuplicatesSection
              entries={preview.likelyDuplicates}
              includedIds={includedDuplicateIds}
              onChange={setIncludedDuplicateIds}
            />
            <CompanyTagsSection preview={preview} choices={choices} onChange={updateChoices} />
            {preview.isComplete && <ProblemsSection title="Problems" problems={preview.errors} />}
            <DefaultsSection preview={preview} choices={choices} onChange={updateChoices} />
            <FirstEntriesSection entries={entriesToImport} />
            <ProblemsSection title="Cells kept as notes" problems={preview.unreadableCells} />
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
