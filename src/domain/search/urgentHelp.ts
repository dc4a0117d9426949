import type { ContentEntry } from '../content/types';
import { containsPhrase, coversEveryWord } from './coverage';
import type { SearchIndex } from './searchIndex';
import type { Hit, ParsedQuery } from './types';

const POLICE_NUMBER = '110';
/** The less of a keyword the query has, the closer to the best score the entry must be. */
const PARTIAL_MATCH_RULES = [
  { minCoverage: 0.8, minScoreRatio: 0.5 },
  { minCoverage: 0.65, minScoreRatio: 0.75 },
];
const POSSIBLE_HELP_INDEX = 2;
const MAX_POSSIBLE_HELP_RANKS = { narrative: 10, other: 6 };

/** Returns the urgent help among `sortedHits` whose title or keywords match the query. */
export function findMatchingHelp(index: SearchIndex, query: ParsedQuery, sortedHits: Hit[]): Hit[] {
  const isPartialMatch = (hit: Hit): boolean =>
    PARTIAL_MATCH_RULES.some(
      ({ minCoverage, minScoreRatio }) =>
        hit.score >= sortedHits[0].score * minScoreRatio && hit.phraseCoverage >= minCoverage,
    );
  return sortedHits.filter(
    hit => isUrgentHelp(hit.entry) && (containsPhrase(index, query, hit) || isPartialMatch(hit)),
  );
}

/** Makes urgent help the third hit if it ranks just below the top three. */
export function raisePossibleHelp({ isNarrative }: ParsedQuery, hits: Hit[]): Hit[] {
  const helpHit = hits
    .slice(POSSIBLE_HELP_INDEX, MAX_POSSIBLE_HELP_RANKS[isNarrative ? 'narrative' : 'other'])
    .find(hit => isUrgentHelp(hit.entry));
  return helpHit ? [...new Set([...hits.slice(0, POSSIBLE_HELP_INDEX), helpHit, ...hits])] : hits;
}

/** Returns the urgent help in the top three of `hits` that has every word of the query. */
export function findLeadingHelp({ tokens }: ParsedQuery, hits: Hit[]): Hit[] {
  return hits
    .slice(0, POSSIBLE_HELP_INDEX + 1)
    .filter(
      hit =>
        isUrgentHelp(hit.entry) && hit.phraseCoverage > 0 && coversEveryWord(hit.terms, tokens),
    );
}

/** True for emergencies, and for the sensitive scenarios whose first call is to the police. */
export function isUrgentHelp(entry: ContentEntry): boolean {
  return (
    entry.type === 'scenario' &&
    (entry.isEmergency || (entry.isSensitive && entry.phoneNumbers.at(0)?.number === POLICE_NUMBER))
  );
}
