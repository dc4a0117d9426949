import { loadContent } from '@/content/loadContent';
import { computeFnv1aHash, getDailyPick } from '@/domain/dailyPick';
import { library } from '../fixtures/content';

const DATES = Array.from({ length: 3650 }, (_, dayIndex) => new Date(2027, 0, 1 + dayIndex));
const getPickIds = language => DATES.map(date => getDailyPick(loadContent(language), date).id);

test.each([
  ['', 0x811c9dc5],
  ['a', 0xe40c292c],
  ['foobar', 0xbf9cf968],
])('the FNV-1a hash of %j is %i', (text, expectedHash) => {
  expect(computeFnv1aHash(text)).toBe(expectedHash);
});

test.each(['00:00', '23:59'])(
  'at %s local time the pick is at the hash of that date modulo 669',
  time => {
    expect(getDailyPick(library, new Date(`2027-01-08T${time}`))).toBe(
      library.items[computeFnv1aHash('2027-01-08') % 669],
    );
  },
);

test('no pick in ten years is linked from an emergency', () => {
  const emergencyItemIds = library.emergencies.flatMap(emergency => emergency.itemIds);

  expect(getPickIds('en').filter(id => emergencyItemIds.includes(id))).toEqual([]);
});

test('no item is picked more than 20 times in ten years', () => {
  const pickIds = getPickIds('en');

  const pickCounts = library.items.map(item => pickIds.filter(id => id === item.id).length);

  expect(Math.max(...pickCounts)).toBeLessThanOrEqual(20);
});

test.each(['zh-Hans', 'zh-Hant'])('the picks in %s are the English ones', language => {
  expect(getPickIds(language)).toEqual(getPickIds('en'));
});
