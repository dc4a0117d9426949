import { sumBy } from '../sumBy';
import { coversEveryWord, getQueryCoverage } from './coverage';
import type { Hit, ParsedQuery, QueryTerm } from './types';

/** The fraction of the best score that a partial match needs. */
const MIN_SCORE_RATIO = 0.25;
const LEADING_HIT_COUNT = 5;
const MIN_CONFIDENCE = 4.6;
/** An account of something that happened is rarely off-topic, and rejecting one costs more. */
const MIN_NARRATIVE_CONFIDENCE = 1;
/** A term is a subject if its frequency is high in enough entries, by count and by ratio. */
const SUBJECT_MINIMUMS = { frequency: 0.7, entryCount: 3, entryRatio: 0.15, queryCoverage: 0.5 };

/** Returns the `sortedHits` that have every word, and the best partial ones if the query is on-topic. */
export function selectRelevantHits(query: ParsedQuery, sortedHits: Hit[]): Hit[] {
  const minScore =
    sortedHits.length > 0 && isOnTopic(query, sortedHits.slice(0, LEADING_HIT_COUNT))
      ? sortedHits[0].score * MIN_SCORE_RATIO
      : Infinity;
  return sortedHits.filter(
    hit => hit.score >= minScore || coversEveryWord(hit.terms, query.tokens),
  );
}

/** An on-topic query names a subject, or has strong hits that match most of it and of a keyword. */
function isOnTopic(query: ParsedQuery, leadingHits: Hit[]): boolean {
  const queryCoverage = Math.max(...leadingHits.map(hit => getQueryCoverage(query, hit)));
  const phraseCoverage = Math.max(...leadingHits.map(hit => hit.phraseCoverage));
  const confidence =
    sumBy(leadingHits, hit => hit.score) * queryCoverage ** 2 * (1 + phraseCoverage ** 2);
  return (
    confidence >= (query.isNarrative ? MIN_NARRATIVE_CONFIDENCE : MIN_CONFIDENCE) ||
    (queryCoverage >= SUBJECT_MINIMUMS.queryCoverage && query.terms.some(isSubject))
  );
}

function isSubject({ isWeak, postings: { frequencies } }: QueryTerm): boolean {
  const entryCount = frequencies.filter(
    frequency => frequency >= SUBJECT_MINIMUMS.frequency,
  ).length;
  return (
    !isWeak &&
    entryCount >= SUBJECT_MINIMUMS.entryCount &&
    entryCount >= frequencies.length * SUBJECT_MINIMUMS.entryRatio
  );
}
