import { isEmergency } from '../content/library';
import type { ContentType } from '../content/types';
import type { SearchIndex } from './searchIndex';
import type { Hit, ParsedQuery } from './types';
import { containsIndex } from './words';

/** Advice that a reader can act on comes before background reading. */
const TYPE_FACTORS: Record<ContentType, number> = {
  item: 1,
  scenario: 1.05,
  article: 0.85,
  term: 0.85,
};
/** Scales an emergency that shares only a person word, such as "baby", with the query. */
const PERSON_ONLY_FACTOR = 0.5;
/** The share of a leading scenario's score that each of its matching items gains. */
const SCENARIO_SHARE = 0.15;
const LEADING_HIT_COUNT = 24;

/** Returns every entry that contains one of the query's terms, best first. */
export function rankEntries(index: SearchIndex, query: ParsedQuery): Hit[] {
  const scores = computeScores(index, query);
  const hitsByEntry = new Map<number, Hit>();
  for (const term of query.terms) {
    for (const entryIndex of term.postings.entryIndexes) {
      const hit = hitsByEntry.get(entryIndex);
      if (hit) {
        hit.terms.push(term);
      } else {
        const entry = index.entries[entryIndex];
        const score = scores[entryIndex] * TYPE_FACTORS[entry.type];
        hitsByEntry.set(entryIndex, { entry, entryIndex, score, terms: [term] });
      }
    }
  }
  const hits = [...hitsByEntry.values()];
  for (const hit of hits) {
    if (isEmergency(hit.entry) && !hasContentTerm(query, hit)) {
      hit.score *= PERSON_ONLY_FACTOR;
    }
  }
  addScenarioShares(sortByScore(hits));
  return sortByScore(hits);
}

/**
 * Returns the BM25F score of each entry. A token counts once, through its best term, so synonyms
 * and overlapping n-grams do not add up. The score is scaled by the share of the query that matched.
 */
function computeScores({ entries }: SearchIndex, { tokens, terms }: ParsedQuery): Float64Array {
  const scores = new Float64Array(entries.length);
  const matchedWeights = new Float64Array(entries.length);
  let totalWeight = 0;
  tokens.forEach((token, tokenIndex) => {
    const tokenScores = new Float64Array(entries.length);
    const tokenTerms = terms
      .filter(term => containsIndex(term, tokenIndex))
      .sort((first, second) => second.weight - first.weight);
    totalWeight += token.weight * (tokenTerms.at(0)?.weight ?? 0);
    for (const term of tokenTerms) {
      const weight = token.weight * term.weight;
      const { entryIndexes, frequencies } = term.postings;
      entryIndexes.forEach((entryIndex, postingIndex) => {
        const gain = weight * frequencies[postingIndex] - tokenScores[entryIndex];
        if (tokenScores[entryIndex] === 0) {
          matchedWeights[entryIndex] += weight;
        }
        if (gain > 0) {
          tokenScores[entryIndex] += gain;
          scores[entryIndex] += gain;
        }
      });
    }
  });
  return scores.map(
    (score, entryIndex) => score * Math.sqrt(matchedWeights[entryIndex] / totalWeight),
  );
}

function hasContentTerm({ tokens }: ParsedQuery, { terms }: Hit): boolean {
  return terms.some(({ start, end }) =>
    tokens.slice(start, end).some(token => token.role === 'content'),
  );
}

/** Raises the items of the scenarios that lead `sortedHits`. An item gains from its best scenario. */
function addScenarioShares(sortedHits: Hit[]): void {
  const sharesByItemId = new Map<string, number>();
  for (const { entry, score } of sortedHits.slice(0, LEADING_HIT_COUNT).reverse()) {
    if (entry.type === 'scenario') {
      entry.itemIds.forEach(itemId => sharesByItemId.set(itemId, score * SCENARIO_SHARE));
    }
  }
  for (const hit of sortedHits.slice(0, LEADING_HIT_COUNT)) {
    hit.score += sharesByItemId.get(hit.entry.id) ?? 0;
  }
}

function sortByScore(hits: Hit[]): Hit[] {
  return hits.sort((first, second) => second.score - first.score);
}
