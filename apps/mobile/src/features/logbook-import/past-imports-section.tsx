import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { formatLocalTimestamp } from '@drone-pilot/domain/values/time';
import {
  listLogImports,
  undoLogImport,
  type LogImport,
} from '@drone-pilot/local-store/repositories/log-import-history';
import type { ReactNode } from 'react';
import { confirmAction } from '../../platform/dialogs';
import { createTimeSlicer } from '../../platform/time-slicer';
import { useLocalMutation, useLocalQuery } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { ProgressBar } from '../../ui/status/progress-bar';
import { QueryContent } from '../../ui/status/query-content';
import { Section } from '../../ui/layout/section';
import { useProgress } from './use-progress';

interface PastImportsSectionProps {
  onUndo: () => void;
}

function PastImportRow({
  logImport,
  onUndo,
}: PastImportsSectionProps & { logImport: LogImport }): ReactNode {
  const [progress, onProgress] = useProgress();
  const entryCountText = formatCount(logImport.entryCount, 'entry', 'entries');
  const undoMutation = useLocalMutation("Couldn't undo the import", async (store) => {
    await undoLogImport(store, logImport.id, { onProgress, yieldControl: createTimeSlicer() });
    onUndo();
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `This deletes the ${entryCountText} it added, on all your devices, including any you have edited since.`,
      confirmLabel: 'Undo import',
    });
    if (isConfirmed) undoMutation.mutate();
  }

  return (
    <ListRow
      title={logImport.fileName}
      subtitle={joinDetails([entryCountText, formatLocalTimestamp(logImport.importedAt)])}
      trailing={
        <Button
          label="Undo"
          accessibilityLabel={`Undo import of ${logImport.fileName}`}
          variant="secondary"
          isBusy={undoMutation.isPending}
          onPress={() => void confirmUndo()}
        />
      }
    >
      {undoMutation.isPending && <ProgressBar fraction={progress} label="Undoing the import" />}
    </ListRow>
  );
}

export function PastImportsSection({ onUndo }: PastImportsSectionProps): ReactNode {
  return (
    <QueryContent query={useLocalQuery(['log'], ['log-imports'], listLogImports)}>
      {(logImports) =>
        logImports.length > 0 && (
          <Section title="Imported on this device">
            {logImports.map((logImport) => (
              <PastImportRow key={logImport.id} logImport={logImport} onUndo={onUndo} />
            ))}
          </Section>
        )
      }
    </QueryContent>
  );
}
