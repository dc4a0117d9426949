import { getVisibleActions } from '../actions/queries';
import type { Library } from '../content/library';
import { EMPTY_RECORDS } from '../records/defaults';
import type { PersonalRecords, RecordsUpdate } from '../records/types';
import { mergeRecords } from './mergeRecords';

export type ImportMode = 'merge' | 'replace';

interface ImportPreview {
  /** The backup's records that the library can show, without notification ids. */
  records: PersonalRecords;
  droppedCount: number;
}

export function previewImport(backup: PersonalRecords, library: Library): ImportPreview {
  const isKnown = (record: { contentId: string }) => library.entriesById.has(record.contentId);
  const records: PersonalRecords = {
    favorites: backup.favorites.filter(isKnown),
    favoriteGroups: backup.favoriteGroups,
    readMarks: backup.readMarks.filter(isKnown),
    readingPositions: backup.readingPositions.filter(isKnown),
    actionEntries: getVisibleActions(backup.actionEntries, library).map(entry => ({
      ...entry,
      notificationId: null,
    })),
    recentViews: backup.recentViews.filter(isKnown),
  };
  return { records, droppedCount: countContentRecords(backup) - countContentRecords(records) };
}

export function importBackup(backup: PersonalRecords, mode: ImportMode): RecordsUpdate {
  return (records, { library, createId }) =>
    mergeRecords(
      mode === 'merge' ? records : EMPTY_RECORDS,
      previewImport(backup, library).records,
      createId,
    );
}

/** Counts the backup's actions that a merge discards for a different local action that is at least as new. */
export function countSupersededActions(local: PersonalRecords, backup: PersonalRecords): number {
  const localEntries = new Map(local.actionEntries.map(entry => [entry.contentId, entry]));
  return backup.actionEntries.filter(({ contentId, updatedAt, status, note, reminderAt }) => {
    const entry = localEntries.get(contentId);
    return (
      entry &&
      entry.updatedAt >= updatedAt &&
      (entry.status !== status || entry.note !== note || entry.reminderAt !== reminderAt)
    );
  }).length;
}

function countContentRecords(records: PersonalRecords): number {
  const { favorites, readMarks, readingPositions, actionEntries, recentViews } = records;
  return [favorites, readMarks, readingPositions, actionEntries, recentViews].flat().length;
}
