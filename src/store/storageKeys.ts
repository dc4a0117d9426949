import type { CollectionName } from '@/domain/records/types';

/** A part of the personal data that is read, and can fail to be read, on its own. */
export type DataName = CollectionName | 'settings';

export const STORAGE_KEYS: Record<DataName, string> = {
  settings: 'v1:settings',
  favorites: 'v1:favorites',
  favoriteGroups: 'v1:favoriteGroups',
  readMarks: 'v1:readMarks',
  readingPositions: 'v1:readingPositions',
  recentViews: 'v1:recentViews',
  // An index of ids. Each entry has its own key, because Android cannot read a value over 2 MB.
  actionEntries: 'v1:actionIds',
};

/** Present from the transaction of "Clear all" until its clean-up has finished. */
export const PENDING_CLEAR_KEY = 'v1:pendingClear';

export const ACTION_KEY_PREFIX = 'v1:action:';

export function getActionKey(entryId: string): string {
  return ACTION_KEY_PREFIX + entryId;
}

/** Returns the key that keeps a copy of the corrupt value of `key`. */
export function getRecoveryKey(key: string, now: Date): string {
  return `recovery:${now.toISOString()}:${key}`;
}
