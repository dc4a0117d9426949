import { stemmer } from 'stemmer';
import { getCached } from './getCached';
import type { Token } from './types';

const MAX_QUERY_LENGTH = 200;

const HAN_PATTERN = /[\u3400-\u9fff]/g;
/** One Han character, or one Latin word with its negative contraction. */
const TOKEN_PATTERN = /[\u3400-\u9fff]|[a-z0-9]+(?:'t\b)?/g;

/** True if `word`, which consists of tokens, starts with a Han character. */
export function isHan(word: string): boolean {
  return word >= '\u3400';
}

/** Returns `text` in lower case and Simplified characters. Offsets into the library's text stay valid. */
export function foldText(
  text: string,
  simplifiedByTraditional: ReadonlyMap<string, string>,
): string {
  return text
    .toLowerCase()
    .replace(HAN_PATTERN, character => simplifiedByTraditional.get(character) ?? character);
}

/** Truncates `query` to MAX_QUERY_LENGTH code points, replaces full-width forms and folds it. */
export function normalizeQuery(
  query: string,
  simplifiedByTraditional: ReadonlyMap<string, string>,
): string {
  const truncatedQuery = Array.from(query).slice(0, MAX_QUERY_LENGTH).join('');
  return foldText(truncatedQuery.normalize('NFKC').replaceAll('’', "'"), simplifiedByTraditional);
}

/** Splits `foldedText` into Han characters and Latin words. Every other character is a separator. */
export function splitTokens(foldedText: string): Token[] {
  return Array.from(foldedText.matchAll(TOKEN_PATTERN), match => ({
    text: match[0],
    start: match.index,
    end: match.index + match[0].length,
  }));
}

const stemsByWord = new Map<string, string>();

/** Keeps a word whose stem would be one letter: the stemmer reads "aed" as the past tense of "a". */
export function getStem(word: string): string {
  const stem = getCached(stemsByWord, word, stemmer);
  return stem.length > 1 ? stem : word;
}

/** Returns the key of a word or phrase in SearchTables, which is the same for all its inflections. */
export function getWordKey(tokens: Token[]): string {
  return tokens.map(({ text }) => (isHan(text) ? text : `${getStem(text)} `)).join('');
}
