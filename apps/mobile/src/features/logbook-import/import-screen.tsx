import { useState, type ReactNode } from 'react';
import { only } from 'remeda';
import { FileChoiceStep } from './file-choice-step';
import { PreviewStep } from './preview-step';
import { SheetChoiceStep } from './sheet-choice-step';
import type { ImportFile } from './use-import-preview';

export function ImportScreen(): ReactNode {
  const [sheets, setSheets] = useState<ImportFile[]>([]);
  const [selectedSheet, setSelectedSheet] = useState<ImportFile | null>(null);
  const [addedCount, setAddedCount] = useState<number | null>(null);

  function closeFile(nextAddedCount: number | null): void {
    setAddedCount(nextAddedCount);
    setSelectedSheet(null);
    setSheets([]);
  }

  const file = selectedSheet ?? only(sheets);
  if (file) {
    return (
      <PreviewStep
        file={file}
        onImported={closeFile}
        onCancel={() => (selectedSheet ? setSelectedSheet(null) : closeFile(null))}
      />
    );
  }
  if (sheets.length > 1) {
    return (
      <SheetChoiceStep
        sheets={sheets}
        onSelect={setSelectedSheet}
        onCancel={() => closeFile(null)}
      />
    );
  }
  return (
    <FileChoiceStep
      addedCount={addedCount}
      onFileRead={setSheets}
      onUndo={() => setAddedCount(null)}
    />
  );
}
