import type { ImportedEntry } from '@drone-pilot/domain/logbook-import/parse-options';
import { formatCount } from '@drone-pilot/domain/values/text';
import { importLogs } from '@drone-pilot/local-store/repositories/log-import';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createTimeSlicer } from '../../platform/time-slicer';
import { useLocalMutation } from '../../session/local-queries';
import { Button } from '../../ui/controls/button';
import { ProgressBar } from '../../ui/status/progress-bar';
import { layoutStyles } from '../../ui/theme';
import { useProgress } from './use-progress';

interface ImportFooterProps {
  fileName: string;
  entries: ImportedEntry[];
  /** Null once `entries` reflect the pilot's latest choices. */
  parseProgress: number | null;
  onImported: (addedCount: number) => void;
  onCancel: () => void;
}

export function ImportFooter({
  fileName,
  entries,
  parseProgress,
  onImported,
  onCancel,
}: ImportFooterProps): ReactNode {
  const [importProgress, onProgress] = useProgress();
  const { mutate: runImport, isPending } = useLocalMutation(
    "Couldn't import. Nothing was added.",
    async (store) => {
      const yieldControl = createTimeSlicer();
      onImported(await importLogs(store, { fileName, entries, onProgress, yieldControl }));
    },
  );
  const hasEntries = entries.length > 0;
  return (
    <>
      {isPending && <ProgressBar fraction={importProgress} label="Importing" />}
      {parseProgress !== null && <ProgressBar fraction={parseProgress} label="Reading the file" />}
      <View style={layoutStyles.row}>
        <Button label="Cancel" variant="plain" isDisabled={isPending} onPress={onCancel} />
        <Button
          label={
            hasEntries ? `Import ${formatCount(entries.length, 'entry', 'entries')}` : 'Import'
          }
          isBusy={isPending}
          isDisabled={!hasEntries || parseProgress !== null}
          onPress={runImport}
          style={layoutStyles.fill}
        />
      </View>
    </>
  );
}
