import { sumBy } from '../sumBy';
import { createMatchMask, createPattern, findMatches } from './findMatches';
import { getPhrases, getPhraseTokens, type SearchIndex } from './searchIndex';
import type { Hit, ParsedQuery, QueryTerm, WeightedToken } from './types';
import { containsIndex } from './words';

const WEAK_TERM_COVERAGE = 0.5;
/** No entry has every word of a long sentence, so this much of one counts as all of it. */
const MAX_QUERY_WEIGHT = 3;

/** True if each of `tokens` is a stop word or has a term that is not weak. */
export function coversEveryWord(terms: QueryTerm[], tokens: WeightedToken[]): boolean {
  return tokens.every(
    (token, tokenIndex) =>
      token.role === 'stop' || terms.some(term => !term.isWeak && containsIndex(term, tokenIndex)),
  );
}

/** Returns the fraction of the query, without its stop words, that occurs in the hit's entry. */
export function getQueryCoverage({ tokens }: ParsedQuery, { terms }: Hit): number {
  const weights = tokens.map(token => (token.role === 'stop' ? 0 : token.weight));
  const totalWeight = sumBy(weights, weight => weight);
  const matchedWeight = sumBy(weights, (weight, tokenIndex) => {
    const coverages = terms
      .filter(term => containsIndex(term, tokenIndex))
      .map(term => (term.isWeak ? WEAK_TERM_COVERAGE : 1));
    return weight * Math.max(0, ...coverages);
  });
  return totalWeight === 0
    ? 1
    : Math.min(1, matchedWeight / Math.min(totalWeight, MAX_QUERY_WEIGHT));
}

/**
 * Returns the largest fraction of one of the hit's titles or keywords that the query has, in any order.
 * Person words and stop words count only beside another word, and prefixes do not count.
 */
export function getPhraseCoverage(index: SearchIndex, hit: Hit): number {
  const phrases = getPhrases(index, hit.entryIndex);
  const text = phrases.join('\n');
  const matchMask = createMatchMask(
    text,
    hit.terms.filter(term => term.mode !== 'prefix'),
  );
  let bestCoverage = 0;
  let offset = 0;
  for (const phrase of phrases) {
    const phraseMask = matchMask.slice(offset, offset + phrase.length);
    offset += phrase.length + 1;
    if (!phraseMask.includes(true)) {
      continue;
    }
    const tokens = getPhraseTokens(index, phrase);
    const matchedTokens = tokens.filter(token => phraseMask[token.start]);
    if (matchedTokens.some(token => token.role === 'content')) {
      const coverage =
        sumBy(matchedTokens, token => token.weight) / sumBy(tokens, token => token.weight);
      bestCoverage = Math.max(bestCoverage, coverage);
    }
  }
  return bestCoverage;
}

/** True if the query contains one of the hit's titles or keywords verbatim. */
export function containsPhrase(index: SearchIndex, { text }: ParsedQuery, hit: Hit): boolean {
  return getPhrases(index, hit.entryIndex).some(
    phrase => text.includes(phrase) && findMatches(text, createPattern(phrase)).length > 0,
  );
}
