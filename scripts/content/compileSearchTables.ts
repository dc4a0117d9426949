import { Converter } from 'opencc-js';
import { pinyin } from 'pinyin-pro';
import { foldText, getWordKey, splitTokens } from '@/domain/search/text';
import type { SearchTablesFile, WordRole } from '@/domain/search/types';
import { convertToTraditional } from './convertToTraditional';
import type { SearchVocabulary, SynonymRule } from './readSearchVocabulary';

const HAN_RUN_PATTERN = /[\u3400-\u9fff]+/g;
const HAN_BIGRAM_PATTERN = /(?=([\u3400-\u9fff]{2}))/g;
const FIRST_HAN_CODE = 0x3400;
const LAST_HAN_CODE = 0x9fff;
/** Variants that traditional-overrides.yaml merges and OpenCC does not: 账 and 帐 both become 帳. */
const OVERRIDE_VARIANTS = { 帐: '账', 萤: '荧', 黏: '粘', 瞇: '眯' };
/** 像 replaces 象 only in 想像, and both characters are frequent in unrelated words. */
const UNFOLDED_CHARACTERS = new Set(['像']);

/** Builds the search tables. They hold only the characters of `simplifiedText` and `vocabulary`. */
export function compileSearchTables(
  simplifiedText: string,
  vocabulary: SearchVocabulary,
): SearchTablesFile {
  const hanRuns = (simplifiedText + JSON.stringify(vocabulary)).match(HAN_RUN_PATTERN) ?? [];
  const scriptTable = createScriptTable(hanRuns.join(' '));
  const foldWord = (word: string): string => foldText(word, scriptTable);
  return {
    traditionalCharacters: [...scriptTable.keys()].join(''),
    simplifiedCharacters: [...scriptTable.values()].join(''),
    charactersBySyllable: createPinyinTable(hanRuns),
    rolesByWordKey: createRoleTable(vocabulary, foldWord),
    synonymsByWordKey: createSynonymTable(
      [
        ...vocabulary.synonymRules.map(rule => ({
          ...rule,
          synonyms: rule.synonyms.map(foldWord),
        })),
        ...createVariantRules(simplifiedText, scriptTable),
      ],
      foldWord,
    ),
  };
}

/** Returns a table under which `simplifiedText` and its Traditional conversion fold to equal text. */
function createScriptTable(simplifiedText: string): Map<string, string> {
  const characterTable = createCharacterTable(
    new Set([...simplifiedText, ...Object.keys(OVERRIDE_VARIANTS)]),
  );
  const variantTable = new Map([
    ...findPhraseVariants(simplifiedText, characterTable),
    ...Object.entries(OVERRIDE_VARIANTS),
  ]);
  return new Map(
    [...characterTable, ...variantTable].map(([character, simplified]) => [
      character,
      variantTable.get(simplified) ?? simplified,
    ]),
  );
}

/** Aligns `simplifiedText` with its conversion to find pairs that exist only in phrases: 甦 in 復甦. */
function findPhraseVariants(
  simplifiedText: string,
  characterTable: Map<string, string>,
): Map<string, string> {
  const foldedSimplified = foldText(simplifiedText, characterTable);
  const foldedTraditional = foldText(convertToTraditional(simplifiedText, []), characterTable);
  const table = new Map<string, string>();
  Array.from(foldedTraditional).forEach((character, index) => {
    if (character !== foldedSimplified[index] && !UNFOLDED_CHARACTERS.has(character)) {
      table.set(character, foldedSimplified[index]);
    }
  });
  return table;
}

/** Maps each Taiwan or Hong Kong character to its form in `simplifiedCharacters`. */
function createCharacterTable(simplifiedCharacters: Set<string>): Map<string, string> {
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

/**
 * Queries are always folded, but Simplified text is indexed as written. Each of its bigrams that
 * `scriptTable` changes therefore becomes a synonym of the folded form: 账篷 finds 帐篷.
 */
function createVariantRules(
  simplifiedText: string,
  scriptTable: Map<string, string>,
): SynonymRule[] {
  const bigrams = new Set(
    Array.from(simplifiedText.matchAll(HAN_BIGRAM_PATTERN), match => match[1]),
  );
  return [...bigrams]
    .filter(bigram => foldText(bigram, scriptTable) !== bigram)
    .map(bigram => ({ queryWords: [bigram], synonyms: [bigram] }));
}

function createSynonymTable(
  synonymRules: SynonymRule[],
  foldWord: (word: string) => string,
): Record<string, string> {
  const synonymsByWordKey = new Map<string, string[]>();
  for (const { queryWords, synonyms } of synonymRules) {
    for (const word of queryWords) {
      const wordKey = getWordKey(splitTokens(foldWord(word)));
      const earlierSynonyms = synonymsByWordKey.get(wordKey) ?? [];
      synonymsByWordKey.set(wordKey, [...earlierSynonyms, ...synonyms]);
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
