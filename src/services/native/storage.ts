import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types';

/** A named database writes each `setMany` in one transaction; the default export does not on iOS. */
export function createStorage(): KeyValueStorage {
  return createAsyncStorage('pocketwise');
}
