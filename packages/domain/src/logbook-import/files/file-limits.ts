import { ImportFileError } from '../import-problem';

export const MAX_FILE_BYTES = 50 * 1024 * 1024;
export const MAX_COLUMN_COUNT = 500;

export const EMPTY_FILE_MESSAGE = 'This file is empty.';
export const UNSUPPORTED_FILE_MESSAGE =
  "This file can't be read as .xlsx or UTF-8 CSV. Open it in your spreadsheet app, save or export it as .xlsx without a password or as “CSV UTF-8”, and choose that file.";
export const TOO_MANY_COLUMNS_MESSAGE = `This file has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you don't need.`;

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_FILE_BYTES) return;
  throw new ImportFileError(
    'This file holds more than 50 MB of data. Split it and import each part.',
  );
}
