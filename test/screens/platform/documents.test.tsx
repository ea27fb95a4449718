import { documents } from '@drone-pilot/mobile/src/platform/documents';
import { Directory, File, Paths } from 'expo-file-system';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print/build/ExponentPrint', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));
const { getDocumentAsync } = jest.requireMock('expo-document-picker/build/ExpoDocumentPicker');
const { printToFileAsync } = jest.requireMock('expo-print/build/ExponentPrint');
const { shareAsync } = jest.requireMock('expo-sharing/build/SharingNativeModule');

/** Writes to jest-expo's in-memory file system, and returns the file's URI. */
function writeCacheFile(directoryName: string, fileName: string, text: string) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, fileName);
  file.create();
  file.write(text);
  return file.uri;
}

function pickFileWithText(text: string) {
  const uri = writeCacheFile('DocumentPicker', 'copy.xlsx', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'flights.xlsx', uri }] });
  return documents.pickFile();
}

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return { name: file.name, mimeType, text: await file.text() };
}

function listCacheNames() {
  return Paths.cache.list().map((entry) => entry.name);
}

beforeEach(() => {
  for (const entry of Paths.cache.list()) entry.delete();
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'output.pdf', html),
  }));
});

describe.each([
  ['shareCsv', 'logbook.csv', 'text/csv'],
  ['shareJson', 'data.json', 'application/json'],
  ['sharePdf', 'logbook.pdf', 'application/pdf'],
])('%s', (methodName, name, mimeType) => {
  it('opens the share sheet with the named file', async () => {
    await documents[methodName](name, 'Café');
    expect(await readSharedFile()).toEqual({ name, mimeType, text: 'Café' });
  });

  it('replaces an earlier file of the same name', async () => {
    await documents[methodName](name, 'first');
    await documents[methodName](name, 'second');
    expect(await readSharedFile()).toMatchObject({ text: 'second' });
  });
});

it('shares the chunks of a CSV as one file', async () => {
  async function* iterateChunks() {
    yield* ['first,', 'Café'];
  }
  await documents.shareCsvChunks('log.csv', iterateChunks());
  expect(await readSharedFile()).toEqual({
    name: 'log.csv',
    mimeType: 'text/csv',
    text: 'first,Café',
  });
});

describe('pickFile', () => {
  it('returns the original name and the size', async () => {
    expect(await pickFileWithText('abc')).toMatchObject({ name: 'flights.xlsx', sizeBytes: 3 });
  });

  it('reads the bytes', async () => {
    const file = await pickFileWithText('abc');
    expect([...(await file.readBytes())]).toEqual([97, 98, 99]);
  });

  it('returns null if the pilot cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await documents.pickFile()).toBeNull();
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes exported and imported files', async () => {
    await documents.shareCsv('logbook.csv', 'a');
    await documents.sharePdf('logbook.pdf', 'b');
    await documents.shareJson('data.json', '{}');
    await pickFileWithText('c');

    documents.deleteTemporaryFiles();

    expect(listCacheNames()).toEqual([]);
  });

  it("keeps other modules' files", () => {
    writeCacheFile('fonts', 'font.ttf', 'a');
    documents.deleteTemporaryFiles();
    expect(listCacheNames()).toEqual(['fonts']);
  });
});
