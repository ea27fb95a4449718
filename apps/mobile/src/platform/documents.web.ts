import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentService } from '../app-services';

const PRINT_FRAME_ID = 'print-frame';

function removePrintFrame(): void {
  document.getElementById(PRINT_FRAME_ID)?.remove();
}

function downloadFile(fileName: string, parts: BlobPart[], mimeType: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
  return Promise.resolve();
}

export const documents: DocumentService = {
  shareCsv: (fileName, csvText) => downloadFile(fileName, [csvText], 'text/csv'),

  async shareCsvChunks(fileName, chunks) {
    const blobs: Blob[] = [];
    for await (const chunk of chunks) blobs.push(new Blob([chunk]));
    await downloadFile(fileName, blobs, 'text/csv');
  },

  shareJson: (fileName, jsonText) => downloadFile(fileName, [jsonText], 'application/json'),

  sharePdf(fileName, html) {
    removePrintFrame();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = fileName;
    frame.hidden = true;
    // Without allow-scripts, nothing in the document can execute.
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.srcdoc = html;
    frame.addEventListener('load', () => frame.contentWindow?.print());
    document.body.append(frame);
    return Promise.resolve();
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  deleteTemporaryFiles: removePrintFrame,
};
