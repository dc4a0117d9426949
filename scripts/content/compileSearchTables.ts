import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';
import { foldText, getWordKey, splitTokens } from '@/domain/search/text';
import type { SearchTablesFile, WordRole } from '@/domain/search/types';
import type { SearchVocabulary } from './readSearchVocabulary';

const HAN_RUN_PATTERN = /[\u3400-\u9fff]+/g;
const FIRST_HAN_CODE = 0x3400;
const LAST_HAN_CODE = 0x9fff;

/** Builds the search tables. They hold only the characters of `simplifiedText` and `vocabulary`. */
export function compileSearchTables(
  simplifiedText: string,
  vocabulary: SearchVocabulary,
): SearchTablesFile {
  const hanRuns = (simplifiedText + JSON.stringify(vocabulary)).match(HAN_RUN_PATTERN) ?? [];
  const scriptTable = createScriptTable(new Set(hanRuns.join('')));
  const foldWord = (word: string): string => foldText(word, scriptTable);
  return {
    traditionalCharacters: [...scriptTable.keys()].join(''),
    simplifiedCharacters: [...scriptTable.values()].join(''),
    charactersBySyllable: createPinyinTable(hanRuns),
    rolesByWordKey: createRoleTable(vocabulary, foldWord),
    synonymsByWordKey: createSynonymTable(vocabulary, foldWord),
  };
}

/** Maps each Taiwan or Hong Kong character to its form in `simplifiedCharacters`. */
function createScriptTable(simplifiedCharacters: Set<string>): Map<string, string> {
  const converters = [Converter({ from: 'tw', to: 'cn' }), Converter({ from: 'hk', to: 'cn' })];
  const table = new Map<string, string>();
  for (let code = FIRST_HAN_CODE; code <= LAST_HAN_CODE; code++) {
    const character = String.fromCharCode(code);
    const simplified = converters
      .map(convert => convert(character))
      .find(converted => converted !== character && simplifiedCharacters.has(converted));
    if (simplified) {
      table.set(character, simplified);
    }
  }
  return table;
}

/** Reads each run in context, so a character is listed only under the readings that the library uses. */
function createPinyinTable(hanRuns: string[]): Record<string, string> {
  const countsBySyllable = new Map<string, Map<string, number>>();
  for (const run of new Set(hanRuns)) {
    pinyin(run, { toneType: 'none', type: 'array', v: true }).forEach((syllable, index) => {
      const counts = countsBySyllable.get(syllable) ?? new Map<string, number>();
      countsBySyllable.set(syllable, counts.set(run[index], (counts.get(run[index]) ?? 0) + 1));
    });
  }
  return Object.fromEntries(
    Array.from(countsBySyllable, ([syllable, counts]) => [
      syllable,
      [...counts]
        .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
        .map(([character]) => character)
        .join(''),
    ]),
  );
}

function createRoleTable(
  { stopWords, personWords }: SearchVocabulary,
  foldWord: (word: string) => string,
): Record<string, WordRole> {
  const createEntries = (words: string[], role: WordRole): [string, WordRole][] =>
    words.map(word => [getWordKey(splitTokens(foldWord(word))), role]);
  return Object.fromEntries([
    ...createEntries(stopWords, 'stop'),
    ...createEntries(personWords, 'person'),
  ]);
}

function createSynonymTable(
  { synonymRules }: SearchVocabulary,
  foldWord: (word: string) => string,
): Record<string, string> {
  const synonymsByWordKey = new Map<string, string[]>();
  for (const { queryWords, synonyms } of synonymRules) {
    for (const word of queryWords) {
      const wordKey = getWordKey(splitTokens(foldWord(word)));
      const earlierSynonyms = synonymsByWordKey.get(wordKey) ?? [];
      synonymsByWordKey.set(wordKey, [...earlierSynonyms, ...synonyms.map(foldWord)]);
    }
  }
  // The words of one rule get equal strings, which Hermes bytecode stores once.
  return Object.fromEntries(
    Array.from(synonymsByWordKey, ([wordKey, synonyms]) => [
      wordKey,
      [...new Set(synonyms)].join(),
    ]),
  );
}
