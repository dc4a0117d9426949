import { addDays } from 'date-fns/addDays';
import { getDueActions, getVisibleActions } from './actions/queries';
import {
  getChapter,
  getEntry,
  getEntryTitle,
  getPublicTitle,
  type Library,
} from './content/library';
import type { ContentEntry } from './content/types';
import { formatDateKey, getDailyPick } from './dailyPick';
import { createActionUrl, createItemUrl } from './deepLinks';
import type { PersonalRecords, Timestamp } from './records/types';

/** Yesterday, today and the following 365 days. */
const DAILY_PICK_COUNT = 367;

interface WidgetEntry {
  id: string;
  title: string;
  /** An absolute reminder time or a chapter title. Empty if there is neither. */
  subtitle: string;
  /** The deep link that a tap opens. */
  url: string;
}

interface DatedWidgetEntry extends WidgetEntry {
  /** Local date as YYYY-MM-DD. */
  date: string;
}

interface WidgetLabels {
  dailyPickTitle: string;
  dailyPickEmpty: string;
  nextStepTitle: string;
  nextStepEmpty: string;
  recentViewTitle: string;
  recentViewEmpty: string;
}

/** The file that the Android and iOS widgets decode and draw. */
export interface WidgetSnapshot {
  labels: WidgetLabels;
  dailyPicks: DatedWidgetEntry[];
  nextStep: WidgetEntry | null;
  recentView: WidgetEntry | null;
}

/** Dated picks let the widget change at midnight while the app is closed. */
export function createDailyPickEntries(library: Library, now: Date): DatedWidgetEntry[] {
  return Array.from({ length: DAILY_PICK_COUNT }, (_, index) => {
    const date = addDays(now, index - 1);
    return {
      date: formatDateKey(date),
      ...createContentEntry(library, getDailyPick(library, date)),
    };
  });
}

export function createNextStepEntry(
  records: PersonalRecords,
  library: Library,
  neutralTitle: string,
  formatReminder: (reminderAt: Timestamp) => string,
): WidgetEntry | null {
  const [action] = getDueActions(getVisibleActions(records.actionEntries, library));
  if (!action) {
    return null;
  }
  return {
    id: action.id,
    title: getPublicTitle(getEntry(library, action.contentId), neutralTitle),
    subtitle: action.reminderAt ? formatReminder(action.reminderAt) : '',
    url: createActionUrl(action.id),
  };
}

export function createRecentViewEntry(
  records: PersonalRecords,
  library: Library,
  neutralTitle: string,
): WidgetEntry | null {
  const [entry] = records.recentViews.flatMap(
    view => library.entriesById.get(view.contentId) ?? [],
  );
  if (!entry) {
    return null;
  }
  const widgetEntry = createContentEntry(library, entry);
  return entry.isSensitive ? { ...widgetEntry, title: neutralTitle, subtitle: '' } : widgetEntry;
}

function createContentEntry(library: Library, entry: ContentEntry): WidgetEntry {
  return {
    id: entry.id,
    title: getEntryTitle(entry),
    subtitle: entry.type === 'item' ? getChapter(library, entry.chapterId).title : '',
    url: createItemUrl(entry.id),
  };
}
