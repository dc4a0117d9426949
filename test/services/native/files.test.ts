import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { files } from '@/services/native/files';
import { entriesByPath, readFile } from './support/fileSystemMock';

jest.mock('react-native-fs', () => require('./support/fileSystemMock'));
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {};
  return {
    ...jest.requireActual('@react-native-documents/picker'),
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
  };
});

const { writeCacheFile, pickFile, clearCache } = files;

function setPickedDocument(text, size) {
  pick.mockResolvedValue([{ uri: 'content://downloads/7', size }]);
  keepLocalCopy.mockImplementation(async () => {
    entriesByPath.set('/cache/copy 1', null).set('/cache/copy 1/import.json', text);
    return [{ status: 'success', localUri: 'file:///cache/copy%201/import.json' }];
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  entriesByPath.clear();
});

test('a cache file is written under its name', async () => {
  await writeCacheFile('锦囊 1.json', '{}');

  expect(entriesByPath.get('/cache/files/锦囊 1.json')).toBe('{}');
});

test('the URI of a cache file is percent-encoded', async () => {
  expect(await writeCacheFile('锦囊 1.json', '{}')).toBe(
    'file:///cache/files/%E9%94%A6%E5%9B%8A%201.json',
  );
});

test('the size of a picked file is reported before it is copied or read', async () => {
  setPickedDocument('', 4_000_000_000);

  expect((await pickFile()).byteCount).toBe(4_000_000_000);
  expect(keepLocalCopy).not.toHaveBeenCalled();
  expect(readFile).not.toHaveBeenCalled();
});

test('a size that the provider omits is measured without reading the file', async () => {
  setPickedDocument('锦囊', null);

  expect((await pickFile()).byteCount).toBe(6);
  expect(readFile).not.toHaveBeenCalled();
});

test.each([2, null])('a picked file of reported size %s is read as text', async size => {
  setPickedDocument('{}', size);

  expect(await (await pickFile()).readText()).toBe('{}');
});

test('a second import reads the second file', async () => {
  setPickedDocument('first', 5);
  await (await pickFile()).readText();
  setPickedDocument('second', 6);

  expect(await (await pickFile()).readText()).toBe('second');
});

test('reading rejects if the document cannot be copied', async () => {
  setPickedDocument('{}', 2);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space' }]);

  await expect((await pickFile()).readText()).rejects.toThrow(
    'Cannot copy the document at "content://downloads/7": No space',
  );
});

test('cancelling the picker resolves to null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile()).toBeNull();
});

test('any other picker error rejects', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile()).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('clearing the cache removes exports and imports and keeps files of libraries', async () => {
  entriesByPath.set('/cache/library.db', '');
  await writeCacheFile('backup.json', '{}');
  setPickedDocument('{}', 2);
  await (await pickFile()).readText();

  await clearCache();

  expect([...entriesByPath.keys()]).toEqual(['/cache/library.db']);
});

test('clearing an empty cache succeeds', async () => {
  await expect(clearCache()).resolves.toBeUndefined();
});
