import type { FileService } from '@/services/types';

const fileNamesByUri = new Map<string, string>();

export function cacheBlob(fileName: string, blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  fileNamesByUri.set(uri, fileName);
  return uri;
}

export function downloadFile(uri: string): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileNamesByUri.get(uri),
  }).click();
}

export const browserFiles: FileService = {
  writeCacheFile: async (fileName, text) => cacheBlob(fileName, new Blob([text])),
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const file = input.files?.[0];
        const decoder = new TextDecoder('utf-8', { fatal: true });
        resolve(
          file
            ? {
                byteCount: file.size,
                readText: async () => decoder.decode(await file.arrayBuffer()),
              }
            : null,
        );
      });
      input.click();
    }),
  async clearCache() {
    fileNamesByUri.forEach((_fileName, uri) => URL.revokeObjectURL(uri));
    fileNamesByUri.clear();
  },
};
