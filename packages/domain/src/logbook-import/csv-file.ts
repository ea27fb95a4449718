import { ImportFileError } from './import-problem';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export const NOT_CSV_MESSAGE =
  "This isn't a UTF-8 CSV file. Open it in your spreadsheet app, save or export it as “CSV UTF-8”, and choose that file.";

interface CsvFile {
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new ImportFileError('This file is larger than 50 MB. Split it and import each part.');
}

/** Throws an ImportFileError if `file` exceeds MAX_FILE_BYTES or is not valid UTF-8. */
export async function readCsvFile(file: CsvFile): Promise<string> {
  assertFileSize(file.sizeBytes);
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError(NOT_CSV_MESSAGE);
  }
}
