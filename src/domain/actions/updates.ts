import { findItem } from '../content/library';
import type { ActionEntry, RecordsUpdate, Timestamp } from '../records/types';
import { findAction } from './queries';

export interface NewAction {
  contentId: string;
  reminderAt?: Timestamp | null;
}

export type ActionFields = Pick<ActionEntry, 'status' | 'note' | 'reminderAt'>;

/** Adds a `todo` entry for each advice item that has none. Other content types are skipped. */
export function addActions(newActions: NewAction[]): RecordsUpdate {
  return (records, { library, now, createId }) => {
    const actionEntries = [...records.actionEntries];
    for (const { contentId, reminderAt = null } of newActions) {
      if (findItem(library, contentId) && !findAction(actionEntries, contentId)) {
        actionEntries.push({
          id: createId(),
          contentId,
          status: 'todo',
          note: '',
          reminderAt,
          notificationId: null,
          createdAt: now,
          updatedAt: now,
        });
      }
    }
    return { ...records, actionEntries };
  };
}

export function editAction(entryId: string, fields: Partial<ActionFields>): RecordsUpdate {
  return (records, { now }) => ({
    ...records,
    actionEntries: records.actionEntries.map(entry =>
      entry.id === entryId ? { ...entry, ...fields, updatedAt: now } : entry,
    ),
  });
}

export function removeAction(entryId: string): RecordsUpdate {
  return records => ({
    ...records,
    actionEntries: records.actionEntries.filter(entry => entry.id !== entryId),
  });
}

/** Undoes `addActions`, except for entries that have been edited since. */
export function removeUneditedActions(contentIds: string[]): RecordsUpdate {
  return records => ({
    ...records,
    actionEntries: records.actionEntries.filter(
      entry => !contentIds.includes(entry.contentId) || entry.updatedAt !== entry.createdAt,
    ),
  });
}

/** Puts a removed entry back, unless its item has been added again. */
export function restoreAction(removedEntry: ActionEntry): RecordsUpdate {
  return records =>
    findAction(records.actionEntries, removedEntry.contentId)
      ? records
      : { ...records, actionEntries: [...records.actionEntries, removedEntry] };
}
