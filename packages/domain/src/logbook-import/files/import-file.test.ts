import { buildXlsxBytes } from '@drone-pilot/test/support/builders/xlsx-builder';
import { expect, it, vi } from 'vitest';
import { MAX_FILE_BYTES } from './file-limits';
import { readImportFile } from './import-file';

it('rejects a file above MAX_FILE_BYTES without reading it', async () => {
  const readBytes = vi.fn();

  await expect(readImportFile({ sizeBytes: MAX_FILE_BYTES + 1, readBytes })).rejects.toThrow(
    '50 MB',
  );
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['Windows-1252', Buffer.from('Café,25', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFDate,Minutes', 'utf16le')],
  ['a truncated workbook', buildXlsxBytes({ Log: [['Date']] }).slice(0, 100)],
])('rejects %s and says how to save the file', async (_encoding, bytes) => {
  const file = { sizeBytes: bytes.length, readBytes: async () => bytes };

  await expect(readImportFile(file)).rejects.toThrow('“CSV UTF-8”');
});
