import { CachesDirectoryPath, copyFile, exists, mkdir, unlink, writeFile } from 'react-native-fs';

/** Inside the internal cache, because react-native-share's FileProvider covers no other private path. */
const CACHE_DIRECTORY = `${CachesDirectoryPath}/files`;

/** Writes UTF-8 `text` to the cache directory and resolves to the file's URI. */
export async function writeCacheFile(fileName: string, text: string): Promise<string> {
  const path = await prepareCachePath(fileName);
  await writeFile(path, text, 'utf8');
  return convertPathToUri(path);
}

/** Copies the file at `sourcePath` to the cache directory and resolves to the copy's path. */
export async function copyToCache(sourcePath: string, fileName: string): Promise<string> {
  const path = await prepareCachePath(fileName);
  await copyFile(sourcePath, path);
  return path;
}

export function clearCache(): Promise<void> {
  return removePath(CACHE_DIRECTORY);
}

export function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

/** react-native-fs accepts a `file://` prefix but does not percent-decode. */
export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Removes any earlier file of `fileName`, because `copyFile` does not overwrite on iOS. */
async function prepareCachePath(fileName: string): Promise<string> {
  const path = `${CACHE_DIRECTORY}/${fileName}`;
  await mkdir(CACHE_DIRECTORY);
  await removePath(path);
  return path;
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
