import { createPattern, findMatches } from './findMatches';
import { getPhrases, type SearchIndex } from './searchIndex';
import { sumBy } from './sumBy';
import type { Hit, ParsedQuery, QueryTerm, WeightedToken } from './types';
import { containsIndex, createWeightedTokens } from './words';

const WEAK_TERM_COVERAGE = 0.5;

/** True if each of `tokens` is a stop word or has a term that is not weak. */
export function coversEveryWord(terms: QueryTerm[], tokens: WeightedToken[]): boolean {
  return tokens.every(
    (token, tokenIndex) =>
      token.role === 'stop' || terms.some(term => !term.isWeak && containsIndex(term, tokenIndex)),
  );
}

/** Returns the share of the query, without its stop words, that occurs in the hit's entry. */
export function getQueryCoverage({ tokens }: ParsedQuery, { terms }: Hit): number {
  const weights = tokens.map(token => (token.role === 'stop' ? 0 : token.weight));
  const totalWeight = sumBy(weights, weight => weight);
  const matchedWeight = sumBy(weights, (weight, tokenIndex) => {
    const coverages = terms
      .filter(term => containsIndex(term, tokenIndex))
      .map(term => (term.isWeak ? WEAK_TERM_COVERAGE : 1));
    return weight * Math.max(0, ...coverages);
  });
  return totalWeight === 0 ? 1 : matchedWeight / totalWeight;
}

/**
 * Returns the largest share of one of the hit's titles or keywords that the query has, in any order.
 * Person words and stop words count only beside another word, and prefixes do not count.
 */
export function getPhraseCoverage(index: SearchIndex, hit: Hit): number {
  const terms = hit.terms.filter(term => term.mode !== 'prefix');
  const coverages = getPhrases(index, hit.entryIndex).map(phrase => {
    const matches = terms.flatMap(term => findMatches(phrase, term));
    if (matches.length === 0) {
      return 0;
    }
    const tokens = createWeightedTokens(phrase, index.tables);
    const matchedTokens = tokens.filter(token =>
      matches.some(match => containsIndex(match, token.start)),
    );
    return matchedTokens.some(token => token.role === 'content')
      ? sumBy(matchedTokens, token => token.weight) / sumBy(tokens, token => token.weight)
      : 0;
  });
  return Math.max(...coverages);
}

/** True if the query contains one of the hit's titles or keywords verbatim. */
export function containsPhrase(index: SearchIndex, { text }: ParsedQuery, hit: Hit): boolean {
  return getPhrases(index, hit.entryIndex).some(
    phrase => text.includes(phrase) && findMatches(text, createPattern(phrase)).length > 0,
  );
}
