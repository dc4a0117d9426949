import type { Library } from '../content/library';
import type { ContentEntry } from '../content/types';
import { getBodyText, getKeywords, getTitles } from './entryText';
import { findMatches } from './findMatches';
import { getCached } from './getCached';
import { foldText } from './text';
import type { Pattern, Postings, SearchTables, WeightedToken } from './types';
import { createWeightedTokens } from './words';

/** A title is also a phrase, so it gets the sum of both weights. */
const FIELD_WEIGHTS = { titles: 0.5, phrases: 1, bodies: 0.25 };
/** BM25's b parameter. */
const LENGTH_NORMALIZATION = 0.5;
const IDF_SMOOTHING = 5;

/** One field of all entries as a single folded string, so that one scan finds a pattern. */
interface Field {
  text: string;
  /** Entry `i` occupies `offsets[i]` to `offsets[i + 1]`, including a final line feed. */
  offsets: number[];
  weight: number;
}

/** The fields to search: every field, or only titles and keywords. */
export type Scope = 'all' | 'phrases';

export interface SearchIndex {
  library: Library;
  tables: SearchTables;
  entries: ContentEntry[];
  titles: Field;
  /** Titles and keywords, one on each line. */
  phrases: Field;
  bodies: Field;
  postingsCache: Map<string, Postings>;
  vocabularyCache: Map<string, string[]>;
  /** By entry index. */
  phrasesCache: Record<number, string[]>;
  phraseTokensCache: Map<string, WeightedToken[]>;
}

/** Only folds the library's text. The postings of a pattern are computed on first use. */
export function createSearchIndex(library: Library, tables: SearchTables): SearchIndex {
  const entries = [...library.entriesById.values()];

  function createField(weight: number, getText: (entry: ContentEntry) => string): Field {
    const texts = entries.map(getText);
    const offsets = [0];
    texts.forEach((text, entryIndex) => offsets.push(offsets[entryIndex] + text.length + 1));
    return { text: foldLibraryText({ library, tables }, texts.join('\n')), offsets, weight };
  }

  return {
    library,
    tables,
    entries,
    titles: createField(FIELD_WEIGHTS.titles, entry => getTitles(entry).join('\n')),
    phrases: createField(FIELD_WEIGHTS.phrases, entry =>
      getTitles(entry).concat(getKeywords(entry)).join('\n'),
    ),
    bodies: createField(FIELD_WEIGHTS.bodies, getBodyText),
    postingsCache: new Map(),
    vocabularyCache: new Map(),
    phrasesCache: {},
    phraseTokensCache: new Map(),
  };
}

/** Returns the library's `text` as it is indexed: in lower case, and in Simplified if it is zh-Hant. */
export function foldLibraryText(
  { library, tables }: Pick<SearchIndex, 'library' | 'tables'>,
  text: string,
): string {
  return library.language === 'zh-Hant'
    ? foldText(text, tables.simplifiedByTraditional)
    : text.toLowerCase();
}

export function getPostings(index: SearchIndex, pattern: Pattern, scope: Scope): Postings {
  return getCached(index.postingsCache, `${scope}:${pattern.mode}:${pattern.text}`, () => {
    const frequenciesByEntry = new Map<number, number>();
    addFrequencies(frequenciesByEntry, index.titles, pattern);
    addFrequencies(frequenciesByEntry, index.phrases, pattern);
    if (scope === 'all') {
      addFrequencies(frequenciesByEntry, index.bodies, pattern);
    }
    return {
      entryIndexes: [...frequenciesByEntry.keys()],
      frequencies: [...frequenciesByEntry.values()].map(frequency => frequency / (frequency + 1)),
      idf: Math.log(1 + index.entries.length / (frequenciesByEntry.size + IDF_SMOOTHING)),
    };
  });
}

/** Returns the folded titles and keywords of one entry. */
export function getPhrases({ phrases, phrasesCache }: SearchIndex, entryIndex: number): string[] {
  const { text, offsets } = phrases;
  phrasesCache[entryIndex] ??= text
    .slice(offsets[entryIndex], offsets[entryIndex + 1] - 1)
    .split('\n');
  return phrasesCache[entryIndex];
}

export function getPhraseTokens(index: SearchIndex, phrase: string): WeightedToken[] {
  return getCached(index.phraseTokensCache, phrase, () =>
    createWeightedTokens(phrase, index.tables),
  );
}

/** Returns the distinct matches of `regExpSource` in titles and keywords, most frequent first. */
export function findVocabulary(index: SearchIndex, regExpSource: string): string[] {
  return getCached(index.vocabularyCache, regExpSource, () => {
    const counts = new Map<string, number>();
    for (const word of index.phrases.text.match(new RegExp(regExpSource, 'g')) ?? []) {
      counts.set(word, (counts.get(word) ?? 0) + 1);
    }
    return [...counts].sort((first, second) => second[1] - first[1]).map(pair => pair[0]);
  });
}

function addFrequencies(
  frequenciesByEntry: Map<number, number>,
  { text, offsets, weight }: Field,
  pattern: Pattern,
): void {
  const averageLength = text.length / (offsets.length - 1);
  let entryIndex = 0;
  for (const { start } of findMatches(text, pattern)) {
    while (offsets[entryIndex + 1] <= start) {
      entryIndex++;
    }
    const lengthRatio = (offsets[entryIndex + 1] - offsets[entryIndex]) / averageLength;
    const frequency = weight / (1 + LENGTH_NORMALIZATION * (lengthRatio - 1));
    frequenciesByEntry.set(entryIndex, (frequenciesByEntry.get(entryIndex) ?? 0) + frequency);
  }
}
