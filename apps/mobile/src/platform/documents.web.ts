import { MINUTE_MS } from '@drone-pilot/domain/values/time';
import { getDocumentAsync } from 'expo-document-picker';
import type { DocumentService } from '../app-services';

export const documents: DocumentService = {
  shareCsv(fileName, csvText) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([csvText], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
    return Promise.resolve();
  },

  sharePdf(fileName, html) {
    document.getElementById('print-frame')?.remove();
    const frame = document.createElement('iframe');
    frame.id = 'print-frame';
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
};
