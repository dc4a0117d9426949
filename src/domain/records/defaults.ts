import type { Language } from '../content/types';
import type { PersonalRecords, Settings } from './types';

export const EMPTY_RECORDS: PersonalRecords = {
  favorites: [],
  favoriteGroups: [],
  readMarks: [],
  readingPositions: [],
  actionEntries: [],
  recentViews: [],
};

export function createDefaultSettings(language: Language): Settings {
  return { language, fontStep: 2, appearance: 'system', onboarded: false, lastExportedAt: null };
}
