import {
  COLLECTION_NAMES,
  type CollectionName,
  type PersonalRecords,
  type Settings,
} from '@/domain/records/types';
import type { KeyValueStorage } from '@/services/types';
import { ACTION_KEY_PREFIX, getActionKey, PENDING_CLEAR_KEY, STORAGE_KEYS } from './storageKeys';

export function getChangedCollections(
  previous: PersonalRecords,
  next: PersonalRecords,
): CollectionName[] {
  return COLLECTION_NAMES.filter(name => previous[name] !== next[name]);
}

export function writeSettings(storage: KeyValueStorage, settings: Settings): Promise<void> {
  return storage.setMany({ [STORAGE_KEYS.settings]: JSON.stringify(settings) });
}

/** Writes the collections and action entries that differ from `previous`, in one transaction. */
export async function writeRecords(
  storage: KeyValueStorage,
  previous: PersonalRecords,
  next: PersonalRecords,
): Promise<void> {
  const changedNames = getChangedCollections(previous, next);
  if (changedNames.length === 0) {
    return;
  }
  const entryIds = next.actionEntries.map(entry => entry.id);
  const values: Record<string, string> = {};
  for (const name of changedNames) {
    values[STORAGE_KEYS[name]] = JSON.stringify(name === 'actionEntries' ? entryIds : next[name]);
  }
  const previousEntries = new Set(previous.actionEntries);
  for (const entry of next.actionEntries.filter(candidate => !previousEntries.has(candidate))) {
    values[getActionKey(entry.id)] = JSON.stringify(entry);
  }
  await storage.setMany(values);

  const indexedIds = new Set(entryIds);
  if (previous.actionEntries.some(entry => !indexedIds.has(entry.id))) {
    // The change is already committed. A key that survives is never read, and the next removal deletes it.
    await removeUnindexedActions(storage, entryIds).catch(() => {});
  }
}

/** Overwrites every stored value, stores `settings` and marks the clearing as pending, in one transaction. */
export async function resetStorage(storage: KeyValueStorage, settings: Settings): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.setMany({
    ...Object.fromEntries(keys.map(key => [key, '[]'])),
    [STORAGE_KEYS.settings]: JSON.stringify(settings),
    [PENDING_CLEAR_KEY]: 'true',
  });
}

export async function isClearingPending(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.getAllKeys()).includes(PENDING_CLEAR_KEY);
}

/** Removes the action and recovery keys that `resetStorage` has emptied, and its pending mark. */
export async function removeClearedKeys(storage: KeyValueStorage): Promise<void> {
  const primaryKeys = Object.values(STORAGE_KEYS);
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => !primaryKeys.includes(key)));
}

async function removeUnindexedActions(storage: KeyValueStorage, entryIds: string[]): Promise<void> {
  const indexedKeys = new Set(entryIds.map(getActionKey));
  const keys = await storage.getAllKeys();
  await storage.removeMany(
    keys.filter(key => key.startsWith(ACTION_KEY_PREFIX) && !indexedKeys.has(key)),
  );
}
