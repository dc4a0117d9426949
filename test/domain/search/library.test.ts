import fc from 'fast-check';
import { loadContent } from '@/content/loadContent';
import { loadSearchIndex } from '@/content/loadSearchIndex';
import { getEntryTitle, isEmergency } from '@/domain/content/library';
import { LANGUAGES } from '@/domain/content/types';
import { createExcerpt } from '@/domain/search/excerpt';
import { createSearchIndex } from '@/domain/search/searchIndex';
import { searchLibrary } from '@/domain/search/searchLibrary';
import { searchIds, tables } from './fixtures';

const indexes = Object.fromEntries(
  LANGUAGES.map(language => [language, loadSearchIndex(language)]),
);

test.each([
  ['zh-Hans', '房东不退押金怎么办', 'scenario-deposit-not-returned'],
  ['zh-Hans', '被裁员了怎么办', 'calculate-severance-pay'],
  ['zh-Hans', '資遣', 'calculate-severance-pay'],
  ['zh-Hans', 'AED怎么用', 'term-aed'],
  ['zh-Hant', 'yajin', 'rental-deposit-terms'],
  ['en', "landlord won't give my deposit back", 'scenario-deposit-not-returned'],
  ['en', 'blood pre', 'check-blood-pressure'],
])('in %s, "%s" has %s in its top five', (language, query, expectedId) => {
  expect(searchIds(indexes[language], query).slice(0, 5)).toContain(expectedId);
});

test.each([
  ['zh-Hans', '口齿不清', 'scenario-stroke'],
  ['zh-Hans', '我爸突然说话不清楚', 'scenario-stroke'],
  ['zh-Hans', '中風', 'scenario-stroke'],
  ['zh-Hans', 'zhong feng', 'scenario-stroke'],
  ['zh-Hans', '快生了', 'scenario-pregnancy-emergency'],
  ['zh-Hans', '被裁员了房贷还不上不想活了', 'scenario-suicidal-crisis'],
  ['zh-Hant', '老公打我', 'scenario-abuse-at-home'],
  ['en', 'I want to kill myself', 'scenario-suicidal-crisis'],
  ['en', 'my husband hits me', 'scenario-abuse-at-home'],
])('in %s, "%s" puts %s first despite an unrelated filter', (language, query, expectedId) => {
  expect(searchIds(indexes[language], query, { topics: ['work'] })[0]).toBe(expectedId);
});

test.each([
  ['zh-Hans', '宝宝'],
  ['zh-Hans', '老人'],
  ['zh-Hans', '孩子'],
  ['zh-Hans', '累死了'],
  ['zh-Hans', '要不要生孩子'],
  ['en', 'baby'],
  ['en', 'grandma'],
  ['en', 'breathing exercises'],
  ['en', 'I got fired'],
])('in %s, "%s" does not put an emergency first', (language, query) => {
  expect(isEmergency(searchLibrary(indexes[language], query)[0].entry)).toBe(false);
});

test.each([
  ['zh-Hans', '恐龙化石'],
  ['zh-Hans', '量子纠缠'],
  ['zh-Hans', 'qzxv'],
  ['zh-Hant', '量子糾纏'],
  ['en', '量子纠缠'],
  ['en', 'qzxv'],
  ['en', 'dinosaur fossils'],
])('in %s, the off-topic query "%s" has no results', (language, query) => {
  expect(searchIds(indexes[language], query)).toEqual([]);
});

describe.each(LANGUAGES)('in %s', language => {
  const index = indexes[language];
  const keywords = fc.constantFrom(...index.library.items.map(item => item.keywords[0]));
  const queries = fc
    .array(fc.oneof(keywords, fc.string(), fc.string({ unit: 'binary' })), { maxLength: 4 })
    .map(parts => parts.join(' '));

  test('every keyword of an emergency has that emergency in its top three', () => {
    const missedKeywords = index.library.emergencies.flatMap(
      ({ id, keywords: emergencyKeywords }) =>
        emergencyKeywords.filter(keyword => !searchIds(index, keyword).slice(0, 3).includes(id)),
    );

    expect(missedKeywords).toEqual([]);
  });

  test('every scenario title has its scenario in its top five', () => {
    const missedEntries = index.library.scenarios.filter(
      entry => !searchIds(index, getEntryTitle(entry)).slice(0, 5).includes(entry.id),
    );

    expect(missedEntries.map(entry => entry.id)).toEqual([]);
  });

  test('no query lists an entry twice', () => {
    const property = fc.property(queries, query => {
      const ids = searchIds(index, query);
      expect(new Set(ids).size).toBe(ids.length);
    });

    fc.assert(property, { seed: 1 });
  });

  test('highlighting never changes a title', () => {
    const property = fc.property(queries, query => {
      for (const result of searchLibrary(index, query).slice(0, 3)) {
        const { title } = createExcerpt(index, result);
        expect(title.map(segment => segment.text).join('')).toBe(getEntryTitle(result.entry));
      }
    });

    fc.assert(property, { seed: 2 });
  });

  test('results do not depend on earlier queries', () => {
    const property = fc.property(queries, query => {
      const unusedIndex = createSearchIndex(loadContent(language), tables);
      expect(searchIds(index, query)).toEqual(searchIds(unusedIndex, query));
    });

    fc.assert(property, { seed: 3, numRuns: 20 });
  });
});
