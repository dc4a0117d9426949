import { endOfDay } from 'date-fns/endOfDay';
import { findItem, type Library } from '../content/library';
import { compareTimestamps } from '../records/timestamps';
import type { ActionEntry, Timestamp } from '../records/types';

const DOUBLE_TAP_INTERVAL_MS = 400;
const ACTION_SECTION_KEYS = ['overdue', 'today', 'upcoming', 'undated', 'done'] as const;

type ActionSectionKey = (typeof ACTION_SECTION_KEYS)[number];

interface ActionSection {
  key: ActionSectionKey;
  entries: ActionEntry[];
}

export function findAction(entries: ActionEntry[], contentId: string): ActionEntry | undefined {
  return entries.find(entry => entry.contentId === contentId);
}

/** Entries whose item is not in the library stay in storage but are hidden. */
export function getVisibleActions(entries: ActionEntry[], library: Library): ActionEntry[] {
  return entries.filter(entry => findItem(library, entry.contentId));
}

/** Earliest reminder first and none last, then `doing` first, then oldest first. */
export function compareByDueOrder(first: ActionEntry, second: ActionEntry): number {
  return (
    compareTimestamps(first.reminderAt, second.reminderAt) ||
    Number(second.status === 'doing') - Number(first.status === 'doing') ||
    compareTimestamps(first.createdAt, second.createdAt)
  );
}

/** Returns the `doing` and `todo` entries in due order. */
export function getDueActions(entries: ActionEntry[]): ActionEntry[] {
  return entries
    .filter(entry => entry.status === 'doing' || entry.status === 'todo')
    .sort(compareByDueOrder);
}

/** True if an entry became `done` within the double-tap interval before `now`. */
export function hasRecentCompletion(entries: ActionEntry[], now: Date): boolean {
  return entries.some(
    entry =>
      entry.status === 'done' &&
      Math.abs(now.getTime() - Date.parse(entry.updatedAt)) < DOUBLE_TAP_INTERVAL_MS,
  );
}

export function classifyReminder(
  reminderAt: Timestamp,
  now: Date,
): 'overdue' | 'today' | 'upcoming' {
  const reminderDate = new Date(reminderAt);
  if (reminderDate <= now) {
    return 'overdue';
  }
  return reminderDate <= endOfDay(now) ? 'today' : 'upcoming';
}

/** Returns the non-empty sections of the action list, each in due order. */
export function groupActions(entries: ActionEntry[], now: Date): ActionSection[] {
  const keyedEntries = [...entries]
    .sort(compareByDueOrder)
    .map(entry => ({ entry, key: getSectionKey(entry, now) }));
  return ACTION_SECTION_KEYS.map(key => ({
    key,
    entries: keyedEntries.filter(keyed => keyed.key === key).map(keyed => keyed.entry),
  })).filter(section => section.entries.length > 0);
}

function getSectionKey(entry: ActionEntry, now: Date): ActionSectionKey {
  if (entry.status === 'done') {
    return 'done';
  }
  return entry.reminderAt ? classifyReminder(entry.reminderAt, now) : 'undated';
}
