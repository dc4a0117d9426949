import type { ContentEntry } from '../content/types';
import { containsPhrase, getPhraseCoverage } from './coverage';
import type { SearchIndex } from './searchIndex';
import type { Hit, ParsedQuery, Range } from './types';

const POLICE_NUMBER = '110';
/** The less of a keyword the query has, the closer to the best score the entry must be. */
const PARTIAL_MATCH_RULES = [
  { minCoverage: 0.8, minScoreRatio: 0.5 },
  { minCoverage: 0.6, minScoreRatio: 0.75 },
];
const POSSIBLE_HELP_RANGE: Range = { start: 2, end: 6 };

/** Returns the urgent help among `sortedHits` whose title or keywords match the query. */
export function findMatchingHelp(index: SearchIndex, query: ParsedQuery, sortedHits: Hit[]): Hit[] {
  const isPartialMatch = (hit: Hit): boolean =>
    PARTIAL_MATCH_RULES.some(
      ({ minCoverage, minScoreRatio }) =>
        hit.score >= sortedHits[0].score * minScoreRatio &&
        getPhraseCoverage(index, hit) >= minCoverage,
    );
  return sortedHits.filter(
    hit => isUrgentHelp(hit.entry) && (containsPhrase(index, query, hit) || isPartialMatch(hit)),
  );
}

/** Makes urgent help the third hit if it ranks just below the top three. */
export function raisePossibleHelp(hits: Hit[]): Hit[] {
  const help = hits
    .slice(POSSIBLE_HELP_RANGE.start, POSSIBLE_HELP_RANGE.end)
    .find(hit => isUrgentHelp(hit.entry));
  return help ? [...new Set([...hits.slice(0, POSSIBLE_HELP_RANGE.start), help, ...hits])] : hits;
}

/** True for emergencies, and for the sensitive scenarios whose first call is to the police. */
function isUrgentHelp(entry: ContentEntry): boolean {
  return (
    entry.type === 'scenario' &&
    (entry.isEmergency || (entry.isSensitive && entry.phoneNumbers.at(0)?.number === POLICE_NUMBER))
  );
}
