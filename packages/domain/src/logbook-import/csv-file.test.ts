import { expect, it, vi } from 'vitest';
import { MAX_FILE_BYTES, readCsvFile } from './csv-file';

it('rejects a file above MAX_FILE_BYTES without reading it', async () => {
  const readBytes = vi.fn();

  await expect(readCsvFile({ sizeBytes: MAX_FILE_BYTES + 1, readBytes })).rejects.toThrow('50 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  ['Windows-1252', Buffer.from('Café,25', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFDate,Minutes', 'utf16le')],
])('rejects %s and says how to save the file', async (_encoding, bytes) => {
  const file = { sizeBytes: bytes.length, readBytes: async () => bytes };

  await expect(readCsvFile(file)).rejects.toThrow('“CSV UTF-8”');
});
