import { computeOffsetRatio, recordView } from '@/domain/reading';
import { buildRecords, NOW, YESTERDAY } from '../fixtures/records';

const RECORDS = buildRecords({
  recentViews: Array.from({ length: 20 }, (_, index) => ({
    contentId: `item-${index}`,
    viewedAt: YESTERDAY,
  })),
});
const getViewedIds = contentId =>
  recordView(contentId)(RECORDS, { now: NOW }).recentViews.map(view => view.contentId);

test('a 21st view drops the oldest', () => {
  const viewedIds = getViewedIds('new');

  expect([viewedIds[0], viewedIds.at(-1), viewedIds.length]).toEqual(['new', 'item-18', 20]);
});

test('viewing an entry again moves it to the front', () => {
  expect(getViewedIds('item-1').slice(0, 3)).toEqual(['item-1', 'item-0', 'item-2']);
});

test.each([
  [250, 1000, 0.25],
  [-40, 1000, 0],
  [1040, 1000, 1],
  [0, 0, 0],
  [10, -200, 0],
])('offset %d in a scroll range of %d is ratio %d', (offset, scrollRange, expectedRatio) => {
  expect(computeOffsetRatio(offset, scrollRange)).toBe(expectedRatio);
});
