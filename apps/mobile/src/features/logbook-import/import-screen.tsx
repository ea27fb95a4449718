import { useState, type ReactNode } from 'react';
import { FileChoiceStep } from './file-choice-step';
import { PreviewStep } from './preview-step';
import type { ImportFile } from './use-import-preview';

export function ImportScreen(): ReactNode {
  const [file, setFile] = useState<ImportFile | null>(null);
  const [addedCount, setAddedCount] = useState<number | null>(null);

  function closePreview(nextAddedCount: number | null): void {
    setAddedCount(nextAddedCount);
    setFile(null);
  }

  return file ? (
    <PreviewStep file={file} onImported={closePreview} onCancel={() => closePreview(null)} />
  ) : (
    <FileChoiceStep
      addedCount={addedCount}
      onFileRead={setFile}
      onUndo={() => setAddedCount(null)}
    />
  );
}
