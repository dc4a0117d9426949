import type { Library } from '../content/library';
import type { ContentType, Language } from '../content/types';

export const ACTION_STATUSES = ['todo', 'doing', 'paused', 'done'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const FONT_STEPS = [1, 2, 3, 4, 5] as const;

export type ActionStatus = (typeof ACTION_STATUSES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type FontStep = (typeof FONT_STEPS)[number];

/** An instant in the format of `Date.toISOString`, so string order is chronological order. */
export type Timestamp = string;

export interface Settings {
  language: Language;
  fontStep: FontStep;
  appearance: Appearance;
  onboarded: boolean;
  lastExportedAt: Timestamp | null;
}

export interface Favorite {
  contentId: string;
  contentType: ContentType;
  groupId: string;
  addedAt: Timestamp;
}

export interface FavoriteGroup {
  id: string;
  name: string;
  order: number;
}

export interface ReadMark {
  contentId: string;
  readAt: Timestamp;
}

export interface ReadingPosition {
  contentId: string;
  offsetRatio: number;
  savedAt: Timestamp;
}

export interface ActionEntry {
  id: string;
  contentId: string;
  status: ActionStatus;
  note: string;
  reminderAt: Timestamp | null;
  notificationId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface RecentView {
  contentId: string;
  viewedAt: Timestamp;
}

/** Every personal entity except Settings. Treated as immutable. */
export interface PersonalRecords {
  favorites: Favorite[];
  /** The reader's own groups. The Default group is not stored. */
  favoriteGroups: FavoriteGroup[];
  readMarks: ReadMark[];
  readingPositions: ReadingPosition[];
  actionEntries: ActionEntry[];
  recentViews: RecentView[];
}

export type CollectionName = keyof PersonalRecords;

export const COLLECTION_NAMES: CollectionName[] = [
  'actionEntries',
  'favorites',
  'favoriteGroups',
  'readMarks',
  'readingPositions',
  'recentViews',
];

interface UpdateContext {
  library: Library;
  now: Timestamp;
  createId: () => string;
}

/** A pure change to the records. It reuses every collection and record that it does not change. */
export type RecordsUpdate = (records: PersonalRecords, context: UpdateContext) => PersonalRecords;
