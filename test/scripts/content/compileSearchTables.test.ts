/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { loadSearchIndex, loadSearchTables } from '@/content/loadSearchIndex';
import type { Language } from '@/domain/content/types';
import { createSearchTables } from '@/domain/search/tables';
import { foldText } from '@/domain/search/text';
import type { SearchTables } from '@/domain/search/types';
import { compileSearchTables } from '../../../scripts/content/compileSearchTables';
import { searchIds } from '../../domain/search/fixtures';

function compileTables(simplifiedText: string): SearchTables {
  return createSearchTables(
    compileSearchTables(simplifiedText, { stopWords: [], personWords: [], synonymRules: [] }),
  );
}

function readFoldedHanRuns(language: Language): string[] {
  const json = readFileSync(`src/content/${language}.json`, 'utf8');
  return (
    foldText(json, loadSearchTables().simplifiedByTraditional).match(/[\u3400-\u9fff]+/g) ?? []
  );
}

function findResultIds(language: Language, query: string): string[] {
  return searchIds(loadSearchIndex(language), query);
}

test.each([
  ['心肺復甦', '心肺复苏'],
  ['反覆', '反复'],
  ['藉口', '借口'],
  ['瞭解', '了解'],
  ['暱稱', '昵称'],
  ['轉帳', '转账'],
  ['转帐', '转账'],
  ['黏貼', '粘贴'],
  ['瞇眼', '眯眼'],
  ['萤光', '荧光'],
  ['螢光', '荧光'],
])('folds %s to %s', (variant, expected) => {
  expect(foldText(variant, compileTables(expected).simplifiedByTraditional)).toBe(expected);
});

test('keeps 像 distinct from 象', () => {
  expect(foldText('攝像', compileTables('想象，摄像').simplifiedByTraditional)).toBe('摄像');
});

test('makes a Simplified bigram a synonym of its folded form', () => {
  expect([...compileTables('帐篷，转账').synonymsByWordKey]).toEqual([['账篷', '帐篷']]);
});

test('the zh-Hans and zh-Hant libraries fold to the same Han text', () => {
  const simplifiedRuns = readFoldedHanRuns('zh-Hans');
  const traditionalRuns = readFoldedHanRuns('zh-Hant').map(run => run.replaceAll('想像', '想象'));

  expect(traditionalRuns).toHaveLength(simplifiedRuns.length);
  expect(traditionalRuns.filter((run, index) => run !== simplifiedRuns[index])).toEqual([]);
});

describe.each<Language>(['zh-Hans', 'zh-Hant'])('in %s', language => {
  test('心肺復甦 finds what 心肺复苏 finds', () => {
    const resultIds = findResultIds(language, '心肺復甦');

    expect(resultIds[0]).toBe('scenario-cardiac-arrest');
    expect(resultIds).toEqual(findResultIds(language, '心肺复苏'));
  });

  test.each(['翻来覆去', '翻來覆去'])('%s finds its entry although 覆 is folded', query => {
    expect(findResultIds(language, query)).toContain('scenario-cannot-sleep');
  });
});
