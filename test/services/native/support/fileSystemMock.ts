// react-native-fs ships no mock. This one rejects in the same cases as its iOS module.

/** The text of each file, and null for each directory. */
export const entriesByPath = new Map();

export const CachesDirectoryPath = '/cache';

export const exists = async path => entriesByPath.has(path);
export const mkdir = async path => entriesByPath.set(path, null);
export const readFile = jest.fn(async path => getEntry(path));
export const stat = async path => ({ size: Buffer.byteLength(getEntry(path)) });

export async function writeFile(path, text) {
  getEntry(path.slice(0, path.lastIndexOf('/')));
  entriesByPath.set(path, text);
}

export async function copyFile(sourcePath, destinationPath) {
  if (entriesByPath.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  await writeFile(destinationPath, getEntry(sourcePath));
}

export async function unlink(path) {
  getEntry(path);
  [...entriesByPath.keys()]
    .filter(entryPath => `${entryPath}/`.startsWith(`${path}/`))
    .forEach(entryPath => entriesByPath.delete(entryPath));
}

function getEntry(path) {
  if (!entriesByPath.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return entriesByPath.get(path);
}
