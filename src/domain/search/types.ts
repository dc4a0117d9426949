import type { ContentEntry } from '../content/types';

/** `stop` words only frame a question. `person` words say who is affected, not what happened. */
export type WordRole = 'content' | 'person' | 'stop';

/** Lookup tables that the content build generates. Word keys come from `getWordKey`. */
export interface SearchTables {
  simplifiedByTraditional: ReadonlyMap<string, string>;
  /** The library's characters for each toneless pinyin syllable, most frequent first. */
  charactersBySyllable: ReadonlyMap<string, string>;
  homophonesByCharacter: ReadonlyMap<string, string>;
  rolesByWordKey: ReadonlyMap<string, WordRole>;
  /** Each value is a comma-separated list. */
  synonymsByWordKey: ReadonlyMap<string, string>;
}

/** The generated JSON form of SearchTables. */
export interface SearchTablesFile {
  /** Corresponds to `simplifiedCharacters` index by index. */
  traditionalCharacters: string;
  simplifiedCharacters: string;
  charactersBySyllable: Record<string, string>;
  rolesByWordKey: Record<string, WordRole>;
  synonymsByWordKey: Record<string, string>;
}

/** A half-open range of indexes. */
export interface Range {
  start: number;
  end: number;
}

/** One Han character or one Latin word, with its offsets in the text. */
export interface Token extends Range {
  text: string;
}

export interface WeightedToken extends Token {
  role: WordRole;
  weight: number;
}

/** A string to find in folded text. `word` also finds the other inflections of an English word. */
export interface Pattern {
  text: string;
  mode: 'substring' | 'word' | 'prefix';
}

/** The entries that contain a pattern. */
export interface Postings {
  entryIndexes: number[];
  /** The saturated BM25F term frequency of each entry, from 0 to 1. */
  frequencies: number[];
  idf: number;
}

/** A pattern that stands for the query's tokens from `start` to `end`. */
export interface QueryTerm extends Pattern, Range {
  postings: Postings;
  weight: number;
  /** True for weak evidence: one character of a longer query, or a guess at a misspelt word. */
  isWeak: boolean;
}

export interface ParsedQuery {
  text: string;
  tokens: WeightedToken[];
  /** True if the query tells what happened to someone, as opposed to naming a subject. */
  isNarrative: boolean;
  terms: QueryTerm[];
}

export interface SearchResult {
  entry: ContentEntry;
  /** The query's terms that occur in the entry. */
  terms: QueryTerm[];
}

export interface Hit extends SearchResult {
  entryIndex: number;
  score: number;
  /** The result of `getPhraseCoverage` for a leading hit, and 0 for any other. */
  phraseCoverage: number;
}
