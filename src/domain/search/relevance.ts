import { coversEveryWord, getPhraseCoverage, getQueryCoverage } from './coverage';
import type { SearchIndex } from './searchIndex';
import { sumBy } from './sumBy';
import type { Hit, ParsedQuery, QueryTerm } from './types';

/** The share of the best score that a partial match needs. */
const MIN_SCORE_RATIO = 0.35;
const LEADING_HIT_COUNT = 5;
const MIN_CONFIDENCE = 5.5;
/** An account of something that happened is rarely off-topic, and rejecting one costs more. */
const MIN_NARRATIVE_CONFIDENCE = 1.2;
const NARRATIVE_PATTERN = /[我他她了被]|\b(?:i|my|he|his|she|her)\b/;
/** A term is a subject if its frequency is high in enough entries, by count and by share. */
const SUBJECT_MINIMUMS = { frequency: 0.7, entryCount: 3, entryShare: 0.15, queryCoverage: 0.5 };

/** Returns the `sortedHits` that have every word, and the best partial ones if the query is on-topic. */
export function selectRelevantHits(
  index: SearchIndex,
  query: ParsedQuery,
  sortedHits: Hit[],
): Hit[] {
  const minScore =
    sortedHits.length > 0 && isOnTopic(index, query, sortedHits.slice(0, LEADING_HIT_COUNT))
      ? sortedHits[0].score * MIN_SCORE_RATIO
      : Infinity;
  return sortedHits.filter(
    hit => hit.score >= minScore || coversEveryWord(hit.terms, query.tokens),
  );
}

/** An on-topic query names a subject, or has strong hits that match most of it and of a keyword. */
function isOnTopic(index: SearchIndex, query: ParsedQuery, leadingHits: Hit[]): boolean {
  const queryCoverage = Math.max(...leadingHits.map(hit => getQueryCoverage(query, hit)));
  if (queryCoverage >= SUBJECT_MINIMUMS.queryCoverage && query.terms.some(isSubject)) {
    return true;
  }
  const confidence = sumBy(leadingHits, hit => hit.score) * queryCoverage ** 2;
  const minConfidence = isNarrative(query) ? MIN_NARRATIVE_CONFIDENCE : MIN_CONFIDENCE;
  const getKeywordFactor = (hit: Hit): number => 1 + 2 * getPhraseCoverage(index, hit) ** 2;
  return (
    confidence >= minConfidence ||
    leadingHits.some(hit => confidence * getKeywordFactor(hit) >= minConfidence)
  );
}

function isSubject({ isWeak, postings: { frequencies } }: QueryTerm): boolean {
  const entryCount = frequencies.filter(
    frequency => frequency >= SUBJECT_MINIMUMS.frequency,
  ).length;
  return (
    !isWeak &&
    entryCount >= SUBJECT_MINIMUMS.entryCount &&
    entryCount >= frequencies.length * SUBJECT_MINIMUMS.entryShare
  );
}

function isNarrative({ text, tokens }: ParsedQuery): boolean {
  return NARRATIVE_PATTERN.test(text) || tokens.some(token => token.role === 'person');
}
