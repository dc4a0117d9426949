import type { ContentType } from '../content/types';
import { getPhraseCoverage } from './coverage';
import type { SearchIndex } from './searchIndex';
import type { Hit, ParsedQuery, QueryTerm } from './types';
import { isUrgentHelp } from './urgentHelp';
import { containsIndex } from './words';

/** Advice that a reader can act on comes before background reading. */
const TYPE_FACTORS: Record<ContentType, number> = {
  item: 1,
  scenario: 1.05,
  article: 0.85,
  term: 0.85,
};
/** Scales an entry that shares only a person word, such as "baby", with the query. */
const PERSON_ONLY_FACTORS = { urgentHelp: 0.35, other: 0.7 };
/** The relative gain of an entry when the query has one of its keywords in full. */
const PHRASE_BONUS = 0.4;
/** The fraction of a leading scenario's score that each of its matching items gains. */
const SCENARIO_BONUS = 0.15;
const LEADING_HIT_COUNT = 12;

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
        hitsByEntry.set(entryIndex, { entry, entryIndex, score, phraseCoverage: 0, terms: [term] });
      }
    }
  }
  const contentTerms = new Set(query.terms.filter(term => isContentTerm(query, term)));
  const hits = [...hitsByEntry.values()];
  for (const hit of hits) {
    if (!hit.terms.some(term => contentTerms.has(term))) {
      hit.score *= PERSON_ONLY_FACTORS[isUrgentHelp(hit.entry) ? 'urgentHelp' : 'other'];
    }
  }
  const leadingHits = sortByScore(hits).slice(0, LEADING_HIT_COUNT);
  for (const hit of leadingHits) {
    hit.phraseCoverage = getPhraseCoverage(index, hit);
    hit.score *= 1 + PHRASE_BONUS * hit.phraseCoverage ** 2;
  }
  addScenarioBonuses(sortByScore(leadingHits));
  return sortByScore(hits);
}

/**
 * Returns the BM25F score of each entry. A token counts once, through its best term, so synonyms
 * and overlapping n-grams do not add up. The score is scaled by the fraction of the query that matched.
 */
function computeScores({ entries }: SearchIndex, { tokens, terms }: ParsedQuery): Float64Array {
  const scores = new Float64Array(entries.length);
  const matchedWeights = new Float64Array(entries.length);
  let totalWeight = 0;
  const tokenScores = new Float64Array(entries.length);
  tokens.forEach((token, tokenIndex) => {
    tokenScores.fill(0);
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

function isContentTerm({ tokens }: ParsedQuery, { start, end }: QueryTerm): boolean {
  return tokens.slice(start, end).some(token => token.role === 'content');
}

/** Adds to each item in `sortedHits` a fraction of the score of the best scenario there that links it. */
function addScenarioBonuses(sortedHits: Hit[]): void {
  for (const hit of sortedHits) {
    const scenario = sortedHits.find(
      ({ entry }) => entry.type === 'scenario' && entry.itemIds.includes(hit.entry.id),
    );
    hit.score += (scenario?.score ?? 0) * SCENARIO_BONUS;
  }
}

function sortByScore(hits: Hit[]): Hit[] {
  return hits.sort((first, second) => second.score - first.score);
}
