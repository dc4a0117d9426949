import type { KeyValueStorage } from '@/services/types';
import { STORAGE_KEYS } from '@/store/storageKeys';
import type { PreviewOptions } from '../previewOptions';

// One localStorage item holds every key, which makes `setMany` atomic.
const ITEM_KEY = 'preview:storage';

const SLOW_DELAY_MS = 3000;

const readValues = (): Record<string, string> => JSON.parse(localStorage.getItem(ITEM_KEY) ?? '{}');
const writeValues = (values: Record<string, string>): void =>
  localStorage.setItem(ITEM_KEY, JSON.stringify(values));

export const browserStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = readValues();
    return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
  },
  setMany: async entries => writeValues({ ...readValues(), ...entries }),
  removeMany: async keys =>
    writeValues(
      Object.fromEntries(Object.entries(readValues()).filter(([key]) => !keys.includes(key))),
    ),
  getAllKeys: async () => Object.keys(readValues()),
};

/** `slow` delays each read and write. `fail=read` and `fail=write` fail those of the action list. */
export function createBrowserStorage(options: PreviewOptions): KeyValueStorage {
  async function applyOptions(operation: 'read' | 'write', keys: string[]): Promise<void> {
    if (options.isStorageSlow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    if (options.isFailing(operation) && keys.includes(STORAGE_KEYS.actionEntries)) {
      throw new Error(`Storage failed because of fail=${operation}`);
    }
  }
  return {
    ...browserStorage,
    async getMany(keys) {
      await applyOptions('read', keys);
      return browserStorage.getMany(keys);
    },
    async setMany(entries) {
      await applyOptions('write', Object.keys(entries));
      return browserStorage.setMany(entries);
    },
  };
}
