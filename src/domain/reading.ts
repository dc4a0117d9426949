import type { Library } from './content/library';
import { sortNewestFirst } from './records/timestamps';
import type { ReadingPosition, ReadMark, RecentView, RecordsUpdate } from './records/types';

const MAX_RECENT_VIEWS = 20;

export function hasReadMark(readMarks: ReadMark[], contentId: string): boolean {
  return readMarks.some(mark => mark.contentId === contentId);
}

export function toggleReadMark(contentId: string): RecordsUpdate {
  return (records, { now }) => {
    const readMarks = hasReadMark(records.readMarks, contentId)
      ? records.readMarks.filter(mark => mark.contentId !== contentId)
      : [...records.readMarks, { contentId, readAt: now }];
    return { ...records, readMarks };
  };
}

export function saveReadingPosition(contentId: string, offsetRatio: number): RecordsUpdate {
  return (records, { now }) => ({
    ...records,
    readingPositions: [
      { contentId, offsetRatio, savedAt: now },
      ...records.readingPositions.filter(position => position.contentId !== contentId),
    ],
  });
}

export function recordView(contentId: string): RecordsUpdate {
  return (records, { now }) => ({
    ...records,
    recentViews: limitRecentViews([
      { contentId, viewedAt: now },
      ...records.recentViews.filter(view => view.contentId !== contentId),
    ]),
  });
}

/** Returns the latest 20 views, newest first. */
export function limitRecentViews(views: RecentView[]): RecentView[] {
  return sortNewestFirst(views, view => view.viewedAt).slice(0, MAX_RECENT_VIEWS);
}

export function findLatestPosition(
  positions: ReadingPosition[],
  library: Library,
): ReadingPosition | undefined {
  return sortNewestFirst(positions, position => position.savedAt).find(position =>
    library.entriesById.has(position.contentId),
  );
}

/** Returns a finite ratio from 0 to 1, also during overscroll and for content that does not scroll. */
export function computeOffsetRatio(offset: number, scrollRange: number): number {
  return scrollRange > 0 ? Math.min(1, Math.max(0, offset / scrollRange)) : 0;
}
