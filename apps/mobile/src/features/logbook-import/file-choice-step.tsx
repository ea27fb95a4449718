import { readImportFile } from '@drone-pilot/domain/logbook-import/files/import-file';
import { ImportFileError } from '@drone-pilot/domain/logbook-import/import-problem';
import { formatCount, joinDetails } from '@drone-pilot/domain/values/text';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useAppServices } from '../../app-services';
import { waitForPaint } from '../../platform/time-slicer';
import { Button } from '../../ui/controls/button';
import { ListRow } from '../../ui/layout/list-row';
import { Notice } from '../../ui/status/notice';
import { Screen } from '../../ui/layout/screen';
import { Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { PastImportsSection } from './past-imports-section';
import type { ImportFile } from './use-import-preview';

const SOURCES = [
  {
    title: 'Your own spreadsheet',
    subtitle: 'An Excel (.xlsx) or CSV file with a date and a flight time.',
  },
  {
    title: 'AirData or Open DroneLog',
    subtitle: 'The flight list or summary, one row per flight.',
  },
  { title: 'Any other logbook', subtitle: 'Export a CSV file, then match its columns here.' },
  {
    title: 'An export from this app',
    subtitle: 'Every field comes back. You choose whether company tags do.',
  },
];

const READ_FAILURE_MESSAGE =
  "Couldn't open that file. If it's in cloud storage, download it to this device and try again.";

interface FileChoiceStepProps {
  /** The number of entries that the import just before added, or null. */
  addedCount: number | null;
  onFileRead: (sheets: ImportFile[]) => void;
  onUndo: () => void;
}

export function FileChoiceStep({ addedCount, onFileRead, onUndo }: FileChoiceStepProps): ReactNode {
  const { documents, generateId } = useAppServices();
  const [pendingFileName, setPendingFileName] = useState<string | null>(null);
  const {
    mutate: chooseFile,
    isPending,
    error,
  } = useMutation({
    async mutationFn() {
      const file = await documents.pickFile();
      if (!file) return;
      setPendingFileName(file.name);
      // The library parses each sheet of a workbook in one step, which blocks rendering.
      await waitForPaint();
      const sheets = await readImportFile(file);
      onFileRead(
        sheets.map((sheet) => ({
          ...sheet,
          id: generateId(),
          name: joinDetails([file.name, sheet.sheetName]),
        })),
      );
    },
    onSettled: () => setPendingFileName(null),
  });
  const hasImported = addedCount !== null;

  return (
    <Screen
      title="Import flights"
      footer={
        <>
          {pendingFileName !== null && (
            <Text variant="label" aria-live="polite" numberOfLines={2}>
              Reading {pendingFileName}…
            </Text>
          )}
          {hasImported && (
            <Button label="View logbook" onPress={() => router.dismissTo('/logbook')} />
          )}
          <Button
            label="Choose a file"
            icon={FileUp}
            variant={hasImported ? 'secondary' : 'primary'}
            isBusy={isPending}
            onPress={chooseFile}
          />
        </>
      }
    >
      {error && (
        <Notice
          tone="danger"
          message={error instanceof ImportFileError ? error.problem.message : READ_FAILURE_MESSAGE}
        />
      )}
      {hasImported && !error ? (
        <Notice
          tone="success"
          message={`Added ${formatCount(addedCount, 'entry', 'entries')} to your logbook.`}
        />
      ) : (
        <Text color="textMuted">
          Bring in past flights from a spreadsheet, with or without a signal. You see a preview
          first, and you can undo it later. Add your drones to Fleet first to see their hours there.
        </Text>
      )}
      <PastImportsSection onUndo={onUndo} />
      <Section title="Works with" detail="Up to 50 MB, 100,000 rows">
        {SOURCES.map((source) => (
          <ListRow key={source.title} {...source} />
        ))}
      </Section>
    </Screen>
  );
}
