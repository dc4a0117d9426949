import { findAction } from '../actions/queries';
import type { AdviceItem, Article, OrdinaryScenario } from '../content/types';
import { hasReadMark } from '../reading';
import type { PersonalRecords } from '../records/types';
import type { ItemCounts, ProgressBlock } from './types';

/** In code points. */
const MAX_EXCERPT_LENGTH = 80;

export type ProgressRecords = Pick<PersonalRecords, 'actionEntries' | 'readMarks'>;

export function createProgressBlock(
  entry: AdviceItem | Article | OrdinaryScenario,
  records: ProgressRecords,
): ProgressBlock {
  const isRead = hasReadMark(records.readMarks, entry.id);
  switch (entry.type) {
    case 'item': {
      const action = findAction(records.actionEntries, entry.id);
      return action
        ? { type: 'progress', status: action.status, noteExcerpt: createExcerpt(action.note) }
        : { type: 'progress', status: isRead ? 'read' : 'unlisted' };
    }
    case 'article':
      return {
        type: 'progress',
        status: isRead ? 'read' : 'unread',
        itemCounts: countItems(entry.itemIds, records),
      };
    case 'scenario':
      return { type: 'progress', itemCounts: countItems(entry.itemIds, records) };
  }
}

function countItems(itemIds: string[], records: ProgressRecords): ItemCounts {
  const doneIds = itemIds.filter(
    itemId => findAction(records.actionEntries, itemId)?.status === 'done',
  );
  return { doneCount: doneIds.length, totalCount: itemIds.length };
}

/** Collapses line breaks too, which bounds the height of the excerpt. */
function createExcerpt(note: string): string {
  const codePoints = Array.from(note.trim().replace(/\s+/g, ' '));
  const excerpt = codePoints.slice(0, MAX_EXCERPT_LENGTH).join('');
  return codePoints.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
