import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { readFile, stat, unlink } from 'react-native-fs';
import type { FileService, PickedFile } from '../types';
import { clearCache, convertUriToPath, copyToCache, writeCacheFile } from './cacheDirectory';

const IMPORT_FILE_NAME = 'import.json';

export const files: FileService = { writeCacheFile, pickFile, clearCache };

/** iOS reports the choice after the picker's dismissal, so the caller can present a Modal at once. */
async function pickFile(): Promise<PickedFile | null> {
  try {
    // Some providers type JSON as application/octet-stream, so any file can be chosen.
    const [response] = await pick({ type: [types.allFiles] });
    return await createPickedFile(response);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function createPickedFile({ uri, size }: DocumentPickerResponse): Promise<PickedFile> {
  if (typeof size === 'number') {
    return { byteCount: size, readText: async () => readFile(await copyDocument(uri), 'utf8') };
  }
  // An Android provider can omit the size. The copy is streamed, so it does not fill the memory.
  const path = await copyDocument(uri);
  return { byteCount: (await stat(path)).size, readText: () => readFile(path, 'utf8') };
}

/** Copies the picked document at `uri` to the cache directory and resolves to the copy's path. */
async function copyDocument(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{ uri, fileName: IMPORT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`Cannot copy the document at "${uri}": ${result.copyError}`);
  }
  const temporaryPath = convertUriToPath(result.localUri);
  try {
    return await copyToCache(temporaryPath, IMPORT_FILE_NAME);
  } finally {
    // `keepLocalCopy` creates a randomly named directory, which `clearCache` does not cover.
    await unlink(temporaryPath.slice(0, temporaryPath.lastIndexOf('/')));
  }
}
