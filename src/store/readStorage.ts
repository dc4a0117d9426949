import { string, type Schema } from 'yup';
import {
  actionEntrySchema,
  favoriteGroupSchema,
  favoriteSchema,
  readingPositionSchema,
  readMarkSchema,
  recentViewSchema,
  settingsSchema,
  validateValue,
} from '@/domain/records/schemas';
import type {
  ActionEntry,
  CollectionName,
  PersonalRecords,
  Settings,
} from '@/domain/records/types';
import type { KeyValueStorage } from '@/services/types';
import {
  ACTION_KEY_PREFIX,
  getActionKey,
  getRecoveryKey,
  STORAGE_KEYS,
  type DataName,
} from './storageKeys';

export interface StoredData {
  settings: Settings;
  records: PersonalRecords;
  /** Data whose read failed. It holds defaults in memory and must not be overwritten. */
  unreadableNames: DataName[];
}

/** The valid part of a stored value. */
interface Decoded<Value> {
  value: Value;
  isCorrupt: boolean;
}

/**
 * Reads all personal data and never rejects. A corrupt value is replaced by its valid part,
 * in the transaction that copies it to a recovery key.
 */
export async function readStorage(
  storage: KeyValueStorage,
  defaultSettings: Settings,
  now: Date,
): Promise<StoredData> {
  const unreadableNames: DataName[] = [];

  async function readOrDefault<Value>(
    name: DataName,
    defaultValue: Value,
    parse: (json: string) => Promise<Value>,
  ): Promise<Value> {
    try {
      const key = STORAGE_KEYS[name];
      const { [key]: json } = await storage.getMany([key]);
      return json === null ? defaultValue : await parse(json);
    } catch {
      unreadableNames.push(name);
      return defaultValue;
    }
  }

  function readValue<Value>(
    name: DataName,
    defaultValue: Value,
    decode: (json: string) => Decoded<Value>,
  ): Promise<Value> {
    return readOrDefault(name, defaultValue, async json => {
      const key = STORAGE_KEYS[name];
      const { value, isCorrupt } = decode(json);
      if (isCorrupt) {
        await storage.setMany({ [getRecoveryKey(key, now)]: json, [key]: JSON.stringify(value) });
      }
      return value;
    });
  }

  function readCollection<Value>(name: CollectionName, schema: Schema<Value>): Promise<Value[]> {
    return readValue(name, [], json => decodeArray(json, schema));
  }

  const [
    settings,
    favorites,
    favoriteGroups,
    readMarks,
    readingPositions,
    recentViews,
    actionEntries,
  ] = await Promise.all([
    readValue('settings', defaultSettings, json => decodeSettings(json, defaultSettings)),
    readCollection('favorites', favoriteSchema),
    readCollection('favoriteGroups', favoriteGroupSchema),
    readCollection('readMarks', readMarkSchema),
    readCollection('readingPositions', readingPositionSchema),
    readCollection('recentViews', recentViewSchema),
    readOrDefault('actionEntries', [], indexJson => readActionEntries(storage, indexJson, now)),
  ]);
  const records = {
    favorites,
    favoriteGroups,
    readMarks,
    readingPositions,
    actionEntries,
    recentViews,
  };
  return { settings, records, unreadableNames };
}

/** Reads the entries that `indexJson` lists, or every stored entry if the index is corrupt. */
async function readActionEntries(
  storage: KeyValueStorage,
  indexJson: string,
  now: Date,
): Promise<ActionEntry[]> {
  const indexKey = STORAGE_KEYS.actionEntries;
  const index = decodeArray(indexJson, string().strict().required());
  const keys = index.isCorrupt
    ? (await storage.getAllKeys()).filter(key => key.startsWith(ACTION_KEY_PREFIX))
    : index.value.map(getActionKey);
  const jsonByKey = await storage.getMany(keys);

  const entries: ActionEntry[] = [];
  const recoveryValues = index.isCorrupt ? { [getRecoveryKey(indexKey, now)]: indexJson } : {};
  for (const key of keys) {
    const json = jsonByKey[key];
    if (json === null) {
      continue;
    }
    const entry = tryValidate(actionEntrySchema, tryParseJson(json));
    if (entry) {
      entries.push(entry);
    } else {
      recoveryValues[getRecoveryKey(key, now)] = json;
    }
  }
  if (Object.keys(recoveryValues).length > 0) {
    await storage.setMany({
      ...recoveryValues,
      [indexKey]: JSON.stringify(entries.map(entry => entry.id)),
    });
  }
  return entries;
}

function decodeSettings(json: string, defaultSettings: Settings): Decoded<Settings> {
  const settings = tryValidate(settingsSchema, tryParseJson(json));
  return { value: settings ?? defaultSettings, isCorrupt: !settings };
}

function decodeArray<Value>(json: string, schema: Schema<Value>): Decoded<Value[]> {
  const elements = tryParseJson(json);
  if (!Array.isArray(elements)) {
    return { value: [], isCorrupt: true };
  }
  const value = elements.flatMap(element => tryValidate(schema, element) ?? []);
  return { value, isCorrupt: value.length < elements.length };
}

function tryParseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

function tryValidate<Value>(schema: Schema<Value>, value: unknown): Value | null {
  try {
    return validateValue(schema, value);
  } catch {
    return null;
  }
}
