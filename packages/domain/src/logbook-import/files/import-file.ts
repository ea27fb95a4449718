import { ImportFileError } from '../import-problem';
import { assertFileSize, UNSUPPORTED_FILE_MESSAGE } from './file-limits';
import { isZipArchive, readXlsxSheets, type ImportSheet } from './xlsx-file';

interface PickedFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

/**
 * Returns the non-empty sheets of a workbook, or a CSV file as one sheet. Throws an ImportFileError
 * if `file` exceeds a limit, or is neither .xlsx nor valid UTF-8.
 */
export async function readImportFile(file: PickedFile): Promise<ImportSheet[]> {
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  try {
    if (isZipArchive(bytes)) return await readXlsxSheets(bytes);
    return [{ sheetName: '', csvText: new TextDecoder('utf-8', { fatal: true }).decode(bytes) }];
  } catch (error) {
    throw error instanceof ImportFileError ? error : new ImportFileError(UNSUPPORTED_FILE_MESSAGE);
  }
}
