import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import type { DocumentService } from '../app-services';

/** iOS ignores the margins of a CSS page rule. */
const IOS_PAGE_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The cache entries that hold a pilot's data: exports, and the directories of two Expo modules. */
const TEMPORARY_ENTRY_PATTERN = /\.(csv|json|pdf)$|^(DocumentPicker|Print)$/;

const CSV_OPTIONS = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

async function shareText(fileName: string, text: string, options: SharingOptions): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, options);
}

export const documents: DocumentService = {
  shareCsv: (fileName, csvText) => shareText(fileName, csvText, CSV_OPTIONS),

  async shareCsvChunks(fileName, chunks) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    for await (const chunk of chunks) file.write(chunk, { append: true });
    await shareAsync(file.uri, CSV_OPTIONS);
  },

  shareJson: (fileName, jsonText) =>
    shareText(fileName, jsonText, { mimeType: 'application/json', UTI: 'public.json' }),

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_PAGE_MARGINS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async pickFile() {
    // No type filter: file providers report CSV under many different MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  // The receiving app can read a shared file after the share sheet closes, so sharing cannot delete it.
  deleteTemporaryFiles() {
    for (const entry of Paths.cache.list()) {
      if (TEMPORARY_ENTRY_PATTERN.test(entry.name)) entry.delete();
    }
  },
};
